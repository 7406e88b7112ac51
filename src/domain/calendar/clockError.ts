import { addDays, type CalendarDate, countDaysBetween } from './calendarDate';

/** Another time zone can be a day ahead. An entry with a later date comes from a wrong clock. */
export function getLastPlausibleDate(today: CalendarDate): CalendarDate {
  return addDays(today, 1);
}

/**
 * Corrects a `date` that was entered on `trueDate` with the clock `errorDays` ahead. One that is
 * nearer to the true date than to the clock's was typed as it really is.
 */
export function correctTypedDate(
  date: CalendarDate,
  trueDate: CalendarDate,
  errorDays: number,
): CalendarDate {
  return countDaysBetween(trueDate, date) > errorDays / 2 ? addDays(date, -errorDays) : date;
}
