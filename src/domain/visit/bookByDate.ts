import {
  addDays,
  type CalendarDate,
  countDaysBetween,
  findEarliestDate,
} from '../calendar/calendarDate';
import { isAsNeeded } from '../schedules/regimen';
import type { Regimen } from '../schedules/schedule';
import type { ResolvedScript } from '../scripts/script';
import { getRepeatsLeft, isCollectable } from '../scripts/scriptQueries';

/** A deferred renewal warning returns this long before the book-by date, when its reminders start. */
const BOOK_BY_NOTICE_DAYS = 14;

type BookByInput = {
  regimen: Regimen;
  renewalScript: ResolvedScript | null;
  coveredUntilDate: CalendarDate | null;
  dueDate: CalendarDate | null;
  leadDays: number;
};

/** It may have passed. Null when there is neither a run-out nor an expiry to count back from. */
export function getBookByDate(
  { regimen, renewalScript, coveredUntilDate, dueDate, leadDays }: BookByInput,
  hasRepeats: boolean,
): CalendarDate | null {
  const deadline = findEarliestDate([coveredUntilDate, renewalScript?.expiryDate ?? null]);
  // Nothing predicts how long a last supply of an as-needed medication lasts, so low stock decides.
  const lowStockDate = isAsNeeded(regimen) && !hasRepeats ? dueDate : null;
  return findEarliestDate([deadline && addDays(deadline, -leadDays), lowStockDate]);
}

/** A script with nothing left to collect loses no supply by expiring, so its run-out alone decides. */
export function isBookByDateNear(input: BookByInput, today: CalendarDate): boolean {
  const { renewalScript, coveredUntilDate } = input;
  const shouldIgnoreExpiry =
    coveredUntilDate !== null && renewalScript !== null && !isCollectable(renewalScript);
  const bookByDate = getBookByDate(
    shouldIgnoreExpiry ? { ...input, renewalScript: null } : input,
    renewalScript !== null && getRepeatsLeft(renewalScript) > 0,
  );
  return bookByDate !== null && countDaysBetween(today, bookByDate) <= BOOK_BY_NOTICE_DAYS;
}
