import { i18n } from '../../shared/i18n/i18n';
import { toastShown } from '../../store/toastSlice';
import type { AppThunk } from '../../store/types';
import { logError } from '../errorLog/errorLogThunks';

/**
 * Resolves, once the share sheet closes, with whether the user chose a destination. It never rejects.
 * Callers do not await it, so a sheet that hangs never leaves a button busy.
 */
export function shareFiles(title: string, paths: string[]): AppThunk<Promise<boolean>> {
  return (dispatch, _getState, { shareSheet }) =>
    shareSheet.shareFiles(title, paths).catch(error => {
      dispatch(logError('shareFiles', error));
      dispatch(toastShown({ message: i18n.t('errors.shareFailed'), isError: true }));
      return false;
    });
}
