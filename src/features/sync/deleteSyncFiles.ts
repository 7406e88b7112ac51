import { isSyncFileOrCopy } from '../../domain/sync/syncFileNames';
import type { SyncDirectory } from '../../services/SyncService';
import { SyncDirectoryClient } from '../../storage/sync/SyncDirectoryClient';
import type { AppThunk } from '../../store/types';

/**
 * Deletes every device's sync file in `directory`, and resolves with whether it held any. Once
 * `signal` is aborted, it deletes no more.
 */
export function deleteSyncFiles(
  directory: SyncDirectory,
  signal?: AbortSignal,
): AppThunk<Promise<boolean>> {
  return async (_dispatch, _getState, dependencies) => {
    const client = new SyncDirectoryClient(dependencies, directory);
    await client.waitForPendingWrites();
    const fileNames = (await client.listFileNames()).filter(isSyncFileOrCopy);
    for (const fileName of fileNames) {
      if (!signal?.aborted) {
        await client.deleteFiles([fileName]);
      }
    }
    return fileNames.length > 0;
  };
}
