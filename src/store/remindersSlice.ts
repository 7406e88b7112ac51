import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ReminderPermission } from '../services/ReminderService';

type RemindersState = {
  /** Null until the operating system has reported it. */
  permission: ReminderPermission | null;
  canScheduleExactAlarms: boolean;
  hasSchedulingFailed: boolean;
};

type ReminderAccess = Pick<RemindersState, 'permission' | 'canScheduleExactAlarms'>;

const initialState: RemindersState = {
  permission: null,
  canScheduleExactAlarms: true,
  hasSchedulingFailed: false,
};

export const remindersSlice = createSlice({
  name: 'reminders',
  initialState,
  reducers: {
    reminderAccessChecked: (state, action: PayloadAction<ReminderAccess>) => ({
      ...state,
      ...action.payload,
    }),
    reminderPermissionAnswered(state, action: PayloadAction<ReminderPermission>) {
      state.permission = action.payload;
    },
    remindersScheduled(state) {
      state.hasSchedulingFailed = false;
    },
    reminderSchedulingFailed(state) {
      state.hasSchedulingFailed = true;
    },
    reminderSchedulingRetried(state) {
      state.hasSchedulingFailed = false;
    },
  },
});

export const {
  reminderAccessChecked,
  reminderPermissionAnswered,
  remindersScheduled,
  reminderSchedulingFailed,
  reminderSchedulingRetried,
} = remindersSlice.actions;
