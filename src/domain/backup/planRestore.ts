import { inferPickups } from './inferPickups';
import { markCreated } from '../records/causalLengths';
import { putRecord } from '../records/recordChange';
import { buildRecordIndex, listAllRecords, listOwnedRecords } from '../records/recordIndex';
import { DEFAULT_VERSION, isNewerVersion } from '../records/recordVersion';
import {
  createStoredRecord,
  type ImportContext,
  indexByKey,
  type StoredRecord,
} from '../records/storedRecord';
import { getRecordKey, isOwnerTable } from '../records/tables';
import { getUsedSupplyId } from '../stock/stockEvent';
import { isSameVersion, mergeVersions } from '../sync/mergeRecords';
import { reconcileRecords } from '../sync/reconcileRecords';

/** Keeps the version of `record`, so that a later backup's version of it still wins. */
function recreateRecord(
  record: StoredRecord,
  tombstone: StoredRecord | undefined,
  deviceId: string,
): StoredRecord {
  return { ...record, causalLengths: markCreated(tombstone?.causalLengths ?? {}, deviceId) };
}

/** Returns the record to write for `record` of the backup, or null to keep `local`. */
function restoreRecord(
  record: StoredRecord,
  local: StoredRecord | undefined,
  deviceId: string,
): StoredRecord | null {
  if (!record.value) {
    return null;
  }
  if (!local) {
    return record;
  }
  if (local.value) {
    const merged = mergeVersions(local, { ...record, causalLengths: local.causalLengths });
    return isSameVersion(local, merged) ? null : merged;
  }
  // An older tombstone is not a correction of this version: another device created the record again.
  const isCorrection =
    !isOwnerTable(record.table) && !local.cascade && isNewerVersion(local, record);
  return isCorrection ? null : recreateRecord(record, local, deviceId);
}

/** Replaces the pickups that were recorded after the backup and deleted with their medication. */
function restoreInferredPickups(
  backupRecords: readonly StoredRecord[],
  localRecords: readonly StoredRecord[],
  { version, today }: ImportContext,
): StoredRecord[] {
  const backupIndex = buildRecordIndex(backupRecords);
  const tombstonesBySupplyId = new Map(
    localRecords
      .filter(record => record.cascade?.supplyId)
      .map(tombstone => [tombstone.cascade?.supplyId, tombstone]),
  );
  const pickups = listAllRecords(backupIndex, 'medications').flatMap(({ id }) =>
    inferPickups(
      listOwnedRecords(backupIndex, 'scripts', id),
      listOwnedRecords(backupIndex, 'stockEvents', id),
      supplyId => tombstonesBySupplyId.get(supplyId)?.id,
      today,
    ),
  );
  // `DEFAULT_VERSION` loses to the real pickup, should a later backup hold it.
  return pickups.map(pickup =>
    recreateRecord(
      createStoredRecord(putRecord('stockEvents', pickup), DEFAULT_VERSION),
      tombstonesBySupplyId.get(getUsedSupplyId(pickup)),
      version.deviceId,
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
  const { deviceId } = context.version;
  const restoredRecords = [
    ...restoreInferredPickups(backupRecords, localRecords, context),
    ...backupRecords.flatMap(
      record => restoreRecord(record, localRecordsByKey.get(getRecordKey(record)), deviceId) ?? [],
    ),
  ];
  return reconcileRecords(
    restoredRecords,
    { recordsByKey: localRecordsByKey, index: buildRecordIndex(localRecords) },
    context,
  );
}
