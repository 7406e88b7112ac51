import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Headline } from './Headline';
import { ShapeIcon } from './ShapeIcon';
import type { Hue } from '../../domain/records/fieldSchemas';
import { spacing } from '../theme/scales';
import { useIsLargeText } from '../theme/useIsLargeText';

type EmptyStateProps = {
  icon: LucideIcon;
  hue?: Hue;
  title: string;
  message: string;
  /** The button for what to do next. */
  children?: ReactNode;
};

export function EmptyState({ icon, hue = 'blue', title, message, children }: EmptyStateProps) {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.container, isLargeText && styles.largeTextContainer]}>
      <ShapeIcon icon={icon} shape="flower" hue={hue} size={isLargeText ? 64 : 96} />
      <Headline title={title} message={message} />
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xxl,
  },
  largeTextContainer: { paddingHorizontal: spacing.sm },
  actions: { minWidth: '70%', maxWidth: '100%', gap: spacing.sm },
});
