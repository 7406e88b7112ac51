import {
  addBatch,
  getOpenQuantity,
  openContainer,
  removeQuantity,
  type StockBatch,
  toUseByDay,
} from './stockBatch';
import type { Recount, StockEvent } from './stockEvent';
import {
  addSupply,
  createStockLevel,
  removeStock,
  replaceBatches,
  type StockLevel,
  type UsageModel,
} from './stockLevel';
import { sumBoxedQuantities } from '../box/boxContents';
import { type EpochDay, toEpochDay } from '../calendar/calendarDate';
import { sumBy } from '../collections';
import type { Quantity } from '../quantity/quantity';
import { getSlotUsage } from '../schedules/doseTimeline';

/** Stock of unknown origin gets the latest known date. With no date it would outlast every warning. */
function getLatestUseByDay(batches: readonly StockBatch[]): EpochDay {
  return batches.at(-1)?.useByDay ?? Infinity;
}

/**
 * A recount has one use-by date, the earliest. Unless it names a new one, the known dates stay, and
 * a lower quantity means that the earliest stock was used.
 */
function listCountedBatches(
  level: StockLevel,
  recount: Recount,
  quantity: Quantity,
): readonly StockBatch[] {
  const knownBatches = level.batches.reduce<readonly StockBatch[]>(
    (batches, batch) => addBatch(batches, { ...batch, isOpen: false }),
    [],
  );
  const useByDay = toUseByDay(recount.useByDate);
  if (recount.useByDate && useByDay !== knownBatches[0]?.useByDay) {
    return addBatch([], { quantity, useByDay, isOpen: false });
  }
  const surplus = quantity - level.quantity;
  return surplus < 0
    ? removeQuantity(knownBatches, -surplus)
    : addBatch(knownBatches, {
        quantity: surplus,
        useByDay: getLatestUseByDay(knownBatches),
        isOpen: false,
      });
}

/** A sync can lower `boxedQuantities`, if another device had already emptied those cells. */
function getExpiredQuantity({ expiredQuantity, boxedQuantities, quantity }: Recount): Quantity {
  return expiredQuantity
    ? Math.min(expiredQuantity, sumBoxedQuantities(boxedQuantities ?? {}), quantity)
    : 0;
}

function applyRecount(
  { timeline, discardRule }: UsageModel,
  level: StockLevel,
  recount: Recount,
): StockLevel {
  const expiredQuantity = getExpiredQuantity(recount);
  const quantity = recount.quantity - expiredQuantity;
  const openQuantity = discardRule ? quantity % discardRule.containerSize : 0;
  const batches = openContainer(listCountedBatches(level, recount, quantity), openQuantity);
  const countedLevel = createStockLevel(level.day, batches);
  countedLevel.expiredQuantity = expiredQuantity;
  countedLevel.takenQuantity = sumBy(recount.takenSlots, slot =>
    getSlotUsage(timeline, level.day, slot),
  );
  if (recount.openedDate) {
    countedLevel.openedDay = Math.min(level.day, toEpochDay(recount.openedDate));
  }
  return countedLevel;
}

/** Less than a whole container goes into the open one. */
function applyIncrease(
  { discardRule }: UsageModel,
  level: StockLevel,
  delta: Quantity,
): StockLevel {
  const useByDay = getLatestUseByDay(level.batches);
  const quantity = discardRule ? delta % discardRule.containerSize : 0;
  const { batches } = addSupply(level, delta - quantity, useByDay);
  return {
    ...replaceBatches(level, addBatch(batches, { quantity, useByDay, isOpen: true })),
    openedDay: getOpenQuantity(batches) > 0 ? level.openedDay : level.day,
  };
}

/** Applies `event` on `level.day`. Stock never falls below zero. */
export function applyStockEvent(
  model: UsageModel,
  level: StockLevel,
  event: StockEvent,
): StockLevel {
  switch (event.kind) {
    case 'recount':
      return applyRecount(model, event.strengthChange ? replaceBatches(level, []) : level, event);
    case 'adjust':
      return event.quantity < 0
        ? removeStock(model, level, -event.quantity, level.day)
        : applyIncrease(model, level, event.quantity);
    default:
      return addSupply(level, event.quantity, toUseByDay(event.useByDate));
  }
}
