import type { Cycle, Fill, FillSession } from './box';
import { getNextFill, isFillDue } from './boxCycle';
import type { BoxModel } from './boxModel';
import { listPendingSteps } from './listFillSteps';
import { getFillId } from '../records/derivedIds';

/** A draft is stored only when its first step is confirmed, so opening Guided Fill changes nothing. */
function createFillDraft(model: BoxModel, cycle: Cycle, kind: FillSession['kind']): Fill {
  const id = getFillId(model.box.id, cycle.startDate);
  const storedFill = model.fills.find(fill => fill.id === id);
  return {
    id,
    profileId: model.box.profileId,
    startDate: cycle.startDate,
    lengthDays: cycle.lengthDays,
    recordedAt: 0,
    items: {},
    session: {
      kind,
      sequenceNumber: (storedFill?.session.sequenceNumber ?? 0) + 1,
      takenDoses: { date: model.today, slots: [] },
      confirmedSteps: [],
      isComplete: false,
    },
  };
}

export function isFillInProgress({ session }: Fill): boolean {
  return session.confirmedSteps.length > 0 && !session.isComplete;
}

function findUpdateDraft(model: BoxModel): Fill | undefined {
  return model.fills
    .map(fill => createFillDraft(model, fill, 'update'))
    .find(draft => listPendingSteps(model, draft).length > 0);
}

/**
 * Returns what Guided Fill opens. In descending priority: the session in progress, the fill that is
 * due, an update of cells that differ from the schedule, and the next fill done early.
 */
export function chooseFill(model: BoxModel): Fill {
  const { box, today, fills } = model;
  return (
    fills.find(isFillInProgress) ??
    (isFillDue(box, today) ? undefined : findUpdateDraft(model)) ??
    createFillDraft(model, getNextFill(box, today), 'fill')
  );
}

export type FillAction = 'continue' | 'start' | 'update' | 'startEarly';

/** Returns what opening Guided Fill would do, or null if it would have no step. */
export function getFillAction(model: BoxModel): FillAction | null {
  const fill = chooseFill(model);
  if (isFillInProgress(fill)) {
    return 'continue';
  }
  if (fill.session.kind === 'update') {
    return 'update';
  }
  if (listPendingSteps(model, fill).length === 0) {
    return null;
  }
  return isFillDue(model.box, model.today) ? 'start' : 'startEarly';
}

/** Returns the stored version of the session of `draft`, or `draft` if there is none yet. */
export function resolveFill(model: BoxModel, draft: Fill): Fill {
  const isSameSession = ({ id, session }: Fill) =>
    id === draft.id && session.sequenceNumber >= draft.session.sequenceNumber;
  return model.fills.find(isSameSession) ?? draft;
}

export function setTakenDoses(draft: Fill, takenDoses: FillSession['takenDoses']): Fill {
  return { ...draft, session: { ...draft.session, takenDoses } };
}
