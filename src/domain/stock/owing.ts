import { z } from 'zod';

import { calendarDateSchema } from '../calendar/calendarDate';
import { compareStrings } from '../collections';
import type { StockEvent } from './stockEvent';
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

export function listOpenOwings(
  owings: readonly Owing[],
  stockEvents: readonly StockEvent[],
): Owing[] {
  const collectedIds = new Set(
    stockEvents.filter(event => event.kind === 'collection').map(event => event.owingId),
  );
  return owings
    .filter(owing => !collectedIds.has(owing.id))
    .sort((left, right) => compareStrings(left.date, right.date));
}
