import { StyleSheet, View } from 'react-native';

import { spacing } from '../../shared/theme/scales';
import { AppText } from '../../shared/ui/AppText';
import type { BadgeProps } from '../../shared/ui/Badge';
import { Icon } from '../../shared/ui/Icon';

const ICON_SIZE = 16;
export const STATUS_ICON_COLUMN_WIDTH = ICON_SIZE + spacing.xs;

/** A badge without its tint, for a dense row. */
export function StatusLine({ label, icon, tone }: BadgeProps) {
  return (
    <View style={styles.line}>
      <Icon icon={icon} color={tone} size={ICON_SIZE} />
      <AppText variant="secondaryStrong" color={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '100%' },
  label: { flexShrink: 1 },
});
