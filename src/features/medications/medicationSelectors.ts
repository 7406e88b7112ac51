import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { summarizeWithCache } from './summarizeWithCache';
import { compareByAttention } from '../../domain/medications/attention';
import { isActiveMedication } from '../../domain/medications/medication';
import { collectMedicationRecords } from '../../domain/medications/medicationRecords';
import type { MedicationSummary } from '../../domain/medications/summarizeMedication';
import { listOwnedRecords } from '../../domain/records/recordIndex';
import { RuleError } from '../../domain/RuleError';
import type { RootState } from '../../store/types';
import { selectActiveProfileId, selectProfiles } from '../profiles/profileSelectors';
import { selectToday } from '../runtime/runtimeSelectors';
import { selectLeadDays } from '../settings/settingsSelectors';

const isActiveSummary = (summary: MedicationSummary) => isActiveMedication(summary.medication);

/** Every medication of every profile, archived ones included, in attention order. */
export const selectAllSummaries = createSelector(
  [(state: RootState) => state.records, selectProfiles, selectToday, selectLeadDays],
  (index, profiles, today, leadDays) =>
    profiles
      .flatMap(profile => listOwnedRecords(index, 'medications', profile.id))
      .map(medication =>
        summarizeWithCache(collectMedicationRecords(index, medication), today, leadDays),
      )
      .sort(compareByAttention),
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

/** The unarchived medications of every profile. */
export const selectActiveSummaries = createSelector([selectAllSummaries], summaries =>
  summaries.filter(isActiveSummary),
);

/** The unarchived medications of the active profile. */
export const selectProfileSummaries = createSelector(
  [selectActiveSummaries, selectActiveProfileId],
  (summaries, profileId) => summaries.filter(summary => summary.medication.profileId === profileId),
);

/** The archived medications of the active profile. */
export const selectArchivedSummaries = createSelector(
  [selectAllSummaries, selectActiveProfileId],
  (summaries, profileId) =>
    summaries.filter(
      summary => summary.medication.profileId === profileId && !isActiveSummary(summary),
    ),
);

export function selectSummary(
  state: RootState,
  medicationId: string | null,
): MedicationSummary | null {
  return selectAllSummaries(state).find(summary => summary.medication.id === medicationId) ?? null;
}

/** For thunks. Throws if the medication was deleted, for example by a sync, while a form was open. */
export function requireSummary(state: RootState, medicationId: string): MedicationSummary {
  const summary = selectSummary(state, medicationId);
  if (!summary) {
    throw new RuleError('recordMissing', `no medication has id ${medicationId}`);
  }
  return summary;
}
