import { Tabs } from 'expo-router/js-tabs';
import { Keyboard } from 'react-native';
import { backBehavior, TABS_BY_ROLE } from '@/constants/Navigation';
import { useUser } from '@/hooks/account/useUser';
import { setPreference } from '@/stores/preferences';
import { routeLayout } from './routeLayout';
import TabBar, { tabOptions, useTabBarLook } from './TabBar';
import { useWaitingByTab } from './useWaitingByTab';

const ALL_TABS = [...new Set(Object.values(TABS_BY_ROLE).flat())];

const listeners = ({ route }) => ({
  tabPress() {
    Keyboard.dismiss();
    setPreference('lastTab', route.name);
  },
});

/** The bottom tabs of the user's role. The other role's can't be reached, even by link. */
export default function TabNavigator() {
  const ownTabs = TABS_BY_ROLE[useUser()?.role] ?? [];
  const waiting = useWaitingByTab();
  return (
    <Tabs
      backBehavior={backBehavior('history')}
      screenOptions={{ headerShown: false, ...useTabBarLook() }}
      screenListeners={listeners}
      screenLayout={routeLayout}
      tabBar={(props) => <TabBar {...props} />}
    >
      {ALL_TABS.map((tab) => (
        <Tabs.Protected key={tab.name} guard={ownTabs.includes(tab)}>
          <Tabs.Screen
            name={tab.name}
            options={tabOptions(tab, waiting[tab.name])}
          />
        </Tabs.Protected>
      ))}
    </Tabs>
  );
}
