import { addDays, type CalendarDate, countDaysBetween } from '../calendar/calendarDate';
import { sumBy } from '../collections';
import type { Box, Fill } from './box';
import { type ForecastResult, getRunOutDate } from '../forecast/forecastMedication';
import type { Medication } from '../medications/medication';
import type { Quantity } from '../quantity/quantity';

/** `date` is the lead days before `fillDate`, the first fill that the stock cannot complete. */
export type CollectBy = { date: CalendarDate; fillDate: CalendarDate };

export type BoxStock = {
  /** The filled cells from today on. */
  boxedQuantity: Quantity;
  /** The stock that the user sees, adjusts and recounts. */
  packQuantity: Quantity;
  collectBy: CollectBy | null;
};

type BoxStockInput = { medication: Medication; box: Box | null; fills: readonly Fill[] };

function findCollectBy(
  { medication, box }: BoxStockInput,
  result: ForecastResult,
): CollectBy | null {
  const runOutDate = getRunOutDate(result.forecast);
  if (!box || !runOutDate || medication.form !== 'tablet' || medication.isExcludedFromBox) {
    return null;
  }
  const coveredDays = Math.max(0, countDaysBetween(box.nextFillDate, runOutDate));
  const fillDate = addDays(box.nextFillDate, coveredDays - (coveredDays % box.lengthDays));
  return { date: addDays(fillDate, -result.leadDays), fillDate };
}

/** Splits a medication's total stock between the packs and the box. */
export function summarizeBoxStock(
  input: BoxStockInput,
  result: ForecastResult,
  today: CalendarDate,
): BoxStock {
  const cells = input.fills
    .flatMap(fill => fill.items)
    .filter(item => item.medicationId === input.medication.id)
    .flatMap(item => item.cells);
  const totalQuantity = result.balance.level.quantity;
  const boxedQuantity = sumBy(cells, cell => (cell.date >= today ? cell.amount : 0));
  return {
    boxedQuantity,
    packQuantity: Math.max(0, totalQuantity - boxedQuantity),
    collectBy: findCollectBy(input, result),
  };
}
