import { difference } from 'es-toolkit/array';

import { type Box, type Fill, listBoxedSlots } from './box';
import { findFillItem } from './boxContents';
import { getFillForDate, getNextFill, listRemainingDays } from './boxCycle';
import { sumOutdatedCells } from './expiredCells';
import {
  type FilledCell,
  isCellFilled,
  listRemainingCells,
  sumCells,
  toBoxedQuantities,
} from './filledCells';
import { listTickedSlots } from './fillSession';
import { addDays, type CalendarDate, getLaterDate } from '../calendar/calendarDate';
import { sumBy } from '../collections';
import { type ForecastResult, getRunOutDate } from '../forecast/forecastMedication';
import type { Medication } from '../medications/medication';
import type { Quantity } from '../quantity/quantity';
import { getDoseAmount, getSlotUsage } from '../schedules/doseTimeline';
import type { Slot } from '../schedules/schedule';
import { listCountedSlots, type StockBalance } from '../stock/deriveStock';
import type { BoxedQuantities } from '../stock/stockEvent';

/** `date` is the lead days before `fillDate`, the first fill that the stock cannot complete. */
export type CollectBy = { date: CalendarDate; fillDate: CalendarDate };

export type BoxStock = {
  /** The filled cells from today on. */
  boxedQuantity: Quantity;
  boxedQuantities: BoxedQuantities;
  /** The stock that the user sees, adjusts and recounts. */
  packQuantity: Quantity;
  /** The packs plus the box. */
  totalQuantity: Quantity;
  /** The doses of today that a recount or a fill marked as already taken from the packs. */
  takenPackSlots: Slot[];
  takenPackQuantity: Quantity;
  collectBy: CollectBy | null;
};

type BoxStockInput = { medication: Medication; box: Box | null; fills: readonly Fill[] };

function findCollectBy(
  { medication, box }: BoxStockInput,
  { forecast, timeline, leadDays }: ForecastResult,
  today: CalendarDate,
): CollectBy | null {
  const runOutDate = getRunOutDate(forecast);
  if (!box || !runOutDate) {
    return null;
  }
  const fill = getFillForDate(box, getLaterDate(runOutDate, getNextFill(box, today).dueDate));
  const slots = listBoxedSlots(box, medication);
  const hasUnsuppliedCell = listRemainingDays(fill, runOutDate).some(day =>
    slots.some(slot => getDoseAmount(timeline, day, slot) > 0),
  );
  return hasUnsuppliedCell
    ? { date: addDays(fill.dueDate, -leadDays), fillDate: fill.dueDate }
    : null;
}

/** Returns the slots ticked for today's latest step of the medication, unless a recount followed it. */
function listUncountedTicks(
  { medication, fills }: BoxStockInput,
  balance: StockBalance,
  today: CalendarDate,
): Slot[] {
  const countedAt = balance.recount?.date === today ? balance.recount.recordedAt : 0;
  const uncountedFills = fills.filter(fill => {
    const item = findFillItem(fill, medication.id);
    return item?.recordedDate === today && item.recordedAt > countedAt;
  });
  return difference(listTickedSlots(uncountedFills, today), listCountedSlots(balance));
}

/** Splits a medication's total stock between the packs and the box. */
export function summarizeBoxStock(
  input: BoxStockInput,
  allCells: readonly FilledCell[],
  expiredCells: readonly FilledCell[],
  result: ForecastResult,
  today: CalendarDate,
): BoxStock {
  const { level } = result.balance;
  const cells = listRemainingCells(allCells, level.day);
  // A fill records a dose that was taken from the packs earlier that day as a filled cell.
  const countedSlots = listCountedSlots(result.balance);
  const remainingCells = listRemainingCells(cells, level.day, countedSlots);
  // Tablets past their use-by date are not stock, even in a cell.
  const outdatedQuantity = sumOutdatedCells(expiredCells, result.balance);
  const boxedQuantity = Math.min(level.quantity, sumCells(remainingCells) - outdatedQuantity);
  const isFromPacks = (slot: Slot) => !isCellFilled(cells, level.day, slot);
  const sumDoses = (slots: readonly Slot[]) =>
    sumBy(slots, slot => getSlotUsage(result.usageModel.timeline, level.day, slot));
  const countedPackSlots = countedSlots.filter(isFromPacks);
  // Unlike a counted dose, a ticked one stays in `level` until the day ends.
  const tickedPackSlots = listUncountedTicks(input, result.balance, today).filter(isFromPacks);
  const tickedQuantity = Math.min(level.quantity - boxedQuantity, sumDoses(tickedPackSlots));
  const totalQuantity = level.quantity - tickedQuantity;
  return {
    boxedQuantity,
    boxedQuantities: toBoxedQuantities(cells),
    packQuantity: totalQuantity - boxedQuantity,
    totalQuantity,
    takenPackSlots: [...countedPackSlots, ...tickedPackSlots],
    takenPackQuantity: sumDoses(countedPackSlots) + tickedQuantity,
    collectBy: findCollectBy(input, result, today),
  };
}
