import { type ReactNode, useEffect } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';

import { selectIsLocked } from '../features/lock/lockSelectors';
import { LockScreen } from '../screens/lock/LockScreen';
import { IsContentHiddenContext } from '../shared/ui/IsContentHiddenContext';
import { useAppSelector } from '../store/hooks';

/** Keeps the keyboard and Android's back button from the hidden screens. The result releases them. */
function blockSystemInput(): () => void {
  Keyboard.dismiss();
  const subscriptions = [
    // The OS restores a field's focus when the app resumes.
    Keyboard.addListener('keyboardDidShow', () => Keyboard.dismiss()),
    BackHandler.addEventListener('hardwareBackPress', () => true),
  ];
  return () => subscriptions.forEach(subscription => subscription.remove());
}

type LockGateProps = { children: ReactNode };

/** Hides `children` behind the lock screen. They stay mounted, so a form in progress survives. */
export function LockGate({ children }: LockGateProps) {
  const isLocked = useAppSelector(selectIsLocked);
  useEffect(() => (isLocked ? blockSystemInput() : undefined), [isLocked]);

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
