import { isActiveMedication, isArchivedDuplicate } from '../medications/medication';
import { putRecord, type RecordChange } from '../records/recordChange';
import type { RecordsByKey, StoredRecord } from '../records/storedRecord';
import { getRecordKey } from '../records/tables';

type RecordLookup = Pick<RecordsByKey, 'get'>;

/** Returns null for a deleted medication, and undefined for one that `recordsByKey` never had. */
function findMedication(recordsByKey: RecordLookup, id: string) {
  const record = recordsByKey.get(getRecordKey({ table: 'medications', id }));
  return record?.table === 'medications' ? record.value : undefined;
}

function isArchivedOrDeleted(recordsByKey: RecordLookup, id: string): boolean {
  const medication = findMedication(recordsByKey, id);
  return medication === null || (medication !== undefined && !isActiveMedication(medication));
}

/**
 * Two devices can each keep a different one of two duplicates, which would leave the person with
 * neither. So an imported answer is reverted if this device had already archived or deleted the
 * medication that it keeps. If this device gave the opposite answer, both return and Home asks again.
 */
export function planDuplicateRestoration(
  importedRecords: readonly StoredRecord[],
  localByKey: RecordLookup,
  mergedByKey: RecordLookup,
): RecordChange[] {
  return importedRecords.flatMap(({ table, value: duplicate }) => {
    if (table !== 'medications' || !duplicate?.duplicateOfId || isActiveMedication(duplicate)) {
      return [];
    }
    const { id, duplicateOfId: keptId } = duplicate;
    const isConflict =
      findMedication(localByKey, id)?.archivedDate === null &&
      isArchivedOrDeleted(localByKey, keptId) &&
      isArchivedOrDeleted(mergedByKey, keptId);
    if (!isConflict) {
      return [];
    }
    const kept = findMedication(mergedByKey, keptId);
    return (kept && isArchivedDuplicate(kept) ? [duplicate, kept] : [duplicate]).map(medication =>
      putRecord('medications', { ...medication, archivedDate: null }),
    );
  });
}
