import { type Backup, getExportDate } from './backup';
import type { CalendarDate } from '../calendar/calendarDate';
import { sumBy } from '../collections';
import type { Profile } from '../profiles/profile';
import {
  buildRecordIndex,
  listAllRecords,
  listOwnedRecords,
  type RecordIndex,
} from '../records/recordIndex';

type ProfileContents = { profile: Profile; medicationCount: number; scriptCount: number };

export type BackupSummary = {
  exportDate: CalendarDate;
  /** In creation order. */
  profiles: ProfileContents[];
  /** The medications that the backup has and the device lacks. */
  missingMedicationCount: number;
};

function countProfileContents(index: RecordIndex, profile: Profile): ProfileContents {
  const medications = listOwnedRecords(index, 'medications', profile.id);
  return {
    profile,
    medicationCount: medications.length,
    scriptCount: sumBy(medications, ({ id }) => listOwnedRecords(index, 'scripts', id).length),
  };
}

/** Returns what the user sees before confirming a restore. */
export function summarizeBackup(backup: Backup, localIndex: RecordIndex): BackupSummary {
  const backupIndex = buildRecordIndex(backup.records);
  const localIds = new Set(listAllRecords(localIndex, 'medications').map(({ id }) => id));
  return {
    exportDate: getExportDate(backup),
    profiles: listAllRecords(backupIndex, 'profiles')
      .sort((left, right) => left.createdAt - right.createdAt)
      .map(profile => countProfileContents(backupIndex, profile)),
    missingMedicationCount: listAllRecords(backupIndex, 'medications').filter(
      ({ id }) => !localIds.has(id),
    ).length,
  };
}
