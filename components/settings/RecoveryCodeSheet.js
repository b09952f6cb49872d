import { useState } from 'react';
import { PasswordField } from '@/components/account/CredentialFields';
import RecoveryCodeCard, {
  WHY_A_CODE,
} from '@/components/account/RecoveryCodeCard';
import Text from '@/components/ui/content/Text';
import Button from '@/components/ui/controls/Button';
import SubmitButton from '@/components/ui/forms/SubmitButton';
import Sheet from '@/components/ui/overlays/Sheet';
import { passwordProof } from '@/core/schemas/accounts';
import { useForm } from '@/hooks/forms/useForm';
import { renewRecoveryCode } from '@/stores/account/accountData';

export default function RecoveryCodeSheet({ onClose }) {
  const [code, setCode] = useState(null);
  const form = useForm(passwordProof, { password: '' }, (proof) =>
    renewRecoveryCode(proof).then(setCode)
  );
  const footer = code ? (
    <Button onPress={onClose}>I’ve saved it</Button>
  ) : (
    <SubmitButton form={form}>Get a new code</SubmitButton>
  );

  return (
    <Sheet visible title="New recovery code" onClose={onClose} footer={footer}>
      <Text tone="muted">
        {code ? WHY_A_CODE : 'The code that you have will stop working.'}
      </Text>
      {code ? (
        <RecoveryCodeCard code={code} replacesAnother />
      ) : (
        <PasswordField form={form} />
      )}
    </Sheet>
  );
}
