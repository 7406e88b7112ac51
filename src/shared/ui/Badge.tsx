import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { radius, spacing } from '../theme/scales';
import type { Tone } from '../theme/themes';
import { useTheme } from '../theme/useTheme';

export type BadgeProps = { label: string; icon: LucideIcon; tone: Tone };

export function Badge({ label, icon, tone }: BadgeProps) {
  const { tints } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: tints[tone] }]}>
      <Icon icon={icon} color={tone} size={14} />
      <AppText variant="captionStrong" color={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radius.inset,
  },
  label: { flexShrink: 1 },
});
