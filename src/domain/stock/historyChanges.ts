import { listKnownPickupIds } from './groupPickups';
import type { StockEvent } from './stockEvent';
import type { MedicationSummary } from '../medications/summarizeMedication';
import { deleteRecord, putRecord, type RecordChange } from '../records/recordChange';
import { RuleError } from '../RuleError';

export type StockEventCorrection = Pick<StockEvent, 'quantity' | 'date'>;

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

/** The owing that a pickup created takes the pickup's corrected date. */
export function planStockEventCorrection(
  summary: MedicationSummary,
  eventId: string,
  correction: StockEventCorrection,
): RecordChange[] {
  const copies = listEventCopies(summary, eventId);
  const otherEvents = summary.records.stockEvents.filter(event => !copies.includes(event));
  const knownPickupIds = listKnownPickupIds(otherEvents, correction.date);
  return [
    ...copies.map(event =>
      putRecord('stockEvents', {
        ...(event.kind === 'pickup' ? { ...event, knownPickupIds } : event),
        ...correction,
      }),
    ),
    ...listCreatedOwings(summary, copies).map(owing =>
      putRecord('owings', { ...owing, date: correction.date }),
    ),
  ];
}

/** Removing a pickup also removes the owing that it created, and that owing's collections. */
export function planStockEventRemoval(summary: MedicationSummary, eventId: string): RecordChange[] {
  const copies = listEventCopies(summary, eventId);
  const recounts = summary.stockEvents.filter(({ kind }) => kind === 'recount');
  if (recounts.length === 1 && recounts[0]?.id === eventId) {
    throw new RuleError('onlyRecount', `stock event ${eventId} is the only recount`);
  }
  const owingIds = listCreatedOwings(summary, copies).map(owing => owing.id);
  const collections = summary.records.stockEvents.filter(
    event => event.kind === 'collection' && owingIds.includes(event.owingId),
  );
  return [
    ...[...copies, ...collections].map(event => deleteRecord('stockEvents', event.id)),
    ...owingIds.map(id => deleteRecord('owings', id)),
  ];
}

export function planOwingRemoval(summary: MedicationSummary, owingId: string): RecordChange[] {
  return listCopyIds(summary, owingId).map(id => deleteRecord('owings', id));
}
