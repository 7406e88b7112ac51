import { type DoseOutcome, getLastAnsweredDay } from './doseOutcome';
import {
  addDays,
  type CalendarDate,
  type EpochDay,
  fromEpochDay,
  getEarlierDate,
  toEpochDay,
} from '../calendar/calendarDate';
import { compareStrings } from '../collections';
import type { Quantity } from '../quantity/quantity';
import { buildDoseTimeline } from '../schedules/buildDoseTimeline';
import {
  type DoseTimeline,
  findNextDoseDay,
  findPreviousDoseDay,
  findSpacingDays,
  sumUsage,
} from '../schedules/doseTimeline';
import { isPausedOn, type PauseRange } from '../schedules/pause';
import { getSpacingDays, LONG_SPACING_DAYS } from '../schedules/recurrence';
import type { DoseStep, Schedule } from '../schedules/schedule';
import { canBeTakenLate, type StockBalance, type SupplyGap } from '../stock/deriveStock';

/** A non-daily dose that was due and that the app cannot count as taken. It stays due until answered. */
export type MissedDose = {
  cause: 'noStock' | 'untaken' | 'pause';
  dueDate: CalendarDate;
  /** Before `dueDate` if several doses were missed. Only the last is asked about. */
  firstDueDate: CalendarDate;
  /** The stock that it consumes, priming included. */
  quantity: Quantity;
  spacingDays: number;
};

/** `askDate` is the first date after the pause. */
export type PausedDose = MissedDose & { askDate: CalendarDate };

function describeDose(timeline: DoseTimeline, firstDay: EpochDay, dueDay: EpochDay) {
  return {
    dueDate: fromEpochDay(dueDay),
    firstDueDate: fromEpochDay(firstDay),
    quantity: sumUsage(timeline, dueDay, dueDay + 1),
    spacingDays: findSpacingDays(timeline, dueDay) ?? 1,
  };
}

function hasLongSpacing({ doses }: DoseStep): boolean {
  return doses.length > 0 && getSpacingDays(doses) >= LONG_SPACING_DAYS;
}

/** Lists the last unanswered dose of each pause that has an end, if its doses are far apart. */
export function listPausedDoses(
  schedules: readonly Schedule[],
  pauses: readonly PauseRange[],
  outcomes: readonly DoseOutcome[],
): PausedDose[] {
  if (
    pauses.length === 0 ||
    !schedules.some(
      schedule => hasLongSpacing(schedule) || schedule.laterSteps.some(hasLongSpacing),
    )
  ) {
    return [];
  }
  const timeline = buildDoseTimeline(schedules, [], outcomes);
  const lastAnsweredDay = getLastAnsweredDay(outcomes);
  return pauses.flatMap(({ startDate, endDate }) => {
    const askDate = endDate && addDays(endDate, 1);
    const dueDay = askDate && findPreviousDoseDay(timeline, toEpochDay(askDate));
    if (askDate === null || dueDay === null || dueDay <= lastAnsweredDay) {
      return [];
    }
    const dose = describeDose(timeline, dueDay, dueDay);
    const isStillPaused = pauses.some(
      pause => isPausedOn(pause, dose.dueDate) && isPausedOn(pause, askDate),
    );
    return dose.dueDate >= startDate && dose.spacingDays >= LONG_SPACING_DAYS && !isStillPaused
      ? { ...dose, cause: 'pause', askDate }
      : [];
  });
}

/** Returns the part of `gap` that `outcomes` do not account for. */
export function findUnansweredGap(
  timeline: DoseTimeline,
  gap: SupplyGap | null,
  outcomes: readonly DoseOutcome[],
): SupplyGap | null {
  const firstDay =
    gap && findNextDoseDay(timeline, Math.max(gap.firstDay, getLastAnsweredDay(outcomes) + 1));
  return gap && firstDay !== null && firstDay <= gap.lastDay ? { ...gap, firstDay } : null;
}

/** Returns the latest of the doses in `supplyGap` and in a pause that has ended. */
export function findMissedDose(
  timeline: DoseTimeline,
  { supplyGap, recount }: Pick<StockBalance, 'supplyGap' | 'recount'>,
  pausedDoses: readonly PausedDose[],
  today: CalendarDate,
): MissedDose | null {
  // A later dose, and a recount after it, leave nothing that the answer could change.
  function isSettled({ dueDate }: PausedDose): boolean {
    const nextDoseDay = findNextDoseDay(timeline, toEpochDay(dueDate)) ?? Infinity;
    return recount !== null && nextDoseDay < toEpochDay(getEarlierDate(recount.date, today));
  }

  const doses: MissedDose[] = pausedDoses.filter(dose => dose.askDate <= today && !isSettled(dose));
  if (supplyGap && canBeTakenLate(timeline, supplyGap.lastDay)) {
    const dose = describeDose(timeline, supplyGap.firstDay, supplyGap.lastDay);
    doses.push({
      ...dose,
      cause: dose.dueDate === recount?.untakenDoseDate ? 'untaken' : 'noStock',
    });
  }
  const lastDose = doses.sort((left, right) => compareStrings(left.dueDate, right.dueDate)).at(-1);
  return lastDose
    ? { ...lastDose, firstDueDate: doses.map(dose => dose.firstDueDate).reduce(getEarlierDate) }
    : null;
}
