import { refreshToday } from './watchLifecycle';
import { PRIMARY_PROFILE_ID, type Profile } from '../../domain/profiles/profile';
import { putRecord } from '../../domain/records/recordChange';
import { buildRecordIndex } from '../../domain/records/recordIndex';
import { DEFAULT_VERSION } from '../../domain/records/recordVersion';
import { createStoredRecord } from '../../domain/records/storedRecord';
import { withTimeout } from '../../services/withTimeout';
import { i18n } from '../../shared/i18n/i18n';
import type { Database } from '../../storage/Database';
import { DatabaseOpenError } from '../../storage/DatabaseOpenError';
import { databaseLoaded } from '../../store/recordsSlice';
import { databaseLoadFailed, databaseLoadStarted } from '../../store/sessionSlice';
import type { AppThunk } from '../../store/types';

async function ensurePrimaryProfile(database: Database): Promise<void> {
  if (database.findRecord({ table: 'profiles', id: PRIMARY_PROFILE_ID })) {
    return;
  }
  const profile: Profile = {
    id: PRIMARY_PROFILE_ID,
    name: i18n.t('primaryProfileName'),
    hue: 'violet',
    createdAt: 0,
  };
  // With `DEFAULT_VERSION`, a fresh install never overwrites a synced or restored name.
  await database.writeRecords([
    createStoredRecord(putRecord('profiles', profile), DEFAULT_VERSION),
  ]);
}

/** Loads the database into the store. A failure sets `databaseStatus` instead of rejecting. */
export function openDatabase(): AppThunk {
  return async (dispatch, _getState, { database }) => {
    dispatch(refreshToday());
    dispatch(databaseLoadStarted());
    try {
      await database.loadRecords();
      await withTimeout(ensurePrimaryProfile(database));
      dispatch(databaseLoaded(buildRecordIndex(database.listRecords())));
    } catch (error) {
      dispatch(
        databaseLoadFailed(
          error instanceof DatabaseOpenError ? error.failure : 'storageUnavailable',
        ),
      );
    }
  };
}
