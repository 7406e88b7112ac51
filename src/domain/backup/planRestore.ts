import { inferPickups } from './inferPickups';
import { isCascadeTombstone } from '../records/isCascadeTombstone';
import { putRecord } from '../records/recordChange';
import { buildRecordIndex, listAllRecords, listOwnedRecords } from '../records/recordIndex';
import {
  createStoredRecord,
  getRecordKey,
  type ImportContext,
  indexByKey,
  type RecordVersion,
  type StoredRecord,
} from '../records/storedRecord';
import type { Entity, TableName } from '../records/tables';
import { supersedeStaleCodes } from '../scripts/supersedeStaleCodes';
import { isNewerVersion } from '../sync/mergeRecords';

type RecordsByKey = ReadonlyMap<string, StoredRecord>;

function isOwnerTable(table: TableName): boolean {
  return table === 'profiles' || table === 'medications';
}

function findOwner(localRecords: RecordsByKey, entity: Entity): StoredRecord | undefined {
  if ('medicationId' in entity && entity.medicationId) {
    return localRecords.get(getRecordKey({ table: 'medications', id: entity.medicationId }));
  }
  return 'profileId' in entity
    ? localRecords.get(getRecordKey({ table: 'profiles', id: entity.profileId }))
    : undefined;
}

/** Returns the record to write for `record` of the backup, or null to keep the local one. */
function restoreRecord(
  record: StoredRecord,
  localRecords: RecordsByKey,
  version: RecordVersion,
): StoredRecord | null {
  if (!record.value) {
    return null;
  }
  const local = localRecords.get(getRecordKey(record));
  if (!local) {
    return record;
  }
  if (local.value) {
    return isNewerVersion(record, local) ? createStoredRecord(record, record, local) : null;
  }
  // An older tombstone is no correction of this version: another device created the record again.
  const isCorrection =
    !isOwnerTable(record.table) &&
    isNewerVersion(local, record) &&
    !isCascadeTombstone(local, findOwner(localRecords, record.value));
  return isCorrection ? null : createStoredRecord(record, version, local);
}

/**
 * Gives the cascade tombstones of each restored owner the owner's new version. Those that this
 * backup does not replace thus remain cascade tombstones, which a later backup can restore.
 */
function renewCascadeTombstones(
  backupRecords: readonly StoredRecord[],
  localRecords: RecordsByKey,
  version: RecordVersion,
): StoredRecord[] {
  const deletionTimestamps = new Set(
    backupRecords
      .filter(record => isOwnerTable(record.table))
      .flatMap(owner => localRecords.get(getRecordKey(owner)) ?? [])
      .filter(localOwner => !localOwner.value)
      .map(tombstone => tombstone.updatedAt),
  );
  return [...localRecords.values()]
    .filter(record => !record.value && deletionTimestamps.has(record.updatedAt))
    .map(tombstone => createStoredRecord(tombstone, version, tombstone));
}

/** Replaces the pickups that were recorded after the backup and deleted with their medication. */
function restoreInferredPickups(
  backupRecords: readonly StoredRecord[],
  localRecords: RecordsByKey,
  { version, today }: ImportContext,
): StoredRecord[] {
  const backupIndex = buildRecordIndex(backupRecords);
  const findLocal = (table: TableName, id: string) => localRecords.get(getRecordKey({ table, id }));
  const pickups = listAllRecords(backupIndex, 'medications').flatMap(({ id }) =>
    inferPickups(
      listOwnedRecords(backupIndex, 'scripts', id),
      listOwnedRecords(backupIndex, 'stockEvents', id),
      pickupId =>
        isCascadeTombstone(findLocal('stockEvents', pickupId), findLocal('medications', id)),
      today,
    ),
  );
  // `updatedAt` 0 loses to the real pickup, should a later backup hold it.
  const inferredVersion = { ...version, updatedAt: 0 };
  return pickups.map(pickup =>
    createStoredRecord(
      putRecord('stockEvents', pickup),
      inferredVersion,
      findLocal('stockEvents', pickup.id),
    ),
  );
}

/**
 * Returns the records to write, at most one per id, to merge a backup into `localRecords`. Deleted
 * profiles and medications return with their records. Later edits and corrections are kept.
 */
export function planRestore(
  backupRecords: readonly StoredRecord[],
  localRecords: readonly StoredRecord[],
  context: ImportContext,
): StoredRecord[] {
  const localRecordsByKey = indexByKey(localRecords);
  const restoredRecords = [
    ...restoreInferredPickups(backupRecords, localRecordsByKey, context),
    ...backupRecords.flatMap(
      record => restoreRecord(record, localRecordsByKey, context.version) ?? [],
    ),
  ];
  const plannedRecords = [
    ...renewCascadeTombstones(backupRecords, localRecordsByKey, context.version),
    ...supersedeStaleCodes(restoredRecords, localRecords, context),
  ];
  return [...indexByKey(plannedRecords).values()];
}
