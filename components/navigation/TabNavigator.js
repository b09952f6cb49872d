import { Tabs } from 'expo-router/js-tabs';
import { STACK_OPTIONS, TABS_BY_ROLE } from '@/constants/Navigation';
import { useUser } from '@/hooks/useUser';
import { setPreference } from '@/stores/preferences';
import { focusedSceneLayout } from './focusedSceneLayout';
import TabBar from './TabBar';

const TAB_NAMES = [
  ...new Set(
    Object.values(TABS_BY_ROLE)
      .flat()
      .map(({ name }) => name)
  ),
];

/** The bottom tabs of the user's role. The other role's cannot be reached, even by link. */
export default function TabNavigator() {
  const tabs = TABS_BY_ROLE[useUser()?.role] ?? [];

  const tabBar = ({ state, navigation }) => (
    <TabBar
      tabs={tabs}
      current={state.routes[state.index].name}
      onSelect={(name) => {
        navigation.navigate(name);
        setPreference('lastTab', name);
      }}
    />
  );

  return (
    <Tabs
      screenOptions={STACK_OPTIONS}
      screenLayout={focusedSceneLayout}
      tabBar={tabBar}
      backBehavior="history"
    >
      {TAB_NAMES.map((name) => (
        <Tabs.Protected
          key={name}
          guard={tabs.some((tab) => tab.name === name)}
        >
          <Tabs.Screen name={name} />
        </Tabs.Protected>
      ))}
    </Tabs>
  );
}
