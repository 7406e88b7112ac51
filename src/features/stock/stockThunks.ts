import { planStrengthReversal } from '../../domain/medications/planStrengthReversal';
import type { Quantity } from '../../domain/quantity/quantity';
import {
  planOwingRemoval,
  planStockEventCorrection,
  planStockEventRemoval,
  type StockEventCorrection,
} from '../../domain/stock/historyChanges';
import type { Owing } from '../../domain/stock/owing';
import { type PickupDraft, planPickup } from '../../domain/stock/planPickup';
import {
  type CollectionDraft,
  planAdjustment,
  planOwing,
  planOwingCollection,
  planRecount,
  type StockCount,
} from '../../domain/stock/stockChanges';
import type { StockEvent } from '../../domain/stock/stockEvent';
import { requireSummary } from '../medications/medicationSelectors';
import { commitChanges, type CommitThunk } from '../records/commitChanges';

export function recordPickup(draft: PickupDraft): CommitThunk {
  return commitChanges('pickupRecorded', (state, context) =>
    planPickup(requireSummary(state, draft.medicationId), draft, context),
  );
}

export function adjustStock(medicationId: string, delta: Quantity): CommitThunk {
  return commitChanges('stockAdjusted', (state, context) => [
    planAdjustment(requireSummary(state, medicationId), delta, context),
  ]);
}

export function recountStock(medicationId: string, count: StockCount): CommitThunk {
  return commitChanges('stockRecounted', (state, context) => [
    planRecount(requireSummary(state, medicationId), count, context),
  ]);
}

export type MedicationCount = StockCount & { medicationId: string };

export function recountMedications(counts: readonly MedicationCount[]): CommitThunk {
  return commitChanges('medicationsRecounted', (state, context) =>
    counts.map(count => planRecount(requireSummary(state, count.medicationId), count, context)),
  );
}

export function addOwing(medicationId: string, quantity: Quantity): CommitThunk {
  return commitChanges('owingAdded', (state, context) => [
    planOwing(
      requireSummary(state, medicationId),
      { quantity, date: context.today, pickupId: null },
      context,
    ),
  ]);
}

/** By default, collects all that remains today. Changes nothing if the owing is no longer open. */
export function collectOwing(
  { id, medicationId }: Owing,
  draft?: Partial<CollectionDraft>,
): CommitThunk {
  return commitChanges('owingCollected', (state, context) => {
    const summary = requireSummary(state, medicationId);
    const owing = summary.openOwings.find(open => open.id === id);
    return owing ? [planOwingCollection(summary, owing, context, draft)] : [];
  });
}

export function removeOwing({ id, medicationId }: Owing): CommitThunk {
  return commitChanges('owingRemoved', state =>
    planOwingRemoval(requireSummary(state, medicationId), id),
  );
}

export function correctStockEvent(
  { id, medicationId }: StockEvent,
  correction: StockEventCorrection,
): CommitThunk {
  return commitChanges('stockEventCorrected', (state, context) =>
    planStockEventCorrection(requireSummary(state, medicationId), id, correction, context),
  );
}

export function removeStockEvent({ id, medicationId }: StockEvent): CommitThunk {
  return commitChanges('stockEventRemoved', (state, context) => {
    const summary = requireSummary(state, medicationId);
    return [...planStockEventRemoval(summary, id), ...planStrengthReversal(summary, id, context)];
  });
}
