import { Buffer } from 'buffer';

import { serializeBackup } from '../../domain/backup/serializeBackup';
import { MAX_DATA_FILE_BYTES } from '../../domain/limits';
import { i18n } from '../../shared/i18n/i18n';
import type { AppThunk } from '../../store/types';
import { withTimeout } from '../../utils/withTimeout';
import { logError } from '../errorLog/logError';
import { withFallback } from '../errorLog/withFallback';
import { selectProfiles } from '../profiles/profileSelectors';
import { selectToday } from '../runtime/runtimeSelectors';
import { updateDeviceSettings } from '../settings/settingsThunks';
import { shareFiles } from '../sharing/shareFiles';
import { selectVisit } from '../visit/visitSelectors';
import { createSummaryPdf } from '../visit/visitThunks';

/** The backup was shared in every case. */
type ExportOutcome = 'complete' | 'pdfFailed' | 'tooLargeToRestore';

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

/** A file that never left the device, or that cannot be restored, does not count as a backup. */
function shareBackup(paths: string[], isRestorable: boolean): AppThunk {
  return async (dispatch, getState) => {
    const lastBackupDate = selectToday(getState());
    const isShared = await dispatch(shareFiles(i18n.t('backup:export.shareTitle'), paths));
    if (isShared && isRestorable) {
      await dispatch(updateDeviceSettings({ lastBackupDate }));
    }
  };
}

/** Shares the backup and the GP summaries. It rejects only if the backup cannot be written. */
export function exportAll(): AppThunk<Promise<ExportOutcome>> {
  return async (dispatch, getState, { clock, database, files }) => {
    const json = serializeBackup(database.listRecords(), clock.getNow());
    const fileName = `Daysworth-backup-${selectToday(getState())}.json`;
    const backupPath = await withTimeout(files.writeExportFile(fileName, json));
    const pdfPaths = await dispatch(
      withFallback('createSummaryPdfs', dispatch(createSummaryPdfs()), null),
    );

    const isRestorable = Buffer.byteLength(json) <= MAX_DATA_FILE_BYTES;
    dispatch(shareBackup([backupPath, ...(pdfPaths ?? [])], isRestorable)).catch(error =>
      dispatch(logError('shareBackup', error)),
    );

    if (!isRestorable) {
      return 'tooLargeToRestore';
    }
    return pdfPaths ? 'complete' : 'pdfFailed';
  };
}
