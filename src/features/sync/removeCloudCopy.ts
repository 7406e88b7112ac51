import { deleteSyncFiles } from './deleteSyncFiles';
import { disableSync } from './syncConfigurationThunks';
import { selectSyncConfiguration } from './syncSelectors';
import { syncFinished } from '../../store/syncSlice';
import type { AppThunk } from '../../store/types';
import { logError } from '../errorLog/errorLogThunks';

/**
 * Stops syncing, deletes every device's sync file and turns sync off. It never rejects. After a
 * failure sync stays configured but stopped, so that the removal can be tried again.
 */
export function removeCloudCopy(): AppThunk<Promise<'removed' | 'syncOff' | 'failed'>> {
  return async (dispatch, getState, { syncCoordinator }) => {
    const configuration = selectSyncConfiguration(getState());
    if (!configuration) {
      return 'syncOff';
    }
    syncCoordinator.stopScope();
    try {
      await dispatch(deleteSyncFiles(configuration.directory));
      await dispatch(disableSync({ hasCloudCopy: false }));
      return 'removed';
    } catch (error) {
      dispatch(logError('removeCloudCopy', error));
      dispatch(syncFinished({ problem: 'removalFailed' }));
      return 'failed';
    }
  };
}
