import { type Backup, getExportDate } from '../../domain/backup/backup';
import { planRestore } from '../../domain/backup/planRestore';
import { planMissingScheduleReport } from '../../domain/damage/planMissingScheduleReport';
import { buildHousehold } from '../../domain/household/household';
import { buildRecordIndex, EMPTY_RECORD_INDEX } from '../../domain/records/recordIndex';
import type { ImportContext, StoredRecord } from '../../domain/records/storedRecord';
import { planImportSettings } from '../../domain/settings/planImportSettings';
import { createId } from '../../storage/createId';
import { databaseLoaded } from '../../store/recordsSlice';
import type { CommitThunk } from '../records/commitChanges';
import { createPrimaryProfile } from '../runtime/createPrimaryProfile';
import { selectToday } from '../runtime/runtimeSelectors';

type PlanRecords = (initialRecords: StoredRecord[], context: ImportContext) => StoredRecord[];

/** Replaces a database that cannot be opened. After a rejection, that database and its key remain. */
function resetDatabase(planRecords: PlanRecords): CommitThunk {
  return async (dispatch, getState, { clock, database, random }) => {
    const version = { updatedAt: clock.getNow().getTime(), deviceId: createId(random) };
    const initialRecords = [createPrimaryProfile()];
    const records = planRecords(initialRecords, { version, today: selectToday(getState()) });
    await database.replaceFileAndKey(version.deviceId, [...initialRecords, ...records]);
    dispatch(databaseLoaded(buildRecordIndex(database.listRecords())));
    return records.map(record => ({ ...record, previousValue: null }));
  };
}

export function recoverFromBackup(backup: Backup): CommitThunk {
  return resetDatabase((initialRecords, context) => [
    ...planRestore(backup.records, initialRecords, context),
    ...planMissingScheduleReport(backup.records, EMPTY_RECORD_INDEX, context.version),
    planImportSettings(buildHousehold(initialRecords), context, {
      exportDate: getExportDate(backup),
    }),
  ]);
}

export function recoverWithEmptyDatabase(): CommitThunk {
  return resetDatabase(() => []);
}
