import { useContext, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { IsContentHiddenContext } from './IsContentHiddenContext';

/** Has the screen reader speak `message` when it changes. iOS has no live regions. */
export function useAnnouncement(message: string | undefined): void {
  const isContentHidden = useContext(IsContentHiddenContext);
  useEffect(() => {
    if (message && !isContentHidden) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [isContentHidden, message]);
}
