import { withTimeout } from '../../services/withTimeout';
import { i18n } from '../../shared/i18n/i18n';
import { toastShown } from '../../store/toastSlice';
import type { AppThunk } from '../../store/types';

const PRESENTATION_TIMEOUT_MS = 2000;

/**
 * `sharePromise` settles only when the user closes the sheet, so it has no deadline. This resolves
 * once the sheet has had time to appear, so that a sheet that hangs never leaves a button busy. A
 * rejection is reported whenever it arrives.
 */
export function waitForShareSheet(sharePromise: Promise<void>): AppThunk {
  return async dispatch => {
    sharePromise.catch(() =>
      dispatch(toastShown({ message: i18n.t('errors.shareFailed'), isError: true })),
    );
    await Promise.allSettled([withTimeout(sharePromise, PRESENTATION_TIMEOUT_MS)]);
  };
}
