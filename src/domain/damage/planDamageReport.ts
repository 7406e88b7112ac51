import { getReportTable, planReportDeletion } from './damageChanges';
import type { DamagedRecord } from './damagedRecord';
import type { CheckKind } from './damageReport';
import type { Medication } from '../medications/medication';
import { hasLiveCreation } from '../records/causalLengths';
import { putRecord, type RecordChange } from '../records/recordChange';
import { DEFAULT_VERSION, isNewerVersion } from '../records/recordVersion';
import type { StoredRecord } from '../records/storedRecord';
import { type TableName, TABLES } from '../records/tables';

export const SCHEDULE_CHECK_KINDS: readonly CheckKind[] = ['dose', 'count', 'code'];

/** Returns null for a table whose records affect no medication's figures or code. */
function listCheckKinds(table: TableName): readonly CheckKind[] | null {
  if (table === 'medications') {
    return ['details', 'count', 'code'];
  }
  if (table === 'schedules') {
    return SCHEDULE_CHECK_KINDS;
  }
  if (table === 'codeChecks') {
    return ['code'];
  }
  const isMedicationOwned = TABLES[table].owners.some(owner => owner.table === 'medications');
  return isMedicationOwned || table === 'fills' ? ['count', 'code'] : null;
}

/** Returns every medication if `ownerId` names none of `owners`, which include tombstones. */
function listAffectedMedications(
  { table, recordId, ownerId }: DamagedRecord,
  owners: readonly StoredRecord[],
): Medication[] {
  const listMedications = (records: readonly StoredRecord[]) =>
    records.flatMap(record => (record.table === 'medications' && record.value) || []);

  if (table === 'medications') {
    const placeholders = listMedications(
      owners.filter(owner => !isNewerVersion(owner, DEFAULT_VERSION)),
    );
    const placeholder = placeholders.find(({ id }) => id === recordId);
    return placeholder ? [placeholder] : placeholders;
  }
  const isOwnerKnown = owners.some(owner => owner.id === ownerId);
  return listMedications(owners).filter(
    ({ id, profileId }) => !isOwnerKnown || id === ownerId || profileId === ownerId,
  );
}

/** A tombstone holds nothing that the user entered, and the app rewrites these tables by itself. */
function isHarmless({ table, hasPayload, causalLengths }: DamagedRecord): boolean {
  const isTombstone = !hasPayload && causalLengths !== null && !hasLiveCreation(causalLengths);
  return (
    isTombstone ||
    table === 'scheduledReminders' ||
    table === 'damageReports' ||
    table === 'localDamageReports'
  );
}

/**
 * Returns the report on `damaged`, or that report's deletion if there is nothing to check. `owners`
 * holds every profile and medication, with their tombstones and placeholders.
 */
export function planDamageReport(
  damaged: DamagedRecord,
  owners: readonly StoredRecord[],
  deviceId: string,
): RecordChange {
  const { table, rowId, recordId, updatedAt } = damaged;
  const id = `damage:${deviceId}:${table}:${rowId}`;
  const kinds = listCheckKinds(table);
  const pendingChecks = listAffectedMedications(damaged, owners).flatMap(medication =>
    (kinds ?? []).map(kind => ({ medicationId: medication.id, kind })),
  );
  const isOwnerDeleted = kinds !== null && table !== 'medications' && pendingChecks.length === 0;
  return isHarmless(damaged) || isOwnerDeleted
    ? planReportDeletion({ id, table })
    : putRecord(getReportTable(table), { id, table, recordId, updatedAt, pendingChecks });
}
