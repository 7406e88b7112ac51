import { addDays, type CalendarDate, toCalendarDate } from '../src/domain/calendar/calendarDate';

/** Day 0 of every test. It is a Monday. */
export const TODAY = toCalendarDate('2027-01-11');

export function getDay(dayOffset: number): CalendarDate {
  return addDays(TODAY, dayOffset);
}
