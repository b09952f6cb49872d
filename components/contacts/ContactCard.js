import { useState } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import OtherVersions from '@/components/shared/drafts/OtherVersions';
import EmailAddress from '@/components/ui/content/EmailAddress';
import Icon from '@/components/ui/content/Icon';
import Photo from '@/components/ui/content/Photo';
import Text from '@/components/ui/content/Text';
import IconButton from '@/components/ui/controls/IconButton';
import Tappable from '@/components/ui/controls/Tappable';
import Card from '@/components/ui/layout/Card';
import { RADIUS, SPACE } from '@/constants/Layout';
import { callLink, emailLink, formatPhone } from '@/core/contacts';
import { useHasLargeText } from '@/hooks/screen/useTextScale';
import { showToast } from '@/stores/ui/messages';
import EditContactSheet from './EditContactSheet';

function ContactLink({ icon, verb, text, url, children = text }) {
  const open = () =>
    Linking.openURL(url).catch(() =>
      showToast(`No app on this device can ${verb.toLowerCase()} ${text}.`)
    );
  return (
    <Tappable
      role="link"
      aria-label={`${verb} ${text}`}
      onPress={open}
      style={styles.line}
    >
      <Icon name={icon} tone="primary" />
      <Text tone="primary" style={styles.words}>
        {children}
      </Text>
    </Tappable>
  );
}

export default function ContactCard({ contact, style }) {
  const { name, title, email, phone, hasCard, syncState } = contact;
  const hasLargeText = useHasLargeText();
  const [isEditing, setIsEditing] = useState(false);

  return (
    <Card style={[styles.card, style]}>
      <View style={styles.line}>
        {hasCard && !hasLargeText && (
          <Photo
            record={contact}
            label={`Card of ${name}`}
            style={styles.thumbnail}
          />
        )}
        <View style={styles.words}>
          <Text variant="titleSmall">{name}</Text>
          {title && (
            <Text variant="bodyMedium" tone="muted">
              {title}
            </Text>
          )}
          {syncState === 'failed' && (
            <Text variant="bodySmall" tone="error">
              Not uploaded. See the sync list.
            </Text>
          )}
        </View>
        <IconButton
          icon="edit"
          label={`Edit ${name}`}
          onPress={() => setIsEditing(true)}
        />
      </View>
      {phone && (
        <ContactLink
          icon="call"
          verb="Call"
          text={formatPhone(phone)}
          url={callLink(phone)}
        />
      )}
      {email && (
        <ContactLink
          icon="mail-outline"
          verb="Email"
          text={email}
          url={emailLink(email)}
        >
          <EmailAddress address={email} />
        </ContactLink>
      )}
      <OtherVersions type="contact" record={contact} />
      <EditContactSheet
        contact={contact}
        visible={isEditing}
        onClose={() => setIsEditing(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: SPACE.gap },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.wide },
  words: { flex: 1, minWidth: 0 },
  thumbnail: { width: 66, height: 44, borderRadius: RADIUS.dense },
});
