import { disableSync } from './syncConfigurationThunks';
import { SyncDirectoryClient } from './SyncDirectoryClient';
import { selectSyncConfiguration } from './syncSelectors';
import { stopSyncSession } from './syncSession';
import { isSyncFileOrCopy } from '../../domain/sync/syncFileNames';
import { syncFinished } from '../../store/syncSlice';
import type { AppThunk } from '../../store/types';

/**
 * Stops syncing, deletes every device's sync file and turns sync off. It never rejects. After a
 * failure sync stays configured but stopped, so that the removal can be tried again.
 */
export function removeCloudCopy(): AppThunk<Promise<'removed' | 'syncOff' | 'failed'>> {
  return async (dispatch, getState, dependencies) => {
    const configuration = selectSyncConfiguration(getState());
    if (!configuration) {
      return 'syncOff';
    }
    stopSyncSession(dependencies.database);
    try {
      const client = new SyncDirectoryClient(dependencies, configuration.directory);
      await client.waitForPendingWrites();
      await client.deleteFiles((await client.listFileNames()).filter(isSyncFileOrCopy));
      await dispatch(disableSync());
      return 'removed';
    } catch {
      dispatch(syncFinished({ problem: 'removalFailed' }));
      return 'failed';
    }
  };
}
