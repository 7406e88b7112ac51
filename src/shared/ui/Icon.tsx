import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import type { ColorName } from '../theme/themes';
import { useTheme } from '../theme/useTheme';

type IconProps = { icon: LucideIcon; color?: ColorName; size?: number };

/** Decorative: the control or the text beside it carries the accessible name. */
export function Icon({ icon: Glyph, color = 'text', size = 22 }: IconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={size < 18 ? 2.1 : 1.8} />
    </View>
  );
}
