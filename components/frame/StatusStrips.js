import { StyleSheet, View } from 'react-native';
import PhotoProgress from '@/components/shared/drafts/PhotoProgress';
import StrandedDrafts from '@/components/shared/drafts/StrandedDrafts';
import Notice from '@/components/ui/feedback/Notice';
import { READABLE_WIDTH, SPACE } from '@/constants/Layout';
import { useUser } from '@/hooks/account/useUser';
import { useHasLargeText } from '@/hooks/screen/useTextScale';
import { useServerConfig } from '@/stores/account/serverConfig';
import { useCatalogue } from '@/stores/catalogue';
import { useConnection } from '@/stores/connection';
import NearbyPrompt from './NearbyPrompt';
import SampleNotice from './SampleNotice';

/** What every screen says about the state of the app, beneath its header. */
export default function StatusStrips() {
  const isOnline = useConnection((state) => state.isOnline);
  const isSample = useCatalogue((state) => state.meta?.sample);
  const user = useUser();
  const { demo } = useServerConfig();
  // Whole sentences in large text would leave a small phone no room for the screen.
  const isBrief = useHasLargeText();
  const offlineAdvice = user
    ? 'Changes are saved on this device.'
    : 'Connect to sign in.';
  return (
    <View style={styles.strips}>
      {!isOnline && (
        <Notice icon="cloud-off" style={styles.strip}>
          {isBrief ? 'Offline' : `Offline. ${offlineAdvice}`}
        </Notice>
      )}
      {demo && (
        <Notice icon="visibility" style={styles.strip}>
          {isBrief ? 'Demo' : 'Demo: an invented family. Nothing is kept.'}
        </Notice>
      )}
      {user && isSample && (
        <SampleNotice isBrief={isBrief} style={styles.strip} />
      )}
      {user && <PhotoProgress style={styles.strip} />}
      {user && <StrandedDrafts style={styles.strip} />}
      <NearbyPrompt style={styles.strip} />
    </View>
  );
}

const styles = StyleSheet.create({
  strips: { ...READABLE_WIDTH, paddingHorizontal: SPACE.gutter },
  strip: { marginBottom: SPACE.gap },
});
