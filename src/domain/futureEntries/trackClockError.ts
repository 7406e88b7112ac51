import { addDays, type CalendarDate } from '../calendar/calendarDate';
import { type ClockError, getTrueEntryDate, isMisdated } from '../calendar/clockError';
import { listAllRecords, type RecordIndex } from '../records/recordIndex';

/** A clock that precedes every stock event by more than this has been reset, and is not evidence. */
const MAX_DAYS_BEFORE_FIRST_EVENT = 90;

/**
 * Returns `clockError` with the stock events and schedules that are dated after `today`, so that
 * they are still known to be misdated once their dates arrive.
 */
export function trackClockError(
  index: RecordIndex,
  clockError: ClockError | null,
  today: CalendarDate,
): ClockError {
  const events = listAllRecords(index, 'stockEvents');
  const schedules = listAllRecords(index, 'schedules');
  const lastFirstDate = addDays(today, MAX_DAYS_BEFORE_FIRST_EVENT);
  const isClockReset = events.every(event => event.date > lastFirstDate);
  const entries = [...events, ...schedules.map(({ id, startDate }) => ({ id, date: startDate }))]
    .filter(({ id, date }) => isMisdated(id, date, today, clockError))
    .map(({ id, date }) => [id, date] as const);
  return {
    foundDate: getTrueEntryDate(today, clockError),
    entryDates: isClockReset ? {} : Object.fromEntries(entries),
  };
}
