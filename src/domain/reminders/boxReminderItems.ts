import { MAX_REMINDER_COUNT, type ReminderItem } from './reminderItem';
import type { Box } from '../box/box';
import { getFillForDate, getNextFill } from '../box/boxCycle';
import { hasDosesToFill } from '../box/hasDosesToFill';
import { findDifferenceDates } from '../box/listBoxDifferences';
import { addDays, type CalendarDate } from '../calendar/calendarDate';
import type { MedicationSummary } from '../medications/summarizeMedication';

// Each fill has two dates, and those of the first may have been notified already.
const FILL_COUNT = MAX_REMINDER_COUNT / 2 + 1;

/**
 * Lists the day before and the day of each coming fill, since the box may be refilled without the
 * app. A cycle with nothing to box, as during a pause, has none. `summaries` are of the box's profile.
 */
export function listFillItems(
  box: Box,
  summaries: readonly MedicationSummary[],
  today: CalendarDate,
): ReminderItem[] {
  const { startDate } = getNextFill(box, today);
  return Array.from({ length: FILL_COUNT }, (_, index) =>
    getFillForDate(box, addDays(startDate, index * box.lengthDays)),
  )
    .filter(fill => hasDosesToFill(box, fill, summaries, fill.dueDate))
    .flatMap(({ dueDate }) =>
      [addDays(dueDate, -1), dueDate].map(date => ({
        type: 'fill',
        key: `${box.id}/${date}`,
        date,
        profileId: box.profileId,
        fillDate: dueDate,
      })),
    );
}

/** Announces the marked cells once, on the day before the first. `summaries` are of the box's profile. */
export function listBoxDifferenceItems(
  box: Box,
  summaries: readonly MedicationSummary[],
  today: CalendarDate,
): ReminderItem[] {
  const dates = findDifferenceDates(box, summaries, today);
  if (!dates) {
    return [];
  }
  return [
    {
      type: 'fill',
      key: `${box.id}/difference/${dates.lastDate}`,
      date: addDays(dates.firstDate, -1),
      profileId: box.profileId,
      reason: 'boxDifference',
    },
  ];
}
