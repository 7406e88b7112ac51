import type { LucideIcon } from 'lucide-react-native';
import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import type { AvatarShape } from '../../domain/medications/medication';
import type { HueColors } from '../theme/themes';

const POINT_COUNT = 120;
/** Leaves room for the outline inside the 100 × 100 box. */
const MAX_RADIUS = 49;

/** Traces a circle whose radius oscillates `lobeCount` times by `amplitude`. */
function buildShapePath(lobeCount: number, amplitude: number, rotation = 0): string {
  const points = Array.from({ length: POINT_COUNT }, (_, index) => {
    const angle = (index / POINT_COUNT) * 2 * Math.PI;
    const radius = MAX_RADIUS - amplitude + amplitude * Math.cos(lobeCount * (angle - rotation));
    return `${(50 + radius * Math.sin(angle)).toFixed(2)} ${(50 - radius * Math.cos(angle)).toFixed(2)}`;
  });
  return `M${points.join('L')}Z`;
}

/** The shapes of tablets, and two that are only decorative. */
export type Shape = AvatarShape | 'flower' | 'clover';

const SHAPE_PATHS: Record<Shape, string> = {
  round: buildShapePath(0, 0),
  oval: 'M1 50A49 36 0 1 0 99 50A49 36 0 1 0 1 50Z',
  capsule: 'M31 20H69A30 30 0 0 1 69 80H31A30 30 0 0 1 31 20Z',
  squircle: buildShapePath(4, 2.6, Math.PI / 4),
  triangle: 'M37 14Q50 -6 63 14L95 71Q105 92 82 92H18Q-5 92 5 71Z',
  diamond: buildShapePath(4, 3.4),
  pentagon: buildShapePath(5, 2.2),
  hexagon: buildShapePath(6, 1.7),
  flower: buildShapePath(10, 1.6),
  clover: buildShapePath(7, 2.2),
};

type GradientShapeProps = {
  icon?: LucideIcon;
  shape: Shape;
  colors: HueColors;
  outlineColor?: string;
  size: number;
};

export function GradientShape({
  icon: Glyph,
  shape,
  colors,
  outlineColor,
  size,
}: GradientShapeProps) {
  const gradientId = useId();
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Defs>
          <LinearGradient id={gradientId} x1="0.85" y1="0" x2="0.15" y2="1">
            <Stop offset={0} stopColor={colors.tint} />
            <Stop offset={1} stopColor={colors.shade} />
          </LinearGradient>
        </Defs>
        <Path
          d={SHAPE_PATHS[shape]}
          fill={`url(#${gradientId})`}
          stroke={outlineColor}
          strokeWidth={2}
        />
      </Svg>
      {Glyph && (
        <View style={styles.glyph}>
          <Glyph color={colors.icon} size={size * 0.44} strokeWidth={1.8} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  glyph: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
