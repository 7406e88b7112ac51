import { formatDate, formatRelativeDate } from './formatDate';
import { joinDetails } from './formatText';
import type { CalendarDate } from '../../domain/calendar/calendarDate';

/** "Sat 30 Jan · in 20 days" */
export function formatDateWithDistance(date: CalendarDate, today: CalendarDate): string {
  return joinDetails(formatDate(date, today), formatRelativeDate(date, today).toLowerCase());
}
