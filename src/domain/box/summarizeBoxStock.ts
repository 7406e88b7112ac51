import type { Box, Fill } from './box';
import {
  buildBoxContents,
  getBoxedQuantities,
  getFilledAmount,
  sumBoxedQuantities,
} from './boxContents';
import { getFillForDate, getNextFill, listRemainingDays } from './boxCycle';
import { listBoxedSlots } from './listBoxedSlots';
import { addDays, type CalendarDate, getLaterDate } from '../calendar/calendarDate';
import { sumBy } from '../collections';
import { type ForecastResult, getRunOutDate } from '../forecast/forecastMedication';
import type { Medication } from '../medications/medication';
import type { Quantity } from '../quantity/quantity';
import { getDoseAmount } from '../schedules/doseTimeline';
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
  result: ForecastResult,
  today: CalendarDate,
): BoxStock {
  const contents = buildBoxContents(input.fills, today);
  const boxedQuantities = getBoxedQuantities(contents, input.medication.id);
  const { level, recount } = result.balance;
  // A fill records a dose that was taken earlier that day as a filled cell.
  const takenCellQuantity = Math.min(
    level.takenQuantity,
    sumBy(recount?.takenSlots ?? [], slot =>
      getFilledAmount(contents, input.medication.id, level.day, slot),
    ),
  );
  const boxedQuantity = sumBoxedQuantities(boxedQuantities) - takenCellQuantity;
  return {
    boxedQuantity,
    boxedQuantities,
    packQuantity: Math.max(0, level.quantity - boxedQuantity),
    takenPackQuantity: level.takenQuantity - takenCellQuantity,
    collectBy: findCollectBy(input, result, today),
  };
}
