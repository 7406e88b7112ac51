import { z } from 'zod';

import type { NormalizedStock } from './normalizeStock';
import { calendarDateSchema } from '../calendar/calendarDate';
import { compareStrings, groupBy, sumBy } from '../collections';
import { positiveQuantitySchema } from '../quantity/quantity';
import { idSchema } from '../records/fieldSchemas';

/** An owing is open until the `collection` stock events that name it add up to its quantity. */
export const owingSchema = z.object({
  id: idSchema,
  medicationId: idSchema,
  quantity: positiveQuantitySchema,
  date: calendarDateSchema,
  /** The pickup that left it owing, or null if the user added it on its own. */
  pickupId: idSchema.nullable(),
  /** The owings around `date` that the device already had. Version 1 did not store them. */
  knownOwingIds: z.array(idSchema).optional(),
});

export type Owing = z.infer<typeof owingSchema>;

/** `quantity` is what remains to be collected. */
export type OpenOwing = Owing & { nextSequenceNumber: number };

/** Returns the owings that are not fully collected, oldest first. */
export function listOpenOwings({ owings, stockEvents }: NormalizedStock): OpenOwing[] {
  if (owings.length === 0) {
    return [];
  }
  const collectionsByOwingId = groupBy(
    stockEvents.filter(event => event.kind === 'collection'),
    collection => collection.owingId,
  );
  return owings
    .map(owing => {
      const collections = collectionsByOwingId.get(owing.id) ?? [];
      return {
        ...owing,
        quantity: owing.quantity - sumBy(collections, collection => collection.quantity),
        nextSequenceNumber: Math.max(-1, ...collections.map(event => event.sequenceNumber)) + 1,
      };
    })
    .filter(owing => owing.quantity > 0)
    .sort(
      (left, right) => compareStrings(left.date, right.date) || compareStrings(left.id, right.id),
    );
}
