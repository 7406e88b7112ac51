import { z } from 'zod';

import { type CalendarDate, getLocalDate } from '../calendar/calendarDate';
import { createRecordSchema, type StoredRecord } from '../records/storedRecord';
import {
  getRecordKey,
  isOwnerTable,
  listOwners,
  SYNCED_TABLE_NAMES,
  type TableName,
} from '../records/tables';

export const BACKUP_FORMAT = 'daysworth-backup';

/** A waiting link stays on its device under sync, but it may be the only copy of a script. */
export const BACKUP_TABLE_NAMES: readonly TableName[] = [...SYNCED_TABLE_NAMES, 'linkDrafts'];

export const backupRecordSchema = createRecordSchema(BACKUP_TABLE_NAMES);

export const backupSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  /** The `RECORD_VERSION` of the release that wrote the file. */
  version: z.int().min(1),
  exportedAt: z.iso.datetime({ offset: true }),
  records: z.array(z.unknown()),
});

/** A backup whose records are valid and upgraded. */
export type Backup = Omit<z.infer<typeof backupSchema>, 'records'> & { records: StoredRecord[] };

export function getExportDate({ exportedAt }: Pick<Backup, 'exportedAt'>): CalendarDate {
  return getLocalDate(new Date(exportedAt));
}

/** Returns the live `records` whose direct and indirect owners are all among them. */
export function omitOrphans(records: readonly StoredRecord[]): StoredRecord[] {
  const ownerKeys = new Set(records.filter(({ table }) => isOwnerTable(table)).map(getRecordKey));
  const ownedRecords = records.filter(
    ({ table, value }) =>
      value && listOwners(table, value).every(owner => ownerKeys.has(getRecordKey(owner))),
  );
  return ownedRecords.length < records.length ? omitOrphans(ownedRecords) : ownedRecords;
}
