import { z } from 'zod';

import { owingSchema } from './owing';
import { calendarDateSchema } from '../calendar/calendarDate';
import { MAX_REPEATS } from '../limits';
import { MAX_QUANTITY, quantitySchema } from '../quantity/quantity';
import { idSchema, optionalNameSchema, timestampSchema } from '../records/fieldSchemas';
import { slotSchema } from '../schedules/schedule';
import { codeSchema, scriptSchema } from '../scripts/script';
import { getSupplyId, supplySchema } from '../scripts/supply';

const baseEventSchema = z.object({
  id: idSchema,
  medicationId: idSchema,
  date: calendarDateSchema,
  /** Orders the events of one date. */
  recordedAt: timestampSchema,
  quantity: quantitySchema,
  /** The events that were entered before this one but are dated after it, in the order that they apply. */
  precedingEventIds: z.array(idSchema).optional(),
  /** A recount dated after this event that, by the user's answer, did not include it. */
  excludedFromRecountId: idSchema.optional(),
});

const datedStockSchema = baseEventSchema.extend({
  /** The last date on which `quantity` can be used, or null if the user gave none. */
  useByDate: calendarDateSchema.nullable(),
});

/** Keyed by fill id. */
const boxedQuantitiesSchema = z.record(idSchema, z.int().min(0));

const strengthChangeSchema = z.object({
  previousStrength: optionalNameSchema,
  strength: optionalNameSchema,
});

const previousSuppliesSchema = z.object({
  /** The current and queued scripts that the change superseded, as they were saved before it. */
  scripts: z.array(scriptSchema.pick({ id: true, code: true, savedState: true })),
  /** The open owings that it removed. */
  owings: z.array(owingSchema),
  /** The prescriptions and owings that the user kept for the new strength. */
  retainedIds: z.array(idSchema),
});

/** `quantity` is what was in the packs at the time of the count, plus the box. */
const recountSchema = datedStockSchema.extend({
  kind: z.literal('recount'),
  /** The slots whose doses on `date` had already been taken from the packs. */
  takenSlots: z.array(slotSchema),
  /** When the part-used container was opened. Null means the date of the recount. */
  openedDate: calendarDateSchema.nullable(),
  /** The part of `quantity` that was in the box, or null if it was not stored. */
  boxedQuantities: boxedQuantitiesSchema.nullable(),
  /** The part of `boxedQuantities` that is not stock, because it passes its use-by date unused. */
  expiredQuantity: quantitySchema.optional(),
  /** Present on the first count of a new strength. No earlier stock carries over. */
  strengthChange: strengthChangeSchema.optional(),
  /** Present with `strengthChange`: what returns if this count is removed. */
  previousSupplies: previousSuppliesSchema.optional(),
  /** Present on a medication's first count if, by the user's answer, an earlier dose was still due. */
  untakenDoseDate: calendarDateSchema.optional(),
});

const pickupSchema = datedStockSchema.extend({
  kind: z.literal('pickup'),
  /** Null for a pickup without a script. */
  supply: supplySchema.nullable(),
  /** The code that was dispensed. It stays dispensed even if another device edits the script. */
  code: codeSchema.nullable(),
  supplyCount: z
    .int()
    .min(1)
    .max(MAX_REPEATS + 1),
  /** A recount earlier on the same date already included this quantity. */
  isAlreadyCounted: z.boolean(),
  /** The pickups around `date` that the device already had, or null if that was not stored. */
  knownPickupIds: z.array(idSchema).nullable(),
});

const collectionSchema = datedStockSchema.extend({
  kind: z.literal('collection'),
  owingId: idSchema,
  /** A copy of the field of its owing, which the user can remove. */
  pickupId: idSchema.nullable(),
  /** Counts from 0, because an owing can be collected in parts. */
  sequenceNumber: z.int().min(0),
});

const adjustmentSchema = baseEventSchema.extend({
  kind: z.literal('adjust'),
  quantity: z.int().min(-MAX_QUANTITY).max(MAX_QUANTITY),
});

export const stockEventSchema = z.discriminatedUnion('kind', [
  recountSchema,
  pickupSchema,
  collectionSchema,
  adjustmentSchema,
]);

export type StockEvent = z.infer<typeof stockEventSchema>;
export type Recount = z.infer<typeof recountSchema>;
export type Pickup = z.infer<typeof pickupSchema>;
export type Collection = z.infer<typeof collectionSchema>;
export type PreviousSupplies = z.infer<typeof previousSuppliesSchema>;
export type BoxedQuantities = z.infer<typeof boxedQuantitiesSchema>;

export function hasUseByDate(stockEvents: readonly StockEvent[]): boolean {
  return stockEvents.some(event => event.kind !== 'adjust' && event.useByDate !== null);
}

/** Returns null unless `event` is a pickup on a script. */
export function getUsedSupplyId(event: StockEvent): string | null {
  return event.kind === 'pickup' && event.supply ? getSupplyId(event.supply) : null;
}

/** `id` and `date` are those of the first count of the new strength. */
export type StrengthChange = Pick<Recount, 'id' | 'date'> & NonNullable<Recount['strengthChange']>;

/** Returns the changes in the order of `stockEvents`. A corrected mistake is not a change. */
export function listStrengthChanges(stockEvents: readonly StockEvent[]): StrengthChange[] {
  return stockEvents
    .filter(event => event.kind === 'recount')
    .flatMap(({ id, date, strengthChange }) =>
      strengthChange ? { id, date, ...strengthChange } : [],
    );
}
