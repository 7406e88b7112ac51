import { listCurrentCells } from './allocateCells';
import type { Fill } from './box';
import { findFirstUnfilledDate, toCellAmounts } from './boxContents';
import { getLastDate } from './boxCycle';
import type { BoxModel } from './boxModel';
import { resolveFill } from './fillSession';
import { type FillStep, listPendingSteps } from './listFillSteps';
import { addDays, type CalendarDate, getLaterDate } from '../calendar/calendarDate';
import { deleteRecord, putRecord, type RecordChange } from '../records/recordChange';

function isConfirmed({ session }: Fill, medicationId: string): boolean {
  return session.confirmedSteps.some(step => step.medicationId === medicationId);
}

/** Includes what other fills put on the same days, because this fill replaces them on those days. */
function buildItems(model: BoxModel, fill: Fill, step: FillStep | null): Fill['items'] {
  const items: Fill['items'] = {};
  for (const entry of model.entries) {
    const { id, name, strength } = entry.medication;
    const cells =
      step?.entry.medication.id === id ? step.cells : listCurrentCells(model, entry, fill);
    if (cells.some(cell => cell.amount > 0) || isConfirmed(fill, id)) {
      items[id] = { name, strength, amounts: toCellAmounts(cells, fill.lengthDays) };
    }
  }
  return items;
}

/** Stores `fill`. With no step pending, it completes the session and advances `nextFillDate`. */
function planFillSave(
  model: BoxModel,
  fill: Fill,
  step: FillStep | null,
  recordedAt: number,
): RecordChange[] {
  const { box, contents } = model;
  const isComplete = listPendingSteps(model, fill).length === 0;
  const fillChange = putRecord('fills', {
    ...fill,
    recordedAt,
    items: buildItems(model, fill, step),
    session: { ...fill.session, isComplete },
  });
  const unfilledDate = findFirstUnfilledDate(contents, addDays(fill.startDate, fill.lengthDays));
  const nextFillDate = getLaterDate(box.nextFillDate, unfilledDate);
  return isComplete ? [fillChange, putRecord('boxes', { ...box, nextFillDate })] : [fillChange];
}

/** Stores the cells of `step` as the user saw them. Confirming a step again changes nothing. */
export function planStepConfirmation(
  model: BoxModel,
  draft: Fill,
  step: FillStep,
  timestamp: number,
): RecordChange[] {
  const fill = resolveFill(model, draft);
  const medicationId = step.entry.medication.id;
  if (isConfirmed(fill, medicationId)) {
    return [];
  }
  const previousCells = step.cells.map(cell => ({ ...cell, amount: cell.previousAmount }));
  const confirmedSteps = [
    ...fill.session.confirmedSteps,
    { medicationId, previousAmounts: toCellAmounts(previousCells, fill.lengthDays) },
  ];
  const session = { ...fill.session, confirmedSteps };
  return planFillSave(model, { ...fill, session }, step, timestamp);
}

/** Completes a session whose remaining steps were removed by an edit, such as a pause. */
export function planFillCompletion(
  model: BoxModel,
  draft: Fill,
  timestamp: number,
): RecordChange[] {
  return planFillSave(model, resolveFill(model, draft), null, timestamp);
}

/** Stock depends only on the cells from today on, so a fill that has ended is never read again. */
export function planEndedFillDeletion(fills: readonly Fill[], today: CalendarDate): RecordChange[] {
  return fills
    .filter(fill => getLastDate(fill) < today)
    .map(fill => deleteRecord('fills', fill.id));
}
