import { z } from 'zod';

import { calendarDateSchema, WEEKDAYS } from '../calendar/calendarDate';
import { MAX_INTERVAL_DAYS } from '../limits';
import { positiveQuantitySchema, quantitySchema } from '../quantity/quantity';
import { idSchema } from '../records/fieldSchemas';

export const SLOTS = ['morning', 'midday', 'evening', 'bedtime'] as const;
export const slotSchema = z.enum(SLOTS);

export const MAX_INTERVAL_MONTHS = 24;

const dayCountSchema = z.int().min(1).max(MAX_INTERVAL_DAYS);

const recurrenceSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('daily') }),
  z.object({ kind: z.literal('weekdays'), weekdays: z.array(z.literal(WEEKDAYS)).min(1) }),
  /** Every N weeks is a multiple of seven days. */
  z.object({
    kind: z.literal('interval'),
    everyNDays: dayCountSchema,
    firstDate: calendarDateSchema,
  }),
  /** On the day of the month of `firstDate`, or on the last day of a shorter month. */
  z.object({
    kind: z.literal('monthly'),
    everyNMonths: z.int().min(1).max(MAX_INTERVAL_MONTHS),
    firstDate: calendarDateSchema,
  }),
  z.object({
    kind: z.literal('cycle'),
    onDays: dayCountSchema,
    offDays: dayCountSchema,
    firstDate: calendarDateSchema,
  }),
  /** The days whose `EpochDay` is even (0) or odd (1). */
  z.object({ kind: z.literal('alternating'), dayParity: z.int().min(0).max(1) }),
]);

const doseSchema = z.object({
  slot: slotSchema,
  amount: positiveQuantitySchema,
  recurrence: recurrenceSchema,
});

const doseStepSchema = z.object({ startDate: calendarDateSchema, doses: z.array(doseSchema) });

export const regimenSchema = z.object({
  /** Empty for an as-needed medication. */
  doses: z.array(doseSchema),
  /** Dated dose changes, as in a taper. Each replaces the doses before it. */
  laterSteps: z.array(doseStepSchema),
  /** The last date of a course, inclusive. */
  endDate: calendarDateSchema.nullable(),
  /** Stock that each use consumes on top of its dose. */
  primingAmount: quantitySchema,
  /** The size of "Used one". Null means no extra doses, or one unit if there are no regular ones. */
  asNeededAmount: positiveQuantitySchema.nullable(),
});

/** A regimen in effect from `startDate` until the medication's next schedule starts. */
export const scheduleSchema = regimenSchema.extend({
  id: idSchema,
  medicationId: idSchema,
  startDate: calendarDateSchema,
  /** The scripts and pickups after `endDate` that, by the user's answer, started no new course. */
  standbyIds: z.array(idSchema),
  /** The doses may be for another strength, after a concurrent or removed change, until the user confirms them. */
  hasStrengthConflict: z.literal(true).optional(),
});

export type Slot = z.infer<typeof slotSchema>;
export type Recurrence = z.infer<typeof recurrenceSchema>;
export type Dose = z.infer<typeof doseSchema>;
export type DoseStep = z.infer<typeof doseStepSchema>;
export type Regimen = z.infer<typeof regimenSchema>;
export type Schedule = z.infer<typeof scheduleSchema>;
