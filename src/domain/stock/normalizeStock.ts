import { countUsedSupplies, groupPickups, type PickupGroup } from './groupPickups';
import { deferExcludedEvents, orderStockEvents } from './orderStockEvents';
import type { Owing } from './owing';
import { type Collection, isPickupOrCollection, type Pickup, type StockEvent } from './stockEvent';
import type { CalendarDate } from '../calendar/calendarDate';
import { compareStrings, groupBy } from '../collections';

/** One medication's history, in which each real event appears once. */
export type NormalizedStock = {
  /** In the order that they apply, each with the date on which it applies. */
  stockEvents: StockEvent[];
  owings: Owing[];
  /** For each pickup, collection or owing that has several stored records, their ids. */
  copyIds: string[][];
};

/** Where devices disagree, the lowest quantity can only make the forecast early. */
function getLowestQuantity(copies: readonly StockEvent[]): number {
  return Math.min(...copies.map(copy => copy.quantity));
}

function findEarliestUseByDate(copies: readonly (Pickup | Collection)[]): CalendarDate | null {
  return copies.flatMap(copy => copy.useByDate ?? []).sort(compareStrings)[0] ?? null;
}

/** The earliest record dates the pickup, so that a count between the two includes it. */
function mergePickups(group: PickupGroup): Pickup {
  const { copies, supply } = group;
  const [first] = copies;
  if (copies.length === 1 && supply === first.supply) {
    return first;
  }
  return {
    ...first,
    quantity: getLowestQuantity(copies),
    useByDate: findEarliestUseByDate(copies),
    supply,
    supplyCount: countUsedSupplies(group),
    code: copies.find(copy => copy.code !== null)?.code ?? null,
    isAlreadyCounted: copies.some(copy => copy.isAlreadyCounted && copy.date === first.date),
  };
}

/** The largest is first, to match the lowest quantity received. */
function compareOwings(left: Owing, right: Owing): number {
  return right.quantity - left.quantity || compareStrings(left.id, right.id);
}

/** Merges the records that several devices made of one pickup, of its owing or of a collection. */
export function normalizeStock(
  storedEvents: readonly StockEvent[],
  storedOwings: readonly Owing[],
): NormalizedStock {
  const events = orderStockEvents(storedEvents);
  const pickupGroups = groupPickups(events.filter(event => event.kind === 'pickup'));
  const pickupCopies = pickupGroups.map(group => group.copies);
  const firstPickupIds = new Map<string | null, string>(
    pickupCopies.flatMap(copies => copies.map(copy => [copy.id, copies[0].id])),
  );
  const getOwingKey = (pickupId: string | null, owingId: string) =>
    firstPickupIds.get(pickupId) ?? owingId;

  const owingsByKey = groupBy([...storedOwings].sort(compareOwings), owing =>
    getOwingKey(owing.pickupId, owing.id),
  );
  const collectionsByKey = groupBy(
    events.filter(event => event.kind === 'collection'),
    event => `${getOwingKey(event.pickupId, event.owingId)}/${event.sequenceNumber}`,
  );

  function mergeCollections(copies: [Collection, ...Collection[]]): Collection {
    const [first] = copies;
    const owing = owingsByKey.get(getOwingKey(first.pickupId, first.owingId))?.[0];
    return {
      ...first,
      quantity: getLowestQuantity(copies),
      useByDate: findEarliestUseByDate(copies),
      owingId: owing?.id ?? first.owingId,
    };
  }

  const mergedEvents = new Map<string, StockEvent>(
    [
      ...pickupGroups.map(mergePickups),
      ...[...collectionsByKey.values()].map(mergeCollections),
    ].map(event => [event.id, event]),
  );
  const stockEvents = events.flatMap(event =>
    isPickupOrCollection(event) ? (mergedEvents.get(event.id) ?? []) : event,
  );
  const groups = [...pickupCopies, ...owingsByKey.values(), ...collectionsByKey.values()];
  return {
    stockEvents: deferExcludedEvents(stockEvents),
    owings: [...owingsByKey.values()].map(([owing]) => owing),
    copyIds: groups.filter(copies => copies.length > 1).map(copies => copies.map(({ id }) => id)),
  };
}
