import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useState, type ReactElement } from 'react';
import { useSession } from '../hooks/useSession';
import { JobsScreen } from '../screens/jobs/JobsScreen';
import { PlansScreen } from '../screens/plans/PlansScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import { findCurrentJob } from '../store/timeline/findCurrentJob';
import type { TabParams } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export function TabNavigator(): ReactElement {
  const { account, services } = useSession();
  const [initialTab] = useState<keyof TabParams>(() =>
    findCurrentJob(account.getState().jobs, services.clock.now())?.isInProgress ? 'Today' : 'Jobs',
  );
  return (
    <Tab.Navigator
      initialRouteName={initialTab}
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Jobs" component={JobsScreen} />
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Plans" component={PlansScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
