import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';

import { GradientFill } from './GradientFill';
import { spacing } from '../theme/scales';
import { useTheme } from '../theme/useTheme';

const CURVE_HEIGHT = 14;

/** How far a card below the header rises over its curved edge. */
export const HEADER_OVERLAP = CURVE_HEIGHT + spacing.sm;

type BrandHeaderProps = { children: ReactNode };

/** The gradient header with a curved lower edge. It extends under the status bar. */
export function BrandHeader({ children }: BrandHeaderProps) {
  const { colors, gradients } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: Math.max(insets.top, spacing.sm) }]}>
      <GradientFill colors={gradients.brand} direction="diagonal" />
      <View aria-hidden style={styles.curve}>
        <Svg width="100%" height="100%" viewBox="0 0 100 14" preserveAspectRatio="none">
          <Path d="M0 0Q50 24 100 0V14H0Z" fill={colors.background} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm + HEADER_OVERLAP,
  },
  // The overlap hides the gradient's antialiased last row.
  curve: { position: 'absolute', left: 0, right: 0, bottom: -1, height: CURVE_HEIGHT },
});
