import { Navigator, Stack, TabRouter } from 'expo-router';
import { Platform } from 'react-native';
import Scenes from './Scenes';

// The router mirrors its history in the browser's, where Back must retrace every step.
const BROWSER_BACK = Platform.select({ web: 'fullHistory' });

const screen = (name) => <Navigator.Screen key={name} name={name} />;

/**
 * The routes in `names`, one at a time; those in `barred` can't be reached, even
 * by link. The router's own tabs bring pagers, headers and animations that we
 * don't use, and that launch would wait for. `backBehavior` is Android's.
 */
export default function TabScenes({
  names,
  barred = [],
  backBehavior,
  ...bars
}) {
  return (
    <Navigator
      router={TabRouter}
      routerOptions={{ backBehavior: BROWSER_BACK ?? backBehavior }}
    >
      {names.map(screen)}
      <Stack.Protected guard={false}>{barred.map(screen)}</Stack.Protected>
      <Scenes {...bars} />
    </Navigator>
  );
}
