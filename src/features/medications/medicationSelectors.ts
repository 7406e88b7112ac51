import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import type { CalendarDate } from '../../domain/calendar/calendarDate';
import { compareByAttention } from '../../domain/medications/attention';
import { isActiveMedication } from '../../domain/medications/medication';
import {
  type MedicationRecords,
  type MedicationSummary,
  summarizeMedication,
} from '../../domain/medications/summarizeMedication';
import { listOwnedRecords, type RecordIndex } from '../../domain/records/recordIndex';
import { RuleError } from '../../domain/RuleError';
import type { RootState } from '../../store/types';
import { selectActiveProfileId, selectProfiles } from '../profiles/profileSelectors';
import { selectToday } from '../session/sessionSelectors';
import { selectLeadDays } from '../settings/settingsSelectors';

// The cache key is the identity of each argument, so an edit recomputes only its own medication.
const summarizeMemoized = weakMapMemoize(
  (
    medication: MedicationRecords['medication'],
    schedules: MedicationRecords['schedules'],
    scripts: MedicationRecords['scripts'],
    owings: MedicationRecords['owings'],
    stockEvents: MedicationRecords['stockEvents'],
    pauses: MedicationRecords['pauses'],
    fills: MedicationRecords['fills'],
    box: MedicationRecords['box'],
    today: CalendarDate,
    leadDays: number,
  ) =>
    summarizeMedication(
      { medication, schedules, scripts, owings, stockEvents, pauses, fills, box },
      today,
      leadDays,
    ),
);

function summarizeProfile(
  index: RecordIndex,
  profileId: string,
  today: CalendarDate,
  leadDays: number,
): MedicationSummary[] {
  return listOwnedRecords(index, 'medications', profileId).map(medication =>
    summarizeMemoized(
      medication,
      listOwnedRecords(index, 'schedules', medication.id),
      listOwnedRecords(index, 'scripts', medication.id),
      listOwnedRecords(index, 'owings', medication.id),
      listOwnedRecords(index, 'stockEvents', medication.id),
      listOwnedRecords(index, 'pauses', profileId),
      listOwnedRecords(index, 'fills', profileId),
      listOwnedRecords(index, 'boxes', profileId)[0] ?? null,
      today,
      leadDays,
    ),
  );
}

const isActiveSummary = (summary: MedicationSummary) => isActiveMedication(summary.medication);

/** Every medication of every profile, archived ones included, in attention order. */
export const selectAllSummaries = createSelector(
  [(state: RootState) => state.records, selectProfiles, selectToday, selectLeadDays],
  (index, profiles, today, leadDays) =>
    profiles
      .flatMap(profile => summarizeProfile(index, profile.id, today, leadDays))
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
