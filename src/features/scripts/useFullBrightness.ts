import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useServices } from '../../services/useServices';
import { useAppSelector } from '../../store/hooks';
import { selectIsLocked } from '../lock/lockSelectors';
import { selectIsAppActive } from '../session/sessionSelectors';

/** Maximizes the brightness while the calling screen is visible. Returns whether that succeeded. */
export function useFullBrightness(): boolean {
  const { brightness } = useServices();
  const isFocused = useIsFocused();
  const isAppVisible = useAppSelector(state => selectIsAppActive(state) && !selectIsLocked(state));
  const [isMaximized, setIsMaximized] = useState(false);

  useEffect(() => {
    if (!isFocused || !isAppVisible) {
      return;
    }
    // A code still scans at normal brightness, so a failure only hides the caption.
    const markNotMaximized = () => setIsMaximized(false);
    brightness.maximizeBrightness().then(() => setIsMaximized(true), markNotMaximized);
    return () => {
      brightness.restoreBrightness().catch(markNotMaximized);
    };
  }, [brightness, isAppVisible, isFocused]);

  return isMaximized;
}
