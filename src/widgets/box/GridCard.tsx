import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { DAYS_PER_WEEK } from '../../domain/calendar/calendarDate';
import { minHeight, spacing } from '../../shared/theme/scales';
import { AppText } from '../../shared/ui/AppText';
import { Card } from '../../shared/ui/Card';
import { Subtitle } from '../../shared/ui/Subtitle';
import { WrapRow } from '../../shared/ui/WrapRow';

export const MIN_TRANSPOSED_WIDTH = DAYS_PER_WEEK * minHeight.touchTarget;

type GridCardProps = {
  isTransposed: boolean;
  title: string;
  caption?: string;
  actions?: ReactNode;
  children: ReactNode;
};

/** A card with narrow padding, which leaves its width to a `WeekGrid`. */
export function GridCard({ isTransposed, title, caption, actions, children }: GridCardProps) {
  const { width } = useWindowDimensions();
  const isFullWidth = isTransposed && width < MIN_TRANSPOSED_WIDTH + 4 * spacing.md;
  return (
    <Card style={[styles.card, isFullWidth && styles.fullWidthCard]}>
      <WrapRow style={styles.header}>
        <View style={styles.titles}>
          <AppText role="heading" variant="subheading">
            {title}
          </AppText>
          <Subtitle text={caption} />
        </View>
        <View style={styles.actions}>{actions}</View>
      </WrapRow>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md, paddingVertical: spacing.lg },
  fullWidthCard: { marginHorizontal: -spacing.md },
  header: { justifyContent: 'space-between', gap: 0 },
  titles: { flexShrink: 1, paddingLeft: spacing.sm },
  actions: { flexDirection: 'row' },
});
