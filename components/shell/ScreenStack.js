import { Stack } from 'expo-router';

// Screens draw their own header, which grows with the text.
const OPTIONS = { headerShown: false };

export default function ScreenStack({ animation = 'default' }) {
  return <Stack screenOptions={{ ...OPTIONS, animation }} />;
}
