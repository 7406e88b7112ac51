import { type Box, listBoxedSlots } from './box';
import { listRemainingDays, type NextFill } from './boxCycle';
import type { CalendarDate } from '../calendar/calendarDate';
import type { MedicationSummary } from '../medications/summarizeMedication';
import { getDoseAmount } from '../schedules/doseTimeline';

/** Whether `fill`, done on `date`, would put anything in the box. `summaries` are of the box's profile. */
export function hasDosesToFill(
  box: Box,
  fill: NextFill,
  summaries: readonly MedicationSummary[],
  date: CalendarDate,
): boolean {
  const days = listRemainingDays(fill, date);
  return summaries.some(({ medication, timeline }) =>
    listBoxedSlots(box, medication).some(slot =>
      days.some(day => getDoseAmount(timeline, day, slot) > 0),
    ),
  );
}
