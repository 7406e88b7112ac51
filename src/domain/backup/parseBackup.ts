import { z } from 'zod';

import { type Backup, BACKUP_FORMAT, backupSchema } from './backup';
import { BackupError } from './BackupError';
import { indexByKey, type StoredRecord, syncedRecordSchema } from '../records/storedRecord';
import { type InvalidRecordError, parseRecords } from '../upgrade/parseRecords';
import { RECORD_VERSION } from '../upgrade/upgradeRecord';

/** The fields that every version of the format has. */
const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int() });

function parseJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    throw new BackupError(json.includes(BACKUP_FORMAT) ? 'truncated' : 'notBackup');
  }
}

function parseBackupRecords(contents: readonly unknown[], version: number): StoredRecord[] {
  let records: StoredRecord[];
  try {
    records = parseRecords(contents, version, syncedRecordSchema);
  } catch (error) {
    throw new BackupError('invalidField', `records[${(error as InvalidRecordError).recordIndex}]`);
  }
  if (indexByKey(records).size < records.length) {
    throw new BackupError('invalidField', 'records');
  }
  return records;
}

/** Validates the whole of a backup file's text. Throws a `BackupError` at the first problem. */
export function parseBackup(text: string): Backup {
  // `trim` also removes a byte-order mark.
  const json = text.trim();
  if (json === '') {
    throw new BackupError('empty');
  }
  const content = parseJson(json);

  const header = headerSchema.safeParse(content);
  if (!header.success) {
    throw new BackupError('notBackup');
  }
  if (header.data.version > RECORD_VERSION) {
    throw new BackupError('newerVersion');
  }

  const backup = backupSchema.safeParse(content);
  if (!backup.success) {
    throw new BackupError('invalidField', z.core.toDotPath(backup.error.issues[0]?.path ?? []));
  }
  return { ...backup.data, records: parseBackupRecords(backup.data.records, backup.data.version) };
}
