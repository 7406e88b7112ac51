import type { RootState } from '../../store/types';
import { selectDeviceSettings } from '../settings/settingsSelectors';

export const selectIsLocked = (state: RootState) =>
  selectDeviceSettings(state).isLockEnabled && !state.lock.isAuthenticated;
