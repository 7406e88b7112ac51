import { type Backup, getExportDate } from '../../domain/backup/backup';
import { BackupError } from '../../domain/backup/BackupError';
import { decodeBackup, parseBackup } from '../../domain/backup/parseBackup';
import { findRestoreQuestions, planBackupRestore } from '../../domain/backup/planBackupRestore';
import { buildHousehold } from '../../domain/household/household';
import { matchHouseholds } from '../../domain/household/matchHouseholds';
import type { PeopleQuestions, PersonAnswer } from '../../domain/household/peopleQuestions';
import { MAX_DATA_FILE_BYTES } from '../../domain/limits';
import { planImportSettings } from '../../domain/settings/planImportSettings';
import type { AppThunk } from '../../store/types';
import { withTimeout } from '../../utils/withTimeout';
import { logError } from '../errorLog/errorLogThunks';
import { type CommitThunk, importRecords } from '../records/commitChanges';
import { readLocalHousehold } from '../records/readLocalHousehold';

/** Resolves with the validated backup that the user picks, or null if they cancel. It changes no data. */
export function pickBackup(): AppThunk<Promise<Backup | null>> {
  return async (dispatch, _getState, { files }) => {
    const file = await files.pickFile();
    if (!file) {
      return null;
    }
    try {
      if (file.sizeBytes > MAX_DATA_FILE_BYTES) {
        throw new BackupError('tooLarge');
      }
      return parseBackup(decodeBackup(await withTimeout(files.readFile(file.path))));
    } finally {
      // The copy is in the app's private cache, so a failed deletion must not block the restore.
      files.deleteFile(file.path).catch(error => dispatch(logError('deletePickedFile', error)));
    }
  };
}

/** Returns who the user must identify before `backup` is restored, or null if there is nobody. */
export function getRestoreQuestions(backup: Backup): AppThunk<PeopleQuestions | null> {
  return (_dispatch, _getState, { database }) => {
    const questions = findRestoreQuestions(
      buildHousehold(backup.records),
      readLocalHousehold(database),
    );
    return questions?.people.length ? questions : null;
  };
}

/** Rejects, and writes nothing, unless `answers` answer `getRestoreQuestions`. */
export function restoreBackup(backup: Backup, answers: readonly PersonAnswer[] = []): CommitThunk {
  return importRecords('backupRestored', (database, context) => {
    const incoming = buildHousehold(backup.records);
    const local = readLocalHousehold(database);
    const records = planBackupRestore(incoming, local, answers, context);
    if (records.length === 0) {
      return [];
    }
    const isOwnData = matchHouseholds(incoming, local).relation !== 'other';
    const exportDate = isOwnData ? getExportDate(backup) : undefined;
    return [...records, planImportSettings(local, context, { exportDate })];
  });
}
