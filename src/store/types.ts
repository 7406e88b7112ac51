import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';

import type { rootReducer } from './rootReducer';
import type { Services } from '../services/Services';
import type { Database } from '../storage/Database';
import { type ErrorLog } from '../storage/ErrorLog';
import type { SyncCoordinator } from '../storage/sync/SyncCoordinator';

/** The extra argument of every thunk and listener. */
export type Dependencies = Services & {
  database: Database;
  errorLog: ErrorLog;
  syncCoordinator: SyncCoordinator;
};

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, Dependencies, UnknownAction>;
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  Dependencies,
  UnknownAction
>;
export type StartListening = TypedStartListening<RootState, AppDispatch, Dependencies>;
