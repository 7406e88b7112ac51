import { z } from 'zod';

import { calendarDateSchema } from '../calendar/calendarDate';
import { idSchema, timestampSchema } from '../records/fieldSchemas';

export const DEFAULT_SPARE_DAYS = 3;
export const MAX_SPARE_DAYS = 30;

/**
 * One person's copy of a trip. Its profile owns it, so deleting that person or moving them to
 * another household leaves the other travellers' copies whole.
 */
export const tripRecordSchema = z
  .object({
    id: idSchema,
    tripId: idSchema,
    profileId: idSchema,
    /** Both dates are days away. */
    startDate: calendarDateSchema,
    endDate: calendarDateSchema,
    /** The days after `endDate` that the stock must also cover. */
    spareDays: z.int().min(0).max(MAX_SPARE_DAYS),
    createdAt: timestampSchema,
  })
  .refine(({ startDate, endDate }) => startDate <= endDate, 'endDate must not be before startDate');

export type TripRecord = z.infer<typeof tripRecordSchema>;
export type TripDates = Pick<TripRecord, 'startDate' | 'endDate' | 'spareDays'>;
export type Trip = TripDates & { id: string; profileIds: string[] };
