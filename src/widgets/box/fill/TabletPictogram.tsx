import Svg, { Path } from 'react-native-svg';

import { ONE_UNIT, type Quantity } from '../../../domain/quantity/quantity';
import { useTheme } from '../../../shared/theme/useTheme';

const TABLET_SIZE = 16;
const TABLET_OFFSET = 10;
const MAX_TABLET_COUNT = 3;

/** A quarter, half, three quarters and whole of a disc in a 16 × 16 box, keyed by quantity. */
const TABLET_PATHS: Record<Quantity, string> = {
  250: 'M8 8V1A7 7 0 0 1 15 8Z',
  500: 'M8 1A7 7 0 0 1 8 15Z',
  750: 'M8 8V1A7 7 0 1 1 1 8Z',
  1000: 'M8 1A7 7 0 0 1 8 15A7 7 0 0 1 8 1Z',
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
