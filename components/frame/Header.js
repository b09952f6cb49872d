import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import SyncBadge from '@/components/shared/sync/SyncBadge';
import IconButton from '@/components/ui/controls/IconButton';
import { READABLE_WIDTH, SPACE } from '@/constants/Layout';
import { goBack } from './goBack';
import HeaderTitle from './HeaderTitle';

/** `title` is text or an element. A tab's header has Settings; any other has Back. */
export default function Header({ title, isTab, actions }) {
  return (
    <View role="banner" style={[styles.header, isTab && styles.tabHeader]}>
      {!isTab && <IconButton icon="arrow-back" label="Back" onPress={goBack} />}
      <View style={styles.title}>
        {typeof title === 'string' ? (
          <HeaderTitle heading={1}>{title}</HeaderTitle>
        ) : (
          title
        )}
      </View>
      <SyncBadge />
      {actions}
      {isTab && (
        <IconButton
          icon="settings"
          label="Settings"
          onPress={() => router.push('/settings')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    ...READABLE_WIDTH,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.tight,
  },
  tabHeader: { paddingLeft: SPACE.gutter },
  title: { flex: 1, paddingVertical: SPACE.tight },
});
