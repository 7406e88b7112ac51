import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import House from 'lucide-react-native/icons/house';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Settings from 'lucide-react-native/icons/settings';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TabParamList } from '../shared/navigation/routes';
import { radius, spacing } from '../shared/theme/scales';
import { createThemedStyles } from '../shared/theme/useTheme';
import { AppText } from '../shared/ui/AppText';
import { Icon } from '../shared/ui/Icon';
import { PressableScale } from '../shared/ui/PressableScale';

const TAB_ICONS: Record<keyof TabParamList, LucideIcon> = {
  Home: House,
  Box: LayoutGrid,
  VisitPrep: Stethoscope,
  Settings,
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParamList;
        const isSelected = index === state.index;
        const color = isSelected ? 'accent' : 'textSecondary';
        const openTab = () => {
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          navigation.navigate(name);
        };
        return (
          <PressableScale
            key={route.key}
            role="tab"
            // iOS has no trait for this role, so the hint names it.
            accessibilityHint={t('tabPosition', { current: index + 1, total: state.routes.length })}
            aria-selected={isSelected}
            onPress={openTab}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon icon={TAB_ICONS[name]} color={color} size={24} />
            </View>
            <AppText variant="gridLabel" color={color}>
              {t(`tabs.${name}`)}
            </AppText>
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tints }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: spacing.sm, paddingBottom: 6 },
  indicator: {
    paddingHorizontal: 18,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  selectedIndicator: { backgroundColor: tints.accent },
}));
