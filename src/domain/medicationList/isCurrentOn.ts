import type { CalendarDate } from '../calendar/calendarDate';
import type { MedicationSummary } from '../medications/summarizeMedication';

/** False once a medication is archived or its course has ended. A paused one is still current. */
export function isCurrentOn(
  { medication: { archivedDate }, regimen: { endDate } }: MedicationSummary,
  date: CalendarDate,
): boolean {
  return archivedDate === null && (endDate === null || endDate >= date);
}
