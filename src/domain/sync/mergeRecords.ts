import {
  hasLiveCreation,
  includesCausalLengths,
  mergeCausalLengths,
} from '../records/causalLengths';
import { deleteRecord } from '../records/recordChange';
import {
  createStoredRecord,
  getRecordKey,
  indexByKey,
  type RecordVersion,
  type StoredRecord,
} from '../records/storedRecord';
import type { TableName } from '../records/tables';

type RecordsByKey = Map<string, StoredRecord>;

/** The later `updatedAt` wins, with the device id as tie-break. */
export function isNewerVersion(candidate: RecordVersion, current: RecordVersion): boolean {
  return candidate.updatedAt === current.updatedAt
    ? candidate.deviceId > current.deviceId
    : candidate.updatedAt > current.updatedAt;
}

/** `left` and `right` must be versions of one record. Equal versions have equal values. */
export function isSameVersion(left: StoredRecord, right: StoredRecord): boolean {
  return (
    left === right ||
    (left.updatedAt === right.updatedAt &&
      left.deviceId === right.deviceId &&
      includesCausalLengths(left.causalLengths, right.causalLengths) &&
      includesCausalLengths(right.causalLengths, left.causalLengths))
  );
}

/** The causal lengths decide whether the record exists, and the newer version that agrees wins. */
function mergeVersions(local: StoredRecord, remote: StoredRecord): StoredRecord {
  const causalLengths = mergeCausalLengths(local.causalLengths, remote.causalLengths);
  const [newer, older] = isNewerVersion(remote, local) ? [remote, local] : [local, remote];
  return hasLiveCreation(causalLengths)
    ? { ...(newer.value ? newer : older), causalLengths }
    : { ...(newer.value ? older : newer), causalLengths, value: null };
}

/**
 * Returns tombstones for the live records whose `ownerField` names a deleted record of `ownerTable`.
 * Each has the version of its owner's tombstone, as if that transaction had deleted it too.
 */
function listOrphanTombstones(
  recordsByKey: RecordsByKey,
  ownerTable: TableName,
  ownerField: 'profileId' | 'medicationId',
): StoredRecord[] {
  const records = [...recordsByKey.values()];
  const ownerTombstones = new Map(
    records
      .filter(({ table, value }) => table === ownerTable && !value)
      .map(owner => [owner.id, owner]),
  );
  return records.flatMap(record => {
    const ownerTombstone =
      record.value && ownerTombstones.get(Reflect.get(record.value, ownerField));
    return ownerTombstone
      ? createStoredRecord(deleteRecord(record.table, record.id), ownerTombstone, record)
      : [];
  });
}

/**
 * Returns the records to write so that `localRecords` include `remoteRecords`, at most one per id.
 * A record that was added to a profile or medication that another device deleted is deleted too.
 */
export function mergeRecords(
  localRecords: readonly StoredRecord[],
  remoteRecords: readonly StoredRecord[],
): StoredRecord[] {
  const recordsByKey = indexByKey(localRecords);
  const changesByKey: RecordsByKey = new Map();

  function storeRecord(record: StoredRecord) {
    recordsByKey.set(getRecordKey(record), record);
    changesByKey.set(getRecordKey(record), record);
  }

  for (const remote of remoteRecords) {
    const local = recordsByKey.get(getRecordKey(remote));
    if (local && isSameVersion(local, remote)) {
      continue;
    }
    const merged = local ? mergeVersions(local, remote) : remote;
    if (!local || !isSameVersion(local, merged)) {
      storeRecord(merged);
    }
  }
  // Profiles go first, because a medication that is deleted with its profile leaves orphans of its own.
  listOrphanTombstones(recordsByKey, 'profiles', 'profileId').forEach(storeRecord);
  listOrphanTombstones(recordsByKey, 'medications', 'medicationId').forEach(storeRecord);
  return [...changesByKey.values()];
}
