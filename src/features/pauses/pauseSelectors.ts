import { createSelector } from '@reduxjs/toolkit';

import { listOwnedRecords } from '../../domain/records/recordIndex';
import { hasPauseEnded } from '../../domain/schedules/pause';
import { getPauseReviewAnswers, isPauseReviewDue } from '../../domain/schedules/pauseReview';
import type { RootState } from '../../store/types';
import { selectActiveProfileId, selectIsActiveProfileReadOnly } from '../profiles/profileSelectors';
import { selectToday } from '../runtime/runtimeSelectors';

/** The current and upcoming pauses of the active profile as a whole. */
export const selectProfilePauses = createSelector(
  [
    (state: RootState) => listOwnedRecords(state.records, 'pauses', selectActiveProfileId(state)),
    selectToday,
  ],
  (pauses, today) =>
    pauses.filter(pause => pause.medicationId === null && !hasPauseEnded(pause, today)),
);

export function selectIsPauseReviewDue(state: RootState): boolean {
  const pauses = listOwnedRecords(state.records, 'pauses', selectActiveProfileId(state));
  return !selectIsActiveProfileReadOnly(state) && isPauseReviewDue(pauses, selectToday(state));
}

export const selectPauseReviewAnswers = createSelector(
  [
    (state: RootState, profileId: string) => listOwnedRecords(state.records, 'pauses', profileId),
    selectToday,
  ],
  getPauseReviewAnswers,
);
