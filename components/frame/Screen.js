import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import LiveVisitBar from '@/components/shared/visit/LiveVisitBar';
import Dock from '@/components/ui/layout/Dock';
import { SPACE } from '@/constants/Layout';
import Header from './Header';
import PageTitle from './PageTitle';
import StatusStrips from './StatusStrips';

/**
 * The frame of every screen, clear of the status bar, home bar and keyboard.
 * With no `title` it has no header. A tab leaves its foot to the tab bar.
 * `name` is what a browser calls the page, where `title` is not that text.
 */
export default function Screen({
  title,
  name = typeof title === 'string' ? title : undefined,
  actions,
  isTab = false,
  showsLiveVisit = !isTab,
  children,
}) {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const insets = {
    paddingTop: title === undefined ? top + SPACE.gap : top,
    paddingBottom: isTab ? 0 : bottom,
    paddingLeft: left,
    paddingRight: right,
  };

  return (
    <View style={[styles.fill, insets]}>
      <PageTitle name={name} />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {title !== undefined && (
          <Header title={title} isTab={isTab} actions={actions} />
        )}
        <StatusStrips />
        <View role="main" style={styles.fill}>
          {children}
        </View>
        {showsLiveVisit && (
          <Dock>
            <LiveVisitBar />
          </Dock>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
