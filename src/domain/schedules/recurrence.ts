import type { Dose, Recurrence } from './schedule';
import {
  addDays,
  addMonths,
  type CalendarDate,
  DAYS_PER_WEEK,
  toEpochDay,
  WEEKDAYS,
} from '../calendar/calendarDate';

const SHORTEST_MONTH_DAYS = 28;

/** A dose at least this many days from the next shows its due date, and is asked about after a pause. */
export const LONG_SPACING_DAYS = 14;
export const NON_DAILY_SPACING_DAYS = 2;

export type IntervalRecurrence = Extract<Recurrence, { kind: 'interval' | 'monthly' }>;

/** An interval runs from the dose before it, so it follows a dose that is taken late. */
export function isInterval(recurrence: Recurrence): recurrence is IntervalRecurrence {
  return recurrence.kind === 'interval' || recurrence.kind === 'monthly';
}

function getWeekdaySpacing(doses: readonly Dose[]): number {
  const weekdays = WEEKDAYS.filter(weekday =>
    doses.some(
      ({ recurrence }) => recurrence.kind === 'weekdays' && recurrence.weekdays.includes(weekday),
    ),
  );
  const twoWeeks = [...weekdays, ...weekdays.map(weekday => weekday + DAYS_PER_WEEK)];
  return Math.min(...weekdays.map((weekday, index) => (twoWeeks[index + 1] ?? Infinity) - weekday));
}

/** Returns the fewest days from one day with a dose to the next: 1 for Mon–Fri, 28 for monthly. */
export function getSpacingDays(doses: readonly Dose[]): number {
  const spacings = doses.map(({ recurrence }) => {
    switch (recurrence.kind) {
      case 'daily':
      case 'alternating':
        return 1;
      case 'weekdays':
        return getWeekdaySpacing(doses);
      case 'interval':
        return recurrence.everyNDays;
      case 'monthly':
        return recurrence.everyNMonths * SHORTEST_MONTH_DAYS;
      case 'cycle':
        return recurrence.onDays > 1 ? 1 : 1 + recurrence.offDays;
    }
  });
  return Math.min(...spacings);
}

export const INTERVAL_UNITS = ['days', 'weeks', 'months'] as const;
export type IntervalUnit = (typeof INTERVAL_UNITS)[number];
export type IntervalLength = { count: number; unit: IntervalUnit };

/** Returns the length in the largest unit that divides it. */
export function getIntervalLength(recurrence: IntervalRecurrence): IntervalLength {
  if (recurrence.kind === 'monthly') {
    return { count: recurrence.everyNMonths, unit: 'months' };
  }
  const weekCount = recurrence.everyNDays / DAYS_PER_WEEK;
  return Number.isInteger(weekCount)
    ? { count: weekCount, unit: 'weeks' }
    : { count: recurrence.everyNDays, unit: 'days' };
}

export function createIntervalRecurrence(
  { count, unit }: IntervalLength,
  firstDate: CalendarDate,
): IntervalRecurrence {
  return unit === 'months'
    ? { kind: 'monthly', everyNMonths: count, firstDate }
    : { kind: 'interval', everyNDays: unit === 'weeks' ? count * DAYS_PER_WEEK : count, firstDate };
}

function getDoseDate(recurrence: IntervalRecurrence, doseIndex: number): CalendarDate {
  return recurrence.kind === 'monthly'
    ? addMonths(recurrence.firstDate, doseIndex * recurrence.everyNMonths)
    : addDays(recurrence.firstDate, doseIndex * recurrence.everyNDays);
}

/** Returns the last dose date before `date`, which must be after `recurrence.firstDate`. */
export function getPreviousDoseDate(
  recurrence: IntervalRecurrence,
  date: CalendarDate,
): CalendarDate {
  let doseIndex = 0;
  while (getDoseDate(recurrence, doseIndex + 1) < date) {
    doseIndex++;
  }
  return getDoseDate(recurrence, doseIndex);
}

/**
 * Returns a new interval that applies from `startDate` and runs on from `lastDoseDate`. No dose is
 * dropped: one that the new length makes overdue falls on `startDate`, and a past-dated interval
 * includes the doses before the last.
 */
export function continueInterval(
  length: IntervalLength,
  lastDoseDate: CalendarDate,
  startDate: CalendarDate,
): IntervalRecurrence {
  const recurrence = createIntervalRecurrence(length, lastDoseDate);
  if (getDoseDate(recurrence, 1) < startDate) {
    return { ...recurrence, firstDate: startDate };
  }
  let doseIndex = 0;
  while (getDoseDate(recurrence, doseIndex - 1) >= startDate) {
    doseIndex--;
  }
  return { ...recurrence, firstDate: getDoseDate(recurrence, doseIndex) };
}

export function getDayParity(date: CalendarDate): number {
  return toEpochDay(date) % 2;
}
