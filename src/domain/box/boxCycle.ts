import type { Box, Cycle } from './box';
import {
  addDays,
  type CalendarDate,
  countDaysBetween,
  DAYS_PER_WEEK,
  type EpochDay,
  getLaterDate,
  toEpochDay,
} from '../calendar/calendarDate';

export type NextFill = Cycle & { dueDate: CalendarDate };

export type Period = { startDate: CalendarDate; lengthDays: number };

/** Returns the first date of the repetition of a period that contains `date`. */
function getCycleStartDate({ startDate, lengthDays }: Period, date: CalendarDate): CalendarDate {
  const cycleIndex = Math.floor(countDaysBetween(startDate, date) / lengthDays);
  return addDays(startDate, cycleIndex * lengthDays);
}

/** Returns the start of today's cycle, or of the first cycle if that is still to come. */
export function getCurrentStartDate(box: Cycle, today: CalendarDate): CalendarDate {
  return getCycleStartDate(box, getLaterDate(box.startDate, today));
}

/** Returns the first date of the box's own week that contains `date`. */
export function getWeekStartDate({ startDate }: Cycle, date: CalendarDate): CalendarDate {
  return getCycleStartDate({ startDate, lengthDays: DAYS_PER_WEEK }, date);
}

/** Returns the week of its cycle that `date` is in, counted from 1. */
export function getWeekNumber(cycle: Cycle, date: CalendarDate): number {
  return Math.floor(countDaysBetween(getCycleStartDate(cycle, date), date) / DAYS_PER_WEEK) + 1;
}

export function listWeekDates(startDate: CalendarDate): CalendarDate[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => addDays(startDate, index));
}

export function getLastDate({ startDate, lengthDays }: Period): CalendarDate {
  return addDays(startDate, lengthDays - 1);
}

/** Returns the days [startDay, endDay). */
export function listDays(startDay: EpochDay, endDay: EpochDay): EpochDay[] {
  return Array.from({ length: endDay - startDay }, (_, index) => startDay + index);
}

/** Returns the days of `cycle` from `firstDate` on. */
export function listRemainingDays(cycle: Cycle, firstDate: CalendarDate): EpochDay[] {
  const startDay = toEpochDay(cycle.startDate);
  return listDays(Math.max(startDay, toEpochDay(firstDate)), startDay + cycle.lengthDays);
}

/** Returns the outstanding fill that covers `date`, or the first one after it. */
export function getFillForDate(box: Box, date: CalendarDate): NextFill {
  const startDate = getCycleStartDate(box, getLaterDate(box.nextFillDate, date));
  return {
    startDate,
    lengthDays: box.lengthDays,
    dueDate: getLaterDate(startDate, box.nextFillDate),
  };
}

/** A late fill lapses on the last day of its cycle, which is the day before the following fill. */
export function getNextFill(box: Box, today: CalendarDate): NextFill {
  return getFillForDate(box, addDays(today, 1));
}

/** True from the day before a fill until it is done or skipped. */
export function isFillDue(box: Box, today: CalendarDate): boolean {
  return countDaysBetween(today, box.nextFillDate) <= 1;
}
