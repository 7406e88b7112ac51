import { Buffer } from 'buffer';
import { once } from 'es-toolkit/function';
import isUtf8 from 'isutf8';
import { z } from 'zod';

import {
  type Backup,
  BACKUP_FORMAT,
  backupRecordSchema,
  backupSchema,
  getExportDate,
  omitOrphans,
} from './backup';
import { BackupError } from './BackupError';
import { capIntegers, hasBoundedDepth, hasBoundedIds } from './backupLimits';
import { calendarDateSchema } from '../calendar/calendarDate';
import { indexByKey, type StoredRecord } from '../records/storedRecord';
import { type InvalidRecordError, parseRecords } from '../upgrade/parseRecords';
import { RECORD_VERSION } from '../upgrade/upgradeRecord';

/** The fields that every version of the format has. */
const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int() });

/** Compiling costs about as much as validating 3,000 records, so it waits for the first restore. */
const getCompiledRecordSchema = once(() => z.compile(backupRecordSchema));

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
    records = parseRecords(contents, version, getCompiledRecordSchema());
  } catch (error) {
    throw new BackupError('invalidField', `records[${(error as InvalidRecordError).recordIndex}]`);
  }
  if (indexByKey(records).size < records.length) {
    throw new BackupError('invalidField', 'records');
  }
  const unboundedIndex = records.findIndex(
    record => !hasBoundedIds(record) || !hasBoundedDepth(record),
  );
  if (unboundedIndex >= 0) {
    throw new BackupError('invalidField', `records[${unboundedIndex}]`);
  }
  const liveRecords = records.filter(record => record.value);
  if (omitOrphans(liveRecords).length < liveRecords.length) {
    throw new BackupError('missingOwner');
  }
  liveRecords.forEach(capIntegers);
  return liveRecords;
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
  if (!calendarDateSchema.safeParse(getExportDate(backup.data)).success) {
    throw new BackupError('invalidField', 'exportedAt');
  }
  return { ...backup.data, records: parseBackupRecords(backup.data.records, backup.data.version) };
}

/** `Buffer` alone would put U+FFFD in place of each malformed byte, and so alter a name. */
export function decodeBackup(bytes: Uint8Array): string {
  if (!isUtf8(bytes)) {
    throw new BackupError('notUtf8');
  }
  return Buffer.from(bytes.buffer as ArrayBuffer, bytes.byteOffset, bytes.byteLength).toString();
}
