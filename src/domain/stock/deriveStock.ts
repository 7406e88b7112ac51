import { applyStockEvent } from './applyStockEvent';
import { hasUseByDate, type Recount, type StockEvent } from './stockEvent';
import {
  addSupply,
  advanceStock,
  createStockLevel,
  findRunOutDay,
  type StockLevel,
  sumDemand,
  type UsageModel,
} from './stockLevel';
import type { BoxDay } from '../box/boxDay';
import { type FilledCell, listRemainingCells, sumCells } from '../box/filledCells';
import { type HeldDay, listHeldDays } from '../box/listHeldDays';
import { type EpochDay, toEpochDay } from '../calendar/calendarDate';
import type { Quantity } from '../quantity/quantity';
import { type DoseTimeline, findPreviousDoseDay, findSpacingDays } from '../schedules/doseTimeline';
import type { Slot } from '../schedules/schedule';

/** Consecutive dose days, `firstDay` to `lastDay` inclusive, whose doses were not supplied in full. */
export type SupplyGap = { firstDay: EpochDay; lastDay: EpochDay };

/** Today's stock and its terms: recount + received + adjusted + found − used − discarded − expired. */
export type StockBalance = {
  level: StockLevel;
  recount: Recount | null;
  receivedQuantity: Quantity;
  adjustedQuantity: Quantity;
  /** What the box holds beyond the other terms, as after the removal of a pickup that filled it. */
  foundQuantity: Quantity;
  usedQuantity: Quantity;
  /** The latest one before today that no recount has settled. */
  supplyGap: SupplyGap | null;
  /** The days since `recount` whose doses were short while later cells held tablets. */
  shortHeldDays: HeldDay[];
};

export type BoxHistory = { cells: readonly FilledCell[]; boxDays: readonly BoxDay[] };

function createBalance(
  level: StockLevel,
  recount: Recount | null,
  supplyGap: SupplyGap | null,
): StockBalance {
  return {
    level,
    recount,
    receivedQuantity: 0,
    adjustedQuantity: 0,
    foundQuantity: 0,
    usedQuantity: 0,
    supplyGap,
    shortHeldDays: [],
  };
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

/** Returns what the doses of `level.day` lack if they cannot use `heldQuantity`. */
export function getShortQuantity(
  model: UsageModel,
  level: StockLevel,
  heldQuantity: Quantity,
): Quantity {
  return sumDemand(model, level, level.day + 1) - Math.max(0, level.quantity - heldQuantity);
}

/** As `advanceBalance`, but a day's doses use only the packs and that day's own cells. */
function advanceWithBox(
  model: UsageModel,
  heldDays: readonly HeldDay[],
  balance: StockBalance,
  endDay: EpochDay,
): void {
  const coveredDays = heldDays.filter(({ day }) => day >= balance.level.day && day < endDay);
  const endQuantity =
    coveredDays.length > 0 ? advanceStock(model, balance.level, endDay).quantity : 0;
  // Stock only falls between events, so no day that held at most `endQuantity` was short.
  for (const heldDay of coveredDays.filter(({ heldQuantity }) => heldQuantity > endQuantity)) {
    advanceBalance(model, balance, heldDay.day);
    const { level, supplyGap } = balance;
    const shortQuantity = getShortQuantity(model, level, heldDay.heldQuantity);
    if (shortQuantity > 0) {
      // `takenQuantity` is the part of a day's usage that the next advance does not deduct.
      balance.level = { ...level, takenQuantity: level.takenQuantity + shortQuantity };
      balance.supplyGap = {
        firstDay: getGapStartDay(model.timeline, supplyGap, level.day),
        lastDay: level.day,
      };
      balance.shortHeldDays.push(heldDay);
    }
  }
  advanceBalance(model, balance, endDay);
}

/** Returns the slots that a recount on the day of `balance` marked as already taken. */
export function listCountedSlots({ recount, level }: StockBalance): readonly Slot[] {
  return recount && toEpochDay(recount.date) >= level.day ? recount.takenSlots : [];
}

/** The user confirmed each of `cells`, so only an expiry or a discard leaves less stock than they hold. */
function addFoundStock(balance: StockBalance, cells: readonly FilledCell[]): void {
  const { level } = balance;
  const remainingCells = listRemainingCells(cells, level.day, listCountedSlots(balance));
  const foundQuantity =
    sumCells(remainingCells.filter(cell => cell.recordedDay <= level.day)) -
    sumUnusedQuantity(level);
  if (foundQuantity > 0) {
    balance.foundQuantity = foundQuantity;
    balance.level = addSupply(level, foundQuantity);
  }
}

function getUntakenDoseGap({ untakenDoseDate }: Recount): SupplyGap | null {
  return untakenDoseDate
    ? { firstDay: toEpochDay(untakenDoseDate), lastDay: toEpochDay(untakenDoseDate) }
    : null;
}

/** Applies `event` to `balance`, in place. */
function addToBalance(model: UsageModel, balance: StockBalance, event: StockEvent): void {
  const level = applyStockEvent(model, balance.level, event);
  if (event.kind === 'recount') {
    const supplyGap = getUntakenDoseGap(event) ?? balance.supplyGap;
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
    hasUseByDate(events) ||
    findUnsettledDoseDay(timeline, getEventDay(recount, today)) !== null;
  return isHistoryNeeded ? events : events.slice(recountIndex);
}

/** Replays `orderedEvents`, in the order given, up to the doses of `today`. */
export function deriveStock(
  model: UsageModel,
  orderedEvents: readonly StockEvent[],
  today: EpochDay,
  { cells = [], boxDays = [] }: Partial<BoxHistory> = {},
): StockBalance {
  const heldDays = listHeldDays(cells, boxDays, today);
  const events = listRelevantEvents(model.timeline, orderedEvents, today);
  const startDay = events[0] ? getEventDay(events[0], today) : today;
  const balance = createBalance(createStockLevel(startDay, []), null, null);
  for (const event of events) {
    if (!isIncludedInRecount(event, balance.recount)) {
      advanceWithBox(model, heldDays, balance, getEventDay(event, today));
      addToBalance(model, balance, event);
    }
  }
  advanceWithBox(model, heldDays, balance, today);
  addFoundStock(balance, cells);
  return balance;
}
