import type { CellAmounts, Cycle, Fill, FillItem } from './box';
import { listRemainingDays } from './boxCycle';
import {
  type CalendarDate,
  type EpochDay,
  fromEpochDay,
  toEpochDay,
} from '../calendar/calendarDate';
import { getOwnValue, sumBy } from '../collections';
import type { Quantity } from '../quantity/quantity';
import type { Slot } from '../schedules/schedule';
import type { BoxedQuantities } from '../stock/stockEvent';

/** The one fill that describes each filled day, and the day's index in it. */
export type BoxContents = ReadonlyMap<EpochDay, { fill: Fill; dayIndex: number }>;

/** Omits the days before `firstDate`. Where fills overlap, the later `recordedAt` wins. */
export function buildBoxContents(fills: readonly Fill[], firstDate?: CalendarDate): BoxContents {
  const contents = new Map<EpochDay, { fill: Fill; dayIndex: number }>();
  for (const fill of [...fills].sort((left, right) => left.recordedAt - right.recordedAt)) {
    const startDay = toEpochDay(fill.startDate);
    for (const day of listRemainingDays(fill, firstDate ?? fill.startDate)) {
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

/** Converts those of `cells` that are in `cycle` to the form that a fill stores. */
export function toCellAmounts(
  cells: readonly { day: EpochDay; slot: Slot; amount: Quantity }[],
  { startDate, lengthDays }: Cycle,
): CellAmounts {
  const startDay = toEpochDay(startDate);
  const cellAmounts: CellAmounts = {};
  for (const { day, slot, amount } of cells) {
    if (amount > 0 && day >= startDay && day < startDay + lengthDays) {
      const slotAmounts = cellAmounts[slot] ?? new Array<Quantity>(lengthDays).fill(0);
      slotAmounts[day - startDay] = amount;
      cellAmounts[slot] = slotAmounts;
    }
  }
  return cellAmounts;
}

export function sumBoxedQuantities(quantities: BoxedQuantities): Quantity {
  return sumBy(Object.values(quantities), quantity => quantity);
}
