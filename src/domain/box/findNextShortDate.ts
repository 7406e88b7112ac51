import { type FilledCell, listRemainingCells } from './filledCells';
import { listHeldDays } from './listHeldDays';
import { type CalendarDate, fromEpochDay } from '../calendar/calendarDate';
import { getShortQuantity } from '../stock/deriveStock';
import { advanceStock, type StockLevel, type UsageModel } from '../stock/stockLevel';

/**
 * Returns the first date after that of `level` whose doses the packs and its own cells cannot supply,
 * although later cells still hold tablets.
 */
export function findNextShortDate(
  model: UsageModel,
  level: StockLevel,
  cells: readonly FilledCell[],
): CalendarDate | null {
  const laterCells = listRemainingCells(cells, level.day + 1);
  if (laterCells.length === 0) {
    return null;
  }
  const lastDay = Math.max(...laterCells.map(cell => cell.day));
  const endQuantity = advanceStock(model, level, lastDay).quantity;
  let dayLevel = level;
  for (const { day, heldQuantity } of listHeldDays(laterCells, [], lastDay)) {
    // Stock only falls, so no day that holds at most `endQuantity` is short.
    if (day > level.day && heldQuantity > endQuantity) {
      dayLevel = advanceStock(model, dayLevel, day);
      if (dayLevel.quantity > 0 && getShortQuantity(model, dayLevel, heldQuantity) > 0) {
        return fromEpochDay(day);
      }
    }
  }
  return null;
}
