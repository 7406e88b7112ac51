import { createSelector } from '@reduxjs/toolkit';

import { buildMedicationList } from '../../domain/medicationList/buildMedicationList';
import type { RootState } from '../../store/types';
import { selectAllSummaries } from '../medications/medicationSelectors';
import { selectToday } from '../runtime/runtimeSelectors';

export const selectMedicationList = createSelector(
  [selectAllSummaries, selectToday, (_state: RootState, profileId: string) => profileId],
  (summaries, today, profileId) =>
    buildMedicationList(
      summaries.filter(summary => summary.medication.profileId === profileId),
      today,
    ),
);
