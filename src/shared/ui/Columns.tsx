import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/scales';
import { useIsLargeText } from '../theme/useIsLargeText';

type ColumnsProps = {
  children: ReactNode;
  /** For long labels: the narrowest window, at 100% text, in which none of them wraps. */
  minWindowWidth?: number;
};

/** Lays buttons, fields or tiles out at equal widths, and stacks them when the text is large. */
export function Columns({ children, minWindowWidth }: ColumnsProps) {
  const isSideBySide = !useIsLargeText(minWindowWidth);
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
