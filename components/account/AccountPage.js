import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import Screen from '@/components/frame/Screen';
import Text from '@/components/ui/content/Text';
import Page from '@/components/ui/layout/Page';
import { RADIUS, SPACE } from '@/constants/Layout';
import { useHasLargeText } from '@/hooks/screen/useTextScale';
import DemoSignIn from './DemoSignIn';
import LeftCopies from './LeftCopies';
import PrivacyPolicyLink from './PrivacyPolicyLink';
import ProviderSignIn from './ProviderSignIn';

/** The frame that the sign-up, sign-in and recovery pages share. An entrance also offers the other ways in. */
export default function AccountPage({ title, lead, isEntrance, children }) {
  const hasLargeText = useHasLargeText();
  return (
    <Screen name={title} showsLiveVisit={false}>
      <Page style={styles.page}>
        <View style={styles.brand}>
          <Image
            source={require('@/assets/mark.png')}
            accessibilityLabel=""
            style={styles.mark}
          />
          <Text variant="titleSmall" tone="primary" style={styles.name}>
            College Visit Tracker
          </Text>
        </View>
        <View style={styles.intro}>
          <Text
            variant={hasLargeText ? 'headlineSmall' : 'displaySmall'}
            heading={1}
          >
            {title}
          </Text>
          {lead && <Text tone="muted">{lead}</Text>}
        </View>
        {isEntrance && <LeftCopies />}
        {isEntrance && <DemoSignIn />}
        {isEntrance && <ProviderSignIn />}
        {children}
        {isEntrance && <PrivacyPolicyLink />}
      </Page>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: {
    maxWidth: 460,
    justifyContent: 'center',
    gap: SPACE.gutter,
    padding: 20,
  },
  brand: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  mark: { width: 36, height: 36, borderRadius: RADIUS.dense },
  name: { flex: 1 },
  intro: { gap: SPACE.tight },
});
