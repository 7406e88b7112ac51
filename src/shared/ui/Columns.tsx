import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/scales';
import { useIsLargeText } from '../theme/useIsLargeText';

type ColumnsProps = { children: ReactNode };

/** Lays buttons, fields or tiles out at equal widths, and stacks them when the text is large. */
export function Columns({ children }: ColumnsProps) {
  const isSideBySide = !useIsLargeText();
  return (
    <View style={[styles.container, isSideBySide && styles.row]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map(child => (
          <View key={child.key} style={isSideBySide && styles.column}>
            {child}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
