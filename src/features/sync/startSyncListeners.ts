import type { UnknownAction } from '@reduxjs/toolkit';

import { MERGE_TRANSACTION_NAME, runSync } from './runSync';
import { selectSyncConfiguration } from './syncSelectors';
import { isSyncedTable } from '../../domain/records/tables';
import { databaseLoaded, transactionCommitted } from '../../store/recordsSlice';
import type { StartListening } from '../../store/types';
import { debounceWhileActive, isAppForegrounded } from '../runtime/lifecycleConditions';

export const EDIT_DEBOUNCE_MS = 3_000;

function isLocalEdit(action: UnknownAction): boolean {
  return (
    transactionCommitted.match(action) &&
    action.payload.name !== MERGE_TRANSACTION_NAME &&
    action.payload.changes.some(change => isSyncedTable(change.table))
  );
}

export function startSyncListeners(startListening: StartListening): void {
  startListening({
    predicate: action => databaseLoaded.match(action) || isAppForegrounded(action),
    effect: (_action, { dispatch }) => dispatch(runSync()),
  });

  startListening({
    predicate: (action, state) => isLocalEdit(action) && selectSyncConfiguration(state) !== null,
    effect: async (_action, listenerApi) => {
      await debounceWhileActive(listenerApi, EDIT_DEBOUNCE_MS);
      await listenerApi.dispatch(runSync());
    },
  });
}
