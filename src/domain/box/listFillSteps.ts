import { allocateCells, isChanged, listCurrentCells, type StepCell } from './allocateCells';
import { applyTakenSlots } from './applyTakenSlots';
import type { Fill } from './box';
import { type BoxEntry, type BoxModel, getPackAmount, getScheduledAmount } from './boxModel';
import { sumBy } from '../collections';
import type { Quantity } from '../quantity/quantity';
import type { Slot } from '../schedules/schedule';

/** What Guided Fill does with one medication. */
export type FillStep = {
  /** With the doses that were ticked for the session. */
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
  /** The slots whose doses were taken from the packs today. */
  takenPackSlots: Slot[];
  /** What the packs hold now: before the step, or after it once it is confirmed. */
  packQuantity: Quantity;
};

/** Returns the fills whose cells the session of `fill` changes. */
export function listSessionFills({ fills }: BoxModel, fill: Fill): readonly Fill[] {
  return fill.session.kind === 'update' && fills.length > 0 ? fills : [fill];
}

export function findConfirmedStep({ session }: Fill, medicationId: string) {
  return session.confirmedSteps.find(step => step.medicationId === medicationId);
}

function buildStep(
  model: BoxModel,
  entry: BoxEntry,
  cells: StepCell[],
  isConfirmed: boolean,
): FillStep {
  const { day, slots } = entry.takenDoses;
  const getTakenAmount = (slot: Slot) => getPackAmount(model, entry, day, slot);
  const changedCells = cells.filter(cell => isChanged(cell) && !cell.isTaken);
  return {
    entry,
    isConfirmed,
    cells,
    changedCells,
    shortCells: cells.filter(cell => cell.amount < cell.scheduledAmount && !cell.isTaken),
    movedQuantity: sumBy(changedCells, cell => cell.amount - cell.previousAmount),
    takenPackSlots: slots.filter(slot => getTakenAmount(slot) > 0),
    packQuantity: Math.max(0, entry.packQuantity - sumBy(slots, getTakenAmount)),
  };
}

function buildConfirmedStep(model: BoxModel, fill: Fill, storedEntry: BoxEntry): FillStep {
  const entry = applyTakenSlots(model, storedEntry, fill.session);
  const cells = listCurrentCells(model, entry, listSessionFills(model, fill)).map(cell => {
    const previousAmounts = findConfirmedStep(cell.fill, entry.medication.id)?.previousAmounts;
    return { ...cell, previousAmount: previousAmounts?.[cell.slot]?.[cell.dayIndex] ?? 0 };
  });
  return buildStep(model, entry, cells, true);
}

function buildPendingStep(model: BoxModel, fill: Fill, storedEntry: BoxEntry): FillStep | null {
  const { session } = fill;
  const entry = applyTakenSlots(model, storedEntry, session);
  const cells = allocateCells(
    model,
    entry,
    listSessionFills(model, fill),
    session.shouldMoveForward,
  );
  const step = buildStep(model, entry, cells, false);
  const hasUnrecordedDose = cells.some(
    ({ isTaken, amount, day, slot }) =>
      isTaken && amount > 0 && amount !== getScheduledAmount(storedEntry, day, slot),
  );
  const isShortFill = session.kind === 'fill' && step.shortCells.length > 0;
  return cells.some(isChanged) || hasUnrecordedDose || isShortFill ? step : null;
}

/** Derived from the current schedules and stock, so an edit during a fill reaches its later steps. */
export function listPendingSteps(model: BoxModel, fill: Fill): FillStep[] {
  if (fill.session.isComplete) {
    return [];
  }
  return model.entries
    .filter(entry => !findConfirmedStep(fill, entry.medication.id))
    .flatMap(entry => buildPendingStep(model, fill, entry) ?? []);
}

/** Returns the confirmed steps of the session in the order that they were done, then the rest. */
export function listFillSteps(model: BoxModel, fill: Fill): FillStep[] {
  const entriesById = new Map(model.entries.map(entry => [entry.medication.id, entry]));
  const confirmedSteps = fill.session.confirmedSteps.flatMap(({ medicationId }) => {
    const entry = entriesById.get(medicationId);
    return entry ? buildConfirmedStep(model, fill, entry) : [];
  });
  return [...confirmedSteps, ...listPendingSteps(model, fill)];
}
