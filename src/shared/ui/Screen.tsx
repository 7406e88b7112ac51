import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { type ReactNode, useCallback, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { FontScaleLimit } from './FontScaleLimit';
import { FooterHeightContext } from './FooterHeightContext';
import { IconButton } from './IconButton';
import { Subtitle } from './Subtitle';
import { useBackOverride } from './useBackOverride';
import { minHeight, spacing } from '../theme/scales';
import { useMaxFontScales } from '../theme/useMaxFontScales';
import { createThemedStyles } from '../theme/useTheme';

type ScreenProps = {
  title?: string;
  subtitle?: string;
  /** A control at the end of the header. */
  headerAction?: ReactNode;
  /** Replaces the back button's default, which closes the screen. */
  onBack?: () => void;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** A change scrolls back to the top, as when a wizard moves to its next step. */
  contentKey?: string | number;
  children: ReactNode;
};

/** A header, scrolling content and a pinned footer. A tab gets a large title; any other screen a back button. */
export function Screen({
  title,
  subtitle,
  headerAction,
  onBack,
  footer,
  contentKey,
  children,
}: ScreenProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const maxScales = useMaxFontScales();
  const [footerHeight, setFooterHeight] = useState(0);
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const isTab = tabBarHeight !== undefined;
  const bottomInset = isTab ? 0 : insets.bottom;
  useBackOverride(onBack);

  const reportFooterHeight = useContext(FooterHeightContext);
  const visibleFooterHeight = footer ? footerHeight + (tabBarHeight ?? 0) : 0;
  useFocusEffect(
    useCallback(() => {
      reportFooterHeight(visibleFooterHeight);
      return () => reportFooterHeight(0);
    }, [reportFooterHeight, visibleFooterHeight]),
  );

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <FontScaleLimit maxScale={maxScales.bar}>
        <View style={[styles.header, isTab && styles.tabHeader]}>
          {!isTab && (
            <IconButton
              icon={ChevronLeft}
              label={t('actions.back')}
              onPress={onBack ?? navigation.goBack}
            />
          )}
          <View style={styles.titles}>
            {title ? (
              <AppText role="heading" variant={isTab ? 'tabTitle' : 'heading'} numberOfLines={2}>
                {title}
              </AppText>
            ) : null}
            <Subtitle text={subtitle} numberOfLines={1} />
          </View>
          {headerAction}
        </View>
      </FontScaleLimit>
      <KeyboardAwareScrollView
        key={contentKey}
        // Leaves room for the focused field's error message above the footer.
        bottomOffset={(footer ? footerHeight - bottomInset : 0) + minHeight.input}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          { paddingBottom: spacing.lg + (footer ? 0 : bottomInset) },
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom: spacing.md + bottomInset }]}
          >
            <FontScaleLimit maxScale={maxScales.bar}>{footer}</FontScaleLimit>
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingLeft: spacing.xs,
    paddingRight: spacing.md,
    paddingVertical: spacing.xs,
  },
  tabHeader: { gap: spacing.sm, minHeight: minHeight.row, paddingLeft: spacing.xl },
  titles: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.md, paddingTop: spacing.xs },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    backgroundColor: colors.background,
  },
}));
