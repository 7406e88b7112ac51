import { type FilledCell, listRemainingCells, sumCells } from './filledCells';
import { listHeldDays } from './listHeldDays';
import { type CalendarDate, fromEpochDay } from '../calendar/calendarDate';
import {
  getGapStartDay,
  getShortQuantity,
  listCountedSlots,
  type StockBalance,
} from '../stock/deriveStock';
import { advanceStock, type StockLevel, type UsageModel } from '../stock/stockLevel';

/** If the box holds tablets but cannot supply today's doses, returns when the doses first fell short. */
export function findShortFromDate(
  model: UsageModel,
  balance: StockBalance,
  cells: readonly FilledCell[],
): CalendarDate | null {
  const { level, supplyGap } = balance;
  const remainingCells = listRemainingCells(cells, level.day, listCountedSlots(balance));
  if (remainingCells.length === 0 || level.quantity === 0) {
    return null;
  }
  const heldQuantity = sumCells(listRemainingCells(remainingCells, level.day + 1));
  return getShortQuantity(model, level, heldQuantity) > 0
    ? fromEpochDay(getGapStartDay(model.timeline, supplyGap, level.day))
    : null;
}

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
