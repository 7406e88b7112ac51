import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CameraPermission } from '../../services/CameraService';
import { useServices } from '../../services/useServices';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { toastShown } from '../../store/toastSlice';
import { withTimeout } from '../../utils/withTimeout';
import { logError, withFallback } from '../errorLog/errorLogThunks';
import { selectIsAppActive } from '../runtime/runtimeSelectors';

type CameraAccess = CameraPermission | 'checking' | 'unavailable';

/** Tracks the camera permission, which the user may change in the system settings at any time. */
export function useCameraAccess() {
  const { t } = useTranslation('importing');
  const { camera, linking } = useServices();
  const dispatch = useAppDispatch();
  const isAppActive = useAppSelector(selectIsAppActive);
  const [access, setAccess] = useState<CameraAccess>('checking');

  useEffect(() => {
    if (isAppActive) {
      void dispatch(
        withFallback('getCameraPermission', withTimeout(camera.getPermission()), 'unavailable'),
      ).then(setAccess);
    }
  }, [camera, dispatch, isAppActive]);

  function markUnavailable(error?: unknown) {
    if (error) {
      dispatch(logError('startCamera', error));
    }
    setAccess('unavailable');
  }

  function requestAccess() {
    if (access === 'denied') {
      withTimeout(linking.openAppSettings()).catch(error => {
        dispatch(logError('openAppSettings', error));
        dispatch(toastShown({ message: t('camera.settingsFailed'), isError: true }));
      });
    } else {
      camera.requestPermission().then(setAccess, markUnavailable);
    }
  }

  return { access, requestAccess, markUnavailable };
}
