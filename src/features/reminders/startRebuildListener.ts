import { isAnyOf, type UnknownAction } from '@reduxjs/toolkit';

import type { AppliedChange } from '../../domain/records/recordChange';
import { isSyncedTable } from '../../domain/records/tables';
import { databaseLoaded, transactionCommitted } from '../../store/recordsSlice';
import { dateChanged, timeZoneChanged } from '../../store/runtimeSlice';
import type { AppThunk, StartListening } from '../../store/types';
import { createTaskQueue } from '../../utils/createTaskQueue';
import { debounceWhileActive, isAppForegrounded } from '../runtime/lifecycleConditions';
import { selectDatabaseStatus } from '../runtime/runtimeSelectors';

/** Longer than a screen transition, so that a rebuild never competes with one. */
export const REBUILD_DEBOUNCE_MS = 500;

/** Excludes `scheduledReminders`, which a rebuild writes itself. */
function isInputChange({ table }: AppliedChange): boolean {
  return isSyncedTable(table) || table === 'deviceSettings';
}

function isRebuildTrigger(action: UnknownAction): boolean {
  return transactionCommitted.match(action)
    ? action.payload.changes.some(isInputChange)
    : isAnyOf(databaseLoaded, dateChanged, timeZoneChanged)(action) || isAppForegrounded(action);
}

/**
 * Synchronises data that the operating system holds with the records. `rebuildThunk` must not
 * reject. Its runs are debounced and never overlap, and a pending one starts as soon as the app
 * leaves the foreground, where timers may stop.
 */
export function startRebuildListener(
  startListening: StartListening,
  rebuildThunk: AppThunk,
  isExtraTrigger: (action: UnknownAction) => boolean = () => false,
): void {
  const enqueueTask = createTaskQueue();
  const rebuildIfReady: AppThunk = async (dispatch, getState) => {
    // A database that failed to open has no records in the store, which must not clear anything.
    if (selectDatabaseStatus(getState()) === 'ready') {
      await dispatch(rebuildThunk);
    }
  };

  startListening({
    predicate: action => isRebuildTrigger(action) || isExtraTrigger(action),
    effect: async (_action, listenerApi) => {
      const { dispatch, extra } = listenerApi;
      await debounceWhileActive(listenerApi, REBUILD_DEBOUNCE_MS);
      await extra.scheduler.runBackgroundTask(() => enqueueTask(() => dispatch(rebuildIfReady)));
    },
  });
}
