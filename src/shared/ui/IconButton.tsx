import type { LucideIcon } from 'lucide-react-native';

import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { minHeight, radius } from '../theme/scales';
import type { ColorName } from '../theme/themes';
import { createThemedStyles } from '../theme/useTheme';

type IconButtonVariant = 'plain' | 'surface' | 'accent' | 'onBrand';

const ICON_COLORS: Record<IconButtonVariant, ColorName> = {
  plain: 'text',
  surface: 'textSecondary',
  accent: 'accent',
  onBrand: 'onBrand',
};

type IconButtonProps = {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  isDisabled?: boolean;
  /** Accepts quick repeated taps, as a stepper does. */
  isRepeatable?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  isDisabled,
  isRepeatable,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <PressableScale
      aria-label={label}
      disabled={isDisabled}
      isRepeatable={isRepeatable}
      onPress={() => onPress()}
      style={[styles.button, styles[variant]]}
    >
      <Icon icon={icon} color={ICON_COLORS[variant]} />
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors, tints }) => ({
  button: {
    width: minHeight.touchTarget,
    height: minHeight.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  plain: {},
  surface: { backgroundColor: colors.surface },
  accent: { backgroundColor: tints.accent },
  onBrand: { backgroundColor: colors.brandTile },
}));
