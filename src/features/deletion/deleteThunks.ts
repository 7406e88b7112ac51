import type { Entitlement } from '../../domain/entitlement/entitlement';
import { putRecord } from '../../domain/records/recordChange';
import { DEFAULT_VERSION } from '../../domain/records/recordVersion';
import { createStoredRecord, type StoredRecord } from '../../domain/records/storedRecord';
import { DEFAULT_DEVICE_SETTINGS } from '../../domain/settings/settings';
import type { RandomService } from '../../services/RandomService';
import type { SyncDirectory } from '../../services/SyncService';
import { createId } from '../../storage/createId';
import { databaseDeletionStarted } from '../../store/runtimeSlice';
import type { AppThunk } from '../../store/types';
import { withTimeout } from '../../utils/withTimeout';
import { logError } from '../errorLog/errorLogThunks';
import { openDatabase } from '../runtime/openDatabase';
import { selectEntitlement } from '../settings/settingsSelectors';
import { deleteSyncFiles } from '../sync/deleteSyncFiles';
import { runFullSync } from '../sync/runSync';
import { releaseUnusedDirectory } from '../sync/syncConfigurationThunks';
import { selectCloudDirectories } from '../sync/syncSelectors';

type DeletionFailure = 'cloudCopyRemains' | 'deviceDataRemains';

/** Returns what the empty database starts with. None of it is medical data. */
function listRetainedRecords(
  entitlement: Entitlement,
  remainingDirectories: readonly SyncDirectory[],
  random: RandomService,
): StoredRecord[] {
  const changes = remainingDirectories.map(directory =>
    putRecord('cloudCopies', { id: createId(random), directory, isRemovalPending: true }),
  );
  if (entitlement !== 'free') {
    changes.push(putRecord('deviceSettings', { ...DEFAULT_DEVICE_SETTINGS, entitlement }));
  }
  return changes.map(change => createStoredRecord(change, DEFAULT_VERSION));
}

/**
 * Deletes everything that the app keeps on this device and opens an empty database. A step that
 * fails does not stop the others. Resolves with whether every step succeeded.
 */
function eraseDevice(remainingDirectories: readonly SyncDirectory[]): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, dependencies) => {
    const { database, errorLog, files, incomingShares, random, reminders, systemWidgets } =
      dependencies;
    const entitlement = selectEntitlement(getState());
    dispatch(databaseDeletionStarted());
    const results = await Promise.allSettled([
      database.runExclusively(() => database.deleteFileAndKey()),
      errorLog.deleteEntries(),
      withTimeout(files.deleteExportFiles()),
      withTimeout(incomingShares.takeSharedTexts()),
      withTimeout(reminders.cancelAll()),
      withTimeout(systemWidgets.clearSnapshot()),
    ]);
    const rejections = results.filter(result => result.status === 'rejected');
    rejections.forEach(({ reason }) => dispatch(logError('deleteAll', reason)));
    // Loading resets the store and navigation. If the database survived, it rebuilds reminders and widgets.
    await dispatch(openDatabase(listRetainedRecords(entitlement, remainingDirectories, random)));
    return rejections.length === 0;
  };
}

function waitForAbort(signal: AbortSignal): Promise<null> {
  return new Promise(resolve => signal.addEventListener('abort', () => resolve(null)));
}

/**
 * Resolves with what could not be deleted. It never rejects. Aborting `signal` while it waits for
 * the drive leaves this device's data as it is, and resumes sync.
 */
export function deleteAll(
  signal = new AbortController().signal,
): AppThunk<Promise<DeletionFailure[] | 'cancelled'>> {
  return async (dispatch, getState, { syncCoordinator }) => {
    const directories = selectCloudDirectories(getState());
    syncCoordinator.stopScope();
    // The cloud copies go first, because the database holds the handles of their directories.
    const removals = Promise.allSettled(
      directories.map(directory => dispatch(deleteSyncFiles(directory, signal))),
    );
    const results = await Promise.race([waitForAbort(signal), removals]);
    if (!results) {
      void dispatch(runFullSync());
      return 'cancelled';
    }

    const remainingDirectories = directories.filter(
      (_, index) => results[index]?.status === 'rejected',
    );
    const failures: DeletionFailure[] = remainingDirectories.length > 0 ? ['cloudCopyRemains'] : [];
    if (!(await dispatch(eraseDevice(remainingDirectories)))) {
      failures.push('deviceDataRemains');
    }
    // Logged last, because `eraseDevice` empties the log.
    results
      .filter(result => result.status === 'rejected')
      .forEach(({ reason }) => dispatch(logError('removeCloudCopy', reason)));
    directories.forEach(directory => dispatch(releaseUnusedDirectory(directory)));
    return failures;
  };
}
