import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { databaseLoaded } from './recordsSlice';
import type { SyncProblem } from '../domain/sync/SyncError';

/** `fileName` is set when the problem concerns one file of another device. */
export type SyncFailure = { problem: SyncProblem; fileName?: string };

type SyncState = { isSyncing: boolean; failure: SyncFailure | null };

const initialState: SyncState = { isSyncing: false, failure: null };

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncStarted(state) {
      state.isSyncing = true;
    },
    syncFinished(state, action: PayloadAction<SyncFailure | null>) {
      state.isSyncing = false;
      state.failure = action.payload;
    },
  },
  extraReducers: builder => {
    builder.addCase(databaseLoaded, () => initialState);
  },
});

export const { syncStarted, syncFinished } = syncSlice.actions;
