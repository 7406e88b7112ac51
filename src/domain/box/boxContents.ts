import type { CellAmounts, Fill, FillItem } from './box';
import { listRemainingDays } from './boxCycle';
import {
  type CalendarDate,
  type EpochDay,
  fromEpochDay,
  toEpochDay,
} from '../calendar/calendarDate';
import { getOwnValue, sumBy } from '../collections';
import type { Quantity } from '../quantity/quantity';
import { type Slot, SLOTS } from '../schedules/schedule';
import type { BoxedQuantities } from '../stock/stockEvent';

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

export function findFillItem(fill: Fill, medicationId: string): FillItem | undefined {
  return getOwnValue(fill.items, medicationId);
}

export function getFilledAmount(
  contents: BoxContents,
  medicationId: string,
  day: EpochDay,
  slot: Slot,
): Quantity {
  const filledDay = contents.get(day);
  if (!filledDay) {
    return 0;
  }
  return findFillItem(filledDay.fill, medicationId)?.amounts[slot]?.[filledDay.dayIndex] ?? 0;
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

/** Returns how much of one medication each fill holds. A fill without it is omitted. */
export function getBoxedQuantities(contents: BoxContents, medicationId: string): BoxedQuantities {
  const quantities = new Map<string, Quantity>();
  for (const { fill, dayIndex } of contents.values()) {
    const amounts = findFillItem(fill, medicationId)?.amounts;
    if (amounts) {
      const dayQuantity = sumBy(SLOTS, slot => amounts[slot]?.[dayIndex] ?? 0);
      quantities.set(fill.id, (quantities.get(fill.id) ?? 0) + dayQuantity);
    }
  }
  return Object.fromEntries(quantities);
}

export function sumBoxedQuantities(quantities: BoxedQuantities): Quantity {
  return sumBy(Object.values(quantities), quantity => quantity);
}
