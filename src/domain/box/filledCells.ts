import type { Fill } from './box';
import { buildBoxContents, findFillItem } from './boxContents';
import { isReplacedItem } from './replacedItems';
import { type EpochDay, getLocalDate, toEpochDay } from '../calendar/calendarDate';
import { getOwnValue, sumBy } from '../collections';
import type { Quantity } from '../quantity/quantity';
import { type Slot, SLOTS } from '../schedules/schedule';
import { type BoxedQuantities, listStrengthChanges, type StockEvent } from '../stock/stockEvent';

/** One medication's tablets in one cell. They are there from `recordedDay` to the end of `day`. */
export type FilledCell = {
  fillId: string;
  recordedDay: EpochDay;
  day: EpochDay;
  slot: Slot;
  amount: Quantity;
};

/** Lists the past and future cells that hold the strength in effect after `stockEvents`. */
export function listFilledCells(
  fills: readonly Fill[],
  medicationId: string,
  stockEvents: readonly StockEvent[],
): FilledCell[] {
  if (!fills.some(fill => findFillItem(fill, medicationId))) {
    return [];
  }
  const strengthChanges = listStrengthChanges(stockEvents);
  const contents = buildBoxContents(fills);
  const cells: FilledCell[] = [];
  for (const fill of fills) {
    const item = findFillItem(fill, medicationId);
    if (!item || isReplacedItem(item, strengthChanges)) {
      continue;
    }
    const startDay = toEpochDay(fill.startDate);
    const recordedDay = toEpochDay(item.recordedDate ?? getLocalDate(item.recordedAt));
    for (const slot of SLOTS) {
      item.amounts[slot]?.forEach((amount, dayIndex) => {
        const day = startDay + dayIndex;
        if (amount > 0 && contents.get(day)?.fill === fill) {
          cells.push({ fillId: fill.id, recordedDay, day, slot, amount });
        }
      });
    }
  }
  return cells;
}

/** Returns the cells from `day` on, without the `takenSlots` of that day. */
export function listRemainingCells(
  cells: readonly FilledCell[],
  day: EpochDay,
  takenSlots: readonly Slot[] = [],
): FilledCell[] {
  return cells.filter(
    cell => cell.day > day || (cell.day === day && !takenSlots.includes(cell.slot)),
  );
}

export function isCellFilled(cells: readonly FilledCell[], day: EpochDay, slot: Slot): boolean {
  return cells.some(cell => cell.day === day && cell.slot === slot);
}

export function sumCells(cells: readonly FilledCell[]): Quantity {
  return sumBy(cells, cell => cell.amount);
}

export function toBoxedQuantities(cells: readonly FilledCell[]): BoxedQuantities {
  const quantities: BoxedQuantities = {};
  for (const { fillId, amount } of cells) {
    quantities[fillId] = (getOwnValue(quantities, fillId) ?? 0) + amount;
  }
  return quantities;
}
