import { createSelector } from '@reduxjs/toolkit';

import { selectExternalDevices, selectProfiles } from './profileSelectors';
import { isProfileReadOnly } from '../../domain/entitlement/entitlement';
import type { Profile } from '../../domain/profiles/profile';
import { selectActiveSummaries } from '../medications/medicationSelectors';
import { selectEntitlement } from '../settings/settingsSelectors';

/** Neither count includes archived medications. */
export type ProfileOverview = {
  profile: Profile;
  medicationCount: number;
  attentionCount: number;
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
        attentionCount: ownSummaries.filter(summary => summary.attentionReasons.length > 0).length,
        isReadOnly: isProfileReadOnly(profile.id, entitlement, externalDevices),
      };
    }),
);
