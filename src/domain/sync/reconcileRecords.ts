import { planStrengthConflicts } from './planStrengthConflicts';
import { planRecountCorrections } from '../box/planRecountCorrections';
import { planDuplicateRestoration } from '../duplicates/planDuplicateRestoration';
import { buildRecordIndex } from '../records/recordIndex';
import {
  createStoredRecord,
  type ImportContext,
  indexByKey,
  type StoredRecord,
} from '../records/storedRecord';
import { getRecordKey } from '../records/tables';
import { planMissedResumptions } from '../schedules/pauseChanges';
import {
  planDuplicateCodeSupersession,
  planStaleCodeSupersession,
} from '../scripts/codeSupersession';

/** Returns the medications to which `importedRecords` bring back a deleted script. */
function listRestoredMedicationIds(
  importedRecords: readonly StoredRecord[],
  localRecords: ReadonlyMap<string, StoredRecord>,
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
  localRecords: readonly StoredRecord[],
  { version, today }: ImportContext,
): StoredRecord[] {
  if (importedRecords.length === 0) {
    return [];
  }
  const localByKey = indexByKey(localRecords);
  const importedByKey = indexByKey(importedRecords);
  const recordsByKey = new Map([...localByKey, ...importedByKey]);
  const restoredMedicationIds = listRestoredMedicationIds(importedRecords, localByKey);

  const records = [...recordsByKey.values()];
  const index = buildRecordIndex(records);
  const tombstones = records.filter(record => !record.value);
  const corrections = [
    ...planStaleCodeSupersession(index, tombstones, restoredMedicationIds, today),
    ...planRecountCorrections(index, tombstones),
    ...planDuplicateCodeSupersession(index),
    ...planMissedResumptions(index),
    ...planDuplicateRestoration(importedRecords, localByKey, recordsByKey),
    ...planStrengthConflicts(index, importedByKey, localByKey, version.updatedAt),
  ].map(change => createStoredRecord(change, version, recordsByKey.get(getRecordKey(change))));
  return [...indexByKey([...importedRecords, ...corrections]).values()];
}
