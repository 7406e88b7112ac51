import type { OpenOwing } from './owing';
import type { Recount } from './stockEvent';
import { sumBoxedQuantities } from '../box/boxContents';
import type { CalendarDate } from '../calendar/calendarDate';
import type { MedicationSummary } from '../medications/summarizeMedication';
import { MAX_QUANTITY, type Quantity } from '../quantity/quantity';
import { type ChangeContext, putRecord, type RecordChange } from '../records/recordChange';
import { getTimestampAfter } from '../records/recordVersion';
import { RuleError } from '../RuleError';

/** What the user counted: what is in the packs now, without the box. */
export type StockCount = Pick<Recount, 'takenSlots' | 'openedDate' | 'useByDate'> & {
  packQuantity: Quantity;
};

export function assertStockWithinLimit(quantity: Quantity): void {
  if (quantity > MAX_QUANTITY) {
    throw new RuleError(
      'stockAboveLimit',
      `quantity must be at most ${MAX_QUANTITY}, received ${quantity}`,
    );
  }
}

/** The part of a `MedicationSummary` that a new stock event depends on. */
type StockState = Pick<MedicationSummary, 'medication' | 'stockEvents' | 'boxedQuantities'>;

/** The new event follows every known event of `date`, even one from a device whose clock is ahead. */
export function createEventFields(
  { medication, stockEvents }: StockState,
  context: ChangeContext,
  date = context.today,
) {
  const earlierTimestamps = stockEvents
    .filter(event => event.date === date)
    .map(event => event.recordedAt);
  return {
    id: context.createId(),
    medicationId: medication.id,
    date,
    recordedAt: getTimestampAfter(context.timestamp, earlierTimestamps),
  };
}

export function planRecount(
  stock: StockState,
  count: StockCount,
  context: ChangeContext,
): RecordChange {
  const { boxedQuantities } = stock;
  const quantity = count.packQuantity + sumBoxedQuantities(boxedQuantities);
  assertStockWithinLimit(quantity);
  return putRecord('stockEvents', {
    ...createEventFields(stock, context),
    kind: 'recount',
    quantity,
    takenSlots: count.takenSlots,
    openedDate: count.openedDate,
    useByDate: count.useByDate,
    boxedQuantities,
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
    ...createEventFields(summary, context),
    kind: 'adjust',
    quantity: delta,
  });
}

export function planOwingCollection(
  summary: MedicationSummary,
  owing: OpenOwing,
  context: ChangeContext,
  quantity: Quantity = owing.quantity,
  useByDate: CalendarDate | null = null,
): RecordChange {
  return putRecord('stockEvents', {
    ...createEventFields(summary, context),
    kind: 'collection',
    quantity,
    useByDate,
    owingId: owing.id,
    pickupId: owing.pickupId,
    sequenceNumber: owing.nextSequenceNumber,
  });
}
