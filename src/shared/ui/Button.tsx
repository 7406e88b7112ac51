import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from './AppText';
import { GradientFill } from './GradientFill';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { minHeight, radius, spacing } from '../theme/scales';
import type { ColorName } from '../theme/themes';
import { useIsLargeText } from '../theme/useIsLargeText';
import { createThemedStyles, useTheme } from '../theme/useTheme';

type ButtonVariant = 'primary' | 'secondary' | 'neutral' | 'danger' | 'plain';

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onBrand',
  secondary: 'accent',
  neutral: 'text',
  danger: 'danger',
  plain: 'accent',
};

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  /** Replaces `label` for screen readers, when several buttons share one label. */
  accessibleName?: string;
  isSmall?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  accessibleName,
  isSmall,
  isLoading,
  isDisabled,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const { colors, gradients } = useTheme();
  const isLargeText = useIsLargeText();
  const color = LABEL_COLORS[variant];

  return (
    <PressableScale
      aria-label={accessibleName}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={isLoading ? undefined : () => onPress()}
      style={[styles.button, styles[variant], isSmall && styles.small, style]}
    >
      {variant === 'primary' && <GradientFill colors={gradients.button} direction="horizontal" />}
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isLoading && !isLargeText && (
        <Icon icon={icon} color={color} size={isSmall ? 18 : 20} />
      )}
      <AppText
        variant={isSmall ? 'secondaryStrong' : 'bodyStrong'}
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors, tints }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    minHeight: minHeight.button,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  small: { minHeight: minHeight.touchTarget },
  label: { flexShrink: 1 },
  primary: {},
  secondary: { backgroundColor: tints.accent },
  neutral: { backgroundColor: colors.controlTrack },
  danger: { backgroundColor: tints.danger },
  plain: {},
}));
