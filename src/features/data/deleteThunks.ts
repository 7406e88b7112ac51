import { withTimeout } from '../../services/withTimeout';
import type { AppThunk } from '../../store/types';
import { openDatabase } from '../session/openDatabase';
import { removeCloudCopy } from '../sync/removeCloudCopy';

type DeletionFailure = 'cloudCopyRemains' | 'deviceDataRemains';

/**
 * Deletes everything that the app keeps on this device and opens an empty database. A step that
 * fails does not stop the others. Resolves with whether every step succeeded.
 */
export function eraseDevice(): AppThunk<Promise<boolean>> {
  return async (
    dispatch,
    _getState,
    { database, files, incomingShares, reminders, systemWidgets },
  ) => {
    const results = await Promise.allSettled([
      database.runExclusively(() => database.deleteFileAndKey()),
      withTimeout(files.deleteExportFiles()),
      withTimeout(incomingShares.takeSharedTexts()),
      withTimeout(reminders.cancelAll()),
      withTimeout(systemWidgets.clearSnapshot()),
    ]);
    // Loading resets the store and navigation. If the database survived, it rebuilds reminders and widgets.
    await dispatch(openDatabase());
    return results.every(result => result.status === 'fulfilled');
  };
}

/** Resolves with what could not be deleted. It never rejects. */
export function deleteAll(): AppThunk<Promise<DeletionFailure[]>> {
  return async dispatch => {
    const failures: DeletionFailure[] = [];
    // The cloud copy goes first, because the database holds the sync directory's handle.
    if ((await dispatch(removeCloudCopy())) === 'failed') {
      failures.push('cloudCopyRemains');
    }
    if (!(await dispatch(eraseDevice()))) {
      failures.push('deviceDataRemains');
    }
    return failures;
  };
}
