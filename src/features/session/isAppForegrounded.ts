import type { UnknownAction } from '@reduxjs/toolkit';

import { lifecycleStateChanged } from '../../store/sessionSlice';

export function isAppForegrounded(action: UnknownAction): boolean {
  return lifecycleStateChanged.match(action) && action.payload === 'active';
}
