import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { TabBar } from './TabBar';
import { useDeepLinks } from '../features/deepLinks/useDeepLinks';
import { useIncomingShares } from '../features/importing/useIncomingShares';
import { BoxScreen } from '../screens/box/BoxScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { VisitPrepScreen } from '../screens/visit/VisitPrepScreen';
import type { TabParamList } from '../shared/navigation/routes';
import { DoseQuestionSheet } from '../widgets/missedDoses/DoseQuestionSheet';

const Tab = createBottomTabNavigator<TabParamList>();

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export function TabNavigator() {
  // The tabs stay mounted for as long as the database is open, so outside events are handled here.
  useDeepLinks();
  useIncomingShares();

  return (
    <>
      <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
        <Tab.Screen name="Home" component={HomeScreen} />
        <Tab.Screen name="Box" component={BoxScreen} />
        <Tab.Screen name="VisitPrep" component={VisitPrepScreen} />
        <Tab.Screen name="Settings" component={SettingsScreen} />
      </Tab.Navigator>
      <DoseQuestionSheet />
    </>
  );
}
