import {
  addDays,
  type CalendarDate,
  findEarliestDate,
  fromEpochDay,
  getEarlierDate,
  toEpochDay,
} from '../calendar/calendarDate';
import type { MedicationSummary } from '../medications/summarizeMedication';
import { isAsNeeded } from '../schedules/regimen';
import { getRepeatsLeft, isCollectable } from '../scripts/scriptQueries';
import { findPrescriberTask } from '../trip/tripTask';
import { findLastHomeDay } from '../trip/tripWindow';

/** A deferred renewal warning returns this long before the book-by date. */
export const BOOK_BY_NOTICE_DAYS = 14;

type BookByInput = Pick<
  MedicationSummary,
  | 'records'
  | 'balance'
  | 'regimen'
  | 'renewalScript'
  | 'coveredUntilDate'
  | 'dueDate'
  | 'leadDays'
  | 'tripTasks'
>;

function findTripBookByDate({ tripTasks, leadDays }: BookByInput): CalendarDate | null {
  const task = findPrescriberTask(tripTasks);
  return task && getEarlierDate(task.date, addDays(task.trip.startDate, -leadDays));
}

/** Returns the last date up to `date` that is in no trip still to start. */
function findLastHomeDate({ records, balance }: BookByInput, date: CalendarDate): CalendarDate {
  const futureTrips = records.trips.filter(trip => toEpochDay(trip.startDate) > balance.level.day);
  return fromEpochDay(findLastHomeDay(futureTrips.reverse(), toEpochDay(date)));
}

/** It may have passed. Null when there is no run-out, expiry or trip to count back from. */
export function getBookByDate(input: BookByInput, hasRepeats: boolean): CalendarDate | null {
  const { regimen, renewalScript, coveredUntilDate, dueDate, leadDays } = input;
  const deadline = findEarliestDate([coveredUntilDate, renewalScript?.expiryDate ?? null]);
  // Nothing predicts how long a last supply of an as-needed medication lasts, so low stock decides.
  const lowStockDate = isAsNeeded(regimen) && !hasRepeats ? dueDate : null;
  const date = findEarliestDate([
    deadline && addDays(deadline, -leadDays),
    lowStockDate,
    findTripBookByDate(input),
  ]);
  return date && findLastHomeDate(input, date);
}

/**
 * The book-by date that ends a deferral. A script with nothing left to collect loses no supply by
 * expiring, so its expiry does not count.
 */
export function getDeferredBookByDate(input: BookByInput): CalendarDate | null {
  const { renewalScript, coveredUntilDate } = input;
  const shouldIgnoreExpiry =
    coveredUntilDate !== null && renewalScript !== null && !isCollectable(renewalScript);
  return getBookByDate(
    shouldIgnoreExpiry ? { ...input, renewalScript: null } : input,
    renewalScript !== null && getRepeatsLeft(renewalScript) > 0,
  );
}

export function isBookByDateNear(input: BookByInput, today: CalendarDate): boolean {
  const bookByDate = getDeferredBookByDate(input);
  return bookByDate !== null && addDays(bookByDate, -BOOK_BY_NOTICE_DAYS) <= today;
}
