import { applyStockEvent } from './applyStockEvent';
import type { Recount, StockEvent } from './stockEvent';
import {
  advanceStock,
  createStockLevel,
  findRunOutDay,
  type StockLevel,
  type UsageModel,
} from './stockLevel';
import { type EpochDay, toEpochDay } from '../calendar/calendarDate';
import type { Quantity } from '../quantity/quantity';
import { type DoseTimeline, findPreviousDoseDay, findSpacingDays } from '../schedules/doseTimeline';

/** Consecutive dose days, `firstDay` to `lastDay` inclusive, whose doses were not supplied in full. */
export type SupplyGap = { firstDay: EpochDay; lastDay: EpochDay };

/** Today's stock and its terms: recount + received + adjusted − used − discarded − expired. */
export type StockBalance = {
  level: StockLevel;
  recount: Recount | null;
  receivedQuantity: Quantity;
  adjustedQuantity: Quantity;
  usedQuantity: Quantity;
  /** The latest one before today that no recount has settled. */
  supplyGap: SupplyGap | null;
};

function createBalance(
  level: StockLevel,
  recount: Recount | null,
  supplyGap: SupplyGap | null,
): StockBalance {
  return { level, recount, receivedQuantity: 0, adjustedQuantity: 0, usedQuantity: 0, supplyGap };
}

/** A daily dose that is missed is lost. Any other may be taken late. */
export function canBeTakenLate(timeline: DoseTimeline, doseDay: EpochDay): boolean {
  return (findSpacingDays(timeline, doseDay) ?? 1) > 1;
}

/** A recount on `day` settles every earlier dose, except the last if that can still be taken late. */
function findUnsettledDoseDay(timeline: DoseTimeline, day: EpochDay): EpochDay | null {
  const doseDay = findPreviousDoseDay(timeline, day);
  return doseDay !== null && canBeTakenLate(timeline, doseDay) ? doseDay : null;
}

/** Returns the first day of the gap that includes `runOutDay`, which may continue `previousGap`. */
export function getGapStartDay(
  timeline: DoseTimeline,
  previousGap: SupplyGap | null,
  runOutDay: EpochDay,
): EpochDay {
  return previousGap && previousGap.lastDay === findPreviousDoseDay(timeline, runOutDay)
    ? previousGap.firstDay
    : runOutDay;
}

function sumUnusedQuantity(level: StockLevel): Quantity {
  return level.quantity + level.discardedQuantity + level.expiredQuantity;
}

/** Moves `balance` to `endDay`, in place. */
function advanceBalance(model: UsageModel, balance: StockBalance, endDay: EpochDay): void {
  const startLevel = balance.level;
  const level = advanceStock(model, startLevel, endDay);
  balance.level = level;
  balance.usedQuantity += sumUnusedQuantity(startLevel) - sumUnusedQuantity(level);

  const runOutDay = level.quantity === 0 ? findRunOutDay(model, startLevel, endDay) : null;
  if (runOutDay !== null) {
    balance.supplyGap = {
      firstDay: getGapStartDay(model.timeline, balance.supplyGap, runOutDay),
      lastDay: findPreviousDoseDay(model.timeline, endDay) ?? runOutDay,
    };
  }
}

/** Applies `event` to `balance`, in place. */
function addToBalance(model: UsageModel, balance: StockBalance, event: StockEvent): void {
  const level = applyStockEvent(model, balance.level, event);
  if (event.kind === 'recount') {
    const { supplyGap } = balance;
    const isUnsettled =
      supplyGap && supplyGap.lastDay === findUnsettledDoseDay(model.timeline, level.day);
    Object.assign(balance, createBalance(level, event, isUnsettled ? supplyGap : null));
  } else {
    const term = event.kind === 'adjust' ? 'adjustedQuantity' : 'receivedQuantity';
    balance[term] += level.quantity - balance.level.quantity;
    balance.level = level;
  }
}

function isIncludedInRecount(event: StockEvent, recount: Recount | null): boolean {
  return event.kind === 'pickup' && event.isAlreadyCounted && event.date === recount?.date;
}

/** An event is dated after `today` if its device was in a later time zone, or had a wrong clock. */
function getEventDay(event: StockEvent, today: EpochDay): EpochDay {
  return Math.min(toEpochDay(event.date), today);
}

/** Only a use-by date or an unsettled dose outlasts a recount, so earlier events rarely matter. */
function listRelevantEvents(
  timeline: DoseTimeline,
  events: readonly StockEvent[],
  today: EpochDay,
): readonly StockEvent[] {
  const recountIndex = events.map(event => event.kind).lastIndexOf('recount');
  const recount = events[recountIndex];
  const isHistoryNeeded =
    !recount ||
    recountIndex === 0 ||
    events.some(event => event.kind !== 'adjust' && event.useByDate !== null) ||
    findUnsettledDoseDay(timeline, getEventDay(recount, today)) !== null;
  return isHistoryNeeded ? events : events.slice(recountIndex);
}

/** Replays `orderedEvents`, in the order given, up to the doses of `today`. */
export function deriveStock(
  model: UsageModel,
  orderedEvents: readonly StockEvent[],
  today: EpochDay,
): StockBalance {
  const events = listRelevantEvents(model.timeline, orderedEvents, today);
  const startDay = events[0] ? getEventDay(events[0], today) : today;
  const balance = createBalance(createStockLevel(startDay, []), null, null);
  for (const event of events) {
    if (!isIncludedInRecount(event, balance.recount)) {
      advanceBalance(model, balance, getEventDay(event, today));
      addToBalance(model, balance, event);
    }
  }
  advanceBalance(model, balance, today);
  return balance;
}
