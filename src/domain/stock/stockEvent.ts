import { z } from 'zod';

import { calendarDateSchema } from '../calendar/calendarDate';
import { compareStrings } from '../collections';
import { MAX_REPEATS } from '../limits';
import { MAX_QUANTITY, quantitySchema } from '../quantity/quantity';
import { getPickupOwingId, parseCollectionIndex } from '../records/derivedIds';
import { idSchema, timestampSchema } from '../records/fieldSchemas';
import { codeSchema } from '../scripts/script';

const baseEventSchema = z.object({
  id: idSchema,
  medicationId: idSchema,
  date: calendarDateSchema,
  /** Orders the events of one date. */
  recordedAt: timestampSchema,
  quantity: quantitySchema,
});

/** `quantity` is the total stock: the packs plus the box. */
const recountSchema = baseEventSchema.extend({
  kind: z.literal('recount'),
  /** When the part-used container was opened. Null means the date of the recount. */
  openedDate: calendarDateSchema.nullable(),
});

const pickupSchema = baseEventSchema.extend({
  kind: z.literal('pickup'),
  scriptId: idSchema.nullable(),
  /** The code that was dispensed. It stays dispensed even if another device edits the script. */
  code: codeSchema.nullable(),
  supplyCount: z
    .int()
    .min(1)
    .max(MAX_REPEATS + 1),
  /** A recount earlier on the same date already included this quantity. */
  isAlreadyCounted: z.boolean(),
});

const collectionSchema = baseEventSchema.extend({
  kind: z.literal('collection'),
  owingId: idSchema,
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

function compareStockEvents(left: StockEvent, right: StockEvent): number {
  return (
    compareStrings(left.date, right.date) ||
    left.recordedAt - right.recordedAt ||
    compareStrings(left.id, right.id)
  );
}

/** Returns a function that gives one key to the owings of every pickup of one code. */
export function createOwingKeyGetter(events: readonly StockEvent[]): (owingId: string) => string {
  const pickups = events.filter(event => event.kind === 'pickup');
  const codesByOwingId = new Map(pickups.map(({ id, code }) => [getPickupOwingId(id), code]));
  return owingId => codesByOwingId.get(owingId) ?? owingId;
}

/** Returns false if `keys` already had `key`. */
function addNewKey(keys: Set<string>, key: string): boolean {
  const isNew = !keys.has(key);
  keys.add(key);
  return isNew;
}

/**
 * Returns `events` in the order that they apply. A code is good for one pickup, so a second pickup
 * of it, from a device that saved the code under another script id, is dropped. So is that
 * device's copy of each collection of the pickup's owing.
 */
export function normalizeStockEvents(events: readonly StockEvent[]): StockEvent[] {
  const getOwingKey = createOwingKeyGetter(events);
  const dispensedCodes = new Set<string>();
  const collectionKeys = new Set<string>();
  return [...events].sort(compareStockEvents).filter(event => {
    if (event.kind === 'collection') {
      return addNewKey(
        collectionKeys,
        `${getOwingKey(event.owingId)}/${parseCollectionIndex(event)}`,
      );
    }
    return event.kind !== 'pickup' || event.code === null || addNewKey(dispensedCodes, event.code);
  });
}
