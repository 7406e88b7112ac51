import { View } from 'react-native';

import { radius } from '../../shared/theme/scales';
import type { Tone } from '../../shared/theme/themes';
import { createThemedStyles, useTheme } from '../../shared/theme/useTheme';

/** Every bar has the same scale, so that cards compare at a glance. */
const FULL_SCALE_DAYS = 60;

function toPercentage(dayCount: number) {
  return `${Math.min(100, (dayCount / FULL_SCALE_DAYS) * 100)}%` as const;
}

type SupplyBarProps = { daysLeft: number; leadDays: number; tone: Tone };

/** The days left as a bar, with a mark at the level where reordering is due. */
export function SupplyBar({ daysLeft, leadDays, tone }: SupplyBarProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.track}>
      <View
        style={[styles.fill, { width: toPercentage(daysLeft), backgroundColor: colors[tone] }]}
      />
      <View style={[styles.reorderMark, { left: toPercentage(leadDays) }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { borderRadius: radius.pill, backgroundColor: colors.inputBackground },
  fill: { height: 8, borderRadius: radius.pill },
  reorderMark: {
    position: 'absolute',
    top: -3,
    bottom: -3,
    width: 6,
    marginLeft: -3,
    borderLeftWidth: 2,
    borderRightWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.textSecondary,
  },
}));
