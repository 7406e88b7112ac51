import { minBy } from 'es-toolkit/array';

import {
  type CalendarDate,
  countDaysBetween,
  getLaterDate,
  getLocalDate,
} from '../calendar/calendarDate';
import type { Medication } from '../medications/medication';
import type { DeviceSettings } from '../settings/settings';

const BACKUP_INTERVAL_DAYS = 90;

/** Returns when this device first held a medication, or null if it has never been known to. */
export function getFirstUseDate(
  { firstUseDate }: DeviceSettings,
  medications: readonly Medication[],
): CalendarDate | null {
  const oldestMedication = minBy(medications, medication => medication.createdAt);
  return firstUseDate ?? (oldestMedication ? getLocalDate(oldestMedication.createdAt) : null);
}

/** Returns true if this device has been in use for 90 days without a backup. */
export function isBackupOverdue(
  settings: DeviceSettings,
  medications: readonly Medication[],
  today: CalendarDate,
): boolean {
  const firstUseDate = getFirstUseDate(settings, medications);
  if (!firstUseDate || medications.length === 0) {
    return false;
  }
  const startDate = getLaterDate(firstUseDate, settings.lastBackupDate ?? firstUseDate);
  return countDaysBetween(startDate, today) >= BACKUP_INTERVAL_DAYS;
}
