import { runFullSync } from './runSync';
import {
  releaseUnusedDirectory,
  rememberCloudCopy,
  updateSyncConfiguration,
} from './syncConfigurationThunks';
import { putRecord } from '../../domain/records/recordChange';
import {
  createStoredRecord,
  type ImportContext,
  type StoredRecord,
} from '../../domain/records/storedRecord';
import type { SyncConfiguration } from '../../domain/sync/syncConfiguration';
import { SyncError } from '../../domain/sync/SyncError';
import { isSyncFileOrCopy } from '../../domain/sync/syncFileNames';
import { createSyncKey, SYNC_KEY_RANDOM_LENGTH } from '../../domain/sync/syncKey';
import type { SyncDirectory } from '../../services/SyncService';
import { type Database } from '../../storage/Database';
import { SyncDirectoryClient } from '../../storage/sync/SyncDirectoryClient';
import { SyncFileCodec } from '../../storage/sync/SyncFileCodec';
import type { AppThunk, Dependencies } from '../../store/types';
import { importRecords } from '../records/commitChanges';

export type SyncSetupResult =
  | { status: 'cancelled' | 'enabled' | 'directoryEmpty' | 'cloudDirectoryRequired' }
  | { status: 'keyRequired' | 'directoryLocal'; directory: SyncDirectory };

/** It has no timeout, because it waits for the user. */
export function pickDirectory({ sync }: Dependencies): Promise<SyncDirectory | null> {
  return sync.pickDirectory().catch(cause => {
    throw new SyncError('unavailable', 'directory picker failed', { cause });
  });
}

function createOwnFile(
  dependencies: Dependencies,
  directory: SyncDirectory,
  syncKey: string,
): Promise<void> {
  const client = new SyncDirectoryClient(dependencies, directory);
  const codec = new SyncFileCodec(syncKey, dependencies);
  return client.writeOwnFile(codec.encodeFile(client.ownFileName, []));
}

/**
 * Turns sync on, in one transaction with the records of `planRecords`. The first sync continues in
 * the background.
 */
export function enableSync(
  directory: SyncDirectory,
  syncKey: string,
  planRecords: (database: Database, context: ImportContext) => StoredRecord[] = () => [],
): AppThunk {
  return async (dispatch, _getState, dependencies) => {
    const client = new SyncDirectoryClient(dependencies, directory);
    const isDirectoryLocal = await client.isLocalDirectory();
    await createOwnFile(dependencies, directory, syncKey);
    const change = putRecord('syncConfigurations', {
      id: 'sync',
      directory,
      isDirectoryLocal,
      syncKey,
      lastSyncedAt: null,
      otherDeviceCount: 0,
      mergedChunkIds: [],
      uploadedFingerprint: null,
    });
    await dispatch(
      importRecords('syncEnabled', (database, context) => [
        ...planRecords(database, context),
        createStoredRecord(change, context.version, database.findRecord(change)),
      ]),
    );
    void dispatch(runFullSync());
  };
}

export function enableSyncWithNewKey(directory: SyncDirectory): AppThunk {
  return (dispatch, _getState, { random }) =>
    dispatch(enableSync(directory, createSyncKey(random.getRandomBytes(SYNC_KEY_RANDOM_LENGTH))));
}

/**
 * Asks for a directory, and turns sync on if this is the first device in it. With `intent` "join" it
 * never creates a key: the drive may not have delivered the first device's file yet. A directory
 * on the device's own storage needs the user's confirmation.
 */
export function beginSyncSetup(intent: 'create' | 'join'): AppThunk<Promise<SyncSetupResult>> {
  return async (dispatch, _getState, dependencies) => {
    const directory = await pickDirectory(dependencies);
    if (!directory) {
      return { status: 'cancelled' };
    }
    try {
      const client = new SyncDirectoryClient(dependencies, directory);
      if ((await client.listOtherDeviceFileNames()).length > 0) {
        return { status: 'keyRequired', directory };
      }
      const isLocal = await client.isLocalDirectory();
      if (intent === 'join') {
        dispatch(releaseUnusedDirectory(directory));
        return { status: isLocal ? 'cloudDirectoryRequired' : 'directoryEmpty' };
      }
      if (isLocal) {
        return { status: 'directoryLocal', directory };
      }
      await dispatch(enableSyncWithNewKey(directory));
      return { status: 'enabled' };
    } catch (error) {
      dispatch(releaseUnusedDirectory(directory));
      throw error;
    }
  };
}

/** For a directory whose key is lost: deletes its sync files and turns sync on with a new key. */
export function resetSyncDirectory(directory: SyncDirectory): AppThunk {
  return async (dispatch, _getState, dependencies) => {
    const client = new SyncDirectoryClient(dependencies, directory);
    await client.deleteFiles((await client.listFileNames()).filter(isSyncFileOrCopy));
    await dispatch(enableSyncWithNewKey(directory));
  };
}

/**
 * Asks for the directory again after access to it was revoked, and keeps the key. If the user picks
 * another, the previous one is remembered, so that Delete all reports the files that remain there.
 */
export function reauthorizeDirectory(configuration: SyncConfiguration): AppThunk {
  return async (dispatch, _getState, dependencies) => {
    const directory = await pickDirectory(dependencies);
    if (directory) {
      // An iOS bookmark differs each time, so only the name shows that it is the same directory.
      if (directory.name !== configuration.directory.name) {
        await dispatch(rememberCloudCopy(configuration.directory));
      }
      await dispatch(updateSyncConfiguration({ directory }));
      dispatch(releaseUnusedDirectory(configuration.directory));
      await dispatch(runFullSync());
    }
  };
}

/** Uploads again after the cloud copy was removed. Only the user's decision may call it. */
export function recreateCloudCopy({ directory, syncKey }: SyncConfiguration): AppThunk {
  return async (dispatch, _getState, dependencies) => {
    await createOwnFile(dependencies, directory, syncKey);
    await dispatch(runFullSync());
  };
}

export function deleteUnreadableFile({ directory }: SyncConfiguration, fileName: string): AppThunk {
  return async (dispatch, _getState, dependencies) => {
    await new SyncDirectoryClient(dependencies, directory).deleteFiles([fileName]);
    await dispatch(runFullSync());
  };
}
