import { uniq } from 'es-toolkit/array';
import { mapValues } from 'es-toolkit/object';

import type { Fill, FillItem } from './box';
import {
  buildBoxContents,
  findFillItem,
  findFirstUnfilledDate,
  getFilledAmount,
  toCellAmounts,
} from './boxContents';
import { getLastDate, listRemainingDays } from './boxCycle';
import { planHeldDays, planTakenAmounts } from './boxDayChanges';
import type { BoxModel } from './boxModel';
import { editSession, resolveFill } from './fillSession';
import {
  type FillStep,
  findConfirmedStep,
  listPendingSteps,
  listSessionFills,
} from './listFillSteps';
import { addDays, type CalendarDate, getLaterDate } from '../calendar/calendarDate';
import { getOwnValue } from '../collections';
import { deleteRecord, putRecord, type RecordChange } from '../records/recordChange';
import { getTimestampAfter } from '../records/recordVersion';
import { SLOTS } from '../schedules/schedule';

/** An ended fill can still correct a recount from a device that has not synced since. */
export const ENDED_FILL_RETENTION_DAYS = 90;

/** Includes what other fills put on the same days, because `fill` replaces them on those days. */
function copyItems({ fills }: BoxModel, fill: Fill): Fill['items'] {
  const contents = buildBoxContents(fills);
  const days = listRemainingDays(fill, fill.startDate);
  const sourceFills = uniq(days.flatMap(day => contents.get(day)?.fill ?? []));
  const items = Object.fromEntries(sourceFills.flatMap(source => Object.entries(source.items)));
  return mapValues(items, (item, id) => {
    const cells = days.flatMap(day =>
      SLOTS.map(slot => ({ day, slot, amount: getFilledAmount(contents, String(id), day, slot) })),
    );
    return { ...item, amounts: toCellAmounts(cells, fill) };
  });
}

/** Returns the fills of the session of `fill`, each with that session and its own confirmed steps. */
function prepareSessionFills(model: BoxModel, fill: Fill): Fill[] {
  const { session } = fill;
  return listSessionFills(model, fill).map(sessionFill => {
    const items = copyItems(model, sessionFill);
    const confirmedSteps = session.confirmedSteps.map(
      ({ medicationId }) =>
        findConfirmedStep(sessionFill, medicationId) ?? {
          medicationId,
          previousAmounts: getOwnValue(items, medicationId)?.amounts ?? {},
        },
    );
    return { ...sessionFill, items, session: { ...session, confirmedSteps } };
  });
}

function addStep(
  fill: Fill,
  { entry, cells }: FillStep,
  today: CalendarDate,
  timestamp: number,
): Fill {
  const { medication, strengthChangeId } = entry;
  const item: FillItem = {
    ...findFillItem(fill, medication.id),
    ...(strengthChangeId && { strengthChangeId }),
    name: medication.name,
    strength: medication.strength,
    amounts: toCellAmounts(cells, fill),
    recordedAt: timestamp,
    recordedDate: today,
  };
  const previousCells = cells.map(cell => ({ ...cell, amount: cell.previousAmount }));
  const confirmedSteps = [
    ...fill.session.confirmedSteps,
    { medicationId: medication.id, previousAmounts: toCellAmounts(previousCells, fill) },
  ];
  const hasItem = !entry.removal || findFillItem(fill, medication.id);
  const items = hasItem ? { ...fill.items, [medication.id]: item } : fill.items;
  return editSession({ ...fill, items }, { confirmedSteps });
}

/** Stores the `fills` of one session. Completing it advances `nextFillDate`. */
function planSessionSave(
  model: BoxModel,
  fills: readonly Fill[],
  isComplete: boolean,
  timestamp: number,
): RecordChange[] {
  const { box, contents } = model;
  const recordedAt = getTimestampAfter(
    timestamp,
    model.fills.map(fill => fill.recordedAt),
  );
  const nextFillDate = fills
    .map(fill => findFirstUnfilledDate(contents, addDays(fill.startDate, fill.lengthDays)))
    .reduce(getLaterDate, box.nextFillDate);
  return [
    // Distinct timestamps give fills that overlap the same order on every device.
    ...fills.map((fill, index) =>
      putRecord('fills', { ...editSession(fill, { isComplete }), recordedAt: recordedAt + index }),
    ),
    ...(isComplete ? [putRecord('boxes', { ...box, nextFillDate })] : []),
    ...planHeldDays(model),
  ];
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
  if (findConfirmedStep(fill, medicationId)) {
    return [];
  }
  const fills = prepareSessionFills(model, fill).map(sessionFill =>
    addStep(sessionFill, step, model.today, timestamp),
  );
  const isComplete = listPendingSteps(model, fill).every(
    ({ entry }) => entry.medication.id === medicationId,
  );
  return [...planSessionSave(model, fills, isComplete, timestamp), ...planTakenAmounts(step.entry)];
}

/** Completes a session whose remaining steps were removed by an edit, such as a pause. */
export function planFillCompletion(
  model: BoxModel,
  draft: Fill,
  timestamp: number,
): RecordChange[] {
  return planSessionSave(
    model,
    prepareSessionFills(model, resolveFill(model, draft)),
    true,
    timestamp,
  );
}

export function planEndedFillDeletion(fills: readonly Fill[], today: CalendarDate): RecordChange[] {
  return fills
    .filter(fill => getLastDate(fill) < addDays(today, -ENDED_FILL_RETENTION_DAYS))
    .map(fill => deleteRecord('fills', fill.id));
}
