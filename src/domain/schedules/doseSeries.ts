import type { Slot } from './schedule';
import type { EpochDay } from '../calendar/calendarDate';
import { addMonthsToEpochDay, countCalendarMonths } from '../calendar/monthArithmetic';
import type { Quantity } from '../quantity/quantity';

/** The first `doseDays` of every `lengthDays` days, or one day of every `lengthMonths` months. */
export type DosePeriod = { lengthDays: number; doseDays: number } | { lengthMonths: number };

/**
 * One dose that recurs from `firstDay`, limited to the days [startDay, endDay). Every recurrence
 * reduces to these, and each query on one is closed-form.
 */
export type DoseSeries = {
  slot: Slot;
  amount: Quantity;
  firstDay: EpochDay;
  period: DosePeriod;
  startDay: EpochDay;
  endDay: EpochDay;
};

function getDoseDay({ firstDay, period }: DoseSeries, doseIndex: number): EpochDay {
  if ('lengthMonths' in period) {
    return addMonthsToEpochDay(firstDay, doseIndex * period.lengthMonths);
  }
  const periodIndex = Math.floor(doseIndex / period.doseDays);
  return firstDay + periodIndex * period.lengthDays + (doseIndex % period.doseDays);
}

/** Counts from `firstDay`, without the limits of `series`. */
function countDosesBefore(series: DoseSeries, day: EpochDay): number {
  const { firstDay, period } = series;
  if (day <= firstDay) {
    return 0;
  }
  if ('lengthMonths' in period) {
    const doseIndex = Math.floor(countCalendarMonths(firstDay, day) / period.lengthMonths);
    return getDoseDay(series, doseIndex) < day ? doseIndex + 1 : doseIndex;
  }
  const { lengthDays, doseDays } = period;
  const elapsedDays = day - firstDay;
  const periodCount = Math.floor(elapsedDays / lengthDays);
  return periodCount * doseDays + Math.min(elapsedDays - periodCount * lengthDays, doseDays);
}

/** Counts the doses on the days [startDay, endDay). */
export function countDoses(series: DoseSeries, startDay: EpochDay, endDay: EpochDay): number {
  const overlapStart = Math.max(startDay, series.startDay);
  const overlapEnd = Math.min(endDay, series.endDay);
  return overlapStart < overlapEnd
    ? countDosesBefore(series, overlapEnd) - countDosesBefore(series, overlapStart)
    : 0;
}

/** Returns the day of the first dose on or after `day`, or Infinity. */
export function getNextDoseDay(series: DoseSeries, day: EpochDay): EpochDay {
  const doseDay = getDoseDay(series, countDosesBefore(series, Math.max(day, series.startDay)));
  return doseDay < series.endDay ? doseDay : Infinity;
}

/** Returns the day of the last dose before `day`, or -Infinity. */
export function getPreviousDoseDay(series: DoseSeries, day: EpochDay): EpochDay {
  const doseDay = getDoseDay(series, countDosesBefore(series, Math.min(day, series.endDay)) - 1);
  return doseDay >= series.startDay ? doseDay : -Infinity;
}
