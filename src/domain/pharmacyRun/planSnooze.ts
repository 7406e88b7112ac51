import type { CalendarDate } from '../calendar/calendarDate';
import type { MedicationSummary } from '../medications/summarizeMedication';
import { putRecord, type RecordChange } from '../records/recordChange';

/** Snoozes the reorder (null) or owings of `owingIds`. A null `resumeDate` ends their snoozes. */
export function planSnooze(
  { medication, activeSnoozes, lastPickup }: MedicationSummary,
  owingIds: readonly (string | null)[],
  resumeDate: CalendarDate | null,
): RecordChange {
  const lastPickupId = lastPickup?.id ?? null;
  const snoozes = [
    ...activeSnoozes.filter(snooze => !owingIds.includes(snooze.owingId)),
    ...(resumeDate ? owingIds.map(owingId => ({ owingId, lastPickupId, resumeDate })) : []),
  ];
  return putRecord('medications', { ...medication, snoozes });
}
