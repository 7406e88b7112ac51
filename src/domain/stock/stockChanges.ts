import { listKnownOwingIds } from './groupOwings';
import { orderStockEvents } from './orderStockEvents';
import type { OpenOwing, Owing } from './owing';
import { getOpenQuantity } from './stockBatch';
import type { Collection, Recount, StockEvent } from './stockEvent';
import { sumBoxedQuantities } from '../box/boxContents';
import { sumOutdatedCells } from '../box/expiredCells';
import { isCellFilled } from '../box/filledCells';
import type { CalendarDate } from '../calendar/calendarDate';
import { type MedicationSummary, summarizeMedication } from '../medications/summarizeMedication';
import { MAX_QUANTITY, type Quantity } from '../quantity/quantity';
import { type ChangeContext, putRecord, type RecordChange } from '../records/recordChange';
import { getTimestampAfter } from '../records/recordVersion';
import { RuleError } from '../RuleError';

/** What the user counted: what is in the packs now, without the box. */
export type StockCount = Pick<
  Recount,
  | 'takenSlots'
  | 'openedDate'
  | 'useByDate'
  | 'strengthChange'
  | 'previousSupplies'
  | 'untakenDoseDate'
> & {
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

/** The part of a `MedicationSummary` that a new stock event depends on. A new medication has no `records`. */
type StockState = Pick<MedicationSummary, 'medication' | 'boxedQuantities'> &
  Partial<Pick<MedicationSummary, 'records'>>;

/**
 * Returns the fields that put an event after the `storedEvents` of `date`. An event of today also
 * follows those dated later, which come from another time zone or from a clock that was ahead.
 */
export function createOrderFields(
  storedEvents: readonly StockEvent[],
  date: CalendarDate,
  { today, timestamp }: ChangeContext,
): Pick<StockEvent, 'date' | 'recordedAt' | 'precedingEventIds'> {
  const earlierTimestamps = storedEvents
    .filter(event => event.date === date)
    .map(event => event.recordedAt);
  const fields = { date, recordedAt: getTimestampAfter(timestamp, earlierTimestamps) };
  const laterEvents = date === today ? storedEvents.filter(event => event.date > today) : [];
  return laterEvents.length > 0
    ? { ...fields, precedingEventIds: orderStockEvents(laterEvents).map(event => event.id) }
    : fields;
}

export function createEventFields(
  { medication, records }: StockState,
  context: ChangeContext,
  date = context.today,
) {
  return {
    id: context.createId(),
    medicationId: medication.id,
    ...createOrderFields(records?.stockEvents ?? [], date, context),
  };
}

/**
 * Returns the part of the box that `recount` must leave out: the tablets that have expired, and those
 * that will, if the recount drops their use-by date for that of a newer pack.
 */
function sumExcludedCells(
  { records, expiredCells, balance, leadDays, packQuantity }: MedicationSummary,
  recount: Recount,
  countedPackQuantity: Quantity,
): Quantity {
  if (expiredCells.length === 0) {
    return 0;
  }
  const stockEvents = [...records.stockEvents, recount];
  const counted = summarizeMedication({ ...records, stockEvents }, recount.date, leadDays);
  // The same quantity with another date may be a correction of the date, which clears the marks.
  const markedCells =
    countedPackQuantity === packQuantity
      ? expiredCells.filter(cell => isCellFilled(counted.expiredCells, cell.day, cell.slot))
      : expiredCells;
  return Math.max(
    sumOutdatedCells(expiredCells, balance),
    sumOutdatedCells(markedCells, counted.balance),
  );
}

export function planRecount(
  stock: StockState | MedicationSummary,
  count: StockCount,
  context: ChangeContext,
): RecordChange {
  const { strengthChange, previousSupplies, untakenDoseDate } = count;
  const boxedQuantities = strengthChange ? {} : stock.boxedQuantities;
  const quantity = count.packQuantity + sumBoxedQuantities(boxedQuantities);
  assertStockWithinLimit(quantity);
  const recount: Recount = {
    ...createEventFields(stock, context),
    kind: 'recount',
    quantity,
    takenSlots: count.takenSlots,
    openedDate: count.openedDate,
    useByDate: count.useByDate,
    boxedQuantities,
    ...(strengthChange && { strengthChange }),
    ...(previousSupplies && { previousSupplies }),
    ...(untakenDoseDate && { untakenDoseDate }),
  };
  const expiredQuantity =
    'balance' in stock && !strengthChange
      ? sumExcludedCells(stock, recount, count.packQuantity)
      : 0;
  return putRecord('stockEvents', expiredQuantity > 0 ? { ...recount, expiredQuantity } : recount);
}

/** A recount takes a full container as unopened, so filling the open one would lose its discard date. */
function assertOpenContainerNotFilled(
  { usageModel, balance }: MedicationSummary,
  delta: Quantity,
): void {
  if (!usageModel.discardRule) {
    return;
  }
  const { containerSize } = usageModel.discardRule;
  if (getOpenQuantity(balance.level.batches) + (delta % containerSize) >= containerSize) {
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

export function planOwing(
  { medication, records }: MedicationSummary,
  fields: Pick<Owing, 'pickupId' | 'quantity' | 'date'>,
  context: ChangeContext,
): RecordChange {
  return putRecord('owings', {
    ...fields,
    id: context.createId(),
    medicationId: medication.id,
    knownOwingIds: listKnownOwingIds(records.owings, fields.date),
  });
}

export type CollectionDraft = Pick<Collection, 'quantity' | 'date' | 'useByDate'>;

export function assertCollectionWithinOwing(quantity: Quantity, owedQuantity: Quantity): void {
  if (quantity > owedQuantity) {
    throw new RuleError(
      'collectionAboveOwing',
      `quantity must be at most owedQuantity ${owedQuantity}, received ${quantity}`,
    );
  }
}

/** By default, collects all that remains of `owing` today. */
export function planOwingCollection(
  summary: MedicationSummary,
  owing: OpenOwing,
  context: ChangeContext,
  { quantity = owing.quantity, date, useByDate = null }: Partial<CollectionDraft> = {},
): RecordChange {
  assertCollectionWithinOwing(quantity, owing.quantity);
  assertStockWithinLimit(summary.totalQuantity + quantity);
  return putRecord('stockEvents', {
    ...createEventFields(summary, context, date),
    kind: 'collection',
    quantity,
    useByDate,
    owingId: owing.id,
    pickupId: owing.pickupId,
    sequenceNumber: owing.nextSequenceNumber,
  });
}
