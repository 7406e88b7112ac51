import { differenceWith } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';

import type { DamageReport, MedicationCheck } from './damageReport';
import {
  type AppliedChange,
  deleteRecord,
  putRecord,
  type RecordChange,
} from '../records/recordChange';
import { indexByKey, type StoredRecord } from '../records/storedRecord';
import { getRecordKey, isSyncedTable, type RecordReference } from '../records/tables';

/** A report travels with its table's records, because a backup or sync file lacks the damaged one too. */
export function getReportTable(damagedTable: string) {
  return isSyncedTable(damagedTable) ? 'damageReports' : 'localDamageReports';
}

export function planReportDeletion({
  id,
  table,
}: Pick<DamageReport, 'id' | 'table'>): RecordChange {
  return deleteRecord(getReportTable(table), id);
}

/** Returns the check that `change` answers, on whichever screen the user made it. */
export function findCompletedCheck(change: AppliedChange): MedicationCheck | null {
  const { table, value, previousValue } = change;
  if (table === 'medications' && value && value.name !== previousValue?.name) {
    return { medicationId: value.id, kind: 'details' };
  }
  if (table === 'schedules' && value) {
    return { medicationId: value.medicationId, kind: 'dose' };
  }
  if (table === 'stockEvents' && value?.kind === 'recount' && !previousValue) {
    return { medicationId: value.medicationId, kind: 'count' };
  }
  return null;
}

/** Removes `completedChecks` from `reports`, and deletes a report together with its last check. */
export function planCheckCompletion(
  reports: readonly DamageReport[],
  completedChecks: readonly MedicationCheck[],
): RecordChange[] {
  return reports.flatMap(report => {
    const pendingChecks = differenceWith(report.pendingChecks, completedChecks, isEqual);
    if (pendingChecks.length === report.pendingChecks.length) {
      return [];
    }
    return pendingChecks.length > 0
      ? putRecord('damageReports', { ...report, pendingChecks })
      : planReportDeletion(report);
  });
}

/** Deletes the reports whose record `importedRecords` bring back. An older version needs checking still. */
export function planRepairedReportDeletion(
  reports: readonly DamageReport[],
  importedRecords: readonly StoredRecord[],
): RecordChange[] {
  if (reports.length === 0) {
    return [];
  }
  const recordsByKey = indexByKey(importedRecords);
  return reports
    .filter(({ table, recordId, updatedAt }) => {
      const record = recordsByKey.get(getRecordKey({ table, id: recordId } as RecordReference));
      return record && updatedAt !== null && record.updatedAt >= updatedAt;
    })
    .map(planReportDeletion);
}
