import { z } from 'zod';

import { MAX_BACKUP_BYTES } from '../limits';
import { getRecordKey, type StoredRecord, syncedRecordSchema } from '../records/storedRecord';

export const BACKUP_FORMAT = 'daysworth-backup';

/** Raise it with any change to a synced table's schema, and convert older files in `parseBackup`. */
export const BACKUP_VERSION = 1;

export const MAX_BACKUP_MEGABYTES = MAX_BACKUP_BYTES / 1024 / 1024;

function checkUniqueKeys(records: StoredRecord[], context: z.RefinementCtx): void {
  const keys = new Set<string>();
  records.map(getRecordKey).forEach((key, index) => {
    if (keys.has(key)) {
      context.addIssue({ code: 'custom', path: [index, 'id'], message: `duplicate record ${key}` });
    }
    keys.add(key);
  });
}

export const backupSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.literal(BACKUP_VERSION),
  exportedAt: z.iso.datetime({ offset: true }),
  records: z.array(syncedRecordSchema).superRefine(checkUniqueKeys),
});

export type Backup = z.infer<typeof backupSchema>;
