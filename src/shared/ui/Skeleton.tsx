import { useEffect } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radius } from '../theme/scales';
import type { ColorName } from '../theme/themes';
import { useTheme } from '../theme/useTheme';

type SkeletonProps = { height: number; width?: DimensionValue; color?: ColorName };

export function Skeleton({ height, width, color = 'inputBackground' }: SkeletonProps) {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      aria-hidden
      style={[
        { height, width, borderRadius: radius.card, backgroundColor: colors[color] },
        pulseStyle,
      ]}
    />
  );
}
