import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '../theme/useTheme';

const RING_RADIUS = 42;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const DAY_OPACITIES = [1, 1, 1, 1, 1, 0.35, 0.35];
const DAY_ARC_LENGTH = 23;

type BrandMarkProps = { size: number };

/** A capsule inside a ring of seven days, five of them left. It is drawn for the brand gradient. */
export function BrandMark({ size }: BrandMarkProps) {
  const color = useTheme().colors.onBrand;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100" fill="none">
        {DAY_OPACITIES.map((opacity, index) => (
          <Circle
            key={index}
            cx={50}
            cy={50}
            r={RING_RADIUS}
            stroke={color}
            strokeWidth={9}
            strokeLinecap="round"
            strokeOpacity={opacity}
            strokeDasharray={[DAY_ARC_LENGTH, RING_LENGTH]}
            transform={`rotate(${-80 + (index * 360) / DAY_OPACITIES.length} 50 50)`}
          />
        ))}
        <G transform="rotate(-45 50 50)">
          <Rect x={27} y={39} width={46} height={22} rx={11} stroke={color} strokeWidth={5} />
          <Path d="M50 39H38a11 11 0 0 0 0 22h12z" fill={color} />
        </G>
      </Svg>
    </View>
  );
}
