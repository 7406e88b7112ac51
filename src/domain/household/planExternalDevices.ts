import { isEqual } from 'es-toolkit/predicate';

import type { ExternalDevice } from './externalDevice';
import type { Household } from './household';
import type { HouseholdMove } from './HouseholdMove';
import { PRIMARY_PROFILE_ID } from '../profiles/profile';
import { putRecord, type RecordChange } from '../records/recordChange';
import { listAllRecords } from '../records/recordIndex';
import type { RecordVersion } from '../records/recordVersion';
import { createStoredRecord, type StoredRecord } from '../records/storedRecord';
import { getRecordKey } from '../records/tables';

/** Stores each device of the source, so that its later backups are never taken for the target's own. */
export function planExternalDevices(
  { source, target, profileIds }: Pick<HouseholdMove, 'source' | 'target' | 'profileIds'>,
  { isJoining }: { isJoining: boolean },
): RecordChange[] {
  const storedDevices = new Map(
    listAllRecords(target.index, 'externalDevices').map(device => [device.id, device]),
  );
  const sourceDevices = [
    ...source.deviceIds.map(id => ({ id, primaryProfileId: PRIMARY_PROFILE_ID, hasJoined: true })),
    ...listAllRecords(source.index, 'externalDevices'),
  ];
  return sourceDevices
    .filter(({ id }) => !target.deviceIds.includes(id))
    .flatMap(({ id, primaryProfileId, hasJoined }) => {
      const storedDevice = storedDevices.get(id);
      const device: ExternalDevice = {
        id,
        primaryProfileId:
          (primaryProfileId && profileIds.get(primaryProfileId)) ??
          storedDevice?.primaryProfileId ??
          null,
        hasJoined: (isJoining && hasJoined) || Boolean(storedDevice?.hasJoined),
      };
      return isEqual(device, storedDevice) ? [] : putRecord('externalDevices', device);
    });
}

/** A device that once had medications may have backups whose primary profile is not the adopted one. */
export function planAdoption(
  adopted: Household,
  local: Household,
  version: RecordVersion,
): StoredRecord[] {
  if (!local.records.some(({ table }) => table === 'medications')) {
    return [];
  }
  const move = { source: local, target: adopted, profileIds: new Map() };
  return planExternalDevices(move, { isJoining: false }).map(change =>
    createStoredRecord(change, version, local.recordsByKey.get(getRecordKey(change))),
  );
}
