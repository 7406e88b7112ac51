import { uniqBy } from 'es-toolkit/array';

import { getLocalDate } from '../../domain/calendar/calendarDate';
import { listOwnedRecords, ROOT_OWNER_ID } from '../../domain/records/recordIndex';
import type { SyncDirectory } from '../../services/SyncService';
import type { RootState } from '../../store/types';
import { selectToday } from '../runtime/runtimeSelectors';

/** Null while sync is off. */
export const selectSyncConfiguration = (state: RootState) =>
  listOwnedRecords(state.records, 'syncConfigurations', ROOT_OWNER_ID)[0] ?? null;

/** True if sync keeps a copy of the records outside this device. */
export const selectIsSyncedToCloud = (state: RootState) =>
  selectSyncConfiguration(state)?.isDirectoryLocal === false;

export const selectIsSyncing = (state: RootState) => state.sync.isSyncing;
export const selectSyncFailure = (state: RootState) => state.sync.failure;

/** Why this device may lack another's recent changes. Null if it has them, or if sync is off. */
export function selectSyncStaleness(state: RootState): 'failing' | 'outdated' | null {
  const configuration = selectSyncConfiguration(state);
  if (!configuration) {
    return null;
  }
  if (selectSyncFailure(state)) {
    return 'failing';
  }
  // After a launch there is no failure until the drive answers, which can take a minute.
  const lastSyncDate = getLocalDate(new Date(configuration.lastSyncedAt ?? 0));
  return lastSyncDate < selectToday(state) ? 'outdated' : null;
}

export const selectCloudCopies = (state: RootState) =>
  listOwnedRecords(state.records, 'cloudCopies', ROOT_OWNER_ID);

/** A cloud copy that Delete all could not remove. */
export const selectUnremovedCloudCopy = (state: RootState) =>
  selectCloudCopies(state).find(cloudCopy => cloudCopy.isRemovalPending) ?? null;

/** Every directory that this device knows to hold sync files, whether sync is on or off. */
export function selectCloudDirectories(state: RootState): SyncDirectory[] {
  const directories = [selectSyncConfiguration(state), ...selectCloudCopies(state)].flatMap(
    record => record?.directory ?? [],
  );
  return uniqBy(directories, directory => directory.handle);
}
