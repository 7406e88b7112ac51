import { listOwnedRecords, ROOT_OWNER_ID } from '../../domain/records/recordIndex';
import type { RootState } from '../../store/types';

/** Null while sync is off. */
export const selectSyncConfiguration = (state: RootState) =>
  listOwnedRecords(state.records, 'syncConfigurations', ROOT_OWNER_ID)[0] ?? null;

export const selectIsSyncing = (state: RootState) => state.sync.isSyncing;
export const selectSyncFailure = (state: RootState) => state.sync.failure;
