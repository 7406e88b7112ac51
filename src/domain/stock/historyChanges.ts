import type { MedicationSummary } from '../medications/summarizeMedication';
import { getPickupOwingId } from '../records/derivedIds';
import { deleteRecord, putRecord, type RecordChange } from '../records/recordChange';
import { RuleError } from '../RuleError';
import type { StockEvent } from './stockEvent';

export type StockEventCorrection = Pick<StockEvent, 'quantity' | 'date'>;

function getStockEvent({ records }: MedicationSummary, eventId: string): StockEvent {
  const event = records.stockEvents.find(candidate => candidate.id === eventId);
  if (!event) {
    throw new RuleError('recordMissing', `no stock event has id ${eventId}`);
  }
  return event;
}

/** Returns `event` and any pickup of the same code that another device recorded under its own id. */
function listCopies({ records }: MedicationSummary, event: StockEvent): StockEvent[] {
  if (event.kind !== 'pickup' || event.code === null) {
    return [event];
  }
  return records.stockEvents.filter(other => other.kind === 'pickup' && other.code === event.code);
}

/** The owing that a pickup created takes the pickup's corrected date. */
export function planStockEventCorrection(
  summary: MedicationSummary,
  eventId: string,
  correction: StockEventCorrection,
): RecordChange[] {
  return listCopies(summary, getStockEvent(summary, eventId)).flatMap(event => [
    putRecord('stockEvents', { ...event, ...correction }),
    ...summary.records.owings
      .filter(owing => owing.id === getPickupOwingId(event.id))
      .map(owing => putRecord('owings', { ...owing, date: correction.date })),
  ]);
}

/** Removing a pickup also removes the owing that it created, and that owing's collections. */
export function planStockEventRemoval(summary: MedicationSummary, eventId: string): RecordChange[] {
  const event = getStockEvent(summary, eventId);
  const recountCount = summary.stockEvents.filter(({ kind }) => kind === 'recount').length;
  if (event.kind === 'recount' && recountCount === 1) {
    throw new RuleError('onlyRecount', `stock event ${eventId} is the only recount`);
  }
  return listCopies(summary, event).flatMap(({ id }) => {
    const owingId = getPickupOwingId(id);
    return [
      deleteRecord('stockEvents', id),
      deleteRecord('owings', owingId),
      ...summary.records.stockEvents
        .filter(other => other.kind === 'collection' && other.owingId === owingId)
        .map(collection => deleteRecord('stockEvents', collection.id)),
    ];
  });
}
