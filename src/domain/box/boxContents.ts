import type { CellAmounts, Fill } from './box';
import { listRemainingDays } from './boxCycle';
import {
  type CalendarDate,
  type EpochDay,
  fromEpochDay,
  toEpochDay,
} from '../calendar/calendarDate';
import type { Quantity } from '../quantity/quantity';
import { type Slot, SLOTS } from '../schedules/schedule';

/** The one fill that describes each filled day from today on, and the day's index in it. */
export type BoxContents = ReadonlyMap<EpochDay, { fill: Fill; dayIndex: number }>;

/** Where fills overlap, the later `recordedAt` wins, so no day is counted twice. */
export function buildBoxContents(fills: readonly Fill[], today: CalendarDate): BoxContents {
  const contents = new Map<EpochDay, { fill: Fill; dayIndex: number }>();
  for (const fill of [...fills].sort((left, right) => left.recordedAt - right.recordedAt)) {
    const startDay = toEpochDay(fill.startDate);
    for (const day of listRemainingDays(fill, today)) {
      contents.set(day, { fill, dayIndex: day - startDay });
    }
  }
  return contents;
}

export function getFilledAmount(
  contents: BoxContents,
  medicationId: string,
  day: EpochDay,
  slot: Slot,
): Quantity {
  const filledDay = contents.get(day);
  return filledDay?.fill.items[medicationId]?.amounts[slot]?.[filledDay.dayIndex] ?? 0;
}

export function findFirstUnfilledDate(
  contents: BoxContents,
  firstDate: CalendarDate,
): CalendarDate {
  let day = toEpochDay(firstDate);
  while (contents.has(day)) {
    day++;
  }
  return fromEpochDay(day);
}

/** Converts `cells` to the form that a fill stores. */
export function toCellAmounts(
  cells: readonly { dayIndex: number; slot: Slot; amount: Quantity }[],
  lengthDays: number,
): CellAmounts {
  const cellAmounts: CellAmounts = {};
  for (const { dayIndex, slot, amount } of cells.filter(cell => cell.amount > 0)) {
    const slotAmounts = cellAmounts[slot] ?? new Array<Quantity>(lengthDays).fill(0);
    slotAmounts[dayIndex] = amount;
    cellAmounts[slot] = slotAmounts;
  }
  return cellAmounts;
}

export function sumBoxedQuantity(contents: BoxContents, medicationId: string): Quantity {
  let quantity = 0;
  for (const { fill, dayIndex } of contents.values()) {
    const amounts = fill.items[medicationId]?.amounts;
    for (const slot of SLOTS) {
      quantity += amounts?.[slot]?.[dayIndex] ?? 0;
    }
  }
  return quantity;
}
