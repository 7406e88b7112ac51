import { SCHEDULE_CHECK_KINDS } from './planDamageReport';
import { putRecord } from '../records/recordChange';
import { listAllRecords, type RecordIndex } from '../records/recordIndex';
import type { RecordVersion } from '../records/recordVersion';
import { createStoredRecord, type StoredRecord } from '../records/storedRecord';

/**
 * Returns one report on the medications that `importedRecords` add with neither a schedule nor a report,
 * or none. Such a medication, as from an edited backup, would never run out.
 */
export function planMissingScheduleReport(
  importedRecords: readonly StoredRecord[],
  localIndex: RecordIndex,
  version: RecordVersion,
): StoredRecord[] {
  const medicationIds = new Set(
    importedRecords.flatMap(({ table, value }) => (table === 'medications' && value?.id) || []),
  );
  for (const { table, value } of importedRecords) {
    if (table === 'schedules' && value) {
      medicationIds.delete(value.medicationId);
    } else if (table === 'damageReports' && value?.table === 'schedules') {
      value.pendingChecks.forEach(check => medicationIds.delete(check.medicationId));
    }
  }
  for (const { id } of listAllRecords(localIndex, 'medications')) {
    medicationIds.delete(id);
  }
  if (medicationIds.size === 0) {
    return [];
  }
  const report = putRecord('damageReports', {
    id: `damage:${version.deviceId}:import:${version.updatedAt}`,
    table: 'schedules',
    recordId: null,
    updatedAt: null,
    pendingChecks: [...medicationIds].flatMap(medicationId =>
      SCHEDULE_CHECK_KINDS.map(kind => ({ medicationId, kind })),
    ),
  });
  return [createStoredRecord(report, version)];
}
