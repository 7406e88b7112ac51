import { maxBy } from 'es-toolkit/array';

import type { Cycle, Fill, FillSession } from './box';
import type { BoxModel } from './boxModel';
import type { CalendarDate } from '../calendar/calendarDate';
import { getFillId } from '../records/derivedIds';
import type { Slot } from '../schedules/schedule';

/** Returns the slots that the latest session of `today` recorded as already taken. */
export function listTickedSlots(fills: readonly Fill[], today: CalendarDate): Slot[] {
  const todayFills = fills.filter(({ session }) => session.takenDoses.date === today);
  return maxBy(todayFills, fill => fill.recordedAt)?.session.takenDoses.slots ?? [];
}

/** A draft is stored only when its first step is confirmed, so opening Guided Fill changes nothing. */
export function createFillDraft(model: BoxModel, cycle: Cycle, kind: FillSession['kind']): Fill {
  const { box, fills, today } = model;
  return {
    id: getFillId(box.id, cycle.startDate),
    profileId: box.profileId,
    startDate: cycle.startDate,
    lengthDays: cycle.lengthDays,
    recordedAt: 0,
    items: {},
    session: {
      kind,
      sequenceNumber: Math.max(0, ...fills.map(fill => fill.session.sequenceNumber)) + 1,
      takenDoses: { date: today, slots: listTickedSlots(fills, today) },
      shouldMoveForward: kind === 'update',
      confirmedSteps: [],
      isComplete: false,
    },
  };
}

export function isFillInProgress({ session }: Fill): boolean {
  return session.confirmedSteps.length > 0 && !session.isComplete;
}

/** Returns the latest, because the next fill can start while an earlier one is unfinished. */
export function findFillInProgress({ fills }: BoxModel): Fill | undefined {
  return fills.filter(isFillInProgress).at(-1);
}

/** Returns the stored version of the session of `draft`, or `draft` if there is none yet. */
export function resolveFill(model: BoxModel, draft: Fill): Fill {
  const { kind, sequenceNumber } = draft.session;
  const fills = model.fills.filter(fill => fill.session.sequenceNumber >= sequenceNumber);
  // An update continues after its first cycle, which may end at midnight while it is open.
  const laterFill = kind === 'update' ? fills[0] : undefined;
  return fills.find(({ id }) => id === draft.id) ?? laterFill ?? draft;
}

export function editSession(draft: Fill, fields: Partial<FillSession>): Fill {
  return { ...draft, session: { ...draft.session, ...fields } };
}
