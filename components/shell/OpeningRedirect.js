import { Redirect } from 'expo-router';
import { openingPath } from '@/stores/launch';

export default function OpeningRedirect() {
  return <Redirect href={openingPath()} />;
}
