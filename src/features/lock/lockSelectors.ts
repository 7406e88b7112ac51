import type { RootState } from '../../store/types';
import { selectDatabaseStatus } from '../runtime/runtimeSelectors';
import { selectDeviceSettings } from '../settings/settingsSelectors';

export const selectIsLockEnabled = (state: RootState) => selectDeviceSettings(state).isLockEnabled;

/** Also true in the background, because the OS shows the last frame before the app can resume. */
export const selectIsLocked = (state: RootState) =>
  selectIsLockEnabled(state) && (!state.lock.isAuthenticated || state.lock.backgroundedAt !== null);

export const selectUnlockStatus = (state: RootState) => state.lock.unlockStatus;
export const selectAuthenticationMethod = (state: RootState) => state.lock.authenticationMethod;

/** The system prompt opens by itself once per launch or return; after that the user asks for it. */
export const selectShouldPromptUnlock = (state: RootState) =>
  selectDatabaseStatus(state) === 'ready' &&
  selectIsLocked(state) &&
  state.lock.backgroundedAt === null &&
  selectUnlockStatus(state) === 'idle';
