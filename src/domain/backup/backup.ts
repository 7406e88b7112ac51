import { z } from 'zod';

import { MAX_BACKUP_BYTES } from '../limits';
import type { StoredRecord } from '../records/storedRecord';

export const BACKUP_FORMAT = 'daysworth-backup';

export const MAX_BACKUP_MEGABYTES = MAX_BACKUP_BYTES / 1024 / 1024;

export const backupSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  /** The `RECORD_VERSION` of the release that wrote the file. */
  version: z.int().min(1),
  exportedAt: z.iso.datetime({ offset: true }),
  records: z.array(z.unknown()),
});

/** A backup whose records are valid and upgraded. */
export type Backup = Omit<z.infer<typeof backupSchema>, 'records'> & { records: StoredRecord[] };
