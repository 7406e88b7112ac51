import { selectSyncConfiguration } from './syncSelectors';
import { stopSyncSession } from './syncSession';
import { deleteRecord, putRecord } from '../../domain/records/recordChange';
import type { SyncConfiguration } from '../../domain/sync/syncConfiguration';
import type { SyncDirectory } from '../../services/SyncService';
import { syncFinished } from '../../store/syncSlice';
import type { AppThunk } from '../../store/types';
import { commitChanges, type CommitThunk } from '../records/commitChanges';

/** Does nothing if sync has been turned off in the meantime. */
export function updateSyncConfiguration(fields: Partial<SyncConfiguration>): CommitThunk {
  return commitChanges('syncConfigurationUpdated', state => {
    const configuration = selectSyncConfiguration(state);
    return configuration ? [putRecord('syncConfigurations', { ...configuration, ...fields })] : [];
  });
}

/** Gives up the access that the picker granted to `directory`, unless sync uses it. */
export function releaseUnusedDirectory(directory: SyncDirectory): AppThunk<void> {
  return (_dispatch, getState, { sync }) => {
    if (selectSyncConfiguration(getState())?.directory.handle !== directory.handle) {
      // A failure leaves only an unused grant, which needs nothing from the user.
      sync.releaseDirectory(directory).catch(() => {});
    }
  };
}

/** Forgets the directory and the key. The cloud copy and the local records remain. */
export function disableSync(): AppThunk {
  return async (dispatch, getState, { database }) => {
    const configuration = selectSyncConfiguration(getState());
    if (!configuration) {
      return;
    }
    await dispatch(
      commitChanges('syncDisabled', () => [deleteRecord('syncConfigurations', configuration.id)]),
    );
    stopSyncSession(database);
    dispatch(syncFinished(null));
    dispatch(releaseUnusedDirectory(configuration.directory));
  };
}
