import { z } from 'zod';

import { type CalendarDate, calendarDateSchema } from '../calendar/calendarDate';
import { idSchema } from '../records/fieldSchemas';

/** "Ordered, or not available yet": a reorder or an owing has no reminders before `resumeDate`. */
export const snoozeSchema = z.object({
  /** Null for the reorder. */
  owingId: idSchema.nullable(),
  /** The medication's last pickup at the time. A later one ends the snooze of a reorder. */
  lastPickupId: idSchema.nullable(),
  resumeDate: calendarDateSchema,
});

export type Snooze = z.infer<typeof snoozeSchema>;

export function listActiveSnoozes(
  snoozes: readonly Snooze[],
  lastPickupId: string | null,
  today: CalendarDate,
): Snooze[] {
  return snoozes.filter(
    snooze =>
      snooze.resumeDate > today &&
      (snooze.owingId !== null || snooze.lastPickupId === lastPickupId),
  );
}

export function findResumeDate(
  activeSnoozes: readonly Snooze[],
  owingId: string | null = null,
): CalendarDate | null {
  return activeSnoozes.find(snooze => snooze.owingId === owingId)?.resumeDate ?? null;
}
