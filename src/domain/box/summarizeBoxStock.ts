import type { Box, Fill } from './box';
import { getFillForDate, getNextFill, listRemainingDays } from './boxCycle';
import {
  type FilledCell,
  isCellFilled,
  listRemainingCells,
  sumCells,
  toBoxedQuantities,
} from './filledCells';
import { listBoxedSlots } from './listBoxedSlots';
import { addDays, type CalendarDate, getLaterDate } from '../calendar/calendarDate';
import { sumBy } from '../collections';
import { type ForecastResult, getRunOutDate } from '../forecast/forecastMedication';
import type { Medication } from '../medications/medication';
import type { Quantity } from '../quantity/quantity';
import { getDoseAmount, getSlotUsage } from '../schedules/doseTimeline';
import { listCountedSlots } from '../stock/deriveStock';
import type { BoxedQuantities } from '../stock/stockEvent';

/** `date` is the lead days before `fillDate`, the first fill that the stock cannot complete. */
export type CollectBy = { date: CalendarDate; fillDate: CalendarDate };

export type BoxStock = {
  /** The filled cells from today on. */
  boxedQuantity: Quantity;
  boxedQuantities: BoxedQuantities;
  /** The stock that the user sees, adjusts and recounts. */
  packQuantity: Quantity;
  /** The doses of today that a recount found already taken from the packs. */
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

/** Splits a medication's total stock between the packs and the box. */
export function summarizeBoxStock(
  input: BoxStockInput,
  allCells: readonly FilledCell[],
  result: ForecastResult,
  today: CalendarDate,
): BoxStock {
  const { level } = result.balance;
  const cells = listRemainingCells(allCells, level.day);
  // A fill records a dose that was taken from the packs earlier that day as a filled cell.
  const countedSlots = listCountedSlots(result.balance);
  const remainingCells = listRemainingCells(cells, level.day, countedSlots);
  // Tablets past their use-by date are not stock, even in a cell.
  const boxedQuantity = Math.min(level.quantity, sumCells(remainingCells));
  return {
    boxedQuantity,
    boxedQuantities: toBoxedQuantities(cells),
    packQuantity: level.quantity - boxedQuantity,
    takenPackQuantity: sumBy(countedSlots, slot =>
      isCellFilled(cells, level.day, slot)
        ? 0
        : getSlotUsage(result.usageModel.timeline, level.day, slot),
    ),
    collectBy: findCollectBy(input, result, today),
  };
}
