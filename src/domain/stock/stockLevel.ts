import { addBatch, getOpenQuantity, removeQuantity, type StockBatch } from './stockBatch';
import type { EpochDay } from '../calendar/calendarDate';
import { findLowerBound, sumBy } from '../collections';
import type { Quantity } from '../quantity/quantity';
import { type DoseTimeline, sumUsage } from '../schedules/doseTimeline';

export type DiscardRule = { containerSize: Quantity; discardAfterDays: number };

/** Everything that makes stock fall with time. */
export type UsageModel = { timeline: DoseTimeline; discardRule: DiscardRule | null };

/** The usable stock on `day`, before the doses that are still to be taken on that day. */
export type StockLevel = {
  day: EpochDay;
  /** The sum of `batches`. */
  quantity: Quantity;
  batches: readonly StockBatch[];
  /** When the open batch was opened. */
  openedDay: EpochDay;
  /** The part of the usage of `day` that has already left `quantity`. */
  takenQuantity: Quantity;
  /** The part of `quantity` that is reserved for a missed dose. It is never deducted. */
  reservedQuantity: Quantity;
  /** The running total that the discard rule has removed. */
  discardedQuantity: Quantity;
  /** The running total that has passed its use-by day. */
  expiredQuantity: Quantity;
};

export function createStockLevel(day: EpochDay, batches: readonly StockBatch[]): StockLevel {
  return {
    day,
    quantity: sumBy(batches, batch => batch.quantity),
    batches,
    openedDay: day,
    takenQuantity: 0,
    reservedQuantity: 0,
    discardedQuantity: 0,
    expiredQuantity: 0,
  };
}

/** Names each field, because a spread is several times slower and every step copies a level. */
export function replaceBatches(level: StockLevel, batches: readonly StockBatch[]): StockLevel {
  return {
    day: level.day,
    quantity: sumBy(batches, batch => batch.quantity),
    batches,
    openedDay: level.openedDay,
    takenQuantity: level.takenQuantity,
    reservedQuantity: level.reservedQuantity,
    discardedQuantity: level.discardedQuantity,
    expiredQuantity: level.expiredQuantity,
  };
}

/** Adds unopened stock on `level.day`. */
export function addSupply(level: StockLevel, quantity: Quantity, useByDay = Infinity): StockLevel {
  return replaceBatches(level, addBatch(level.batches, { quantity, useByDay, isOpen: false }));
}

/** Removes up to `quantity`. A container that this opens is opened on `day`. */
export function removeStock(
  { discardRule }: UsageModel,
  level: StockLevel,
  quantity: Quantity,
  day: EpochDay,
): StockLevel {
  const { batches, openedDay } = level;
  const nextLevel = replaceBatches(
    level,
    removeQuantity(batches, quantity, discardRule?.containerSize),
  );
  nextLevel.openedDay = quantity > getOpenQuantity(batches) ? day : openedDay;
  return nextLevel;
}

/** Returns the last day on which `batch` of `level` can be used, or Infinity. */
export function getLastUsableDay(
  { discardRule }: UsageModel,
  level: StockLevel,
  batch: StockBatch,
): EpochDay {
  return discardRule && batch.isOpen
    ? Math.min(batch.useByDay, level.openedDay + discardRule.discardAfterDays - 1)
    : batch.useByDay;
}

function removeUnusableBatches(model: UsageModel, level: StockLevel): StockLevel {
  let nextLevel = level;
  for (const batch of level.batches) {
    if (getLastUsableDay(model, level, batch) < level.day) {
      nextLevel = replaceBatches(
        nextLevel,
        nextLevel.batches.filter(other => other !== batch),
      );
      nextLevel[batch.useByDay < level.day ? 'expiredQuantity' : 'discardedQuantity'] +=
        batch.quantity;
    }
  }
  return nextLevel;
}

/** Returns what `level` has to supply before `endDay`, which must be after `level.day`. */
export function sumDemand(model: UsageModel, level: StockLevel, endDay: EpochDay): Quantity {
  return sumUsage(model.timeline, level.day, endDay) - level.takenQuantity + level.reservedQuantity;
}

/** Returns the first day by whose end the demand exceeds `quantity`, or `endDay` if none is before it. */
function findDayExceeding(
  model: UsageModel,
  level: StockLevel,
  quantity: Quantity,
  endDay: EpochDay,
): EpochDay {
  const demand = sumDemand(model, level, endDay);
  if (demand <= quantity) {
    return endDay;
  }
  const isExceeded = (day: EpochDay) => sumDemand(model, level, day + 1) > quantity;
  // The average rate gives the exact day for constant daily doses, which then need no search.
  const estimate = level.day + Math.floor((quantity * (endDay - level.day)) / demand);
  if (!isExceeded(estimate)) {
    return findLowerBound(estimate + 1, endDay, isExceeded);
  }
  return isExceeded(estimate - 1) ? findLowerBound(level.day, estimate, isExceeded) : estimate;
}

/**
 * A step is a range of days that one subtraction covers. It ends with the last usable day of a
 * batch, or with the day on which a container is opened, because that sets its discard day.
 */
function findStepEndDay(model: UsageModel, level: StockLevel, endDay: EpochDay): EpochDay {
  let stepEndDay = endDay;
  for (const batch of level.batches) {
    stepEndDay = Math.min(stepEndDay, getLastUsableDay(model, level, batch) + 1);
  }
  const openQuantity = getOpenQuantity(level.batches);
  return model.discardRule && level.quantity > openQuantity
    ? Math.min(stepEndDay, findDayExceeding(model, level, openQuantity, stepEndDay) + 1)
    : stepEndDay;
}

function applyStep(model: UsageModel, level: StockLevel, endDay: EpochDay): StockLevel {
  const usage = sumDemand(model, level, endDay) - level.reservedQuantity;
  const nextLevel = removeStock(model, level, usage, endDay - 1);
  nextLevel.day = endDay;
  nextLevel.takenQuantity = 0;
  return removeUnusableBatches(model, nextLevel);
}

/** Returns the stock on `endDay`, or on `level.day` if that is later. */
export function advanceStock(model: UsageModel, level: StockLevel, endDay: EpochDay): StockLevel {
  let currentLevel = removeUnusableBatches(model, level);
  while (currentLevel.day < endDay) {
    currentLevel = applyStep(model, currentLevel, findStepEndDay(model, currentLevel, endDay));
  }
  return currentLevel;
}

/** Returns the first day before `endDay` whose doses cannot be supplied in full, or null. */
export function findRunOutDay(
  model: UsageModel,
  level: StockLevel,
  endDay: EpochDay,
): EpochDay | null {
  let currentLevel = removeUnusableBatches(model, level);
  while (currentLevel.day < endDay) {
    const stepEndDay = findStepEndDay(model, currentLevel, endDay);
    const runOutDay = findDayExceeding(model, currentLevel, currentLevel.quantity, stepEndDay);
    if (runOutDay < stepEndDay) {
      return runOutDay;
    }
    currentLevel = applyStep(model, currentLevel, stepEndDay);
  }
  return null;
}

/** Returns the first day before `endDay` on which an expiry or discard leaves at most `quantity`. */
export function findExpiryDay(
  model: UsageModel,
  level: StockLevel,
  quantity: Quantity,
  endDay: EpochDay,
): EpochDay | null {
  const expiryDays = level.batches
    .map(batch => getLastUsableDay(model, level, batch) + 1)
    .filter(day => day < endDay && advanceStock(model, level, day).quantity <= quantity);
  return expiryDays.length > 0 ? Math.min(...expiryDays) : null;
}
