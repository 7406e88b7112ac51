import { downloadOwnRecords, downloadRecords } from './downloadRecords';
import { updateSyncConfiguration } from './syncConfigurationThunks';
import { selectSyncConfiguration } from './syncSelectors';
import { uploadRecords } from './uploadRecords';
import { mergeRecords } from '../../domain/sync/mergeRecords';
import { reconcileRecords } from '../../domain/sync/reconcileRecords';
import type { SyncConfiguration } from '../../domain/sync/syncConfiguration';
import { getSyncProblem } from '../../domain/sync/SyncError';
import { assertScopeActive, type SyncScope } from '../../storage/sync/SyncCoordinator';
import { SyncDirectoryClient } from '../../storage/sync/SyncDirectoryClient';
import { SyncFileCodec } from '../../storage/sync/SyncFileCodec';
import { type SyncFailure, syncFinished, syncStarted } from '../../store/syncSlice';
import type { AppThunk } from '../../store/types';
import { logError } from '../errorLog/errorLogThunks';
import { importRecords } from '../records/commitChanges';

export const MERGE_TRANSACTION_NAME = 'recordsMerged';

/** Resolves with the failure of the first unreadable file, if any. The other files are still merged. */
function exchangeRecords(
  { directory, syncKey, lastSyncedAt, mergedChunkIds, uploadedFingerprint }: SyncConfiguration,
  scope: SyncScope,
): AppThunk<Promise<SyncFailure | null>> {
  return async (dispatch, getState, dependencies) => {
    const { clock, database, scheduler } = dependencies;
    const client = new SyncDirectoryClient(dependencies, directory);
    const codec = new SyncFileCodec(syncKey, dependencies);
    const context = { client, codec, scope, database, scheduler };
    await client.assertOwnFileExists();

    const download = await downloadRecords(context, new Set(mergedChunkIds));
    download.errors.forEach(error => dispatch(logError('readSyncFile', error)));
    if (uploadedFingerprint === null && database.listDamagedRecords().length > 0) {
      download.records = download.records.concat(await downloadOwnRecords(context));
    }
    if (download.records.length > 0) {
      await dispatch(
        importRecords(MERGE_TRANSACTION_NAME, (_database, importContext) => {
          assertScopeActive(scope);
          const local = { recordsByKey: database.getRecordsByKey(), index: getState().records };
          const mergedRecords = mergeRecords(local.recordsByKey, download.records);
          return reconcileRecords(mergedRecords, local, importContext);
        }),
      );
    }

    assertScopeActive(scope);
    const fingerprint = await uploadRecords(context, uploadedFingerprint);
    const isDirectoryLocal = await client.isLocalDirectory();

    assertScopeActive(scope);
    const [failure = null] = download.failures;
    await dispatch(
      updateSyncConfiguration({
        isDirectoryLocal,
        lastSyncedAt: failure ? lastSyncedAt : clock.getNow().getTime(),
        otherDeviceCount: download.fileCount,
        mergedChunkIds: download.chunkIds,
        uploadedFingerprint: fingerprint,
      }),
    );
    return failure;
  };
}

/** Syncs once, after any sync in progress. It does nothing while sync is off, and never rejects. */
export function runSync(): AppThunk {
  return (dispatch, getState, { scheduler, syncCoordinator }) => {
    const scope = syncCoordinator.getScope();

    async function syncRecords() {
      const configuration = selectSyncConfiguration(getState());
      if (!configuration || scope.isStopped) {
        return;
      }
      dispatch(syncStarted());
      const failure = await dispatch(exchangeRecords(configuration, scope)).catch(error => {
        if (!scope.isStopped) {
          dispatch(logError('sync', error));
        }
        return { problem: getSyncProblem(error) };
      });
      if (!scope.isStopped) {
        dispatch(syncFinished(failure));
      }
    }

    return scheduler.runBackgroundTask(() => syncCoordinator.enqueueSync(syncRecords));
  };
}

/** Like `runSync`, but resumes a stopped sync and verifies every file from its first byte to its last. */
export function runFullSync(): AppThunk {
  return async (dispatch, _getState, { syncCoordinator }) => {
    syncCoordinator.restartScope();
    try {
      await dispatch(updateSyncConfiguration({ mergedChunkIds: [], uploadedFingerprint: null }));
    } catch (error) {
      dispatch(logError('sync', error));
      dispatch(syncFinished({ problem: getSyncProblem(error) }));
      return;
    }
    await dispatch(runSync());
  };
}
