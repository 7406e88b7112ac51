import type { Profile } from '../../domain/profiles/profile';
import { putRecord } from '../../domain/records/recordChange';
import { commitChanges, type CommitThunk } from '../records/commitChanges';
import { selectDeviceSettings } from '../settings/settingsSelectors';
import { updateDeviceSettings } from '../settings/settingsThunks';

/** The new profile becomes the active one. */
export function addProfile(fields: Pick<Profile, 'name' | 'hue'>): CommitThunk {
  return commitChanges('profileAdded', (state, context) => {
    const id = context.createId();
    return [
      putRecord('profiles', { ...fields, id, createdAt: context.timestamp }),
      putRecord('deviceSettings', { ...selectDeviceSettings(state), activeProfileId: id }),
    ];
  });
}

export function switchProfile(profileId: string): CommitThunk {
  return updateDeviceSettings({ activeProfileId: profileId });
}
