import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { BrandMark } from './BrandMark';
import { GradientFill } from './GradientFill';
import { LightStatusBar } from './LightStatusBar';
import { minHeight, radius, spacing } from '../theme/scales';
import { useIsLargeText } from '../theme/useIsLargeText';
import { useIsShortWindow } from '../theme/useIsShortWindow';
import { createThemedStyles, useTheme } from '../theme/useTheme';

type HeroScreenProps = {
  title: string;
  message?: string;
  /** A back or close `IconButton` of the `onBrand` variant. */
  headerAction?: ReactNode;
  /** Pinned to the bottom of the panel. With large text it scrolls, or it would fill the screen. */
  footer?: ReactNode;
  /** Moves the mark into the header, which makes room for a banner in `footer`. */
  isCompact?: boolean;
  children: ReactNode;
};

/** The app's mark on the brand gradient, above a raised panel that holds `children`. */
export function HeroScreen({
  title,
  message,
  headerAction,
  footer,
  isCompact,
  children,
}: HeroScreenProps) {
  const styles = useStyles();
  const { gradients } = useTheme();
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const isShortWindow = useIsShortWindow();
  const isMarkInHeader = isCompact || (isShortWindow && (isLargeText || Boolean(headerAction)));
  const footerView = (
    <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}>{footer}</View>
  );

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <LightStatusBar />
      <GradientFill colors={gradients.brand} direction="diagonal" />
      <View style={styles.header}>
        <View style={styles.headerAction}>{headerAction}</View>
        {isMarkInHeader && <BrandMark size={40} />}
      </View>
      <ScrollView bounces={false} contentContainerStyle={styles.scrollContent}>
        <View style={styles.hero}>
          {!isMarkInHeader && <BrandMark size={80} />}
          <AppText role="heading" variant="title" color="onBrand" align="center">
            {title}
          </AppText>
          {message ? (
            <AppText color="onBrand" align="center">
              {message}
            </AppText>
          ) : null}
        </View>
        <View style={styles.panel}>{children}</View>
        {isLargeText && footerView}
      </ScrollView>
      {!isLargeText && footerView}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1 },
  header: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: minHeight.touchTarget + spacing.md,
  },
  headerAction: { position: 'absolute', left: spacing.md },
  scrollContent: { flexGrow: 1 },
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xxl,
    paddingBottom: spacing.xxl,
  },
  panel: {
    gap: spacing.lg,
    padding: spacing.xl,
    paddingBottom: spacing.md,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.surface,
  },
  footer: {
    gap: spacing.sm,
    marginTop: -1,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.sm,
    backgroundColor: colors.surface,
  },
}));
