import { Redirect, usePathname } from 'expo-router';
import { useEffect } from 'react';
import RecoveryCodeScreen from '@/components/account/RecoveryCodeScreen';
import { useUser } from '@/hooks/account/useUser';
import { useAccount } from '@/stores/account/account';
import { useReturnPath } from '@/stores/account/returnPath';
import { usePreferences } from '@/stores/preferences';
import ScreenStack from './ScreenStack';

function ToSignIn() {
  const pathname = usePathname();
  const isReturning = usePreferences((state) => state.hasSignedIn);

  useEffect(() => {
    // A shared link to a college still opens after signing in.
    if (pathname.startsWith('/college/'))
      useReturnPath.setState({ path: pathname });
  }, [pathname]);

  return <Redirect href={isReturning ? '/sign-in' : '/welcome'} />;
}

export function SignedInGate({ children }) {
  const user = useUser();
  const recoveryCode = useAccount((state) => state.recoveryCode);

  useEffect(() => {
    if (user && !recoveryCode) useReturnPath.setState({ path: null });
  }, [user, recoveryCode]);

  // A new recovery code is shown at the other gate until it has been saved.
  return user && !recoveryCode ? children : <ToSignIn />;
}

export function SignedOutGate() {
  const user = useUser();
  const recoveryCode = useAccount((state) => state.recoveryCode);
  const returnPath = useReturnPath((state) => state.path);

  if (!user) return <ScreenStack />;
  return recoveryCode ? (
    <RecoveryCodeScreen code={recoveryCode} />
  ) : (
    <Redirect href={returnPath ?? '/explore'} />
  );
}
