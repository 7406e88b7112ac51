import type { Box, Fill } from './box';
import { buildBoxContents, getBoxedQuantities, sumBoxedQuantities } from './boxContents';
import { getFillForDate, getNextFill, listRemainingDays } from './boxCycle';
import { listBoxedSlots } from './listBoxedSlots';
import { addDays, type CalendarDate, getLaterDate } from '../calendar/calendarDate';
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
  collectBy: CollectBy | null;
};

type BoxStockInput = { medication: Medication; box: Box | null; fills: readonly Fill[] };

function findCollectBy(
  { medication, box }: BoxStockInput,
  { forecast, usageModel, leadDays }: ForecastResult,
  today: CalendarDate,
): CollectBy | null {
  const runOutDate = getRunOutDate(forecast);
  if (!box || !runOutDate) {
    return null;
  }
  const fill = getFillForDate(box, getLaterDate(runOutDate, getNextFill(box, today).dueDate));
  const slots = listBoxedSlots(box, medication);
  const hasUnsuppliedCell = listRemainingDays(fill, runOutDate).some(day =>
    slots.some(slot => getDoseAmount(usageModel.timeline, day, slot) > 0),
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
  const boxedQuantity = sumBoxedQuantities(boxedQuantities);
  return {
    boxedQuantity,
    boxedQuantities,
    packQuantity: Math.max(0, result.balance.level.quantity - boxedQuantity),
    collectBy: findCollectBy(input, result, today),
  };
}
