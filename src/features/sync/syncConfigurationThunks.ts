import {
  selectCloudCopies,
  selectCloudDirectories,
  selectSyncConfiguration,
} from './syncSelectors';
import { deleteRecord, putRecord } from '../../domain/records/recordChange';
import type { SyncConfiguration } from '../../domain/sync/syncConfiguration';
import type { SyncDirectory } from '../../services/SyncService';
import { syncFinished } from '../../store/syncSlice';
import type { AppThunk, RootState } from '../../store/types';
import { logError } from '../errorLog/errorLogThunks';
import { commitChanges, type CommitThunk } from '../records/commitChanges';

/** Does nothing if sync has been turned off in the meantime. */
export function updateSyncConfiguration(fields: Partial<SyncConfiguration>): CommitThunk {
  return commitChanges('syncConfigurationUpdated', state => {
    const configuration = selectSyncConfiguration(state);
    return configuration ? [putRecord('syncConfigurations', { ...configuration, ...fields })] : [];
  });
}

/** Gives up the access that the picker granted to `directory`, unless it holds a cloud copy. */
export function releaseUnusedDirectory(directory: SyncDirectory): AppThunk<void> {
  return (dispatch, getState, { sync }) => {
    if (!selectCloudDirectories(getState()).some(({ handle }) => handle === directory.handle)) {
      // A failure leaves only an unused grant, which needs nothing from the user.
      sync
        .releaseDirectory(directory)
        .catch(error => dispatch(logError('releaseDirectory', error)));
    }
  };
}

function findCloudCopyId(state: RootState, { handle }: SyncDirectory): string | undefined {
  return selectCloudCopies(state).find(({ directory }) => directory.handle === handle)?.id;
}

export function rememberCloudCopy(directory: SyncDirectory): CommitThunk {
  return commitChanges('cloudCopyRemembered', (state, { createId }) => {
    const id = findCloudCopyId(state, directory) ?? createId();
    return [putRecord('cloudCopies', { id, directory, isRemovalPending: false })];
  });
}

/** Forgets the key. With `hasCloudCopy` it keeps the directory, so that Delete all can empty it. */
export function disableSync({ hasCloudCopy = true } = {}): AppThunk {
  return async (dispatch, getState, { syncCoordinator }) => {
    const configuration = selectSyncConfiguration(getState());
    if (!configuration) {
      return;
    }
    const { directory } = configuration;
    await dispatch(
      commitChanges('syncDisabled', (state, { createId }) => {
        const id = findCloudCopyId(state, directory) ?? createId();
        return [
          deleteRecord('syncConfigurations', configuration.id),
          hasCloudCopy
            ? putRecord('cloudCopies', { id, directory, isRemovalPending: false })
            : deleteRecord('cloudCopies', id),
        ];
      }),
    );
    syncCoordinator.stopScope();
    dispatch(syncFinished(null));
    dispatch(releaseUnusedDirectory(directory));
  };
}
