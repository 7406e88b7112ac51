import { format } from 'date-fns/format';
import { Platform } from 'react-native';

import { type CalendarDate, getLocalDate } from '../../domain/calendar/calendarDate';
import { MAX_DATA_FILE_MEGABYTES } from '../../domain/limits';
import { getSyncProblem, type SyncProblem } from '../../domain/sync/SyncError';
import { formatDate } from '../../shared/format/formatDate';
import { i18n } from '../../shared/i18n/i18n';

const t = i18n.getFixedT(null, 'sync');
const LIMITS = { maxMegabytes: MAX_DATA_FILE_MEGABYTES };

/** Names the drives that let this platform's picker grant a directory, and the devices that they reach. */
export function describeSyncSupport(): { drives: string; devices: string } {
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  return { drives: t(`drives.${platform}`), devices: t(`devices.${platform}`) };
}

/** "Last synced today at 9:05 am" */
export function describeLastSync(lastSyncedAt: number | null, today: CalendarDate): string {
  if (lastSyncedAt === null) {
    return t('status.neverSynced');
  }
  const date = getLocalDate(new Date(lastSyncedAt));
  const time = format(lastSyncedAt, 'h:mm aaa');
  return date === today
    ? t('status.syncedToday', { time })
    : t('status.syncedOnDate', { date: formatDate(date, today), time });
}

export function describeProblem(problem: SyncProblem): { title: string; message: string } {
  return {
    title: t(`problems.${problem}.title`),
    message: t(`problems.${problem}.message`, LIMITS),
  };
}

/** Returns the user's message for a rejected setup or recovery thunk. */
export function describeSetupError(error: unknown): string {
  return t(`setupProblems.${getSyncProblem(error)}`, LIMITS);
}
