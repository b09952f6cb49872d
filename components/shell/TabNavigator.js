import { TABS_BY_ROLE } from '@/constants/Navigation';
import { useUser } from '@/hooks/account/useUser';
import { setPreference } from '@/stores/preferences';
import TabBar from './TabBar';
import TabScenes from './TabScenes';

const namesOf = (tabs) => [...new Set(tabs.map(({ name }) => name))];
const ALL_NAMES = namesOf(Object.values(TABS_BY_ROLE).flat());

/** The bottom tabs of the user's role. */
export default function TabNavigator() {
  const tabs = TABS_BY_ROLE[useUser()?.role] ?? [];
  const names = namesOf(tabs);

  const tabBar = (current, select) => (
    <TabBar
      tabs={tabs}
      current={current}
      onSelect={(name) => {
        select(name);
        setPreference('lastTab', name);
      }}
    />
  );

  return (
    <TabScenes
      names={names}
      barred={ALL_NAMES.filter((name) => !names.includes(name))}
      backBehavior="history"
      barBelow={tabBar}
    />
  );
}
