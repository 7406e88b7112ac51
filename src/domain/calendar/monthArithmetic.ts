import { millisecondsInDay, monthsInYear } from 'date-fns/constants';

import type { EpochDay } from './calendarDate';

// These run inside the forecast's binary search, so they avoid parsing and formatting dates.

/** Keeps the day of the month, or gives the last day of a month that is too short. */
export function addMonthsToEpochDay(day: EpochDay, monthCount: number): EpochDay {
  const date = new Date(day * millisecondsInDay);
  const year = date.getUTCFullYear();
  const month = date.getUTCMonth() + monthCount;
  return (
    Math.min(Date.UTC(year, month, date.getUTCDate()), Date.UTC(year, month + 1, 0)) /
    millisecondsInDay
  );
}

function getMonthIndex(day: EpochDay): number {
  const date = new Date(day * millisecondsInDay);
  return date.getUTCFullYear() * monthsInYear + date.getUTCMonth();
}

/** Ignores the day of the month: from 31 January to 1 February is one month. */
export function countCalendarMonths(startDay: EpochDay, endDay: EpochDay): number {
  return getMonthIndex(endDay) - getMonthIndex(startDay);
}
