import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { minHeight, spacing } from '../../shared/theme/scales';
import { useIsLargeText } from '../../shared/theme/useIsLargeText';

type RowDetailsProps = { children: ReactNode };

/** Content below a `ListRow`, aligned with its text. */
export function RowDetails({ children }: RowDetailsProps) {
  const isLargeText = useIsLargeText();
  return <View style={[styles.details, !isLargeText && styles.indented]}>{children}</View>;
}

const styles = StyleSheet.create({
  details: { gap: spacing.sm, paddingBottom: spacing.md },
  indented: { paddingLeft: minHeight.touchTarget + spacing.md },
});
