import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';

import { startBillingListeners } from '../features/billing/startBillingListeners';
import { startFutureEntryListener } from '../features/futureEntries/startFutureEntryListener';
import { startLockListeners } from '../features/lock/startLockListeners';
import { startDoseQuestionListener } from '../features/missedDoses/startDoseQuestionListener';
import { startReminderListeners } from '../features/reminders/startReminderListeners';
import { openDatabase } from '../features/runtime/openDatabase';
import { watchLifecycle } from '../features/runtime/watchLifecycle';
import { startSharingListeners } from '../features/sharing/startSharingListeners';
import { startSyncListeners } from '../features/sync/startSyncListeners';
import { startSystemWidgetListeners } from '../features/systemWidgets/startSystemWidgetListeners';
import type { Services } from '../services/Services';
import type { Unsubscribe } from '../services/Unsubscribe';
import { Database } from '../storage/Database';
import { ErrorLog } from '../storage/ErrorLog';
import { SyncCoordinator } from '../storage/sync/SyncCoordinator';
import { rootReducer } from '../store/rootReducer';
import type { AppDispatch, Dependencies, RootState } from '../store/types';

export function createStore(services: Services) {
  const errorLog = new ErrorLog(services);
  const extra: Dependencies = {
    ...services,
    database: new Database(services),
    errorLog,
    syncCoordinator: new SyncCoordinator(),
  };
  const listeners = createListenerMiddleware<RootState, AppDispatch, Dependencies>({
    extra,
    onError: error => errorLog.recordError('listener', error),
  });
  const store = configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      // Both development checks walk every record on every action.
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listeners.middleware),
  });

  /** Starts the background work and opens the database. The result stops the background work. */
  function startApp(): Unsubscribe {
    startBillingListeners(listeners.startListening);
    startSharingListeners(listeners.startListening);
    startFutureEntryListener(listeners.startListening);
    startDoseQuestionListener(listeners.startListening);
    startLockListeners(listeners.startListening);
    startReminderListeners(listeners.startListening);
    startSyncListeners(listeners.startListening);
    startSystemWidgetListeners(listeners.startListening);
    const stopWatchingLifecycle = store.dispatch(watchLifecycle());
    void store.dispatch(openDatabase());
    return () => {
      stopWatchingLifecycle();
      listeners.clearListeners();
    };
  }

  return { store, startApp };
}

export type AppStore = ReturnType<typeof createStore>['store'];
