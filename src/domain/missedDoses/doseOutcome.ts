import { z } from 'zod';

import {
  type CalendarDate,
  calendarDateSchema,
  countDaysBetween,
  type EpochDay,
  toEpochDay,
} from '../calendar/calendarDate';
import { idSchema } from '../records/fieldSchemas';

/** The user's answer about a dose that was missed. It also settles every dose due before it. */
export const doseOutcomeSchema = z.object({
  id: idSchema,
  medicationId: idSchema,
  dueDate: calendarDateSchema,
  /** When the dose was or will be taken. Null if it was skipped. */
  takenDate: calendarDateSchema.nullable(),
  recordedDate: calendarDateSchema,
});

export type DoseOutcome = z.infer<typeof doseOutcomeSchema>;

/** An answer given with the clock ahead is about doses that were never missed. Tomorrow is a time zone. */
export function isFutureOutcome({ recordedDate }: DoseOutcome, today: CalendarDate): boolean {
  return countDaysBetween(today, recordedDate) > 1;
}

/**
 * Returns the last day whose doses `outcomes` account for. A `takenDate` that had not passed when it
 * was recorded is only an intention, so that dose can be missed again.
 */
export function getLastAnsweredDay(outcomes: readonly DoseOutcome[]): EpochDay {
  const dates = outcomes.flatMap(({ dueDate, takenDate, recordedDate }) =>
    takenDate && takenDate < recordedDate ? [dueDate, takenDate] : dueDate,
  );
  return Math.max(...dates.map(toEpochDay));
}
