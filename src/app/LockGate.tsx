import { type ReactNode, useEffect } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';

import { selectIsLocked } from '../features/lock/lockSelectors';
import { LockScreen } from '../screens/lock/LockScreen';
import type { Unsubscribe } from '../services/Unsubscribe';
import { IsContentHiddenContext } from '../shared/ui/IsContentHiddenContext';
import { useHardwareBack } from '../shared/ui/useHardwareBack';
import { useAppSelector } from '../store/hooks';

function suppressKeyboard(): Unsubscribe {
  Keyboard.dismiss();
  // The OS restores a field's focus when the app resumes.
  const subscription = Keyboard.addListener('keyboardDidShow', () => Keyboard.dismiss());
  return () => subscription.remove();
}

type LockGateProps = { children: ReactNode };

/** Hides `children` behind the lock screen. They stay mounted, so a form in progress survives. */
export function LockGate({ children }: LockGateProps) {
  const isLocked = useAppSelector(selectIsLocked);
  useEffect(() => (isLocked ? suppressKeyboard() : undefined), [isLocked]);
  useHardwareBack(isLocked, () => BackHandler.exitApp());

  return (
    <>
      <View
        aria-hidden={isLocked}
        collapsable={false}
        style={[styles.content, isLocked && styles.hiddenContent]}
      >
        <IsContentHiddenContext value={isLocked}>{children}</IsContentHiddenContext>
      </View>
      {isLocked && (
        <View style={StyleSheet.absoluteFill}>
          <LockScreen />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  // `display: 'none'` would discard the native views, and their scroll offsets with them.
  hiddenContent: { opacity: 0, pointerEvents: 'none' },
});
