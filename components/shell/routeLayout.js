import { useIsFocused } from 'expo-router';
import Coverable from '@/components/ui/layout/Coverable';

function Route({ children }) {
  return <Coverable isCovered={!useIsFocused()}>{children}</Coverable>;
}

/** The `screenLayout` of every navigator. */
export const routeLayout = ({ children }) => <Route>{children}</Route>;
