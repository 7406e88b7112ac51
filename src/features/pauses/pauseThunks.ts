import { omit } from 'es-toolkit/object';

import { deleteRecord, putRecord } from '../../domain/records/recordChange';
import { listOwnedRecords } from '../../domain/records/recordIndex';
import type { Pause, PauseReviewAnswers } from '../../domain/schedules/pause';
import { planResumption } from '../../domain/schedules/pauseChanges';
import { planPauseReview, planPauseReviewAnswers } from '../../domain/schedules/pauseReview';
import { commitChanges, type CommitThunk } from '../records/commitChanges';

/** A pause without an id is a new one. */
export type PauseDraft = Omit<Pause, 'id' | 'recordedAt' | 'resumedAt' | 'isReviewed'> & {
  id?: string;
};

export function savePause(draft: PauseDraft): CommitThunk {
  return commitChanges('pauseSaved', (_state, { createId, timestamp }) => [
    putRecord('pauses', {
      ...omit(draft, ['reviewAnswers']),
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

export function savePauseReviewAnswers(
  profileId: string,
  answers: PauseReviewAnswers,
): CommitThunk {
  return commitChanges('pauseReviewAnswered', ({ records }, { today }) =>
    planPauseReviewAnswers(listOwnedRecords(records, 'pauses', profileId), answers, today),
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
