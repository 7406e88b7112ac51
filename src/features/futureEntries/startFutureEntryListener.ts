import { isAnyOf } from '@reduxjs/toolkit';
import { isEqual } from 'es-toolkit/predicate';

import { selectExpectedClockError } from './futureEntrySelectors';
import { databaseLoaded, transactionCommitted } from '../../store/recordsSlice';
import { dateChanged } from '../../store/runtimeSlice';
import type { StartListening } from '../../store/types';
import { logError } from '../errorLog/errorLogThunks';
import { selectDatabaseStatus } from '../runtime/runtimeSelectors';
import { selectDeviceSettings } from '../settings/settingsSelectors';
import { updateDeviceSettings } from '../settings/settingsThunks';

/**
 * Records the entries dated after today and when they appeared, so that their stock is counted down.
 * The record stays on this device, because it may be this device's clock that is behind.
 */
export function startFutureEntryListener(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(databaseLoaded, dateChanged, transactionCommitted),
    effect: async (_action, { dispatch, getState }) => {
      const state = getState();
      const clockError = selectExpectedClockError(state);
      const isOutdated = !isEqual(clockError, selectDeviceSettings(state).clockError);
      if (isOutdated && selectDatabaseStatus(state) === 'ready') {
        // After a failure the next transaction or launch tries again.
        await dispatch(updateDeviceSettings({ clockError })).catch(error =>
          dispatch(logError('recordFutureEntries', error)),
        );
      }
    },
  });
}
