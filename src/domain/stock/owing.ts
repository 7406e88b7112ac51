import { z } from 'zod';

import { calendarDateSchema } from '../calendar/calendarDate';
import { compareStrings, groupBy } from '../collections';
import { createOwingKeyGetter, type StockEvent } from './stockEvent';
import { positiveQuantitySchema } from '../quantity/quantity';
import { idSchema } from '../records/fieldSchemas';

/** An owing is open until a `collection` stock event names it. */
export const owingSchema = z.object({
  id: idSchema,
  medicationId: idSchema,
  quantity: positiveQuantitySchema,
  date: calendarDateSchema,
});

export type Owing = z.infer<typeof owingSchema>;

/** `stockEvents` must include duplicate pickups, so that their owings are listed as one. */
export function listOpenOwings(
  owings: readonly Owing[],
  stockEvents: readonly StockEvent[],
): Owing[] {
  const getOwingKey = createOwingKeyGetter(stockEvents);
  const collectedKeys = new Set(
    stockEvents
      .filter(event => event.kind === 'collection')
      .map(event => getOwingKey(event.owingId)),
  );
  const openOwings = owings
    .filter(owing => !collectedKeys.has(getOwingKey(owing.id)))
    .sort(
      (left, right) => compareStrings(left.date, right.date) || compareStrings(left.id, right.id),
    );
  return [...groupBy(openOwings, owing => getOwingKey(owing.id)).values()].map(([owing]) => owing);
}
