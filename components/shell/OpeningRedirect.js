import { Redirect } from 'expo-router';
import { TABS_BY_ROLE } from '@/constants/Navigation';
import { useUser } from '@/hooks/account/useUser';
import { usePreferences } from '@/stores/preferences';

/** Opens the tab that was open last, if this user's role has it. */
export default function OpeningRedirect() {
  const tabs = TABS_BY_ROLE[useUser()?.role];
  const lastTab = usePreferences((state) => state.lastTab);
  const isKnown = tabs?.some(({ name }) => name === lastTab);
  return <Redirect href={isKnown ? `/${lastTab}` : '/explore'} />;
}
