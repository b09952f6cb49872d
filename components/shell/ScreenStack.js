import { Stack } from 'expo-router';
import { Platform } from 'react-native';
import { routeLayout } from './routeLayout';

const OPTIONS = {
  // Screen draws the header, since its title comes from what the screen has read.
  headerShown: false,
  // From iOS 26 a drag anywhere goes back, which would take the one that raises a weight.
  fullScreenGestureEnabled: false,
  // Otherwise a browser gives a covered screen no size, and its list loses its place.
  presentation: Platform.select({ web: 'transparentModal' }),
};

export default function ScreenStack({ animation = 'default' }) {
  return (
    <Stack
      screenOptions={{ ...OPTIONS, animation }}
      screenLayout={routeLayout}
    />
  );
}
