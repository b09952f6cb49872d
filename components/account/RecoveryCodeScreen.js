import Button from '@/components/ui/controls/Button';
import { dismissRecoveryCode } from '@/stores/account/account';
import { usePreferences } from '@/stores/preferences';
import AccountPage from './AccountPage';
import RecoveryCodeCard, { WHY_A_CODE } from './RecoveryCodeCard';

export default function RecoveryCodeScreen({ code }) {
  const wasReset = usePreferences((state) => state.wasPasswordReset);
  return (
    <AccountPage title="Save your recovery code" lead={WHY_A_CODE}>
      <RecoveryCodeCard code={code} replacesAnother={wasReset} />
      <Button onPress={dismissRecoveryCode}>I’ve saved it</Button>
    </AccountPage>
  );
}
