import { z } from 'zod';

import {
  addDays,
  type CalendarDate,
  calendarDateSchema,
  countDaysBetween,
  getEarlierDate,
} from './calendarDate';
import { idSchema } from '../records/fieldSchemas';

/** One device's record of the entries that were dated after today when it loaded them. */
export const clockErrorSchema = z.object({
  /** When it first saw them. They apply from this date. */
  foundDate: calendarDateSchema,
  /** The date of each such stock event and schedule, by id. */
  entryDates: z.record(idSchema, calendarDateSchema),
});

export type ClockError = z.infer<typeof clockErrorSchema>;

/** Another time zone can be a day ahead. An entry with a later date comes from a wrong clock. */
export function getLastPlausibleDate(today: CalendarDate): CalendarDate {
  return addDays(today, 1);
}

/** An entry stays misdated after its `date` arrives, until the user changes or confirms that date. */
export function isMisdated(
  id: string,
  date: CalendarDate,
  today: CalendarDate,
  clockError?: ClockError | null,
): boolean {
  return (
    clockError?.entryDates[id] === date || (date > today && date > getLastPlausibleDate(today))
  );
}

/** Returns the latest date on which the misdated entries can really have been made. */
export function getTrueEntryDate(
  today: CalendarDate,
  clockError?: ClockError | null,
): CalendarDate {
  return getEarlierDate(clockError?.foundDate ?? today, today);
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
