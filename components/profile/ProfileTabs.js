import { useRef, useState } from 'react';
import { Animated, ScrollView, StyleSheet, View } from 'react-native';
import { TabBar, TabView } from 'react-native-tab-view';
import { usePager, useTopTabLook } from '@/components/ui/controls/topTabs';
import ErrorState from '@/components/ui/feedback/ErrorState';
import LoadingState from '@/components/ui/feedback/LoadingState';
import Coverable from '@/components/ui/layout/Coverable';
import { READABLE_WIDTH, SPACE, TARGET } from '@/constants/Layout';
import { SECTIONS } from '@/core/profile/sections';
import { useCatalogue } from '@/stores/catalogue';
import ProfileHeader from './header/ProfileHeader';
import ProfileSection from './ProfileSection';
import SectionsMenu from './SectionsMenu';

const NAME_HEIGHT = 36;
const ROUTES = SECTIONS.map(({ id, label }) => ({ key: id, title: label }));
const POSITIONS = ROUTES.map((_, index) => new Animated.Value(index));

function Waiting({ status, retry }) {
  const isOnDevice = useCatalogue((state) => state.hasDetails);
  // Reading from the device takes a frame, in which a spinner would only flash.
  if (status === 'loading' && isOnDevice) return null;
  return status === 'error' ? (
    <ErrorState
      title="These figures aren’t on this device yet"
      message="Connect once, and every college’s profile will work offline."
      onRetry={retry}
    />
  ) : (
    <LoadingState label="Loading the figures…" />
  );
}

/** Apart from its pager, since only a ScrollView's own child can stick to its top. */
function StickyBar({ navigationState, onOpen }) {
  const { style, ...look } = useTopTabLook();
  return (
    <View style={style}>
      <View style={styles.row}>
        <TabBar
          {...look}
          scrollEnabled
          navigationState={navigationState}
          position={POSITIONS[navigationState.index]}
          jumpTo={onOpen}
          tabStyle={styles.tab}
          style={[style, styles.bar]}
        />
        <SectionsMenu
          openId={ROUTES[navigationState.index].key}
          onOpen={onOpen}
        />
      </View>
    </View>
  );
}

/** The header scrolls away, and the tabs stay. `onNameHidden` is told whether the name is out of sight. */
export default function ProfileTabs({ college, details, onNameHidden }) {
  const pager = usePager();
  const [index, setIndex] = useState(0);
  const [heights, setHeights] = useState({
    window: pager.initialLayout.height,
  });
  // How far down a page must begin, to slide in with its top in view.
  const [entrance, setEntrance] = useState(0);
  const scroller = useRef(null);
  const headerHeight = useRef(0);
  const offset = useRef(0);
  const navigationState = { index, routes: ROUTES };
  const openId = ROUTES[index].key;

  const noteHeight =
    (name) =>
    ({ nativeEvent: { layout } }) =>
      setHeights((before) => ({ ...before, [name]: layout.height }));

  function turnTo(next) {
    setIndex(next);
    setEntrance(0);
    // A section starts at its top, and the tabs stay where they were pressed.
    if (offset.current > headerHeight.current)
      scroller.current.scrollTo({ y: headerHeight.current, animated: false });
  }
  const open = (id) => turnTo(ROUTES.findIndex(({ key }) => key === id));

  /** Brings a view up under the tabs, clear of the keyboard. */
  function bringUp(view) {
    view.measureLayout(scroller.current.getInnerViewRef(), (_, y) =>
      scroller.current?.scrollTo({ y: y - TARGET - SPACE.gap })
    );
  }

  const renderScene = ({ route: { key } }) => (
    <Coverable
      isCovered={key !== openId}
      onLayout={noteHeight(key)}
      style={[styles.page, key !== openId && { top: entrance }]}
    >
      {details.college ? (
        <ProfileSection
          sectionId={key}
          college={college}
          onOpen={open}
          onBringUp={bringUp}
        />
      ) : (
        <Waiting {...details} />
      )}
    </Coverable>
  );

  // Tall enough that the tabs stay put on a short section.
  const height = Math.max(heights[openId] ?? 0, heights.window - TARGET);
  return (
    <ScrollView
      ref={scroller}
      stickyHeaderIndices={[1]}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        offset.current = nativeEvent.contentOffset.y;
        onNameHidden(offset.current > NAME_HEIGHT);
      }}
      onLayout={noteHeight('window')}
    >
      <ProfileHeader
        college={college}
        onLayout={({ nativeEvent }) => {
          headerHeight.current = nativeEvent.layout.height;
        }}
      />
      <StickyBar navigationState={navigationState} onOpen={open} />
      <View style={{ height }}>
        <TabView
          {...pager}
          lazy
          // A tab that is pressed shows at once, without passing those between.
          animationEnabled={false}
          navigationState={navigationState}
          onIndexChange={turnTo}
          onSwipeStart={() =>
            setEntrance(Math.max(0, offset.current - headerHeight.current))
          }
          renderTabBar={() => null}
          renderScene={renderScene}
        />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // A mouse can't scroll sideways, so a laptop shows all of the tabs.
  row: {
    width: '100%',
    maxWidth: 1084,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
  },
  bar: { flex: 1, borderBottomWidth: 0 },
  tab: { width: 'auto' },
  page: { ...READABLE_WIDTH, position: 'absolute', padding: SPACE.gutter },
});
