import { Navigator, Stack, TabRouter } from 'expo-router';
import Scenes from './Scenes';

const screen = (name) => <Navigator.Screen key={name} name={name} />;

/**
 * The routes in `names`, one at a time; those in `barred` can't be reached, even
 * by link. The router's own tabs bring pagers, headers and animations that we
 * don't use, and that launch would wait for.
 */
export default function TabScenes({
  names,
  barred = [],
  backBehavior,
  ...bars
}) {
  return (
    <Navigator router={TabRouter} routerOptions={{ backBehavior }}>
      {names.map(screen)}
      <Stack.Protected guard={false}>{barred.map(screen)}</Stack.Protected>
      <Scenes {...bars} />
    </Navigator>
  );
}
