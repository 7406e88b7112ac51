import { createPlaceholders } from '../../domain/damage/createPlaceholders';
import { planDamageReport } from '../../domain/damage/planDamageReport';
import { putRecord, type RecordChange } from '../../domain/records/recordChange';
import { DEFAULT_VERSION } from '../../domain/records/recordVersion';
import { createStoredRecord, type StoredRecord } from '../../domain/records/storedRecord';
import { isOwnerTable } from '../../domain/records/tables';
import { i18n } from '../../shared/i18n/i18n';
import type { AppThunk } from '../../store/types';
import { logError } from '../errorLog/errorLogThunks';
import { createPrimaryProfile } from '../runtime/createPrimaryProfile';

/** Makes the next sync read every file again, because one of them may hold the damaged record. */
function planFullSync(records: readonly StoredRecord[]): RecordChange[] {
  return records.flatMap(({ table, value }) =>
    table === 'syncConfigurations' && value
      ? putRecord(table, { ...value, mergedChunkIds: [], uploadedFingerprint: null })
      : [],
  );
}

/** Adds placeholders, and a report on each newly damaged row, to a database that was just loaded. */
export function reportDamage(): AppThunk {
  return async (dispatch, _getState, { database }) => {
    const damagedRecords = database.listDamagedRecords();
    if (damagedRecords.length === 0) {
      return;
    }
    database.cacheRecords([createPrimaryProfile()].filter(record => !database.findRecord(record)));
    const names = i18n.t('damage:placeholderNames', { returnObjects: true });
    database.cacheRecords(createPlaceholders(damagedRecords, database.listRecords(), names));

    const records = database.listRecords();
    const owners = records.filter(record => isOwnerTable(record.table));
    const newReports = damagedRecords
      .map(damaged => planDamageReport(damaged, owners, database.getDeviceId()))
      .filter(report => !database.findRecord(report));
    if (newReports.length === 0) {
      return;
    }
    dispatch(logError('openDatabase', { name: 'DamagedRow', code: damagedRecords.at(-1)?.table }));
    const newRecords = [...newReports, ...planFullSync(records)].map(change =>
      createStoredRecord(change, DEFAULT_VERSION, database.findRecord(change)),
    );
    // The data must open on a full disk too. The next launch then reports the same rows again.
    database.cacheRecords(newRecords);
    await database
      .runExclusively(() => database.writeRecords(newRecords))
      .catch(error => dispatch(logError('reportDamage', error)));
  };
}
