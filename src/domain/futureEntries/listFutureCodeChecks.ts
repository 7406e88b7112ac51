import type { CalendarDate } from '../calendar/calendarDate';
import { getLastPlausibleDate } from '../calendar/clockError';
import { listAllRecords, type RecordIndex } from '../records/recordIndex';
import type { CodeCheck } from '../scripts/codeCheck';

/** A code check belongs to no profile, so `listFutureEntries` does not report it. */
export function listFutureCodeChecks(index: RecordIndex, today: CalendarDate): CodeCheck[] {
  const lastDate = getLastPlausibleDate(today);
  return listAllRecords(index, 'codeChecks').filter(check => check.date > lastDate);
}
