import { z } from 'zod';

import { calendarDateSchema } from '../calendar/calendarDate';
import { quantitySchema } from '../quantity/quantity';
import { idSchema } from '../records/fieldSchemas';
import { slotSchema } from '../schedules/schedule';

export const BOX_LENGTHS = [7, 14, 28] as const;

export const boxSchema = z.object({
  id: idSchema,
  profileId: idSchema,
  lengthDays: z.literal(BOX_LENGTHS),
  slots: z.array(slotSchema).min(1),
  startDate: calendarDateSchema,
  nextFillDate: calendarDateSchema,
});

const filledCellSchema = z.object({
  date: calendarDateSchema,
  slot: slotSchema,
  amount: quantitySchema,
});

/** The cells that were actually filled, per medication. */
export const fillSchema = z.object({
  id: idSchema,
  profileId: idSchema,
  startDate: calendarDateSchema,
  items: z.array(z.object({ medicationId: idSchema, cells: z.array(filledCellSchema) })),
});

export type Box = z.infer<typeof boxSchema>;
export type Fill = z.infer<typeof fillSchema>;
