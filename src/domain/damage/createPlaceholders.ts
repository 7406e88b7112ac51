import { uniq } from 'es-toolkit/array';
import { mapValues } from 'es-toolkit/object';

import type { DamagedRecord } from './damagedRecord';
import { EMPTY_PERSON_DETAILS, PRIMARY_PROFILE_ID } from '../profiles/profile';
import { markCreated } from '../records/causalLengths';
import { putRecord, type RecordChange } from '../records/recordChange';
import { DEFAULT_VERSION } from '../records/recordVersion';
import { createStoredRecord, indexByKey, type StoredRecord } from '../records/storedRecord';
import { getRecordKey, listOwners, type TableName } from '../records/tables';
import { DEFAULT_DEVICE_SETTINGS } from '../settings/settings';

export type PlaceholderNames = { medication: string; profile: string };

type OwnerTable = 'profiles' | 'medications';

function createMedication(id: string, profileId: string, name: string): RecordChange {
  return putRecord('medications', {
    id,
    profileId,
    name,
    ingredient: '',
    strength: '',
    form: 'other',
    unit: 'dose',
    usesPerUnit: null,
    unitsPerPack: null,
    prescriber: '',
    isPrescription: true,
    leadDays: null,
    lowStockLevel: null,
    discardAfterDays: null,
    note: '',
    aliases: [],
    avatar: null,
    isExcludedFromBox: false,
    directions: '',
    purpose: '',
    snoozes: [],
    deferredPrescriptionId: null,
    duplicateOfId: null,
    separateMedicationIds: [],
    archivedDate: null,
    createdAt: 0,
  });
}

/** Returns the ids in `table` that `records` name as owners and do not include. */
function listMissingOwnerIds(records: readonly RecordChange[], table: OwnerTable): string[] {
  const ids = new Set(records.filter(record => record.table === table).map(record => record.id));
  const owners = records.flatMap(record =>
    record.value ? listOwners(record.table, record.value) : [],
  );
  return uniq(
    owners.filter(owner => owner.table === table && !ids.has(owner.id)).map(owner => owner.id),
  );
}

/**
 * Returns a substitute for each unreadable profile and medication, whose records no screen would
 * otherwise show, and for unreadable device settings, so that damage cannot turn the lock off.
 */
export function createPlaceholders(
  damagedRecords: readonly DamagedRecord[],
  records: readonly StoredRecord[],
  names: PlaceholderNames,
): StoredRecord[] {
  const recordsByKey = indexByKey(records);
  const isLive = (table: TableName, id: string) =>
    Boolean(recordsByKey.get(getRecordKey({ table, id }))?.value);
  const findDamagedRecord = (table: TableName, id: string) =>
    damagedRecords.find(damaged => damaged.table === table && damaged.recordId === id);

  function findProfileId(medicationId: string): string {
    const id = findDamagedRecord('medications', medicationId)?.ownerId;
    return id && (isLive('profiles', id) || findDamagedRecord('profiles', id))
      ? id
      : PRIMARY_PROFILE_ID;
  }

  const changes = listMissingOwnerIds(records, 'medications').map(id =>
    createMedication(id, findProfileId(id), names.medication),
  );
  for (const id of listMissingOwnerIds([...records, ...changes], 'profiles')) {
    changes.push(
      putRecord('profiles', {
        ...EMPTY_PERSON_DETAILS,
        id,
        name: names.profile,
        hue: 'amber',
        createdAt: 0,
      }),
    );
  }
  if (
    damagedRecords.some(damaged => damaged.table === 'deviceSettings') &&
    !isLive('deviceSettings', DEFAULT_DEVICE_SETTINGS.id)
  ) {
    changes.push(putRecord('deviceSettings', { ...DEFAULT_DEVICE_SETTINGS, isLockEnabled: true }));
  }

  // With `DEFAULT_VERSION` and the lowest causal lengths, any real version or deletion wins a merge.
  return changes.map(change => {
    const lengths = findDamagedRecord(change.table, change.id)?.causalLengths ?? {};
    const lowestLengths = mapValues(lengths, () => 1);
    return {
      ...createStoredRecord(change, DEFAULT_VERSION),
      causalLengths: markCreated(lowestLengths, DEFAULT_VERSION.deviceId),
    };
  });
}
