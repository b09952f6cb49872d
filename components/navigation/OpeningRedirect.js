import { Redirect } from 'expo-router';
import { TABS_BY_ROLE } from '@/constants/Navigation';
import { useUser } from '@/hooks/useUser';
import { usePreferences } from '@/stores/preferences';

/** Reopens the last tab, if this user's role has it. */
export default function OpeningRedirect() {
  const tabs = TABS_BY_ROLE[useUser()?.role];
  const lastTab = usePreferences((state) => state.lastTab);
  const tab = tabs?.find(({ name }) => name === lastTab);
  return <Redirect href={`/${tab?.name ?? 'explore'}`} />;
}
