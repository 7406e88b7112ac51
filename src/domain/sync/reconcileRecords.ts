import { planStrengthConflicts } from './planStrengthConflicts';
import { planRecountCorrections } from '../box/planRecountCorrections';
import { planDuplicateRestoration } from '../duplicates/planDuplicateRestoration';
import type { AppliedChange } from '../records/recordChange';
import { applyChanges, type RecordIndex } from '../records/recordIndex';
import {
  createStoredRecord,
  type ImportContext,
  indexByKey,
  type RecordsByKey,
  type StoredRecord,
} from '../records/storedRecord';
import { getRecordKey } from '../records/tables';
import { planMissedResumptions } from '../schedules/pauseChanges';
import {
  planDuplicateCodeSupersession,
  planStaleCodeSupersession,
} from '../scripts/codeSupersession';

/** This device's records before the import. */
type LocalRecords = { recordsByKey: RecordsByKey; index: RecordIndex };

/** Returns the medications to which `importedRecords` bring back a deleted script. */
function listRestoredMedicationIds(
  importedRecords: readonly StoredRecord[],
  localRecords: RecordsByKey,
): string[] {
  const medicationIds = importedRecords.flatMap(record =>
    record.table === 'scripts' &&
    record.value &&
    localRecords.get(getRecordKey(record))?.value === null
      ? record.value.medicationId
      : [],
  );
  return [...new Set(medicationIds)];
}

/**
 * Returns `importedRecords` together with corrections of the records that one device wrote without
 * knowing of another's. The corrections are stored, because their evidence may later be deleted.
 */
export function reconcileRecords(
  importedRecords: readonly StoredRecord[],
  { recordsByKey: localByKey, index: localIndex }: LocalRecords,
  { version, today }: ImportContext,
): StoredRecord[] {
  if (importedRecords.length === 0) {
    return [];
  }
  const importedByKey = indexByKey(importedRecords);
  const findRecord = (key: string) => importedByKey.get(key) ?? localByKey.get(key);
  const restoredMedicationIds = listRestoredMedicationIds(importedRecords, localByKey);

  const changes = Array.from(importedByKey, ([key, { table, id, value }]) => ({
    table,
    id,
    value,
    previousValue: localByKey.get(key)?.value ?? null,
  }));
  const index = applyChanges(localIndex, changes as AppliedChange[]);
  const tombstones = [...localByKey.values(), ...importedByKey.values()].filter(
    record => !record.value && findRecord(getRecordKey(record)) === record,
  );
  const corrections = [
    ...planStaleCodeSupersession(index, tombstones, restoredMedicationIds, today),
    ...planRecountCorrections(index, tombstones),
    ...planDuplicateCodeSupersession(index),
    ...planMissedResumptions(index),
    ...planDuplicateRestoration(importedRecords, localByKey, { get: findRecord }),
    ...planStrengthConflicts(index, importedByKey, localByKey, version.updatedAt),
  ].map(change => createStoredRecord(change, version, findRecord(getRecordKey(change))));
  return [...indexByKey([...importedRecords, ...corrections]).values()];
}
