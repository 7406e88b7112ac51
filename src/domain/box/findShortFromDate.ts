import { type FilledCell, listRemainingCells, sumCells } from './filledCells';
import { type CalendarDate, fromEpochDay } from '../calendar/calendarDate';
import {
  getGapStartDay,
  getShortQuantity,
  listCountedSlots,
  type StockBalance,
} from '../stock/deriveStock';
import type { UsageModel } from '../stock/stockLevel';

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
