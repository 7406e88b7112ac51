import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { minHeight, radius, spacing } from '../theme/scales';
import { useIsLargeText } from '../theme/useIsLargeText';
import { createThemedStyles } from '../theme/useTheme';

export type InlineButtonProps = {
  label: string;
  onPress: () => void;
  variant?: 'tinted' | 'plain';
  icon?: LucideIcon;
  /** Replaces `label` for screen readers. It must start with `label`, for voice control. */
  accessibleName?: string;
  isDisabled?: boolean;
};

/** A button for a dense row. The pill is shorter than its touch target. */
export function InlineButton({
  label,
  onPress,
  variant = 'tinted',
  icon,
  accessibleName,
  isDisabled,
}: InlineButtonProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <PressableScale
      aria-label={accessibleName}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.pill, styles[variant]]}>
        {icon && !isLargeText && <Icon icon={icon} color="accent" size={16} />}
        <AppText variant="secondaryStrong" color="accent" align="center" style={styles.label}>
          {label}
        </AppText>
      </View>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ tints }) => ({
  target: {
    justifyContent: 'center',
    minWidth: minHeight.touchTarget,
    maxWidth: '100%',
    minHeight: minHeight.touchTarget,
    paddingVertical: spacing.xs,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 36,
    paddingVertical: 3,
    borderRadius: radius.card,
  },
  tinted: { paddingHorizontal: spacing.md, backgroundColor: tints.accent },
  plain: { paddingRight: spacing.xs },
  label: { flexShrink: 1 },
}));
