import { Stack } from 'expo-router';

// Screens draw their own header, which grows with the text.
const OPTIONS = { headerShown: false };

export default function ScreenStack() {
  return <Stack screenOptions={OPTIONS} />;
}
