import { z } from 'zod';

import { type Backup, BACKUP_FORMAT, BACKUP_VERSION, backupSchema } from './backup';
import { BackupError } from './BackupError';

/** The fields that every version of the format has. */
const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int() });

function parseJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    throw new BackupError(json.includes(BACKUP_FORMAT) ? 'truncated' : 'notBackup');
  }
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
  if (header.data.version > BACKUP_VERSION) {
    throw new BackupError('newerVersion');
  }

  const backup = backupSchema.safeParse(content);
  if (!backup.success) {
    throw new BackupError('invalidField', z.core.toDotPath(backup.error.issues[0]?.path ?? []));
  }
  return backup.data;
}
