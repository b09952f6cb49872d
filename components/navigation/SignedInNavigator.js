import { Stack } from 'expo-router';
import { STACK_OPTIONS } from '@/constants/Navigation';
import { SignedInGate } from './AccountGates';

/** Every screen of a signed-in user, and beside them what must run on all of them. */
export default function SignedInNavigator() {
  return (
    <SignedInGate>
      <Stack screenOptions={STACK_OPTIONS} />
    </SignedInGate>
  );
}
