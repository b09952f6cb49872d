import { Stack } from 'expo-router';
import { STACK_OPTIONS } from '@/constants/Navigation';

export const unstable_settings = { anchor: 'index' };

// The weights unfold in place. They are a route so that Back folds them away.
const OPTIONS = { ...STACK_OPTIONS, animation: 'none' };

export default function RankingSection() {
  return <Stack screenOptions={OPTIONS} />;
}
