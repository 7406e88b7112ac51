import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../shared/theme/scales';
import { AppText } from '../../shared/ui/AppText';
import { Card } from '../../shared/ui/Card';
import { WrapRow } from '../../shared/ui/WrapRow';

type GridCardProps = { title: string; caption?: string; actions?: ReactNode; children: ReactNode };

/** A card with narrow padding, which leaves its width to a `WeekGrid`. */
export function GridCard({ title, caption, actions, children }: GridCardProps) {
  return (
    <Card style={styles.card}>
      <WrapRow style={styles.header}>
        <View style={styles.titles}>
          <AppText role="heading" variant="subheading">
            {title}
          </AppText>
          {caption ? (
            <AppText variant="secondary" color="textSecondary">
              {caption}
            </AppText>
          ) : null}
        </View>
        <View style={styles.actions}>{actions}</View>
      </WrapRow>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md, paddingVertical: spacing.lg },
  header: { justifyContent: 'space-between', gap: 0 },
  titles: { flexShrink: 1, paddingLeft: spacing.sm },
  actions: { flexDirection: 'row' },
});
