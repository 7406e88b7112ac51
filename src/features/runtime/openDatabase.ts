import { createPrimaryProfile } from './createPrimaryProfile';
import { refreshToday } from './watchLifecycle';
import { isDiskFullError } from '../../domain/errors/errorCauses';
import { buildRecordIndex } from '../../domain/records/recordIndex';
import type { StoredRecord } from '../../domain/records/storedRecord';
import { DatabaseOpenError, type DatabaseOpenFailure } from '../../storage/DatabaseOpenError';
import { databaseLoaded } from '../../store/recordsSlice';
import { databaseLoadFailed, databaseLoadStarted } from '../../store/runtimeSlice';
import type { AppThunk } from '../../store/types';
import { withTimeout } from '../../utils/withTimeout';
import { reportDamage } from '../damage/reportDamage';
import { logError } from '../errorLog/errorLogThunks';

function getOpenFailure(error: unknown): DatabaseOpenFailure {
  if (isDiskFullError(error)) {
    return 'diskFull';
  }
  return error instanceof DatabaseOpenError ? error.failure : 'storageUnavailable';
}

/**
 * Loads the database into the store, first adding those of `initialRecords` that it lacks. A failure
 * sets `databaseStatus` instead of rejecting.
 */
export function openDatabase(initialRecords: readonly StoredRecord[] = []): AppThunk {
  return async (dispatch, _getState, { database }) => {
    dispatch(refreshToday());
    dispatch(databaseLoadStarted());
    try {
      await database.loadRecords();
      await dispatch(reportDamage());
      const missingRecords = [createPrimaryProfile(), ...initialRecords].filter(
        record => !database.findRecord(record),
      );
      if (missingRecords.length > 0) {
        await withTimeout(database.writeRecords(missingRecords));
      }
      dispatch(databaseLoaded(buildRecordIndex(database.listRecords())));
    } catch (error) {
      dispatch(logError('openDatabase', error));
      dispatch(databaseLoadFailed(getOpenFailure(error)));
    }
  };
}
