import { useState } from 'react';
import { View } from 'react-native';
import Row from '@/components/ui/controls/Row';
import Section from '@/components/ui/layout/Section';
import { signOutOthers } from '@/stores/account/accountData';
import { askToConfirm } from '@/stores/ui/messages';
import PasswordSheet from './PasswordSheet';
import RecoveryCodeSheet from './RecoveryCodeSheet';
import TaskRow from './TaskRow';

async function confirmSignOutOthers() {
  const agreed = await askToConfirm({
    title: 'Sign out your other devices?',
    message:
      'Once it is online, each is signed out and erases your records, except any that it has not uploaded.',
    confirmLabel: 'Sign them out',
  });
  if (agreed) await signOutOthers();
}

export default function SignInSection({ user }) {
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);
  // An Apple or Google account holds no email.
  const hasPassword = Boolean(user.email);

  return (
    <Section title="Signing in">
      <View>
        {hasPassword ? (
          <>
            <Row
              icon="password"
              title="Change password"
              onPress={() => setSheet('password')}
            />
            <Row
              icon="key"
              title="New recovery code"
              detail="For resetting a forgotten password"
              onPress={() => setSheet('code')}
            />
          </>
        ) : (
          <Row
            icon="key"
            title="No password needed"
            detail="You sign in with Apple or Google, who can also help if you are locked out."
          />
        )}
        <TaskRow
          icon="devices"
          title="Sign out other devices"
          task={confirmSignOutOthers}
        />
      </View>
      {/* Mounted only while open, so that no secret outlasts its sheet. */}
      {sheet === 'password' && <PasswordSheet onClose={close} />}
      {sheet === 'code' && <RecoveryCodeSheet onClose={close} />}
    </Section>
  );
}
