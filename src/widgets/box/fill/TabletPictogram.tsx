import Svg, { Path } from 'react-native-svg';

import { ONE_UNIT, type Quantity } from '../../../domain/quantity/quantity';
import { useTheme } from '../../../shared/theme/useTheme';

const TABLET_SIZE = 20;
const TABLET_OFFSET = 12;
const MAX_TABLET_COUNT = 3;

/** A quarter, half, three quarters and whole of a disc in a 20 × 20 box, keyed by quantity. */
const TABLET_PATHS: Record<Quantity, string> = {
  250: 'M10 10V1A9 9 0 0 1 19 10Z',
  500: 'M10 1A9 9 0 0 1 10 19Z',
  750: 'M10 10V1A9 9 0 1 1 1 10Z',
  1000: 'M10 1A9 9 0 0 1 10 19A9 9 0 0 1 10 1Z',
};

type TabletPictogramProps = { quantity: Quantity };

/** Draws `quantity` exactly, or nothing if it is too large or not a multiple of a quarter. */
export function TabletPictogram({ quantity }: TabletPictogramProps) {
  const { colors, tints } = useTheme();
  if (quantity > MAX_TABLET_COUNT * ONE_UNIT || quantity % (ONE_UNIT / 4) !== 0) {
    return null;
  }
  const tabletCount = Math.ceil(quantity / ONE_UNIT);
  return (
    <Svg width={TABLET_SIZE + (tabletCount - 1) * TABLET_OFFSET} height={TABLET_SIZE}>
      {Array.from({ length: tabletCount }, (_, index) => (
        <Path
          key={index}
          d={TABLET_PATHS[Math.min(ONE_UNIT, quantity - index * ONE_UNIT)]}
          transform={`translate(${index * TABLET_OFFSET} 0)`}
          fill={colors.success}
          stroke={tints.success}
          strokeWidth={1.5}
        />
      ))}
    </Svg>
  );
}
