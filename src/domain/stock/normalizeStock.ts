import { createRefillPredicate } from './createRefillPredicate';
import { groupOwings, type OwingGroup } from './groupOwings';
import { countUsedSupplies, groupPickups, type PickupGroup } from './groupPickups';
import { deferExcludedEvents, orderStockEvents } from './orderStockEvents';
import type { Owing } from './owing';
import type { Collection, Pickup, StockEvent } from './stockEvent';
import type { CalendarDate } from '../calendar/calendarDate';
import { compareStrings, groupBy } from '../collections';
import type { Schedule } from '../schedules/schedule';

/** One medication's history, in which each real event appears once. */
export type NormalizedStock = {
  /** In the order that they apply, each with the date on which it applies. */
  stockEvents: readonly StockEvent[];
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

/** `event` takes the position of the first of its `copies`. */
type MergedEvent = { event: StockEvent; copies: readonly StockEvent[] };

function hasUnmergedCopies({ copies, supply }: PickupGroup): boolean {
  return copies.length > 1 || supply !== copies[0].supply;
}

/** The earliest record dates the pickup, so that a count between the two includes it. */
function mergePickups(group: PickupGroup): MergedEvent {
  const { copies, supply } = group;
  const [first] = copies;
  const event = {
    ...first,
    quantity: getLowestQuantity(copies),
    useByDate: findEarliestUseByDate(copies),
    supply,
    supplyCount: countUsedSupplies(group),
    code: copies.find(copy => copy.code !== null)?.code ?? null,
    isAlreadyCounted: copies.some(copy => copy.isAlreadyCounted && copy.date === first.date),
  };
  return { event, copies };
}

function mergeOwings(
  owings: readonly Owing[],
  collections: readonly Collection[],
  pickupGroups: readonly PickupGroup[],
): { owingGroups: OwingGroup[]; mergedCollections: MergedEvent[] } {
  if (owings.length === 0 && collections.length === 0) {
    return { owingGroups: [], mergedCollections: [] };
  }
  const firstPickupIds = new Map<string | null, string>(
    pickupGroups.flatMap(({ copies }) => copies.map(copy => [copy.id, copies[0].id])),
  );
  const owingGroups = groupOwings(owings, firstPickupIds);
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
  const collectionsByKey = groupBy(collections, collection => {
    const { pickupId, id } = findOwing(collection);
    return `${getOwingKey(pickupId, id)}/${collection.sequenceNumber}`;
  });
  const mergedCollections = Array.from(collectionsByKey.values(), copies => ({
    event: {
      ...copies[0],
      quantity: getLowestQuantity(copies),
      useByDate: findEarliestUseByDate(copies),
      owingId: findOwing(copies[0]).id,
    },
    copies,
  }));
  return { owingGroups, mergedCollections };
}

function replaceCopies(
  events: readonly StockEvent[],
  mergedEvents: readonly MergedEvent[],
): readonly StockEvent[] {
  if (mergedEvents.length === 0) {
    return events;
  }
  const replacements = new Map(
    mergedEvents.flatMap(({ event, copies }) =>
      copies.map(({ id }) => [id, id === event.id ? [event] : []]),
    ),
  );
  return events.flatMap(event => replacements.get(event.id) ?? event);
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
  const { owingGroups, mergedCollections } = mergeOwings(
    storedOwings,
    events.filter(event => event.kind === 'collection'),
    pickupGroups,
  );
  const mergedEvents = [
    ...pickupGroups.filter(hasUnmergedCopies).map(mergePickups),
    ...mergedCollections,
  ];
  return {
    stockEvents: deferExcludedEvents(replaceCopies(events, mergedEvents)),
    owings: owingGroups.map(([owing]) => owing),
    copyIds: [...mergedEvents.map(({ copies }) => copies), ...owingGroups]
      .filter(copies => copies.length > 1)
      .map(copies => copies.map(({ id }) => id)),
  };
}
