import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../shared/theme/scales';
import { useIsLargeText } from '../../shared/theme/useIsLargeText';

export const ROW_AVATAR_SIZE = 44;

type RowFooterProps = { children: ReactNode };

/** Below a medication's row and aligned with its text, outside its touch target. */
export function RowFooter({ children }: RowFooterProps) {
  const hasAvatar = !useIsLargeText();
  return <View style={[styles.footer, hasAvatar && styles.indented]}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, marginTop: -spacing.xs, paddingBottom: spacing.md },
  indented: { paddingLeft: ROW_AVATAR_SIZE + spacing.md },
});
