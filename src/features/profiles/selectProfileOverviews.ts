import { createSelector } from '@reduxjs/toolkit';

import { selectExternalDevices, selectProfiles } from './profileSelectors';
import { isProfileReadOnly } from '../../domain/entitlement/entitlement';
import type { MedicationSummary } from '../../domain/medications/summarizeMedication';
import type { Profile } from '../../domain/profiles/profile';
import { selectActiveSummaries } from '../medications/medicationSelectors';
import { selectEntitlement } from '../settings/settingsSelectors';

/** Archived medications are left out. */
export type ProfileOverview = {
  profile: Profile;
  medicationCount: number;
  /** The medications that need attention, most urgent first. */
  attentionSummaries: MedicationSummary[];
  isReadOnly: boolean;
};

export const selectProfileOverviews = createSelector(
  [selectProfiles, selectActiveSummaries, selectEntitlement, selectExternalDevices],
  (profiles, summaries, entitlement, externalDevices) =>
    profiles.map((profile): ProfileOverview => {
      const ownSummaries = summaries.filter(summary => summary.medication.profileId === profile.id);
      return {
        profile,
        medicationCount: ownSummaries.length,
        attentionSummaries: ownSummaries.filter(summary => summary.attentionReasons.length > 0),
        isReadOnly: isProfileReadOnly(profile.id, entitlement, externalDevices),
      };
    }),
);
