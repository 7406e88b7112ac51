import { deleteSyncFiles } from './deleteSyncFiles';
import { releaseUnusedDirectory } from './syncConfigurationThunks';
import { selectCloudCopies } from './syncSelectors';
import { pickDirectory } from './syncSetupThunks';
import { deleteRecord } from '../../domain/records/recordChange';
import type { CloudCopy } from '../../domain/sync/cloudCopy';
import { SyncError } from '../../domain/sync/SyncError';
import { isSyncFileOrCopy } from '../../domain/sync/syncFileNames';
import type { SyncDirectory } from '../../services/SyncService';
import { i18n } from '../../shared/i18n/i18n';
import { SyncDirectoryClient } from '../../storage/sync/SyncDirectoryClient';
import { toastShown } from '../../store/toastSlice';
import type { AppThunk } from '../../store/types';
import { logError } from '../errorLog/errorLogThunks';
import { commitChanges } from '../records/commitChanges';

/** Drops the record of `cloudCopy` and the access to its directory. It deletes no file. */
export function forgetCloudCopy({ id, directory }: CloudCopy): AppThunk {
  return async dispatch => {
    await dispatch(commitChanges('cloudCopyForgotten', () => [deleteRecord('cloudCopies', id)]));
    dispatch(releaseUnusedDirectory(directory));
  };
}

/** Completes a removal that Delete all could not, through `directory` if access was granted anew. */
export function retryCloudCopyRemoval(
  cloudCopy: CloudCopy,
  directory = cloudCopy.directory,
): AppThunk {
  return async (dispatch, _getState, dependencies) => {
    const client = new SyncDirectoryClient(dependencies, directory);
    // Delete all changed the device id, so this file means that sync was turned on there since.
    const isInUse = (await client.listFileNames()).includes(client.ownFileName);
    if (!isInUse) {
      await dispatch(deleteSyncFiles(directory));
    }
    await dispatch(forgetCloudCopy(cloudCopy));
    dispatch(
      toastShown({ message: i18n.t(`deletion:cloudCopy.${isInUse ? 'inUse' : 'removed'}`) }),
    );
  };
}

/** Asks for the directory again after access to it was revoked, then removes the cloud copy. */
export function reauthorizeCloudCopyRemoval(cloudCopy: CloudCopy): AppThunk {
  return async (dispatch, _getState, { sync }) => {
    const directory = await sync.pickDirectory();
    if (!directory) {
      return;
    }
    try {
      // Another directory would hold no sync files, which would pass for a successful removal.
      if (directory.name !== cloudCopy.directory.name) {
        throw new SyncError(
          'accessRevoked',
          'the picked directory has another name than cloudCopy',
        );
      }
      await dispatch(retryCloudCopyRemoval(cloudCopy, directory));
    } finally {
      dispatch(releaseUnusedDirectory(directory));
    }
  };
}

/** Forgets the copies named like `directory` that hold no files. One directory can have many handles. */
function forgetRemovedCloudCopies({ name }: SyncDirectory): AppThunk {
  return async (dispatch, getState, dependencies) => {
    for (const cloudCopy of selectCloudCopies(getState())) {
      if (cloudCopy.directory.name !== name) {
        continue;
      }
      const client = new SyncDirectoryClient(dependencies, cloudCopy.directory);
      if (!(await client.listFileNames()).some(isSyncFileOrCopy)) {
        await dispatch(forgetCloudCopy(cloudCopy));
      }
    }
  };
}

/**
 * Asks for a directory and removes the cloud copy in it. This reaches one that the database has no
 * record of: kept under version 1, or left by a recovery, a reinstall or another phone.
 */
export function removePickedCloudCopy(): AppThunk {
  return async (dispatch, _getState, dependencies) => {
    const directory = await pickDirectory(dependencies);
    if (!directory) {
      return;
    }
    try {
      const hadFiles = await dispatch(deleteSyncFiles(directory));
      const message = i18n.t(`sync:oldCopy.${hadFiles ? 'removed' : 'notFound'}`, {
        directoryName: directory.name,
      });
      dispatch(toastShown({ message, isError: !hadFiles }));
      await dispatch(forgetRemovedCloudCopies(directory)).catch(error =>
        dispatch(logError('forgetRemovedCloudCopies', error)),
      );
    } finally {
      dispatch(releaseUnusedDirectory(directory));
    }
  };
}
