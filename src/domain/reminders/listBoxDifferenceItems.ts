import type { ReminderItem } from './reminderItem';
import type { Box } from '../box/box';
import { findDifferenceDates } from '../box/findDifferenceDates';
import { addDays, type CalendarDate } from '../calendar/calendarDate';
import type { MedicationSummary } from '../medications/summarizeMedication';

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
