import { type Backup, BACKUP_FORMAT, BACKUP_TABLE_NAMES, omitOrphans } from './backup';
import type { StoredRecord } from '../records/storedRecord';
import { RECORD_VERSION } from '../upgrade/upgradeRecord';

/** Returns the JSON of a backup that holds the live records of `BACKUP_TABLE_NAMES`. */
export function serializeBackup(records: readonly StoredRecord[], now: Date): string {
  // `format` comes first, so that a truncated file is still recognized as a backup.
  const backup: Backup = {
    format: BACKUP_FORMAT,
    version: RECORD_VERSION,
    exportedAt: now.toISOString(),
    // A damaged row can leave its records without an owner, and `parseBackup` would reject those.
    records: omitOrphans(
      records.filter(({ table, value }) => value && BACKUP_TABLE_NAMES.includes(table)),
    ),
  };
  return JSON.stringify(backup);
}
