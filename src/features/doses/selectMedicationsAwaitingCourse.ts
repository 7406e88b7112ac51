import { createSelector } from '@reduxjs/toolkit';

import type { Medication } from '../../domain/medications/medication';
import { isAwaitingCourseDates } from '../../domain/schedules/finishedCourse';
import type { RootState } from '../../store/types';
import { selectActiveSummaries } from '../medications/medicationSelectors';
import { selectIsProfileReadOnly } from '../profiles/profileSelectors';
import { selectToday } from '../runtime/runtimeSelectors';

const selectCandidates = createSelector([selectActiveSummaries, selectToday], (summaries, today) =>
  summaries
    .filter(summary => isAwaitingCourseDates(summary.records, today))
    .map(summary => summary.medication),
);

/** The finished courses of every editable profile that have since had a script or a pickup. */
export function selectMedicationsAwaitingCourse(state: RootState): Medication[] {
  return selectCandidates(state).filter(
    ({ profileId }) => !selectIsProfileReadOnly(state, profileId),
  );
}
