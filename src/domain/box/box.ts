import { z } from 'zod';

import { calendarDateSchema } from '../calendar/calendarDate';
import type { Medication } from '../medications/medication';
import { quantitySchema } from '../quantity/quantity';
import { idSchema, nameSchema, optionalNameSchema, timestampSchema } from '../records/fieldSchemas';
import { type Slot, slotSchema } from '../schedules/schedule';

export const BOX_LENGTHS = [7, 14, 28] as const;

/** Rejects a mistyped month or year, which would shift the box's first weekday. */
export const MAX_START_OFFSET_DAYS = 60;

const cycleSchema = z.object({
  startDate: calendarDateSchema,
  lengthDays: z.literal(BOX_LENGTHS),
});

/** The box repeats a cycle of `lengthDays` from `startDate`. */
export const boxSchema = cycleSchema.extend({
  id: idSchema,
  profileId: idSchema,
  slots: z.array(slotSchema).min(1),
  /** Days are the grid's columns instead of its rows. */
  isTransposed: z.boolean(),
  /** The first date that is neither filled nor skipped. It stays in the past while a fill is late. */
  nextFillDate: calendarDateSchema,
});

/** Per slot, the amounts indexed by days since the fill's `startDate`. An empty slot is omitted. */
const cellAmountsSchema = z.partialRecord(
  slotSchema,
  z.array(quantitySchema).max(Math.max(...BOX_LENGTHS)),
);

/** The name is copied because the tablets stay in the box when their medication is deleted. */
const fillItemSchema = z.object({
  name: nameSchema,
  strength: optionalNameSchema,
  amounts: cellAmountsSchema,
  /** When the user last confirmed these cells. */
  recordedAt: timestampSchema,
  /** The local date of `recordedAt`. Version 1 did not store it. */
  recordedDate: calendarDateSchema.optional(),
  /** The medication's latest strength change at `recordedAt`, if it had one. */
  strengthChangeId: idSchema.optional(),
  /** Set on the tablets of a previous strength, which are no longer that medication's stock. */
  replacedMedicationId: idSchema.optional(),
});

/** One run of Guided Fill. An `update` covers every filled cycle, and is stored on each. */
const fillSessionSchema = z.object({
  kind: z.enum(['fill', 'update']),
  sequenceNumber: z.int().min(1),
  /** The doses that were taken before the session started. No instruction names their cells. */
  takenDoses: z.object({ date: calendarDateSchema, slots: z.array(slotSchema) }),
  /** The last cells supply the earlier doses that the packs cannot. */
  shouldMoveForward: z.boolean().optional(),
  confirmedSteps: z.array(z.object({ medicationId: idSchema, previousAmounts: cellAmountsSchema })),
  isComplete: z.boolean(),
});

/** The cells of one cycle that were actually filled, and the latest session that changed them. */
export const fillSchema = cycleSchema.extend({
  id: idSchema,
  profileId: idSchema,
  recordedAt: timestampSchema,
  /** Keyed by medication id. */
  items: z.record(idSchema, fillItemSchema),
  session: fillSessionSchema,
});

export type Cycle = z.infer<typeof cycleSchema>;
export type Box = z.infer<typeof boxSchema>;
/** The fields that the user sets in the setup wizard. */
export type BoxLayout = Pick<Box, 'startDate' | 'lengthDays' | 'slots' | 'isTransposed'>;
export type CellAmounts = z.infer<typeof cellAmountsSchema>;
export type FillItem = z.infer<typeof fillItemSchema>;
export type FillSession = z.infer<typeof fillSessionSchema>;
export type Fill = z.infer<typeof fillSchema>;

/** Returns the slots whose doses of `medication` belong in `box`. */
export function listBoxedSlots(box: Pick<Box, 'slots'>, medication: Medication): readonly Slot[] {
  return medication.form === 'tablet' && !medication.isExcludedFromBox ? box.slots : [];
}
