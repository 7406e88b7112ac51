import {
  type CalendarDate,
  type EpochDay,
  fromEpochDay,
  toEpochDay,
} from '../calendar/calendarDate';
import { groupBy, sumBy } from '../collections';
import type { Quantity } from '../quantity/quantity';

/** The part of a stock that becomes unusable on one day. A list of them is in order of use. */
export type StockBatch = {
  quantity: Quantity;
  /** The last usable day, or Infinity. */
  useByDay: EpochDay;
  /** True for the part-used container of a medication that is discarded after opening. */
  isOpen: boolean;
};

export function toUseByDay(useByDate: CalendarDate | null): EpochDay {
  return useByDate ? toEpochDay(useByDate) : Infinity;
}

export function getOpenQuantity(batches: readonly StockBatch[]): Quantity {
  return batches[0]?.isOpen ? batches[0].quantity : 0;
}

/** Returns how much of the stock has each use-by date, earliest first. */
export function listUseByDates(batches: readonly StockBatch[]) {
  const datedBatches = batches.filter(batch => batch.useByDay < Infinity);
  return [...groupBy(datedBatches, batch => batch.useByDay)]
    .sort(([left], [right]) => left - right)
    .map(([useByDay, group]) => ({
      useByDate: fromEpochDay(useByDay),
      quantity: sumBy(group, batch => batch.quantity),
    }));
}

/** The open container is used first, and then the earliest use-by day. */
function compareBatches(left: StockBatch, right: StockBatch): number {
  return Number(right.isOpen) - Number(left.isOpen) || left.useByDay - right.useByDay;
}

function resizeBatch(
  batches: readonly StockBatch[],
  batch: StockBatch,
  delta: Quantity,
): StockBatch[] {
  const { quantity, useByDay, isOpen } = batch;
  return batches.map(other =>
    other === batch ? { quantity: quantity + delta, useByDay, isOpen } : other,
  );
}

export function addBatch(batches: readonly StockBatch[], batch: StockBatch): readonly StockBatch[] {
  if (batch.quantity === 0) {
    return batches;
  }
  const match = batches.find(
    ({ useByDay, isOpen }) => isOpen === batch.isOpen && (isOpen || useByDay === batch.useByDay),
  );
  return match
    ? resizeBatch(batches, match, batch.quantity)
    : [...batches, batch].sort(compareBatches);
}

/** Moves up to `quantity` of the first batch, which must be unopened, into an open container. */
export function openContainer(
  batches: readonly StockBatch[],
  quantity: Quantity,
): readonly StockBatch[] {
  const first = batches[0];
  if (!first || quantity === 0) {
    return batches;
  }
  const openBatch = { ...first, quantity: Math.min(quantity, first.quantity), isOpen: true };
  return [openBatch, ...removeQuantity(batches, openBatch.quantity)];
}

/** Removes `quantity` in order of use. With `containerSize`, a container that it part-uses is opened. */
export function removeQuantity(
  batches: readonly StockBatch[],
  quantity: Quantity,
  containerSize?: Quantity,
): readonly StockBatch[] {
  const first = batches[0];
  if (!first || quantity === 0) {
    return batches;
  }
  if (quantity >= first.quantity) {
    return removeQuantity(batches.slice(1), quantity - first.quantity, containerSize);
  }
  const remainingBatches = resizeBatch(batches, first, -quantity);
  return containerSize && !first.isOpen && quantity % containerSize > 0
    ? openContainer(remainingBatches, containerSize - (quantity % containerSize))
    : remainingBatches;
}
