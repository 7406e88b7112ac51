import { isSyncFileOrCopy } from '../../domain/sync/syncFileNames';
import type { SyncDirectory } from '../../services/SyncService';
import { SyncDirectoryClient } from '../../storage/sync/SyncDirectoryClient';
import type { AppThunk } from '../../store/types';

/** Deletes every device's sync file in `directory`. Once `signal` is aborted, it deletes no more. */
export function deleteSyncFiles(directory: SyncDirectory, signal?: AbortSignal): AppThunk {
  return async (_dispatch, _getState, dependencies) => {
    const client = new SyncDirectoryClient(dependencies, directory);
    await client.waitForPendingWrites();
    for (const fileName of (await client.listFileNames()).filter(isSyncFileOrCopy)) {
      if (!signal?.aborted) {
        await client.deleteFiles([fileName]);
      }
    }
  };
}
