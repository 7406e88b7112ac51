import { isEqual } from 'es-toolkit/predicate';

import { isOwnerTombstone, listCascadeTombstones } from '../records/cascadeDeletions';
import {
  hasLiveCreation,
  includesCausalLengths,
  mergeCausalLengths,
} from '../records/causalLengths';
import { mergeFields } from '../records/fieldVersions';
import { isNewerVersion } from '../records/recordVersion';
import type { RecordsByKey, StoredRecord } from '../records/storedRecord';
import { getRecordKey, listOwners, TABLES } from '../records/tables';

/** `left` and `right` must be versions of one record. Equal versions have equal values. */
export function isSameVersion(left: StoredRecord, right: StoredRecord): boolean {
  return (
    left === right ||
    (left.updatedAt === right.updatedAt &&
      left.deviceId === right.deviceId &&
      includesCausalLengths(left.causalLengths, right.causalLengths) &&
      includesCausalLengths(right.causalLengths, left.causalLengths) &&
      isEqual(left.fieldVersions, right.fieldVersions))
  );
}

/** The causal lengths decide whether the record exists, and the versions decide its value. */
export function mergeVersions(local: StoredRecord, remote: StoredRecord): StoredRecord {
  const causalLengths = mergeCausalLengths(local.causalLengths, remote.causalLengths);
  const [newer, older] = isNewerVersion(remote, local) ? [remote, local] : [local, remote];
  if (!hasLiveCreation(causalLengths)) {
    const { table, id, updatedAt, deviceId, cascade } = newer.value ? older : newer;
    return { table, id, value: null, updatedAt, deviceId, causalLengths, cascade };
  }
  const rules = TABLES[local.table].fieldMerge;
  if (rules && newer.value && older.value) {
    return { ...newer, ...mergeFields(rules, newer, older), causalLengths } as StoredRecord;
  }
  return { ...(newer.value ? newer : older), causalLengths };
}

/**
 * Returns the records to write so that `localByKey` includes `remoteRecords`, at most one per id.
 * A record that was added to a profile or medication that another device deleted is deleted too.
 */
export function mergeRecords(
  localByKey: RecordsByKey,
  remoteRecords: readonly StoredRecord[],
): StoredRecord[] {
  const changesByKey = new Map<string, StoredRecord>();
  const findRecord = (key: string) => changesByKey.get(key) ?? localByKey.get(key);

  for (const remote of remoteRecords) {
    const key = getRecordKey(remote);
    const local = findRecord(key);
    if (local && isSameVersion(local, remote)) {
      continue;
    }
    const merged = local ? mergeVersions(local, remote) : remote;
    if (!local || !isSameVersion(local, merged)) {
      changesByKey.set(key, merged);
    }
  }

  // A cascade reads every record, so it runs only if the changes involve a deleted owner.
  const hasDeletedOwner = ({ table, value }: StoredRecord) =>
    value !== null &&
    listOwners(table, value).some(owner => findRecord(getRecordKey(owner))?.value === null);
  if (
    [...changesByKey.values()].some(change => isOwnerTombstone(change) || hasDeletedOwner(change))
  ) {
    const records = [...new Map([...localByKey, ...changesByKey]).values()];
    for (const tombstone of listCascadeTombstones(records, records)) {
      changesByKey.set(getRecordKey(tombstone), tombstone);
    }
  }
  return [...changesByKey.values()];
}
