import { useState } from 'react';
import { View } from 'react-native';
import AboutMeSheet from '@/components/shared/aboutMe/AboutMeSheet';
import EmailAddress from '@/components/ui/content/EmailAddress';
import Row from '@/components/ui/controls/Row';
import Section from '@/components/ui/layout/Section';
import NameSheet from './NameSheet';
import SignOutRow from './SignOutRow';

const ROLE_NAMES = { student: 'Student', parent: 'Parent' };

export default function AccountSection({ user }) {
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);

  return (
    <Section title="Account">
      <View>
        <Row
          icon="account-circle"
          title={user.displayName}
          detail={
            <>
              {ROLE_NAMES[user.role]}
              {user.email && ' · '}
              <EmailAddress address={user.email} />
            </>
          }
          accessibilityHint="Changes your name"
          onPress={() => setSheet('name')}
        />
        <Row
          icon="badge"
          title="About me"
          detail="Majors, sport, home, budget and scores"
          onPress={() => setSheet('aboutMe')}
        />
        <SignOutRow />
      </View>
      {sheet === 'name' && (
        <NameSheet displayName={user.displayName} onClose={close} />
      )}
      <AboutMeSheet visible={sheet === 'aboutMe'} onClose={close} />
    </Section>
  );
}
