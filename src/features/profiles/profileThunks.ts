import { selectProfile, selectProfiles } from './profileSelectors';
import { assertProfileCanBeAdded } from '../../domain/entitlement/assertChangesAllowed';
import {
  EMPTY_PERSON_DETAILS,
  type PersonDetails,
  PRIMARY_PROFILE_ID,
  type Profile,
} from '../../domain/profiles/profile';
import { deleteRecord, putRecord } from '../../domain/records/recordChange';
import { getTimestampAfter } from '../../domain/records/recordVersion';
import { RuleError } from '../../domain/RuleError';
import type { AppThunk } from '../../store/types';
import { commitChanges, type CommitThunk } from '../records/commitChanges';
import { selectDeviceSettings, selectEntitlement } from '../settings/settingsSelectors';
import { updateDeviceSettings } from '../settings/settingsThunks';

export type ProfileFields = Pick<Profile, 'name' | 'hue'>;

/** Rejects as `addProfile` would, so that the Paywall or the limit appears before the user types. */
export function checkProfileCanBeAdded(): AppThunk {
  return async (_dispatch, getState) =>
    assertProfileCanBeAdded(getState().records, selectEntitlement(getState()));
}

/** The new profile becomes the active one. */
export function addProfile(fields: ProfileFields): CommitThunk {
  return commitChanges('profileAdded', (state, context) => {
    const id = context.createId();
    const earlierTimestamps = selectProfiles(state).map(profile => profile.createdAt);
    const createdAt = getTimestampAfter(context.timestamp, earlierTimestamps);
    return [
      putRecord('profiles', { ...EMPTY_PERSON_DETAILS, ...fields, id, createdAt }),
      putRecord('deviceSettings', { ...selectDeviceSettings(state), activeProfileId: id }),
    ];
  });
}

export function updateProfile(
  profileId: string,
  fields: Partial<ProfileFields & PersonDetails>,
): CommitThunk {
  return commitChanges('profileUpdated', state => {
    const profile = selectProfile(state, profileId);
    if (!profile) {
      throw new RuleError('recordMissing', `no profile has id ${profileId}`);
    }
    return [putRecord('profiles', { ...profile, ...fields })];
  });
}

export function deleteProfile(profileId: string): CommitThunk {
  return commitChanges('profileDeleted', () => {
    if (profileId === PRIMARY_PROFILE_ID) {
      throw new RangeError(`profileId must not be "${PRIMARY_PROFILE_ID}"`);
    }
    return [deleteRecord('profiles', profileId)];
  });
}

export function switchProfile(profileId: string): CommitThunk {
  return updateDeviceSettings({ activeProfileId: profileId });
}
