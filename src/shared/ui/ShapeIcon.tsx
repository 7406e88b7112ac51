import type { LucideIcon } from 'lucide-react-native';
import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import type { AvatarShape } from '../../domain/medications/medication';
import type { Hue } from '../../domain/records/fieldSchemas';
import { useTheme } from '../theme/useTheme';

const POINT_COUNT = 120;

/** Traces a circle in a 100 × 100 box whose radius oscillates `lobeCount` times by `amplitude`. */
function buildShapePath(lobeCount: number, amplitude: number, rotation = 0): string {
  const points = Array.from({ length: POINT_COUNT }, (_, index) => {
    const angle = (index / POINT_COUNT) * 2 * Math.PI;
    const radius = 50 - amplitude + amplitude * Math.cos(lobeCount * (angle - rotation));
    return `${(50 + radius * Math.sin(angle)).toFixed(2)} ${(50 - radius * Math.cos(angle)).toFixed(2)}`;
  });
  return `M${points.join('L')}Z`;
}

const SHAPE_PATHS: Record<AvatarShape, string> = {
  diamond: buildShapePath(4, 2.8),
  flower: buildShapePath(10, 1.6),
  hexagon: buildShapePath(6, 1.4),
  squircle: buildShapePath(4, 2.6, Math.PI / 4),
  pentagon: buildShapePath(5, 1.9),
  clover: buildShapePath(7, 2.2),
};

type ShapeIconProps = { icon: LucideIcon; shape: AvatarShape; hue: Hue; size: number };

/** An icon on a soft gradient shape: the avatar of a medication, and the artwork of empty states. */
export function ShapeIcon({ icon: Glyph, shape, hue, size }: ShapeIconProps) {
  const gradientId = useId();
  const colors = useTheme().hues[hue];
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Defs>
          <LinearGradient id={gradientId} x1="0.85" y1="0" x2="0.15" y2="1">
            <Stop offset={0} stopColor={colors.tint} />
            <Stop offset={1} stopColor={colors.shade} />
          </LinearGradient>
        </Defs>
        <Path d={SHAPE_PATHS[shape]} fill={`url(#${gradientId})`} />
      </Svg>
      <View style={styles.glyph}>
        <Glyph color={colors.icon} size={size * 0.44} strokeWidth={1.8} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  glyph: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
