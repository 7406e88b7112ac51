import type { LucideIcon } from 'lucide-react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { minHeight, radius, spacing } from '../theme/scales';
import { createThemedStyles } from '../theme/useTheme';

type ChipProps = {
  role: 'radio' | 'checkbox';
  label: string;
  accessibleName?: string;
  icon?: LucideIcon;
  isSelected: boolean;
  /** Shares out the spare width of its row. */
  isStretched?: boolean;
  /** Has less padding, so that a row holds more short values. */
  isCompact?: boolean;
  onPress: () => void;
};

export function Chip({
  role,
  label,
  accessibleName,
  icon,
  isSelected,
  isStretched,
  isCompact,
  onPress,
}: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'textInverse' : 'text';
  return (
    <PressableScale
      role={role}
      aria-label={accessibleName}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[
        styles.chip,
        isSelected && styles.selected,
        isStretched && styles.stretched,
        isCompact && styles.compact,
      ]}
    >
      {icon && <Icon icon={icon} color={color} size={18} />}
      <AppText variant="secondaryStrong" color={color} style={styles.label}>
        {label}
      </AppText>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    minWidth: minHeight.touchTarget,
    minHeight: minHeight.touchTarget,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: colors.inputBackground,
  },
  stretched: { flexGrow: 1 },
  compact: { paddingHorizontal: spacing.sm },
  selected: { backgroundColor: colors.accent },
  label: { flexShrink: 1 },
}));
