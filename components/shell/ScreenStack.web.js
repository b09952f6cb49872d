import { Navigator } from 'expo-router';
import Scenes from './Scenes';

/** A browser has no native transitions to gain from the router's heavier Stack. */
export default function ScreenStack() {
  return (
    <Navigator>
      <Scenes />
    </Navigator>
  );
}
