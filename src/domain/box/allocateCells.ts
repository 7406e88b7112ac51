import type { Cycle } from './box';
import { getFilledAmount } from './boxContents';
import { listDays, listRemainingDays } from './boxCycle';
import { type BoxEntry, type BoxModel, getScheduledAmount } from './boxModel';
import { type EpochDay, toEpochDay } from '../calendar/calendarDate';
import { sumBy } from '../collections';
import type { Quantity } from '../quantity/quantity';
import { getDoseAmount } from '../schedules/doseTimeline';
import { type Slot, SLOTS } from '../schedules/schedule';

/** One medication in one cell, before (`previousAmount`) and after (`amount`) a step. */
export type StepCell = {
  day: EpochDay;
  /** Days since the start of the cycle. */
  dayIndex: number;
  slot: Slot;
  previousAmount: Quantity;
  amount: Quantity;
  scheduledAmount: Quantity;
};

export function isChanged(cell: StepCell): boolean {
  return cell.amount !== cell.previousAmount;
}

/** Returns the cells of `cycle` from today on, unchanged and in the order that they are taken. */
export function listCurrentCells(model: BoxModel, entry: BoxEntry, cycle: Cycle): StepCell[] {
  const startDay = toEpochDay(cycle.startDate);
  const cells: StepCell[] = [];
  for (const day of listRemainingDays(cycle, model.today)) {
    const dayIndex = day - startDay;
    for (const slot of SLOTS) {
      const amount = getFilledAmount(model.contents, entry.medication.id, day, slot);
      const scheduledAmount = getScheduledAmount(entry, day, slot);
      cells.push({ day, dayIndex, slot, previousAmount: amount, amount, scheduledAmount });
    }
  }
  return cells;
}

/** Returns what `cells` lack to match the schedule. */
export function sumMissingQuantity(cells: readonly StepCell[]): Quantity {
  return sumBy(cells, cell => Math.max(0, cell.scheduledAmount - cell.amount));
}

/** Returns the doses from today until `cycle` starts that must come out of the packs. */
export function sumPackDosesBefore(model: BoxModel, entry: BoxEntry, cycle: Cycle): Quantity {
  return sumBy(listDays(toEpochDay(model.today), toEpochDay(cycle.startDate)), day =>
    sumBy(SLOTS, slot => {
      const filledAmount = getFilledAmount(model.contents, entry.medication.id, day, slot);
      return Math.max(0, getDoseAmount(entry.timeline, day, slot) - filledAmount);
    }),
  );
}

/**
 * Brings the cells of `cycle` to the schedule as far as the stock allows. Doses are supplied in
 * chronological order, including those taken from the packs, so a short fill never boxes a tablet
 * that an earlier dose needs. A cell gets its whole dose or is left unchanged.
 */
export function allocateCells(model: BoxModel, entry: BoxEntry, cycle: Cycle): StepCell[] {
  const cells = listCurrentCells(model, entry, cycle);
  const surplusQuantity = sumBy(cells, cell => Math.max(0, cell.amount - cell.scheduledAmount));
  let availableQuantity =
    entry.packQuantity + surplusQuantity - sumPackDosesBefore(model, entry, cycle);

  for (const cell of cells) {
    const keptAmount = Math.min(cell.previousAmount, cell.scheduledAmount);
    availableQuantity -= getDoseAmount(entry.timeline, cell.day, cell.slot) - keptAmount;
    cell.amount = availableQuantity >= 0 ? cell.scheduledAmount : keptAmount;
  }
  return cells;
}
