import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useServices } from '../../services/useServices';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { logError } from '../errorLog/errorLogThunks';
import { selectIsLocked } from '../lock/lockSelectors';
import { selectIsAppActive } from '../runtime/runtimeSelectors';

/** Maximizes the brightness while `isEnabled` and the calling screen is visible. Returns whether it is. */
export function useFullBrightness(isEnabled: boolean): boolean {
  const { brightness } = useServices();
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const isAppVisible = useAppSelector(state => selectIsAppActive(state) && !selectIsLocked(state));
  const [isMaximized, setIsMaximized] = useState(false);

  useEffect(() => {
    if (!isEnabled || !isFocused || !isAppVisible) {
      return;
    }
    // A code still scans at normal brightness, so a failure only hides the caption.
    function markNotMaximized(error: unknown) {
      dispatch(logError('setBrightness', error));
      setIsMaximized(false);
    }
    brightness.maximizeBrightness().then(() => setIsMaximized(true), markNotMaximized);
    return () => {
      brightness.restoreBrightness().catch(markNotMaximized);
    };
  }, [brightness, dispatch, isAppVisible, isEnabled, isFocused]);

  return isMaximized;
}
