import { createSelector } from '@reduxjs/toolkit';

import { isProfileReadOnly } from '../../domain/entitlement/entitlement';
import { PRIMARY_PROFILE_ID, type Profile } from '../../domain/profiles/profile';
import { listOwnedRecords, ROOT_OWNER_ID } from '../../domain/records/recordIndex';
import type { RootState } from '../../store/types';
import { selectDeviceSettings, selectEntitlement } from '../settings/settingsSelectors';

/** In creation order, so the primary profile is first. */
export const selectProfiles = createSelector(
  (state: RootState) => listOwnedRecords(state.records, 'profiles', ROOT_OWNER_ID),
  profiles => [...profiles].sort((left, right) => left.createdAt - right.createdAt),
);

export const selectHasSeveralProfiles = (state: RootState) => selectProfiles(state).length > 1;

export function selectProfile(state: RootState, profileId: string): Profile | null {
  return selectProfiles(state).find(profile => profile.id === profileId) ?? null;
}

/** Falls back to the primary profile when the chosen one has been deleted. */
export function selectActiveProfile(state: RootState): Profile {
  const profile =
    selectProfile(state, selectDeviceSettings(state).activeProfileId) ??
    selectProfile(state, PRIMARY_PROFILE_ID);
  if (!profile) {
    throw new Error('selectActiveProfile requires a loaded database');
  }
  return profile;
}

export const selectActiveProfileId = (state: RootState) => selectActiveProfile(state).id;

export const selectExternalDevices = (state: RootState) =>
  listOwnedRecords(state.records, 'externalDevices', ROOT_OWNER_ID);

export function selectIsProfileReadOnly(state: RootState, profileId: string): boolean {
  return isProfileReadOnly(profileId, selectEntitlement(state), selectExternalDevices(state));
}

export const selectIsActiveProfileReadOnly = (state: RootState) =>
  selectIsProfileReadOnly(state, selectActiveProfileId(state));
