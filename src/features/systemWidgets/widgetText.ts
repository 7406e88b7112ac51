import { weakMapMemoize } from '@reduxjs/toolkit';
import type { ParseKeys } from 'i18next';

import {
  addDays,
  type CalendarDate,
  countDaysBetween,
  fromEpochDay,
} from '../../domain/calendar/calendarDate';
import { formatDate, formatRelativeDate, formatShortDate } from '../../shared/format/formatDate';
import { i18n } from '../../shared/i18n/i18n';

// A snapshot repeats a few hundred strings thousands of times, so each is formatted once.

const t = i18n.getFixedT(null, 'systemWidgets');
const REFERENCE_DATE = fromEpochDay(0);

/** `value` fills the text's `{{value}}`. */
export const getText = weakMapMemoize(
  (key: ParseKeys<'systemWidgets'>, value?: string | number): string => t(key, { value }),
);

export const formatItemTotal = weakMapMemoize((count: number) => t('pharmacyRun.count', { count }));

const formatDaysAhead = weakMapMemoize((dayCount: number) =>
  formatRelativeDate(addDays(REFERENCE_DATE, dayCount), REFERENCE_DATE),
);

/** "Now", "Tomorrow" or "In 5 days". */
export function formatCountdown(date: CalendarDate, entryDate: CalendarDate): string {
  return date <= entryDate ? getText('now') : formatDaysAhead(countDaysBetween(entryDate, date));
}

/** `formatText` reads only the year of its second argument. */
function memoizeByYear(formatText: typeof formatDate): typeof formatDate {
  const formatMemoized = weakMapMemoize(formatText);
  return (date, entryDate) =>
    formatMemoized(date, `${entryDate.slice(0, 4)}-01-01` as CalendarDate);
}

export const formatWidgetDate = memoizeByYear(formatDate);
export const formatShortWidgetDate = memoizeByYear(formatShortDate);
