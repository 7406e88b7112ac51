import { createRefillPredicate } from './createRefillPredicate';
import { groupOwings } from './groupOwings';
import { countUsedSupplies, groupPickups, type PickupGroup } from './groupPickups';
import { deferExcludedEvents, orderStockEvents } from './orderStockEvents';
import type { Owing } from './owing';
import { type Collection, isPickupOrCollection, type Pickup, type StockEvent } from './stockEvent';
import type { CalendarDate } from '../calendar/calendarDate';
import { compareStrings, groupBy } from '../collections';
import type { Schedule } from '../schedules/schedule';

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

/** Merges the records that several devices made of one pickup, of its owing or of a collection. */
export function normalizeStock(
  storedEvents: readonly StockEvent[],
  storedOwings: readonly Owing[],
  schedules: readonly Schedule[],
): NormalizedStock {
  const events = orderStockEvents(storedEvents);
  const pickupGroups = groupPickups(
    events.filter(event => event.kind === 'pickup'),
    createRefillPredicate(schedules, storedOwings),
  );
  const pickupCopies = pickupGroups.map(group => group.copies);
  const firstPickupIds = new Map<string | null, string>(
    pickupCopies.flatMap(copies => copies.map(copy => [copy.id, copies[0].id])),
  );
  const owingGroups = groupOwings(storedOwings, firstPickupIds);
  // A collection can outlive its owing, so the key is that of their pickup if they have one.
  const getOwingKey = (pickupId: string | null, owingId: string) =>
    firstPickupIds.get(pickupId) ?? owingId;
  const owingsByKey = new Map(
    owingGroups.flatMap(copies =>
      copies.map(copy => [getOwingKey(copy.pickupId, copy.id), copies[0]]),
    ),
  );
  const findOwing = ({ pickupId, owingId }: Collection) =>
    owingsByKey.get(getOwingKey(pickupId, owingId)) ?? { pickupId, id: owingId };
  const collectionsByKey = groupBy(
    events.filter(event => event.kind === 'collection'),
    event => {
      const { pickupId, id } = findOwing(event);
      return `${getOwingKey(pickupId, id)}/${event.sequenceNumber}`;
    },
  );

  function mergeCollections(copies: [Collection, ...Collection[]]): Collection {
    const [first] = copies;
    return {
      ...first,
      quantity: getLowestQuantity(copies),
      useByDate: findEarliestUseByDate(copies),
      owingId: findOwing(first).id,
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
  const groups = [...pickupCopies, ...owingGroups, ...collectionsByKey.values()];
  return {
    stockEvents: deferExcludedEvents(stockEvents),
    owings: owingGroups.map(([owing]) => owing),
    copyIds: groups.filter(copies => copies.length > 1).map(copies => copies.map(({ id }) => id)),
  };
}
