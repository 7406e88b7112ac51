import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '../theme/scales';

/** A row of chips, badges or small buttons that wraps onto more lines. */
export function WrapRow({ style, ...props }: ViewProps) {
  return <View style={[styles.row, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
  },
});
