import type { EpochDay } from '../calendar/calendarDate';
import { findLowerBound } from '../collections';
import type { Quantity } from '../quantity/quantity';
import { type DoseTimeline, sumUsage } from '../schedules/doseTimeline';

export type DiscardRule = { containerSize: Quantity; discardAfterDays: number };

/** Everything that makes stock fall with time. */
export type UsageModel = { timeline: DoseTimeline; discardRule: DiscardRule | null };

/** The stock on `day`, before that day's doses. */
export type StockLevel = {
  day: EpochDay;
  quantity: Quantity;
  /** When the part-used container, which holds `quantity % containerSize`, was opened. */
  openedDay: EpochDay;
  /** The running total that the discard rule has removed. */
  discardedQuantity: Quantity;
};

function discardExpiredContainer(rule: DiscardRule, level: StockLevel): StockLevel {
  if (level.day < level.openedDay + rule.discardAfterDays) {
    return level;
  }
  const openQuantity = level.quantity % rule.containerSize;
  return {
    ...level,
    quantity: level.quantity - openQuantity,
    discardedQuantity: level.discardedQuantity + openQuantity,
  };
}

/** Adds `delta`, which may be negative, on `level.day`. Stock never falls below zero. */
export function changeStock(
  { discardRule }: UsageModel,
  level: StockLevel,
  delta: Quantity,
): StockLevel {
  const openQuantity = discardRule ? level.quantity % discardRule.containerSize : 0;
  const isSameContainer = openQuantity > 0 && openQuantity + delta >= 0;
  return {
    day: level.day,
    quantity: Math.max(0, level.quantity + delta),
    openedDay: isSameContainer ? level.openedDay : level.day,
    discardedQuantity: level.discardedQuantity,
  };
}

function takeDoses(model: UsageModel, level: StockLevel, endDay: EpochDay): StockLevel {
  const nextLevel = changeStock(model, level, -sumUsage(model.timeline, level.day, endDay));
  nextLevel.day = endDay;
  return nextLevel;
}

/** Returns the stock on `endDay`, which must not be before `level.day`. */
export function advanceStock(model: UsageModel, level: StockLevel, endDay: EpochDay): StockLevel {
  const { discardRule } = model;
  if (!discardRule) {
    return takeDoses(model, level, endDay);
  }
  // A container's discard date depends on the day that it was opened, so this goes day by day.
  let currentLevel = discardExpiredContainer(discardRule, level);
  while (currentLevel.day < endDay) {
    const nextLevel = takeDoses(model, currentLevel, currentLevel.day + 1);
    currentLevel = discardExpiredContainer(discardRule, nextLevel);
  }
  return currentLevel;
}

/** Returns the first day before `endDay` whose doses cannot be supplied in full, or null. */
export function findRunOutDay(
  model: UsageModel,
  level: StockLevel,
  endDay: EpochDay,
): EpochDay | null {
  const isShortBy = (start: StockLevel, day: EpochDay) =>
    sumUsage(model.timeline, start.day, day + 1) > start.quantity;

  if (!model.discardRule) {
    const runOutDay = findLowerBound(level.day, endDay, day => isShortBy(level, day));
    return runOutDay < endDay ? runOutDay : null;
  }
  let currentLevel = level;
  while (sumUsage(model.timeline, currentLevel.day, endDay) > 0) {
    if (isShortBy(currentLevel, currentLevel.day)) {
      return currentLevel.day;
    }
    currentLevel = advanceStock(model, currentLevel, currentLevel.day + 1);
  }
  return null;
}
