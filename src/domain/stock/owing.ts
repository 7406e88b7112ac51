import { z } from 'zod';

import { calendarDateSchema } from '../calendar/calendarDate';
import { compareStrings, groupBy, sumBy } from '../collections';
import { createOwingKeyGetter, type StockEvent } from './stockEvent';
import { positiveQuantitySchema } from '../quantity/quantity';
import { parseCollectionIndex } from '../records/derivedIds';
import { idSchema } from '../records/fieldSchemas';

/** An owing is open until the `collection` stock events that name it add up to its quantity. */
export const owingSchema = z.object({
  id: idSchema,
  medicationId: idSchema,
  quantity: positiveQuantitySchema,
  date: calendarDateSchema,
});

export type Owing = z.infer<typeof owingSchema>;

/** `quantity` is what remains to be collected. */
export type OpenOwing = Owing & { nextCollectionIndex: number };

/** `storedEvents` include duplicate pickups, whose owings are listed as one. */
export function listOpenOwings(
  owings: readonly Owing[],
  storedEvents: readonly StockEvent[],
  normalizedEvents: readonly StockEvent[],
): OpenOwing[] {
  const getOwingKey = createOwingKeyGetter(storedEvents);
  const collectionsByKey = groupBy(
    normalizedEvents.filter(event => event.kind === 'collection'),
    collection => getOwingKey(collection.owingId),
  );
  const sortedOwings = [...owings].sort(
    (left, right) => compareStrings(left.date, right.date) || compareStrings(left.id, right.id),
  );
  return [...groupBy(sortedOwings, owing => getOwingKey(owing.id))]
    .map(([key, [owing]]) => {
      const collections = collectionsByKey.get(key) ?? [];
      return {
        ...owing,
        quantity: owing.quantity - sumBy(collections, collection => collection.quantity),
        nextCollectionIndex: Math.max(-1, ...collections.map(parseCollectionIndex)) + 1,
      };
    })
    .filter(owing => owing.quantity > 0);
}
