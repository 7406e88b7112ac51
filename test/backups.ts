import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { TestDevice } from './createTestDevice';
import { parseBackup } from '../src/domain/backup/parseBackup';
import type { PersonAnswer } from '../src/domain/household/peopleQuestions';
import { exportAll } from '../src/features/backup/exportAll';
import { restoreBackup } from '../src/features/restore/restoreThunks';
import { Database } from '../src/storage/Database';

/** An export in format version 1. Every later version of the app must restore it unedited. */
export const VERSION_1_BACKUP = readFileSync(
  join(__dirname, 'fixtures/backupVersion1.json'),
  'utf8',
);

/** Runs Export all and resolves with the text of the backup file. */
export async function exportBackupText({ dispatch, services }: TestDevice): Promise<string> {
  await dispatch(exportAll());
  const path = services.shareSheet.sharedPaths
    .filter(sharedPath => sharedPath.endsWith('.json'))
    .at(-1)!;
  return services.files.exportedFiles.get(path)!;
}

export function restoreBackupText(
  { dispatch }: TestDevice,
  text: string,
  answers?: PersonAnswer[],
) {
  return dispatch(restoreBackup(parseBackup(text), answers));
}

/** Reads every record and tombstone from SQLite, bypassing the store. */
export async function readDatabaseRecords({ services }: TestDevice) {
  const database = new Database(services);
  await database.loadRecords();
  return database.listRecords();
}
