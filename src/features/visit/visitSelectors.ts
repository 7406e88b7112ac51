import { createSelector } from '@reduxjs/toolkit';

import { listOwnedRecords } from '../../domain/records/recordIndex';
import { prepareVisit } from '../../domain/visit/prepareVisit';
import type { RootState } from '../../store/types';
import { selectAllSummaries } from '../medications/medicationSelectors';
import { selectToday } from '../runtime/runtimeSelectors';

function selectSavedAppointmentDate(state: RootState, profileId: string) {
  return listOwnedRecords(state.records, 'appointments', profileId)[0]?.date ?? null;
}

export const selectVisit = createSelector(
  [
    selectAllSummaries,
    selectSavedAppointmentDate,
    selectToday,
    (_state: RootState, profileId: string) => profileId,
  ],
  (summaries, savedDate, today, profileId) =>
    prepareVisit(
      summaries.filter(summary => summary.medication.profileId === profileId),
      savedDate,
      today,
    ),
);
