import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';
import { useSession } from '../context/session';
import { ProfilePage } from '../screens/accounts/ProfilePage';
import { HomePage } from '../screens/home/HomePage';
import { InboxPage } from '../screens/notifications/InboxPage';
import { useAlerts } from '../screens/notifications/useAlerts';
import { useIsDesktop } from '../theme';
import { runAfterPaint } from '../utils/runAfterPaint';
import { getScreenComponent, preloadScreen } from './screenLoader';
import { ROLE_MENUS } from './menus';
import { TabStrip } from './TabStrip';
import type { TabRoutes } from './types';
import { useReturnFromDetour } from './useReturnFromDetour';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function RoleTabs() {
  const { role } = useSession();
  const tabBarPosition = useIsDesktop() ? 'left' : 'bottom';
  useEffect(() => runAfterPaint(() => preloadScreen(ROLE_MENUS[role].preload)), [role]);
  useAlerts();
  useReturnFromDetour();
  return (
    <Tabs.Navigator tabBar={(props) => <TabStrip {...props} />} screenOptions={{ headerShown: false, tabBarPosition }}>
      <Tabs.Screen name="HomeTab" component={HomePage} />
      <Tabs.Screen name="CalendarTab" getComponent={() => getScreenComponent('Calendar')} />
      <Tabs.Screen name="MainTab" navigationKey={role} getComponent={() => getScreenComponent(ROLE_MENUS[role].main)} />
      <Tabs.Screen name="InboxTab" getComponent={() => InboxPage} />
      <Tabs.Screen name="ProfileTab" getComponent={() => ProfilePage} />
    </Tabs.Navigator>
  );
}
