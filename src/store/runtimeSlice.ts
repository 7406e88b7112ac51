import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { databaseLoaded } from './recordsSlice';
import { type CalendarDate, fromEpochDay } from '../domain/calendar/calendarDate';
import type { LifecycleState } from '../services/LifecycleService';
import type { DatabaseOpenFailure } from '../storage/DatabaseOpenError';

export type DatabaseStatus = 'loading' | 'ready' | DatabaseOpenFailure;

type RuntimeState = {
  databaseStatus: DatabaseStatus;
  /** Delete all has run since the database last opened. */
  isDatabaseDeleted: boolean;
  today: CalendarDate;
  lifecycleState: LifecycleState;
};

const initialState: RuntimeState = {
  databaseStatus: 'loading',
  isDatabaseDeleted: false,
  // Start-up sets the date before any record is loaded.
  today: fromEpochDay(0),
  lifecycleState: 'active',
};

export const runtimeSlice = createSlice({
  name: 'runtime',
  initialState,
  reducers: {
    databaseDeletionStarted(state) {
      state.databaseStatus = 'loading';
      state.isDatabaseDeleted = true;
    },
    databaseLoadStarted(state) {
      state.databaseStatus = 'loading';
    },
    databaseLoadFailed(state, action: PayloadAction<DatabaseOpenFailure>) {
      state.databaseStatus = action.payload;
    },
    dateChanged(state, action: PayloadAction<CalendarDate>) {
      state.today = action.payload;
    },
    lifecycleStateChanged(state, action: PayloadAction<LifecycleState>) {
      state.lifecycleState = action.payload;
    },
  },
  extraReducers: builder => {
    builder.addCase(databaseLoaded, state => {
      state.databaseStatus = 'ready';
      state.isDatabaseDeleted = false;
    });
  },
});

export const {
  databaseDeletionStarted,
  databaseLoadStarted,
  databaseLoadFailed,
  dateChanged,
  lifecycleStateChanged,
} = runtimeSlice.actions;

export const timeZoneChanged = createAction('runtime/timeZoneChanged');
