// Our settings for react-native-tab-view, which draws every row of top tabs.
import { Platform, StyleSheet, useWindowDimensions } from 'react-native';
import { useTheme } from 'react-native-paper';
import Text from '@/components/ui/content/Text';
import { SPACE } from '@/constants/Layout';
import Tappable from './Tappable';

// With a mouse, a sideways drag selects text.
const SWIPES = Platform.OS !== 'web';

/** Props for a TabView. */
export const usePager = () => ({
  swipeEnabled: SWIPES,
  animationEnabled: SWIPES,
  initialLayout: useWindowDimensions(),
  style: styles.pager,
});

/** The library's own tab can't wrap, and doesn't answer the space bar. */
function Tab({
  route,
  navigationState,
  labelText,
  defaultTabWidth,
  onPress,
  onLayout,
}) {
  const isOpen = navigationState.routes[navigationState.index] === route;
  return (
    <Tappable
      role="tab"
      aria-selected={isOpen}
      onPress={onPress}
      onLayout={onLayout}
      style={[styles.tab, { width: defaultTabWidth }]}
    >
      <Text variant="labelMedium" tone={isOpen ? 'primary' : 'muted'}>
        {labelText}
      </Text>
    </Tappable>
  );
}

const renderTabBarItem = ({ key, ...props }) => <Tab key={key} {...props} />;

/** Props for a TabBar. */
export function useTopTabLook() {
  const { background, outlineVariant, primary } = useTheme().colors;
  return {
    renderTabBarItem,
    style: [
      styles.bar,
      { backgroundColor: background, borderColor: outlineVariant },
    ],
    indicatorStyle: [styles.indicator, { backgroundColor: primary }],
  };
}

const styles = StyleSheet.create({
  // A browser scrolls even hidden overflow to show an element, dragging the next page in.
  pager: Platform.select({ web: { overflow: 'clip' }, default: {} }),
  bar: {
    borderBottomWidth: 1,
    elevation: 0,
    shadowOpacity: 0,
    boxShadow: 'none',
  },
  indicator: { height: 3 },
  tab: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.wide,
  },
});
