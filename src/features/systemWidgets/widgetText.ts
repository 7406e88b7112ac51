import { weakMapMemoize } from '@reduxjs/toolkit';
import type { ParseKeys } from 'i18next';

import { type CalendarDate, countDaysBetween } from '../../domain/calendar/calendarDate';
import {
  formatDayAndMonth,
  formatDayOffset,
  formatWeekdayAndDate,
  isSameYear,
} from '../../shared/format/formatDate';
import { i18n } from '../../shared/i18n/i18n';

// A snapshot repeats a few hundred strings thousands of times, so each is formatted once.

const t = i18n.getFixedT(null, 'systemWidgets');

/** `value` fills the text's `{{value}}`. */
export const getText = weakMapMemoize(
  (key: ParseKeys<'systemWidgets'>, value?: string | number): string => t(key, { value }),
);

export const formatItemTotal = weakMapMemoize((count: number) => t('pharmacyRun.count', { count }));

const memoizedFormatDayOffset = weakMapMemoize(formatDayOffset);
const memoizedFormatWeekdayAndDate = weakMapMemoize(formatWeekdayAndDate);
const memoizedFormatDayAndMonth = weakMapMemoize(formatDayAndMonth);

/** "Now", "Tomorrow" or "In 5 days". */
export function formatCountdown(date: CalendarDate, entryDate: CalendarDate): string {
  return date <= entryDate
    ? getText('now')
    : memoizedFormatDayOffset(countDaysBetween(entryDate, date));
}

export function formatWidgetDate(date: CalendarDate, entryDate: CalendarDate): string {
  return memoizedFormatWeekdayAndDate(date, !isSameYear(date, entryDate));
}

export function formatShortWidgetDate(date: CalendarDate, entryDate: CalendarDate): string {
  return memoizedFormatDayAndMonth(date, !isSameYear(date, entryDate));
}
