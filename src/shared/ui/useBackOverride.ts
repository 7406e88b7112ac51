import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useHardwareBack } from './useHardwareBack';

/** While `onBack` is set, Android's back button calls it, and the iOS back swipe is off. */
export function useBackOverride(onBack: (() => void) | undefined): void {
  const navigation = useNavigation();
  const isEnabled = useIsFocused() && onBack !== undefined;
  useHardwareBack(isEnabled, () => onBack?.());

  useEffect(() => {
    if (isEnabled) {
      navigation.setOptions({ gestureEnabled: false });
      return () => navigation.setOptions({ gestureEnabled: true });
    }
  }, [isEnabled, navigation]);
}
