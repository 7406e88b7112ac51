import { listCurrentCells } from './allocateCells';
import type { Fill } from './box';
import { findFillItem, findFirstUnfilledDate, toCellAmounts } from './boxContents';
import { getLastDate } from './boxCycle';
import type { BoxModel } from './boxModel';
import { resolveFill } from './fillSession';
import { type FillStep, listPendingSteps } from './listFillSteps';
import { addDays, type CalendarDate, getLaterDate } from '../calendar/calendarDate';
import { deleteRecord, putRecord, type RecordChange } from '../records/recordChange';
import { getTimestampAfter } from '../records/recordVersion';

/** An ended fill can still correct a recount from a device that has not synced since. */
export const ENDED_FILL_RETENTION_DAYS = 90;

function isConfirmed({ session }: Fill, medicationId: string): boolean {
  return session.confirmedSteps.some(step => step.medicationId === medicationId);
}

/** Includes what other fills put on the same days, because this fill replaces them on those days. */
function buildItems(
  model: BoxModel,
  fill: Fill,
  step: FillStep | null,
  timestamp: number,
): Fill['items'] {
  const storedFill = model.fills.find(({ id }) => id === fill.id) ?? fill;
  const items: Fill['items'] = {};
  for (const entry of model.entries) {
    const { id, name, strength } = entry.medication;
    const isStepEntry = step?.entry.medication.id === id;
    const cells = isStepEntry ? step.cells : listCurrentCells(model, entry, fill);
    const recordedAt = isStepEntry
      ? timestamp
      : (findFillItem(storedFill, id)?.recordedAt ?? timestamp);
    if (cells.some(cell => cell.amount > 0) || isConfirmed(fill, id)) {
      items[id] = { name, strength, amounts: toCellAmounts(cells, fill.lengthDays), recordedAt };
    }
  }
  return items;
}

/** Stores `fill`. With no step pending, it completes the session and advances `nextFillDate`. */
function planFillSave(
  model: BoxModel,
  fill: Fill,
  step: FillStep | null,
  timestamp: number,
): RecordChange[] {
  const { box, contents } = model;
  const isComplete = listPendingSteps(model, fill).length === 0;
  const earlierTimestamps = model.fills.map(({ recordedAt }) => recordedAt);
  const fillChange = putRecord('fills', {
    ...fill,
    recordedAt: getTimestampAfter(timestamp, earlierTimestamps),
    items: buildItems(model, fill, step, timestamp),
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

export function planEndedFillDeletion(fills: readonly Fill[], today: CalendarDate): RecordChange[] {
  return fills
    .filter(fill => getLastDate(fill) < addDays(today, -ENDED_FILL_RETENTION_DAYS))
    .map(fill => deleteRecord('fills', fill.id));
}
