import { allocateCells, isChanged, listCurrentCells, type StepCell } from './allocateCells';
import type { CellAmounts, Fill } from './box';
import type { BoxEntry, BoxModel } from './boxModel';
import { toEpochDay } from '../calendar/calendarDate';
import { sumBy } from '../collections';
import type { Quantity } from '../quantity/quantity';

/** What Guided Fill does with one medication. */
export type FillStep = {
  entry: BoxEntry;
  isConfirmed: boolean;
  /** What confirming the step stores. A dose already taken today is stored as a filled cell. */
  cells: StepCell[];
  /** The cells that the user adds to or takes from. */
  changedCells: StepCell[];
  /** The cells that the stock cannot complete. */
  shortCells: StepCell[];
  /** The net quantity that the user moves from the packs to the box. */
  movedQuantity: Quantity;
  /** Already taken today, but part of `entry.packQuantity` until the step is confirmed. */
  takenQuantity: Quantity;
};

function buildStep(fill: Fill, entry: BoxEntry, cells: StepCell[], isConfirmed: boolean): FillStep {
  const { date, slots } = fill.session.takenDoses;
  const takenDay = toEpochDay(date);
  const isTaken = (cell: StepCell) => cell.day === takenDay && slots.includes(cell.slot);
  const changedCells = cells.filter(cell => isChanged(cell) && !isTaken(cell));
  return {
    entry,
    isConfirmed,
    cells,
    changedCells,
    shortCells: cells.filter(cell => cell.amount < cell.scheduledAmount && !isTaken(cell)),
    movedQuantity: sumBy(changedCells, cell => cell.amount - cell.previousAmount),
    takenQuantity: sumBy(cells.filter(isTaken), cell =>
      Math.max(0, cell.scheduledAmount - cell.previousAmount),
    ),
  };
}

function buildConfirmedStep(
  model: BoxModel,
  fill: Fill,
  entry: BoxEntry,
  previousAmounts: CellAmounts,
): FillStep {
  const cells = listCurrentCells(model, entry, fill).map(cell => ({
    ...cell,
    previousAmount: previousAmounts[cell.slot]?.[cell.dayIndex] ?? 0,
  }));
  return buildStep(fill, entry, cells, true);
}

/** Derived from the current schedules and stock, so an edit during a fill reaches its later steps. */
export function listPendingSteps(model: BoxModel, fill: Fill): FillStep[] {
  const { kind, confirmedSteps, isComplete } = fill.session;
  if (isComplete) {
    return [];
  }
  const confirmedIds = new Set(confirmedSteps.map(step => step.medicationId));
  return model.entries
    .filter(entry => !confirmedIds.has(entry.medication.id))
    .map(entry => buildStep(fill, entry, allocateCells(model, entry, fill), false))
    .filter(step => step.cells.some(isChanged) || (kind === 'fill' && step.shortCells.length > 0));
}

/** Returns the confirmed steps of the session in the order that they were done, then the rest. */
export function listFillSteps(model: BoxModel, fill: Fill): FillStep[] {
  const entriesById = new Map(model.entries.map(entry => [entry.medication.id, entry]));
  const confirmedSteps = fill.session.confirmedSteps.flatMap(
    ({ medicationId, previousAmounts }) => {
      const entry = entriesById.get(medicationId);
      return entry ? buildConfirmedStep(model, fill, entry, previousAmounts) : [];
    },
  );
  return [...confirmedSteps, ...listPendingSteps(model, fill)];
}
