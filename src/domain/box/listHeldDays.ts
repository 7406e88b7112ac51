import type { BoxDay } from './boxDay';
import type { FilledCell } from './filledCells';
import { type EpochDay, toEpochDay } from '../calendar/calendarDate';
import type { Quantity } from '../quantity/quantity';

/** `heldQuantity` was in the cells of later days, so the doses of `day` could not use it. */
export type HeldDay = { day: EpochDay; heldQuantity: Quantity };

/** Lists, in order, the days before `today` on which the box held tablets for later days. */
export function listHeldDays(
  cells: readonly FilledCell[],
  boxDays: readonly BoxDay[],
  today: EpochDay,
): HeldDay[] {
  if (cells.length === 0 && boxDays.length === 0) {
    return [];
  }
  const deltas = new Map<EpochDay, Quantity>();
  for (const { recordedDay, day, amount } of cells) {
    if (recordedDay < day) {
      deltas.set(recordedDay, (deltas.get(recordedDay) ?? 0) + amount);
      deltas.set(day, (deltas.get(day) ?? 0) - amount);
    }
  }

  const quantities = new Map(boxDays.map(boxDay => [toEpochDay(boxDay.date), boxDay.heldQuantity]));
  const endDay = Math.min(today, Math.max(...deltas.keys()));
  let heldQuantity = 0;
  for (let day = Math.min(...deltas.keys()); day < endDay; day++) {
    heldQuantity += deltas.get(day) ?? 0;
    quantities.set(day, Math.max(heldQuantity, quantities.get(day) ?? 0));
  }
  return Array.from(quantities, ([day, quantity]) => ({ day, heldQuantity: quantity }))
    .filter(heldDay => heldDay.day < today && heldDay.heldQuantity > 0)
    .sort((left, right) => left.day - right.day);
}
