import type { UnknownAction } from '@reduxjs/toolkit';

import { lifecycleStateChanged } from '../../store/runtimeSlice';

export function isAppForegrounded(action: UnknownAction): boolean {
  return lifecycleStateChanged.match(action) && action.payload === 'active';
}
