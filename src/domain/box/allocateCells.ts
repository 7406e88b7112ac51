import type { Fill } from './box';
import { buildBoxContents, getFilledAmount } from './boxContents';
import { type BoxEntry, type BoxModel, getPackAmount, getScheduledAmount } from './boxModel';
import { isCellFilled } from './filledCells';
import { type EpochDay, toEpochDay } from '../calendar/calendarDate';
import { sumBy } from '../collections';
import type { Quantity } from '../quantity/quantity';
import { getDoseAmount } from '../schedules/doseTimeline';
import { type Slot, SLOTS } from '../schedules/schedule';

/** One medication in one cell, before (`previousAmount`) and after (`amount`) a step. */
export type StepCell = {
  fill: Fill;
  day: EpochDay;
  /** Days since the start of `fill`. */
  dayIndex: number;
  slot: Slot;
  previousAmount: Quantity;
  amount: Quantity;
  scheduledAmount: Quantity;
  /** Its dose was taken earlier today, so no instruction names it. */
  isTaken: boolean;
  /** `previousAmount` passes its use-by date before `day`. */
  isExpired: boolean;
};

export function isChanged(cell: StepCell): boolean {
  return cell.amount !== cell.previousAmount;
}

/** Returns what the cell already holds of its own dose. */
function getKeptAmount(cell: StepCell): Quantity {
  return cell.isExpired ? 0 : Math.min(cell.previousAmount, cell.scheduledAmount);
}

/** Returns what `cells` give up to earlier doses. */
export function sumForwardedQuantity(cells: readonly StepCell[]): Quantity {
  return sumBy(cells, cell => Math.max(0, getKeptAmount(cell) - cell.amount));
}

/** Returns the cells of `fills` from today on, unchanged and in the order that they are taken. */
export function listCurrentCells(
  model: BoxModel,
  entry: BoxEntry,
  fills: readonly Fill[],
): StepCell[] {
  const { medication, takenDoses, useByLimits } = entry;
  return [...buildBoxContents(fills, model.today)]
    .sort(([leftDay], [rightDay]) => leftDay - rightDay)
    .flatMap(([day, { fill, dayIndex }]) =>
      SLOTS.map(slot => {
        const amount = getFilledAmount(model.contents, medication.id, day, slot);
        const scheduledAmount = getScheduledAmount(entry, day, slot);
        const isTaken = day === takenDoses.day && takenDoses.slots.includes(slot);
        return {
          fill,
          day,
          dayIndex,
          slot,
          previousAmount: amount,
          amount,
          scheduledAmount,
          isTaken,
          isExpired: !isTaken && isCellFilled(useByLimits.expiredCells, day, slot),
        };
      }),
    );
}

/** Returns the doses of the days [startDay, endDay) that come out of the packs. */
export function sumPackDoses(
  model: BoxModel,
  entry: BoxEntry,
  startDay: EpochDay,
  endDay: EpochDay,
): Quantity {
  let quantity = 0;
  for (let day = startDay; day < endDay; day++) {
    quantity += sumBy(SLOTS, slot => getPackAmount(model, entry, day, slot));
  }
  return quantity;
}

/**
 * Brings the cells of `fills` to the schedule as far as the stock allows. Doses are supplied in
 * chronological order, including those taken from the packs, so a short fill never boxes a tablet
 * that an earlier dose needs. Tablets are added to a cell only to complete its dose. With
 * `shouldMoveForward`, the last cells give up their tablets once the packs are used. Tablets
 * that expire before their day are taken out, and none are put in.
 */
export function allocateCells(
  model: BoxModel,
  entry: BoxEntry,
  fills: readonly Fill[],
  shouldMoveForward = false,
): StepCell[] {
  const cells = listCurrentCells(model, entry, fills);
  const getFixedAmount = (cell: StepCell) =>
    shouldMoveForward && !cell.isTaken ? 0 : getKeptAmount(cell);
  let availableQuantity =
    entry.packQuantity +
    sumBy(cells, cell => (cell.isExpired ? 0 : cell.previousAmount - getFixedAmount(cell)));
  let nextDay = toEpochDay(model.today);
  let isSupplied = true;

  for (const cell of cells) {
    availableQuantity -= sumPackDoses(model, entry, nextDay, cell.day);
    nextDay = cell.day + 1;
    const fixedAmount = getFixedAmount(cell);
    const requiredQuantity = getDoseAmount(entry.timeline, cell.day, cell.slot) - fixedAmount;
    const isInDate = !cell.isExpired && cell.day < entry.useByLimits.expiryRunOutDay;
    isSupplied &&= isInDate && requiredQuantity <= availableQuantity;
    cell.amount = isSupplied
      ? cell.scheduledAmount
      : Math.min(getKeptAmount(cell), fixedAmount + Math.max(0, availableQuantity));
    availableQuantity -= isSupplied ? requiredQuantity : cell.amount - fixedAmount;
  }
  return cells;
}
