import { resolveScripts } from './resolveScripts';
import type { ResolvedScript } from './script';
import { listCollectableScripts } from './scriptQueries';
import { getPickupId, getScriptIdPrefix } from '../records/derivedIds';
import { isCascadeTombstone } from '../records/isCascadeTombstone';
import { putRecord } from '../records/recordChange';
import { buildRecordIndex, listOwnedRecords } from '../records/recordIndex';
import {
  createStoredRecord,
  getRecordKey,
  type ImportContext,
  indexByKey,
  type StoredRecord,
} from '../records/storedRecord';

/**
 * Returns `importedRecords` with the stale codes of each restored medication superseded. A pickup
 * or script that was deleted with the medication, and does not return with it, leaves a tombstone.
 * That tombstone is the only evidence that the restored code was dispensed or replaced.
 */
export function supersedeStaleCodes(
  importedRecords: StoredRecord[],
  localRecords: readonly StoredRecord[],
  { version, today }: ImportContext,
): StoredRecord[] {
  const localTombstones = indexByKey(localRecords.filter(record => !record.value));
  const restoredMedicationIds = importedRecords.flatMap(record =>
    record.table === 'scripts' && record.value && localTombstones.has(getRecordKey(record))
      ? record.value.medicationId
      : [],
  );
  if (restoredMedicationIds.length === 0) {
    return importedRecords;
  }

  const recordsByKey = indexByKey([...localRecords, ...importedRecords]);
  const records = [...recordsByKey.values()];
  const index = buildRecordIndex(records);
  const scriptTombstones = records.filter(({ table, value }) => table === 'scripts' && !value);

  function listScripts(medicationId: string) {
    const scripts = listOwnedRecords(index, 'scripts', medicationId);
    const stockEvents = listOwnedRecords(index, 'stockEvents', medicationId);
    return listCollectableScripts(resolveScripts(scripts, stockEvents, today));
  }

  function isStale({ id, medicationId, state }: ResolvedScript): boolean {
    const ownerKey = getRecordKey({ table: 'medications', id: medicationId });
    const owner = localTombstones.get(ownerKey) ?? recordsByKey.get(ownerKey);
    const pickup = recordsByKey.get(getRecordKey({ table: 'stockEvents', id: getPickupId(id) }));
    const isReplaced =
      state === 'active' &&
      scriptTombstones.some(
        script =>
          isCascadeTombstone(script, owner) &&
          script.id.startsWith(getScriptIdPrefix(medicationId)),
      );
    return isReplaced || isCascadeTombstone(pickup, owner);
  }

  function supersedeScript(script: ResolvedScript): StoredRecord {
    const change = putRecord('scripts', { ...script, savedState: 'superseded' });
    const current = recordsByKey.get(getRecordKey(change));
    // An imported record can be later than `version`.
    const updatedAt = Math.max(version.updatedAt, (current?.updatedAt ?? 0) + 1);
    return createStoredRecord(change, { ...version, updatedAt }, current);
  }

  const supersededRecords = [...new Set(restoredMedicationIds)]
    .flatMap(listScripts)
    .filter(script => script.code !== null && isStale(script))
    .map(supersedeScript);
  return [...indexByKey([...importedRecords, ...supersededRecords]).values()];
}
