import { type Backup, BACKUP_FORMAT } from './backup';
import type { StoredRecord } from '../records/storedRecord';
import { isSyncedTable } from '../records/tables';
import { RECORD_VERSION } from '../upgrade/upgradeRecord';

/** Returns the JSON of a backup that holds the live records of the synced tables. */
export function serializeBackup(records: readonly StoredRecord[], now: Date): string {
  // `format` comes first, so that a truncated file is still recognized as a backup.
  const backup: Backup = {
    format: BACKUP_FORMAT,
    version: RECORD_VERSION,
    exportedAt: now.toISOString(),
    records: records.filter(record => record.value !== null && isSyncedTable(record.table)),
  };
  return JSON.stringify(backup);
}
