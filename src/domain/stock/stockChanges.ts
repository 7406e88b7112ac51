import type { CalendarDate } from '../calendar/calendarDate';
import type { MedicationSummary } from '../medications/summarizeMedication';
import { MAX_QUANTITY, type Quantity } from '../quantity/quantity';
import { getCollectionId } from '../records/derivedIds';
import { type ChangeContext, putRecord, type RecordChange } from '../records/recordChange';
import { RuleError } from '../RuleError';
import type { OpenOwing } from './owing';

/** What the user counted: the packs only, without the box. */
export type StockCount = { packQuantity: Quantity; openedDate: CalendarDate | null };

export function assertStockWithinLimit(quantity: Quantity): void {
  if (quantity > MAX_QUANTITY) {
    throw new RuleError(
      'stockAboveLimit',
      `quantity must be at most ${MAX_QUANTITY}, received ${quantity}`,
    );
  }
}

function createEventFields(medicationId: string, context: ChangeContext) {
  return {
    id: context.createId(),
    medicationId,
    date: context.today,
    recordedAt: context.timestamp,
  };
}

export function planRecount(
  medicationId: string,
  count: StockCount,
  boxedQuantity: Quantity,
  context: ChangeContext,
): RecordChange {
  const quantity = count.packQuantity + boxedQuantity;
  assertStockWithinLimit(quantity);
  return putRecord('stockEvents', {
    ...createEventFields(medicationId, context),
    kind: 'recount',
    quantity,
    openedDate: count.openedDate,
  });
}

/** A full container counts as unopened, so filling the open one would restart its discard period. */
function assertOpenContainerNotFilled(
  { usageModel, totalQuantity }: MedicationSummary,
  delta: Quantity,
): void {
  if (!usageModel.discardRule) {
    return;
  }
  const { containerSize } = usageModel.discardRule;
  if ((totalQuantity % containerSize) + (delta % containerSize) >= containerSize) {
    throw new RuleError(
      'openContainerFull',
      `delta ${delta} fills the open container of containerSize ${containerSize}`,
    );
  }
}

export function planAdjustment(
  summary: MedicationSummary,
  delta: Quantity,
  context: ChangeContext,
): RecordChange {
  if (summary.packQuantity + delta < 0) {
    throw new RuleError(
      'stockBelowZero',
      `delta ${delta} exceeds packQuantity ${summary.packQuantity}`,
    );
  }
  assertStockWithinLimit(summary.totalQuantity + delta);
  assertOpenContainerNotFilled(summary, delta);
  return putRecord('stockEvents', {
    ...createEventFields(summary.medication.id, context),
    kind: 'adjust',
    quantity: delta,
  });
}

export function planOwingCollection(
  owing: OpenOwing,
  context: ChangeContext,
  quantity: Quantity = owing.quantity,
): RecordChange {
  return putRecord('stockEvents', {
    ...createEventFields(owing.medicationId, context),
    id: getCollectionId(owing.id, owing.nextCollectionIndex),
    kind: 'collection',
    quantity,
    owingId: owing.id,
  });
}
