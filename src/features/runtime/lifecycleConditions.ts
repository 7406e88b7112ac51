import type { ListenerEffectAPI, UnknownAction } from '@reduxjs/toolkit';

import { selectIsAppActive } from './runtimeSelectors';
import { lifecycleStateChanged } from '../../store/runtimeSlice';
import type { AppDispatch, RootState } from '../../store/types';

export function isAppForegrounded(action: UnknownAction): boolean {
  return lifecycleStateChanged.match(action) && action.payload === 'active';
}

/** Cancels the listener's earlier runs and waits `delayMs`, but not in the background, where timers stop. */
export async function debounceWhileActive(
  { cancelActiveListeners, condition, getState }: ListenerEffectAPI<RootState, AppDispatch>,
  delayMs: number,
): Promise<void> {
  cancelActiveListeners();
  if (selectIsAppActive(getState())) {
    await condition((_action, state) => !selectIsAppActive(state), delayMs);
  }
}
