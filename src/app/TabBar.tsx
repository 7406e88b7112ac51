import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import House from 'lucide-react-native/icons/house';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Settings from 'lucide-react-native/icons/settings';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TabParamList } from '../shared/navigation/routes';
import { radius, spacing } from '../shared/theme/scales';
import { useMaxFontScales } from '../shared/theme/useMaxFontScales';
import { createThemedStyles } from '../shared/theme/useTheme';
import { AppText } from '../shared/ui/AppText';
import { FontScaleLimit } from '../shared/ui/FontScaleLimit';
import { Icon } from '../shared/ui/Icon';
import { PressableScale } from '../shared/ui/PressableScale';
import { ADD_BUTTON_SIZE, AddMedicationButton } from '../widgets/home/AddMedicationButton';

const TAB_ICONS: Record<keyof TabParamList, LucideIcon> = {
  Home: House,
  Box: LayoutGrid,
  VisitPrep: Stethoscope,
  Settings,
};

/** The add button sits in a gap between the tabs, but outside their list, which may hold only tabs. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const maxScales = useMaxFontScales();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);

  return (
    <View
      onLayout={event => reportHeight?.(event.nativeEvent.layout.height)}
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.xs) }]}
    >
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParamList;
          const isSelected = index === state.index;
          const color = isSelected ? 'accent' : 'textSecondary';
          const label = t(`tabs.${name}`);
          const openTab = () => {
            navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            navigation.navigate(name);
          };
          return (
            <PressableScale
              key={route.key}
              role="tab"
              // iOS has no trait for this role, so the hint names it.
              accessibilityHint={t('tabPosition', {
                current: index + 1,
                total: state.routes.length,
              })}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={label}
              aria-selected={isSelected}
              onPress={openTab}
              style={[styles.tab, index === state.routes.length / 2 && styles.tabAfterGap]}
            >
              <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
                <Icon icon={TAB_ICONS[name]} color={color} size={24} />
              </View>
              <FontScaleLimit maxScale={maxScales.columnLabel}>
                <AppText variant="gridLabel" color={color} align="center">
                  {label}
                </AppText>
              </FontScaleLimit>
            </PressableScale>
          );
        })}
      </View>
      <AddMedicationButton style={styles.addButton} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tints }) => ({
  bar: {
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  tabs: { flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 6 },
  tabAfterGap: { marginLeft: ADD_BUTTON_SIZE },
  addButton: { position: 'absolute', top: spacing.xs, alignSelf: 'center' },
  indicator: {
    paddingHorizontal: spacing.lg,
    paddingVertical: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  selectedIndicator: { backgroundColor: tints.accent },
}));
