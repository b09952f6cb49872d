import { router } from 'expo-router';
import { Header as RouterHeader } from 'expo-router/react-navigation';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import SyncBadge from '@/components/shared/sync/SyncBadge';
import IconButton from '@/components/ui/controls/IconButton';
import { READABLE_WIDTH, SPACE } from '@/constants/Layout';
import { goBack } from './goBack';
import HeaderTitle from './HeaderTitle';

const LEAST_HEIGHT = 52;

const back = () => (
  <IconButton icon="arrow-back" label="Back" onPress={goBack} />
);
const openSettings = () => router.push('/settings');

/** `title` is text or an element. A tab's header has Settings; any other has Back. */
export default function Header({ title, isTab, actions }) {
  // The router's header has a fixed height, and a title grows with the text.
  const [height, setHeight] = useState(LEAST_HEIGHT);
  const fit = ({ nativeEvent }) =>
    setHeight(Math.max(LEAST_HEIGHT, nativeEvent.layout.height));

  return (
    <View role="banner" style={styles.header}>
      <RouterHeader
        headerShadowVisible={false}
        headerStatusBarHeight={0}
        headerStyle={{ height }}
        headerTitleAlign="left"
        headerTitleContainerStyle={[styles.middle, isTab && styles.inGutter]}
        headerRightContainerStyle={styles.end}
        headerLeft={isTab ? undefined : back}
        headerTitle={() => (
          <View onLayout={fit} style={styles.title}>
            {typeof title === 'string' ? (
              <HeaderTitle heading={1}>{title}</HeaderTitle>
            ) : (
              title
            )}
          </View>
        )}
        headerRight={() => (
          <>
            <SyncBadge />
            {actions}
            {isTab && (
              <IconButton
                icon="settings"
                label="Settings"
                onPress={openSettings}
              />
            )}
          </>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { ...READABLE_WIDTH, paddingHorizontal: SPACE.tight },
  middle: { flex: 1, maxWidth: '100%', marginHorizontal: 0 },
  inGutter: { marginHorizontal: SPACE.wide },
  title: { position: 'absolute', width: '100%', paddingVertical: SPACE.tight },
  end: { flexGrow: 0, flexBasis: 'auto' },
});
