import { sortBy } from 'es-toolkit/array';

import { PRIMARY_PROFILE_ID, type Profile } from '../profiles/profile';
import {
  buildRecordIndex,
  listAllRecords,
  listOwnedRecords,
  type RecordIndex,
} from '../records/recordIndex';
import { DEFAULT_VERSION } from '../records/recordVersion';
import { indexByKey, type StoredRecord } from '../records/storedRecord';

/** The records of the devices that agree on who the primary profile is. */
export type Household = {
  records: readonly StoredRecord[];
  recordsByKey: ReadonlyMap<string, StoredRecord>;
  index: RecordIndex;
  /** In creation order. */
  profiles: Profile[];
  /** The devices that wrote its records, apart from the external ones. */
  deviceIds: string[];
};

/** Pass `ownDeviceId` for this device's database, to which it may not have written yet. */
export function buildHousehold(records: readonly StoredRecord[], ownDeviceId?: string): Household {
  const index = buildRecordIndex(records);
  const deviceIds = new Set(ownDeviceId ? [ownDeviceId] : []);
  for (const { deviceId, causalLengths } of records) {
    [deviceId, ...Object.keys(causalLengths)].forEach(id => deviceIds.add(id));
  }
  deviceIds.delete(DEFAULT_VERSION.deviceId);
  listAllRecords(index, 'externalDevices').forEach(({ id }) => deviceIds.delete(id));
  return {
    records,
    recordsByKey: indexByKey(records),
    index,
    profiles: sortBy(listAllRecords(index, 'profiles'), ['createdAt']),
    deviceIds: [...deviceIds].sort(),
  };
}

/**
 * Returns the id that a profile takes when it is new to another household. It is derived, so that
 * two synced devices that each restore the backup create one profile.
 */
export function getPortableProfileId({ index, deviceIds }: Household, profileId: string): string {
  if (profileId !== PRIMARY_PROFILE_ID) {
    return profileId;
  }
  const medications = listOwnedRecords(index, 'medications', profileId);
  const [oldestMedication] = sortBy(medications, ['createdAt', 'id']);
  return `profile:${oldestMedication?.id ?? deviceIds[0] ?? profileId}`;
}

/** Returns the id that the primary profile of `other` was last given in `household`, if any. */
export function findPrimaryProfileId(household: Household, other: Household): string | null {
  const device = listAllRecords(household.index, 'externalDevices').find(
    ({ id, primaryProfileId }) =>
      other.deviceIds.includes(id) &&
      household.profiles.some(profile => profile.id === primaryProfileId),
  );
  return device?.primaryProfileId ?? null;
}
