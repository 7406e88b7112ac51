import { partition } from 'es-toolkit/array';

import { type Box, type Fill, MAX_START_OFFSET_DAYS } from '../box/box';
import { buildBoxContents, findFirstUnfilledDate } from '../box/boxContents';
import { getLastDate } from '../box/boxCycle';
import {
  addDays,
  type CalendarDate,
  countDaysBetween,
  getLaterDate,
  getLocalDate,
} from '../calendar/calendarDate';
import { getLastPlausibleDate } from '../calendar/clockError';
import { deleteRecord, putRecord, type RecordChange } from '../records/recordChange';

/** A fill can be done early, so it also needs a `recordedAt` after `lastDate`. */
export function isFutureFill(fill: Fill, lastDate: CalendarDate): boolean {
  return fill.startDate > lastDate && getLocalDate(fill.recordedAt) > lastDate;
}

/** True if neither the setup form, a skipped fill nor one of `fills` explains `nextFillDate`. */
export function isFutureBox(box: Box, fills: readonly Fill[], today: CalendarDate): boolean {
  const filledUntilDate = fills.map(getLastDate).reduce(getLaterDate, today);
  return (
    countDaysBetween(filledUntilDate, box.nextFillDate) > MAX_START_OFFSET_DAYS + box.lengthDays
  );
}

/**
 * The box keeps its first weekday. A fill for the wrong dates says nothing about which cells hold
 * tablets now, so it is removed: they count as pack stock, and the box is due to be filled.
 */
export function planBoxRedating(
  box: Box,
  fills: readonly Fill[],
  today: CalendarDate,
): RecordChange[] {
  const lastDate = getLastPlausibleDate(today);
  const [futureFills, validFills] = partition(fills, fill => isFutureFill(fill, lastDate));
  if (futureFills.length === 0 && !isFutureBox(box, fills, today)) {
    return [];
  }
  const cycleCount = Math.max(
    0,
    Math.ceil(countDaysBetween(today, box.startDate) / box.lengthDays),
  );
  return [
    putRecord('boxes', {
      ...box,
      startDate: addDays(box.startDate, -cycleCount * box.lengthDays),
      nextFillDate: findFirstUnfilledDate(buildBoxContents(validFills, today), today),
    }),
    ...futureFills.map(fill => deleteRecord('fills', fill.id)),
  ];
}
