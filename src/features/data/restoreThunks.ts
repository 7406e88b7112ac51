import type { Backup } from '../../domain/backup/backup';
import { BackupError } from '../../domain/backup/BackupError';
import { parseBackup } from '../../domain/backup/parseBackup';
import { planRestore } from '../../domain/backup/planRestore';
import { MAX_BACKUP_BYTES } from '../../domain/limits';
import { withTimeout } from '../../services/withTimeout';
import type { AppThunk } from '../../store/types';
import { type CommitThunk, importRecords } from '../records/commitChanges';

/** Resolves with the validated backup that the user picks, or null if they cancel. It changes no data. */
export function pickBackup(): AppThunk<Promise<Backup | null>> {
  return async (_dispatch, _getState, { files }) => {
    const file = await files.pickFile();
    if (!file) {
      return null;
    }
    try {
      if (file.sizeBytes > MAX_BACKUP_BYTES) {
        throw new BackupError('tooLarge');
      }
      return parseBackup(await withTimeout(files.readTextFile(file.path)));
    } finally {
      // The copy is in the app's private cache, so a failed deletion must not block the restore.
      files.deleteFile(file.path).catch(() => {});
    }
  };
}

export function restoreBackup(backup: Backup): CommitThunk {
  return importRecords('backupRestored', (database, context) =>
    planRestore(backup.records, database.listRecords(), context),
  );
}
