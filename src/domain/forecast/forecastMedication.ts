import { partition } from 'es-toolkit/array';

import { findNextShortDate, findShortFromDate } from '../box/shortDates';
import {
  type CalendarDate,
  type EpochDay,
  findEarliestDate,
  fromEpochDay,
  getEarlierDate,
  toEpochDay,
} from '../calendar/calendarDate';
import { isActiveMedication, type Medication } from '../medications/medication';
import { type DoseOutcome, isFutureOutcome } from '../missedDoses/doseOutcome';
import {
  findMissedDose,
  findUnansweredGap,
  listPausedDoses,
  type MissedDose,
} from '../missedDoses/findMissedDose';
import type { Quantity } from '../quantity/quantity';
import { buildDoseTimeline } from '../schedules/buildDoseTimeline';
import type { DoseTimeline } from '../schedules/doseTimeline';
import { overrideDoses } from '../schedules/overrideDoses';
import type { PauseRange } from '../schedules/pause';
import { getCurrentRegimen, isAsNeeded } from '../schedules/regimen';
import type { Schedule } from '../schedules/schedule';
import {
  type BoxHistory,
  deriveStock,
  getGapStartDay,
  type StockBalance,
} from '../stock/deriveStock';
import type { StockEvent } from '../stock/stockEvent';
import {
  advanceStock,
  type DiscardRule,
  findExpiryDay,
  findRunOutDay,
  type UsageModel,
} from '../stock/stockLevel';

/** Ten years. A later run-out has no date. */
export const FORECAST_HORIZON_DAYS = 3653;

export type Forecast =
  /** `runOutDate` stays in the past, with 0 `daysLeft`, for as long as doses go unsupplied. */
  | { kind: 'runsOut'; daysLeft: number; runOutDate: CalendarDate; reorderDate: CalendarDate }
  | { kind: 'coversCourse'; endDate: CalendarDate; spareQuantity: Quantity }
  /** `reorderDate` precedes an expiry that leaves the stock low. If all of it expires, it `runsOut`. */
  | { kind: 'asNeeded'; isLow: boolean; reorderDate?: CalendarDate }
  | { kind: 'pausedIndefinitely' }
  | { kind: 'beyondHorizon' };

export type ForecastInput = Partial<BoxHistory> & {
  medication: Medication;
  schedules: readonly Schedule[];
  pauses: readonly PauseRange[];
  /** As returned by `normalizeStock`. */
  stockEvents: readonly StockEvent[];
  doseOutcomes?: readonly DoseOutcome[];
};

export type ForecastResult = {
  leadDays: number;
  /** The doses to take, with every pause applied. */
  timeline: DoseTimeline;
  /** What projections use. It ignores the pause of `pendingPauseDate`, which could end on any day. */
  usageModel: UsageModel;
  balance: StockBalance;
  forecast: Forecast;
  missedDose: MissedDose | null;
  /** The first of the dates, up to today, whose doses were short although the box held tablets. */
  shortFromDate: CalendarDate | null;
  /** The first such date after today, while today's doses are supplied. */
  nextShortDate: CalendarDate | null;
  /** The start of a future pause that has no end. */
  pendingPauseDate: CalendarDate | null;
  /** When a pause that has not ended yet will leave a missed dose. */
  nextMissedDoseDate: CalendarDate | null;
};

type StockProjection = Pick<
  ForecastResult,
  'leadDays' | 'usageModel' | 'balance' | 'missedDose' | 'nextShortDate'
>;

function getDiscardRule({ usesPerUnit, discardAfterDays }: Medication): DiscardRule | null {
  return usesPerUnit && discardAfterDays ? { containerSize: usesPerUnit, discardAfterDays } : null;
}

function createRunOut(runOutDay: EpochDay, reorderDay: EpochDay, today: EpochDay): Forecast {
  return {
    kind: 'runsOut',
    daysLeft: Math.max(0, runOutDay - today),
    runOutDate: fromEpochDay(runOutDay),
    reorderDate: fromEpochDay(reorderDay),
  };
}

/** Returns the first day, past or future, of the unsupplied doses that today's stock leads to. */
function findFirstUnsuppliedDay({
  usageModel,
  balance,
  missedDose,
}: StockProjection): EpochDay | null {
  const { level, supplyGap } = balance;
  if (missedDose && missedDose.quantity > level.quantity) {
    return toEpochDay(missedDose.firstDueDate);
  }
  const runOutDay = findRunOutDay(usageModel, level, level.day + FORECAST_HORIZON_DAYS);
  return runOutDay === null || missedDose
    ? runOutDay
    : getGapStartDay(usageModel.timeline, supplyGap, runOutDay);
}

function forecastAsNeeded(
  { leadDays, usageModel, balance: { level } }: StockProjection,
  lowStockLevel: Quantity,
): Forecast {
  const horizonDay = level.day + FORECAST_HORIZON_DAYS;
  const isLow = level.quantity <= lowStockLevel;
  const lowDay = isLow ? null : findExpiryDay(usageModel, level, lowStockLevel, horizonDay);
  const runOutDay = findExpiryDay(usageModel, level, 0, horizonDay);
  if (runOutDay !== null) {
    const reorderDay =
      lowDay === null ? Math.min(level.day, runOutDay - leadDays) : lowDay - leadDays;
    return createRunOut(runOutDay, reorderDay, level.day);
  }
  return lowDay === null
    ? { kind: 'asNeeded', isLow }
    : { kind: 'asNeeded', isLow, reorderDate: fromEpochDay(lowDay - leadDays) };
}

function createForecast(
  input: ForecastInput,
  stock: StockProjection,
  today: CalendarDate,
): Forecast {
  const { medication, schedules, pauses } = input;
  const { level } = stock.balance;
  const runOutDay = findFirstUnsuppliedDay(stock);
  if (runOutDay !== null) {
    const shortDay = stock.nextShortDate ? toEpochDay(stock.nextShortDate) : Infinity;
    return createRunOut(runOutDay, Math.min(runOutDay, shortDay) - stock.leadDays, level.day);
  }

  const regimen = getCurrentRegimen(schedules, today);
  const { endDate } = regimen;
  const courseEndDay = endDate ? toEpochDay(endDate) + 1 : Infinity;
  const isStopped =
    !isActiveMedication(medication) ||
    pauses.some(pause => pause.endDate === null && pause.startDate <= today);
  const isOngoing = courseEndDay > level.day;
  if (isOngoing && isAsNeeded(regimen)) {
    return forecastAsNeeded(stock, medication.lowStockLevel ?? 0);
  }
  if (isOngoing && isStopped) {
    return { kind: 'pausedIndefinitely' };
  }
  if (endDate && courseEndDay <= level.day + FORECAST_HORIZON_DAYS) {
    const spareQuantity = advanceStock(stock.usageModel, level, courseEndDay).quantity;
    return { kind: 'coversCourse', endDate, spareQuantity };
  }
  return { kind: 'beyondHorizon' };
}

/** Derives a medication's stock on `today` and the first date whose doses it cannot supply. */
export function forecastMedication(
  input: ForecastInput,
  today: CalendarDate,
  defaultLeadDays: number,
): ForecastResult {
  const { medication, schedules, stockEvents, doseOutcomes = [], cells = [], boxDays = [] } = input;
  const { archivedDate } = medication;
  const leadDays = medication.leadDays ?? defaultLeadDays;
  const outcomes = doseOutcomes.filter(outcome => !isFutureOutcome(outcome, today));

  const allPauses = archivedDate
    ? [...input.pauses, { startDate: getEarlierDate(archivedDate, today), endDate: null }]
    : input.pauses;
  const [pendingPauses, pauses] = partition(
    allPauses,
    pause => pause.endDate === null && pause.startDate > today,
  );
  const buildTimeline = (appliedPauses: readonly PauseRange[]) =>
    boxDays
      .filter(({ date }) => date <= today)
      .reduce(
        (doses, { date, takenAmounts }) => overrideDoses(doses, toEpochDay(date), takenAmounts),
        buildDoseTimeline(schedules, appliedPauses, outcomes),
      );
  const timeline = buildTimeline(allPauses);
  const usageModel = {
    timeline: pendingPauses.length > 0 ? buildTimeline(pauses) : timeline,
    discardRule: getDiscardRule(medication),
  };

  const balance = deriveStock(usageModel, stockEvents, toEpochDay(today), input);
  balance.supplyGap = findUnansweredGap(timeline, balance.supplyGap, outcomes);
  const pausedDoses = listPausedDoses(schedules, allPauses, outcomes);
  const missedDose = archivedDate ? null : findMissedDose(timeline, balance, pausedDoses, today);
  balance.level.reservedQuantity = missedDose?.quantity ?? 0;

  const shortFromDate = missedDose ? null : findShortFromDate(usageModel, balance, cells);
  const nextShortDate =
    missedDose || shortFromDate ? null : findNextShortDate(usageModel, balance.level, cells);

  const stock = { leadDays, usageModel, balance, missedDose, nextShortDate };
  return {
    leadDays,
    timeline,
    usageModel,
    balance,
    forecast: createForecast(input, stock, today),
    missedDose,
    shortFromDate,
    nextShortDate,
    pendingPauseDate: findEarliestDate(pendingPauses.map(pause => pause.startDate)),
    nextMissedDoseDate: findEarliestDate(
      pausedDoses.map(dose => dose.askDate).filter(date => date > today),
    ),
  };
}

export function getRunOutDate(forecast: Forecast): CalendarDate | null {
  return forecast.kind === 'runsOut' ? forecast.runOutDate : null;
}

/** For an as-needed medication that is already low, this is `today`. */
export function getReorderDate(forecast: Forecast, today: CalendarDate): CalendarDate | null {
  if (forecast.kind === 'asNeeded') {
    return forecast.isLow ? today : (forecast.reorderDate ?? null);
  }
  return forecast.kind === 'runsOut' ? forecast.reorderDate : null;
}
