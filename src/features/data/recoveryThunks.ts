import { eraseDevice } from './deleteThunks';
import { restoreBackup } from './restoreThunks';
import type { Backup } from '../../domain/backup/backup';
import type { CommitThunk } from '../records/commitChanges';

/** Erases a database that cannot be decrypted, and restores `backup` into a new one. */
export function recoverFromBackup(backup: Backup): CommitThunk {
  return async dispatch => {
    await dispatch(eraseDevice());
    return dispatch(restoreBackup(backup));
  };
}
