import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { type ClockReading, isWithinGracePeriod } from '../domain/lock/isWithinGracePeriod';
import type { AuthenticationMethod } from '../services/BiometricsService';

type UnlockFailure = 'cancelled' | 'failed';

type LockState = {
  isAuthenticated: boolean;
  /** Null while the app is in the foreground. */
  backgroundedAt: ClockReading | null;
  unlockStatus: 'idle' | 'pending' | UnlockFailure;
  /** Null until the device has reported it. */
  authenticationMethod: AuthenticationMethod | null;
};

const initialState: LockState = {
  isAuthenticated: false,
  backgroundedAt: null,
  unlockStatus: 'idle',
  authenticationMethod: null,
};

export const lockSlice = createSlice({
  name: 'lock',
  initialState,
  reducers: {
    authenticationMethodDetected(state, action: PayloadAction<AuthenticationMethod | null>) {
      state.authenticationMethod = action.payload;
    },
    unlockStarted(state) {
      state.unlockStatus = 'pending';
    },
    unlockFailed(state, action: PayloadAction<UnlockFailure>) {
      state.unlockStatus = action.payload;
    },
    userAuthenticated(state) {
      state.isAuthenticated = true;
      state.unlockStatus = 'idle';
    },
    appBackgrounded(state, action: PayloadAction<ClockReading>) {
      state.backgroundedAt ??= action.payload;
      // Android's passcode screen can background the app. Cancelling it must not open another.
      if (state.unlockStatus !== 'pending') {
        state.unlockStatus = 'idle';
      }
    },
    appResumed(state, action: PayloadAction<ClockReading>) {
      if (state.backgroundedAt && !isWithinGracePeriod(state.backgroundedAt, action.payload)) {
        state.isAuthenticated = false;
      }
      state.backgroundedAt = null;
    },
  },
});

export const {
  authenticationMethodDetected,
  unlockStarted,
  unlockFailed,
  userAuthenticated,
  appBackgrounded,
  appResumed,
} = lockSlice.actions;
