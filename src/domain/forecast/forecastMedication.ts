import { type CalendarDate, fromEpochDay, toEpochDay } from '../calendar/calendarDate';
import type { Medication } from '../medications/medication';
import type { Quantity } from '../quantity/quantity';
import { buildDoseTimeline } from '../schedules/buildDoseTimeline';
import type { PauseRange } from '../schedules/pause';
import { getCurrentRegimen, isAsNeeded } from '../schedules/regimen';
import type { Regimen, Schedule } from '../schedules/schedule';
import { deriveStock, type StockBalance } from '../stock/deriveStock';
import type { StockEvent } from '../stock/stockEvent';
import { advanceStock, findRunOutDay, type StockLevel, type UsageModel } from '../stock/stockLevel';

/** Ten years. A later run-out has no date. */
export const FORECAST_HORIZON_DAYS = 3653;

export type Forecast =
  | { kind: 'runsOut'; daysLeft: number; runOutDate: CalendarDate; reorderDate: CalendarDate }
  | { kind: 'coversCourse'; endDate: CalendarDate; spareQuantity: Quantity }
  | { kind: 'asNeeded'; isLow: boolean }
  | { kind: 'pausedIndefinitely' }
  | { kind: 'beyondHorizon' };

export type ForecastInput = {
  medication: Medication;
  schedules: readonly Schedule[];
  pauses: readonly PauseRange[];
  /** As returned by `normalizeStock`. */
  stockEvents: readonly StockEvent[];
};

export type ForecastResult = {
  leadDays: number;
  usageModel: UsageModel;
  balance: StockBalance;
  forecast: Forecast;
};

function listPauseRanges({ medication, pauses }: ForecastInput): readonly PauseRange[] {
  const { archivedDate } = medication;
  return archivedDate ? [...pauses, { startDate: archivedDate, endDate: null }] : pauses;
}

function buildUsageModel(input: ForecastInput): UsageModel {
  const { usesPerUnit, discardAfterDays } = input.medication;
  return {
    timeline: buildDoseTimeline(input.schedules, listPauseRanges(input)),
    discardRule:
      usesPerUnit && discardAfterDays ? { containerSize: usesPerUnit, discardAfterDays } : null,
  };
}

function forecastWithoutRunOut(
  input: ForecastInput,
  regimen: Regimen,
  model: UsageModel,
  level: StockLevel,
): Forecast {
  const { endDate } = regimen;
  const { lowStockLevel } = input.medication;
  if (isAsNeeded(regimen) && endDate === null) {
    return { kind: 'asNeeded', isLow: lowStockLevel !== null && level.quantity <= lowStockLevel };
  }
  const courseEndDay = endDate ? toEpochDay(endDate) + 1 : Infinity;
  if (courseEndDay > level.day && listPauseRanges(input).some(pause => pause.endDate === null)) {
    return { kind: 'pausedIndefinitely' };
  }
  if (endDate && courseEndDay <= level.day + FORECAST_HORIZON_DAYS) {
    const finalLevel = advanceStock(model, level, Math.max(level.day, courseEndDay));
    return { kind: 'coversCourse', endDate, spareQuantity: finalLevel.quantity };
  }
  return { kind: 'beyondHorizon' };
}

/** Derives a medication's stock on `today` and the first date whose doses it cannot supply. */
export function forecastMedication(
  input: ForecastInput,
  today: CalendarDate,
  defaultLeadDays: number,
): ForecastResult {
  const leadDays = input.medication.leadDays ?? defaultLeadDays;
  const usageModel = buildUsageModel(input);
  const balance = deriveStock(usageModel, input.stockEvents, toEpochDay(today));
  const { level } = balance;
  const runOutDay = findRunOutDay(usageModel, level, level.day + FORECAST_HORIZON_DAYS);

  const forecast: Forecast =
    runOutDay === null
      ? forecastWithoutRunOut(input, getCurrentRegimen(input.schedules, today), usageModel, level)
      : {
          kind: 'runsOut',
          daysLeft: runOutDay - level.day,
          runOutDate: fromEpochDay(runOutDay),
          reorderDate: fromEpochDay(runOutDay - leadDays),
        };
  return { leadDays, usageModel, balance, forecast };
}

export function getRunOutDate(forecast: Forecast): CalendarDate | null {
  return forecast.kind === 'runsOut' ? forecast.runOutDate : null;
}
