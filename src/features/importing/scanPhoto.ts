import type { Scan } from '../../domain/importing/scan';
import type { ViewfinderHandle } from '../../services/CameraService';
import { i18n } from '../../shared/i18n/i18n';
import { toastShown } from '../../store/toastSlice';
import type { AppThunk } from '../../store/types';
import { withTimeout } from '../../utils/withTimeout';
import { logError } from '../errorLog/errorLogThunks';

/** Takes a photo, reads it on the device and deletes it. */
export function scanPhoto(viewfinder: ViewfinderHandle): AppThunk<Promise<Scan>> {
  return (dispatch, _getState, { files, recognition }) => {
    async function recognizeAndDeletePhoto(photoPath: string): Promise<Scan> {
      try {
        return await withTimeout(recognition.recognizePhoto(photoPath));
      } finally {
        withTimeout(files.deleteFile(photoPath)).catch(error => {
          dispatch(logError('deletePhoto', error));
          dispatch(toastShown({ message: i18n.t('importing:camera.deleteFailed'), isError: true }));
        });
      }
    }

    // The promise chain continues after the timeout, so a photo that arrives late is still deleted.
    return withTimeout(viewfinder.capturePhoto().then(recognizeAndDeletePhoto));
  };
}
