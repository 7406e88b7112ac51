import { difference } from 'es-toolkit/array';
import { omit } from 'es-toolkit/object';

import { listKnownPickupIds } from './groupPickups';
import type { Owing } from './owing';
import { findLatestRecount } from './pickupQueries';
import { assertCollectionWithinOwing, createOrderFields } from './stockChanges';
import type { Collection, Pickup, Recount, StockEvent } from './stockEvent';
import type { CalendarDate } from '../calendar/calendarDate';
import type { MedicationSummary } from '../medications/summarizeMedication';
import { MAX_QUANTITY, type Quantity } from '../quantity/quantity';
import {
  type ChangeContext,
  deleteRecord,
  putRecord,
  type RecordChange,
} from '../records/recordChange';
import { RuleError } from '../RuleError';

/** A field that the event's kind does not have is ignored. */
export type StockEventCorrection = Pick<StockEvent, 'quantity' | 'date'> &
  Partial<Pick<Recount, 'useByDate' | 'takenSlots'>> & {
    /** Whether the latest recount included the event, if the user was asked. */
    isInRecount?: boolean | null;
  };

/** These order an event among the others of its medication, so they do not survive a move. */
const EVENT_REFERENCE_FIELDS = ['precedingEventIds', 'excludedFromRecountId'] as const;

/** Returns `id` and the ids under which other devices recorded the same event or owing. */
function listCopyIds({ copyIds }: MedicationSummary, id: string): readonly string[] {
  return copyIds.find(ids => ids.includes(id)) ?? [id];
}

function listEventCopies(summary: MedicationSummary, eventId: string): StockEvent[] {
  const ids = listCopyIds(summary, eventId);
  const copies = summary.records.stockEvents.filter(event => ids.includes(event.id));
  if (copies.length === 0) {
    throw new RuleError('recordMissing', `no stock event has id ${eventId}`);
  }
  return copies;
}

function listCreatedOwings({ records }: MedicationSummary, events: readonly StockEvent[]) {
  return records.owings.filter(owing => events.some(event => event.id === owing.pickupId));
}

/** Returns the date that `event` was entered with, which can differ from the one on which it applies. */
export function getStoredDate({ records }: MedicationSummary, event: StockEvent): CalendarDate {
  return (records.stockEvents.find(({ id }) => id === event.id) ?? event).date;
}

/** Returns the most that `event` can be corrected to: for a collection, its share of the owing. */
export function getMaxCorrectedQuantity(
  { openOwings }: MedicationSummary,
  event: StockEvent,
): Quantity {
  return event.kind === 'collection'
    ? event.quantity + (openOwings.find(({ id }) => id === event.owingId)?.quantity ?? 0)
    : MAX_QUANTITY;
}

function moveEvent(
  summary: MedicationSummary,
  copies: readonly StockEvent[],
  { date, isInRecount }: StockEventCorrection,
  context: ChangeContext,
): StockEvent[] {
  const recount = findLatestRecount(summary, context.today);
  const otherEvents = summary.records.stockEvents.filter(event => !copies.includes(event));
  const isAlreadyCounted = isInRecount === true && date === recount?.date;
  const isExcluded = isInRecount === false && recount !== null && date < recount.date;
  const fields = {
    ...createOrderFields(otherEvents, date, context),
    // The first event of a date precedes that date's recount.
    ...(isAlreadyCounted && { recordedAt: 0 }),
    ...(isExcluded && { excludedFromRecountId: recount.id }),
  };
  const pickupFields = { isAlreadyCounted, knownPickupIds: listKnownPickupIds(otherEvents, date) };
  return copies.map(event => ({
    ...(omit(event, EVENT_REFERENCE_FIELDS) as StockEvent),
    ...fields,
    ...(event.kind === 'pickup' && pickupFields),
  }));
}

/** A date that the user chose replaces the one that later events imposed on `copies`. */
function planPrecedenceRemoval(
  { records }: MedicationSummary,
  copies: readonly StockEvent[],
): RecordChange[] {
  const copyIds = copies.map(copy => copy.id);
  return records.stockEvents.flatMap(({ precedingEventIds = [], ...event }) =>
    precedingEventIds.some(id => copyIds.includes(id))
      ? putRecord('stockEvents', {
          ...event,
          precedingEventIds: difference(precedingEventIds, copyIds),
        })
      : [],
  );
}

/** The owing that a pickup created takes the pickup's corrected date. */
export function planStockEventCorrection(
  summary: MedicationSummary,
  eventId: string,
  correction: StockEventCorrection,
  context: ChangeContext,
): RecordChange[] {
  const { isInRecount = null, ...fields } = correction;
  const copies = listEventCopies(summary, eventId);
  const event = summary.stockEvents.find(({ id }) => id === eventId);
  if (event?.kind === 'collection') {
    assertCollectionWithinOwing(fields.quantity, getMaxCorrectedQuantity(summary, event));
  }
  const isMoved = isInRecount !== null || copies.every(copy => copy.date !== fields.date);
  return [
    ...(isMoved ? moveEvent(summary, copies, correction, context) : copies).map(copy =>
      putRecord('stockEvents', { ...copy, ...fields }),
    ),
    ...(isMoved ? planPrecedenceRemoval(summary, copies) : []),
    ...listCreatedOwings(summary, copies).map(owing =>
      putRecord('owings', { ...owing, date: fields.date }),
    ),
  ];
}

/**
 * Stores the supply that `groupPickups` derived for each pickup of a device that had not synced,
 * because removing another pickup removes the evidence for it. That device's code was a stale one.
 */
function planDerivedSupplyStorage(summary: MedicationSummary, removedId: string): RecordChange[] {
  const firstIds = new Map(summary.copyIds.flatMap(ids => ids.map(id => [id, ids[0]])));
  const suppliesById = new Map(
    summary.stockEvents
      .filter(event => event.kind === 'pickup')
      .filter(({ id }) => id !== removedId)
      .map(({ id, supply }) => [id, supply]),
  );
  return summary.records.stockEvents
    .filter(event => event.kind === 'pickup')
    .flatMap(pickup => {
      const supply = suppliesById.get(firstIds.get(pickup.id) ?? pickup.id);
      const isRenumbered =
        supply &&
        supply.prescriptionId === pickup.supply?.prescriptionId &&
        supply.supplyNumber !== pickup.supply.supplyNumber;
      return isRenumbered ? putRecord('stockEvents', { ...pickup, supply, code: null }) : [];
    });
}

function listCollections(events: readonly StockEvent[], owings: readonly Owing[]): Collection[] {
  return events
    .filter(event => event.kind === 'collection')
    .filter(({ owingId }) => owings.some(owing => owing.id === owingId));
}

/** Deleting a pickup also deletes the owing that it created, and that owing's collections. */
export function planStockEventDeletion(
  summary: MedicationSummary,
  eventId: string,
): RecordChange[] {
  const copies = listEventCopies(summary, eventId);
  const owings = listCreatedOwings(summary, copies);
  const collections = listCollections(summary.records.stockEvents, owings);
  return [
    ...[...copies, ...collections].map(({ id }) => deleteRecord('stockEvents', id)),
    ...owings.map(({ id }) => deleteRecord('owings', id)),
  ];
}

export function planStockEventRemoval(summary: MedicationSummary, eventId: string): RecordChange[] {
  const [event] = listEventCopies(summary, eventId);
  const recounts = summary.stockEvents.filter(({ kind }) => kind === 'recount');
  if (recounts.length === 1 && recounts[0]?.id === eventId) {
    throw new RuleError('onlyRecount', `stock event ${eventId} is the only recount`);
  }
  return [
    ...planStockEventDeletion(summary, eventId),
    ...(event?.kind === 'pickup' ? planDerivedSupplyStorage(summary, eventId) : []),
  ];
}

/** Copies `pickup` of `source`, with its owing and collections, to the medication with `medicationId`. */
export function planPickupCopy(
  source: MedicationSummary,
  pickup: Pickup,
  medicationId: string,
  { createId }: ChangeContext,
): RecordChange[] {
  const pickupId = createId();
  const owingId = createId();
  // Each device that recorded the pickup has its own record of the one owing.
  const owingCopies = listCreatedOwings(source, listEventCopies(source, pickup.id));
  return [
    putRecord('stockEvents', {
      ...omit(pickup, EVENT_REFERENCE_FIELDS),
      id: pickupId,
      medicationId,
      isAlreadyCounted: false,
      knownPickupIds: [],
    }),
    ...owingCopies
      .slice(0, 1)
      .map(owing =>
        putRecord('owings', { ...owing, id: owingId, medicationId, pickupId, knownOwingIds: [] }),
      ),
    ...listCollections(source.stockEvents, owingCopies).map(collection =>
      putRecord('stockEvents', {
        ...omit(collection, EVENT_REFERENCE_FIELDS),
        id: createId(),
        medicationId,
        owingId,
        pickupId,
      }),
    ),
  ];
}

/** The collections of every copy then name one owing, so that they still merge once it is gone. */
export function planOwingRemoval(summary: MedicationSummary, owingId: string): RecordChange[] {
  const ids = listCopyIds(summary, owingId);
  const { owings, stockEvents } = summary.records;
  const pickupId = owings.find(({ id }) => id === owingId)?.pickupId ?? null;
  const collections = stockEvents
    .filter(event => event.kind === 'collection')
    .filter(collection => ids.includes(collection.owingId));
  return [
    ...ids.map(id => deleteRecord('owings', id)),
    ...collections.map(collection =>
      putRecord('stockEvents', { ...collection, owingId, pickupId }),
    ),
  ];
}
