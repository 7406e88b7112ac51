import { addDays } from '../../domain/calendar/calendarDate';
import { deleteRecord, putRecord } from '../../domain/records/recordChange';
import type { Pause } from '../../domain/schedules/pause';
import { commitChanges, type CommitThunk } from '../records/commitChanges';

/** A pause without an id is a new one. */
export type PauseDraft = Omit<Pause, 'id'> & { id?: string };

export function savePause(draft: PauseDraft): CommitThunk {
  return commitChanges('pauseSaved', (_state, { createId }) => [
    putRecord('pauses', { ...draft, id: draft.id ?? createId() }),
  ]);
}

export function removePause(pauseId: string): CommitThunk {
  return commitChanges('pauseRemoved', () => [deleteRecord('pauses', pauseId)]);
}

/** Doses are counted again from today, so a pause that started today leaves no paused day. */
export function endPause(pause: Pause): CommitThunk {
  return commitChanges('pauseEnded', (_state, { today }) => [
    pause.startDate < today
      ? putRecord('pauses', { ...pause, endDate: addDays(today, -1) })
      : deleteRecord('pauses', pause.id),
  ]);
}
