import { format } from 'date-fns/format';

import { joinDetails } from './formatText';
import {
  addDays,
  type CalendarDate,
  countDaysBetween,
  toLocalInstant,
} from '../../domain/calendar/calendarDate';
import { i18n } from '../i18n/i18n';

/** `pattern` is a date-fns format string. */
export function formatDatePattern(date: CalendarDate, pattern: string): string {
  return format(toLocalInstant(date), pattern);
}

export function isSameYear(left: CalendarDate, right: CalendarDate): boolean {
  return left.slice(0, 4) === right.slice(0, 4);
}

export function formatWeekdayAndDate(date: CalendarDate, shouldShowYear: boolean): string {
  return formatDatePattern(date, shouldShowYear ? 'EEE d MMM yyyy' : 'EEE d MMM');
}

export function formatDayAndMonth(date: CalendarDate, shouldShowYear: boolean): string {
  return formatDatePattern(date, shouldShowYear ? 'd MMM yyyy' : 'd MMM');
}

/** "Thu 28 Jan", with the year when it is not this one. */
export function formatDate(date: CalendarDate, today: CalendarDate): string {
  return formatWeekdayAndDate(date, !isSameYear(date, today));
}

/** "28 Jan", with the year when it is not this one. */
export function formatShortDate(date: CalendarDate, today: CalendarDate): string {
  return formatDayAndMonth(date, !isSameYear(date, today));
}

/** "28 Jan 2027" */
export function formatDateWithYear(date: CalendarDate): string {
  return formatDayAndMonth(date, true);
}

/** Names the year whenever `endDate` will, because "20 Jan to 1 Mar 2028" reads as six weeks. */
export function formatRangeStart(
  startDate: CalendarDate,
  endDate: CalendarDate,
  today: CalendarDate,
): string {
  return isSameYear(endDate, today)
    ? formatShortDate(startDate, today)
    : formatDateWithYear(startDate);
}

/** The text of a date field: "28/01/2027". */
export function formatDateInput(date: CalendarDate | null | undefined): string {
  return date ? formatDatePattern(date, 'dd/MM/yyyy') : '';
}

/** The text of a use-by field: "05/2027" for a month's last day, as a pack prints it. */
export function formatUseByInput(date: CalendarDate | null): string {
  return date && addDays(date, 1).endsWith('-01')
    ? formatDatePattern(date, 'MM/yyyy')
    : formatDateInput(date);
}

/** "Today", "Tomorrow", "In 5 days" or "3 days ago". */
export function formatDayOffset(dayCount: number): string {
  switch (dayCount) {
    case -1:
      return i18n.t('dates.yesterday');
    case 0:
      return i18n.t('dates.today');
    case 1:
      return i18n.t('dates.tomorrow');
    default:
      return i18n.t(dayCount > 0 ? 'dates.inDays' : 'dates.daysAgo', { count: Math.abs(dayCount) });
  }
}

export function formatRelativeDate(date: CalendarDate, today: CalendarDate): string {
  return formatDayOffset(countDaysBetween(today, date));
}

/** "Sat 30 Jan · in 20 days" */
export function formatDateWithDistance(date: CalendarDate, today: CalendarDate): string {
  return joinDetails(formatDate(date, today), formatRelativeDate(date, today).toLowerCase());
}
