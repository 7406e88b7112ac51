import { deleteRecord, putRecord } from '../../domain/records/recordChange';
import { listOwnedRecords } from '../../domain/records/recordIndex';
import type { Pause } from '../../domain/schedules/pause';
import { planResumption } from '../../domain/schedules/pauseChanges';
import { planPauseReview } from '../../domain/schedules/pauseReview';
import { commitChanges, type CommitThunk } from '../records/commitChanges';

/** A pause without an id is a new one. */
export type PauseDraft = Omit<Pause, 'id' | 'recordedAt' | 'resumedAt' | 'isReviewed'> & {
  id?: string;
};

export function savePause(draft: PauseDraft): CommitThunk {
  return commitChanges('pauseSaved', (_state, { createId, timestamp }) => [
    putRecord('pauses', {
      ...draft,
      id: draft.id ?? createId(),
      recordedAt: timestamp,
      resumedAt: null,
      isReviewed: false,
    }),
  ]);
}

export function removePause(pauseId: string): CommitThunk {
  return commitChanges('pauseRemoved', () => [deleteRecord('pauses', pauseId)]);
}

export function endPause(pause: Pause): CommitThunk {
  return commitChanges('pauseEnded', (state, context) =>
    planResumption(state.records, pause, context),
  );
}

export function completePauseReview(profileId: string, stoppedIds: readonly string[]): CommitThunk {
  return commitChanges('pauseReviewed', ({ records }, { today }) =>
    planPauseReview(
      listOwnedRecords(records, 'pauses', profileId),
      listOwnedRecords(records, 'medications', profileId).filter(({ id }) =>
        stoppedIds.includes(id),
      ),
      today,
    ),
  );
}
