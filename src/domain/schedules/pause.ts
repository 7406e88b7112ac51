import { z } from 'zod';

import { type CalendarDate, calendarDateSchema } from '../calendar/calendarDate';
import { idSchema, timestampSchema } from '../records/fieldSchemas';

export const PAUSE_REVIEW_ANSWERS = ['same', 'changed', 'stopped'] as const;
export type PauseReviewAnswer = (typeof PAUSE_REVIEW_ANSWERS)[number];

export const pauseSchema = z.object({
  id: idSchema,
  profileId: idSchema,
  /** Null pauses every medication of the profile. */
  medicationId: idSchema.nullable(),
  startDate: calendarDateSchema,
  /** The last paused date, inclusive. Null pauses until the user resumes. */
  endDate: calendarDateSchema.nullable(),
  /** When the user last set the dates. */
  recordedAt: timestampSchema,
  /** When the user ended it with Resume, if they did. */
  resumedAt: timestampSchema.nullable(),
  /** The user has checked the medications since this pause of them all ended. */
  isReviewed: z.boolean(),
  /** The answers of that check so far, by medication id. */
  reviewAnswers: z.record(idSchema, z.enum(PAUSE_REVIEW_ANSWERS)).optional(),
  /** The medication was archived on these dates, and then restored. */
  isArchivePeriod: z.literal(true).optional(),
});

export type Pause = z.infer<typeof pauseSchema>;
export type PauseReviewAnswers = NonNullable<Pause['reviewAnswers']>;
export type PauseRange = Pick<Pause, 'startDate' | 'endDate'>;

export function isPausedOn(pause: PauseRange, date: CalendarDate): boolean {
  return pause.startDate <= date && !hasPauseEnded(pause, date);
}

export function hasPauseEnded(pause: PauseRange, today: CalendarDate): boolean {
  return pause.endDate !== null && pause.endDate < today;
}
