import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';

import type { AppliedChange } from '../domain/records/recordChange';
import { applyChanges, EMPTY_RECORD_INDEX, type RecordIndex } from '../domain/records/recordIndex';

export type Transaction = {
  /** What happened, such as `pickupRecorded`. */
  name: string;
  changes: AppliedChange[];
};

/** Mirrors the database. Both actions are dispatched only after SQLite has committed. */
export const recordsSlice = createSlice({
  name: 'records',
  initialState: EMPTY_RECORD_INDEX,
  reducers: {
    databaseLoaded: (_index, action: PayloadAction<RecordIndex>) => action.payload,
    transactionCommitted: (index, action: PayloadAction<Transaction>) =>
      applyChanges(original(index), action.payload.changes),
  },
});

export const { databaseLoaded, transactionCommitted } = recordsSlice.actions;
