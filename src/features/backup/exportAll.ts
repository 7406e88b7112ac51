import { Buffer } from 'buffer';

import { serializeBackup } from '../../domain/backup/serializeBackup';
import type { CalendarDate } from '../../domain/calendar/calendarDate';
import { MAX_DATA_FILE_BYTES } from '../../domain/limits';
import { i18n } from '../../shared/i18n/i18n';
import type { AppThunk } from '../../store/types';
import { withTimeout } from '../../utils/withTimeout';
import { logError, withFallback } from '../errorLog/errorLogThunks';
import { selectProfiles } from '../profiles/profileSelectors';
import { selectToday } from '../runtime/runtimeSelectors';
import { updateDeviceSettings } from '../settings/settingsThunks';
import { shareFiles } from '../sharing/shareFiles';
import { selectVisit } from '../visit/visitSelectors';
import { createSummaryPdf } from '../visit/visitThunks';

type BackupFile = { path: string; name: string; date: CalendarDate; isRestorable: boolean };

/** The backup was shared in every case. */
export type ExportOutcome = 'complete' | 'pdfFailed' | 'tooLargeToRestore';
export type SaveOutcome = 'saved' | 'cancelled' | 'tooLargeToRestore';

/** Resolves with the path of one PDF for each profile that has a current medication. */
function createSummaryPdfs(): AppThunk<Promise<string[]>> {
  return async (dispatch, getState) => {
    const paths: string[] = [];
    // The platform's PDF renderer takes one document at a time.
    for (const profile of selectProfiles(getState())) {
      if (selectVisit(getState(), profile.id).currentSummaries.length > 0) {
        paths.push(await dispatch(createSummaryPdf(profile)));
      }
    }
    return paths;
  };
}

function writeBackupFile(): AppThunk<Promise<BackupFile>> {
  return async (_dispatch, getState, { clock, database, files }) => {
    const json = serializeBackup(database.listRecords(), clock.getNow());
    const date = selectToday(getState());
    const name = `Daysworth-backup-${date}.json`;
    const path = await withTimeout(files.writeExportFile(name, json));
    return { path, name, date, isRestorable: Buffer.byteLength(json) <= MAX_DATA_FILE_BYTES };
  };
}

/** A file that may not have left the app, or that cannot be restored, does not count as a backup. */
function shareBackup({ path, date, isRestorable }: BackupFile, pdfPaths: string[]): AppThunk {
  return async (dispatch, _getState, { shareSheet }) => {
    const title = i18n.t('backup:export.shareTitle');
    const isShared = await dispatch(shareFiles(title, [path, ...pdfPaths]));
    if (isShared && shareSheet.isDeliveryReported && isRestorable) {
      await dispatch(updateDeviceSettings({ lastBackupDate: date }));
    }
  };
}

/** Shares the backup and the GP summaries. It rejects only if the backup cannot be written. */
export function exportAll(): AppThunk<Promise<ExportOutcome>> {
  return async dispatch => {
    const file = await dispatch(writeBackupFile());
    const pdfPaths = await dispatch(
      withFallback('createSummaryPdfs', dispatch(createSummaryPdfs()), null),
    );

    dispatch(shareBackup(file, pdfPaths ?? [])).catch(error =>
      dispatch(logError('shareBackup', error)),
    );

    if (!file.isRestorable) {
      return 'tooLargeToRestore';
    }
    return pdfPaths ? 'complete' : 'pdfFailed';
  };
}

/** Saves the backup to a location that the user picks. The picker has no timeout. */
export function saveBackup(): AppThunk<Promise<SaveOutcome>> {
  return async (dispatch, _getState, { files }) => {
    const { path, name, date, isRestorable } = await dispatch(writeBackupFile());
    if (!(await files.saveJsonFile(path, name))) {
      return 'cancelled';
    }
    if (!isRestorable) {
      return 'tooLargeToRestore';
    }
    await dispatch(updateDeviceSettings({ lastBackupDate: date }));
    return 'saved';
  };
}
