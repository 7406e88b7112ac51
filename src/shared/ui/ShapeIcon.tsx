import type { LucideIcon } from 'lucide-react-native';

import { GradientShape, type Shape } from './GradientShape';
import type { Hue } from '../../domain/records/fieldSchemas';
import { lightTheme } from '../theme/themes';
import { useTheme } from '../theme/useTheme';

type ShapeIconProps = {
  icon: LucideIcon;
  shape: Shape;
  hue: Hue;
  size: number;
  /** Selects the light hues in both themes, because the dark hues lack contrast on the brand gradient. */
  isOnBrand?: boolean;
};

/** An icon on a soft gradient shape: the artwork of empty states. */
export function ShapeIcon({ hue, isOnBrand, ...shapeProps }: ShapeIconProps) {
  const theme = useTheme();
  const { hues } = isOnBrand ? lightTheme : theme;
  return <GradientShape colors={hues[hue]} {...shapeProps} />;
}
