import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { useDoubleTapGuard } from './useDoubleTapGuard';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESS_SPRING = { duration: 160, dampingRatio: 0.8 };
const DISABLED_OPACITY = 0.45;

type PressableScaleProps = Omit<PressableProps, 'style' | 'children'> & {
  style?: StyleProp<ViewStyle>;
  /** Accepts quick repeated taps, as a stepper does. */
  isRepeatable?: boolean;
  children: ReactNode;
};

/**
 * The base of every control: it shrinks and dims while pressed, and ignores the second tap of a
 * double tap. Reanimated honours Reduce Motion.
 */
export function PressableScale({
  style,
  role = 'button',
  disabled,
  isRepeatable = false,
  onPress,
  ...props
}: PressableScaleProps) {
  const { startTap, acceptTap } = useDoubleTapGuard(isRepeatable);
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: disabled ? DISABLED_OPACITY : 1 - pressProgress.get() * 0.2,
    transform: [{ scale: 1 - pressProgress.get() * 0.025 }],
  }));

  return (
    <AnimatedPressable
      role={role}
      disabled={disabled}
      onPress={onPress && (event => acceptTap() && onPress(event))}
      onPressIn={event => {
        startTap(event);
        pressProgress.set(withSpring(1, PRESS_SPRING));
      }}
      onPressOut={() => pressProgress.set(withSpring(0, PRESS_SPRING))}
      style={[style, pressStyle]}
      {...props}
    />
  );
}
