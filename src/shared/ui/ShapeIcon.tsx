import type { LucideIcon } from 'lucide-react-native';

import { GradientShape, type Shape } from './GradientShape';
import type { Hue } from '../../domain/records/fieldSchemas';
import { HUE_COLORS } from '../theme/themes';

type ShapeIconProps = {
  icon: LucideIcon;
  shape: Shape;
  hue: Hue;
  size: number;
};

/** An icon on a soft gradient shape: the artwork of empty states. */
export function ShapeIcon({ hue, ...shapeProps }: ShapeIconProps) {
  return <GradientShape colors={HUE_COLORS[hue]} {...shapeProps} />;
}
