import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../shared/theme/scales';
import { Card } from '../../shared/ui/Card';
import { EmptyState } from '../../shared/ui/EmptyState';
import { useAnnouncement } from '../../shared/ui/useAnnouncement';

/** A state that fills the screen's content, with its buttons as `children`. */
export function NoticeCard({ children, ...notice }: ComponentProps<typeof EmptyState>) {
  useAnnouncement(notice.title);
  return (
    <Card style={styles.card}>
      <EmptyState {...notice} />
      <View style={styles.buttons}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 0, padding: 0 },
  buttons: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingBottom: spacing.xl },
});
