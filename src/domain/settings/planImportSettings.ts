import { DEFAULT_DEVICE_SETTINGS } from './settings';
import { getFirstUseDate } from '../backup/isBackupOverdue';
import { type CalendarDate, getEarlierDate, getLaterDate } from '../calendar/calendarDate';
import type { Household } from '../household/household';
import { putRecord } from '../records/recordChange';
import { listAllRecords } from '../records/recordIndex';
import { createStoredRecord, type ImportContext, type StoredRecord } from '../records/storedRecord';
import { getRecordKey } from '../records/tables';

type ImportDetails = {
  /** Only for a restored backup that holds this household's own data. */
  exportDate?: CalendarDate;
  /** The new id of each local profile, if a join moved them. */
  profileIds?: ReadonlyMap<string, string>;
};

/** Returns the device settings after a restore or a join, given the `local` household before it. */
export function planImportSettings(
  local: Household,
  { version, today }: ImportContext,
  { exportDate, profileIds }: ImportDetails = {},
): StoredRecord {
  const [settings = DEFAULT_DEVICE_SETTINGS] = listAllRecords(local.index, 'deviceSettings');
  const medications = listAllRecords(local.index, 'medications');
  const { activeProfileId, lastBackupDate } = settings;
  const backupDate = exportDate && getEarlierDate(exportDate, today);
  const change = putRecord('deviceSettings', {
    ...settings,
    activeProfileId: profileIds?.get(activeProfileId) ?? activeProfileId,
    shouldOfferLock:
      settings.shouldOfferLock || (medications.length === 0 && !settings.isLockEnabled),
    firstUseDate: getFirstUseDate(settings, medications) ?? today,
    lastBackupDate: backupDate
      ? getLaterDate(backupDate, lastBackupDate ?? backupDate)
      : lastBackupDate,
  });
  return createStoredRecord(change, version, local.recordsByKey.get(getRecordKey(change)));
}
