import { MaterialTopTabBar, TopTabs } from 'expo-router/js-top-tabs';
import { getFocusedRouteNameFromRoute } from 'expo-router/react-navigation';
import Screen from '@/components/frame/Screen';
import { usePager, useTopTabLook } from '@/components/ui/controls/topTabs';
import { READABLE_WIDTH } from '@/constants/Layout';
import { backBehavior } from '@/constants/Navigation';
import { routeLayout } from './routeLayout';

/**
 * A bottom tab whose `sections`, `{id, label, usesSwipes?}`, are the routes in its
 * folder. `usesSwipes` is asked, with the route open inside a section, whether
 * sideways swipes belong to its content and so must not turn the page.
 */
export default function SectionNavigator({ title, sections }) {
  const { swipeEnabled, animationEnabled, ...pager } = usePager();
  const { style, indicatorStyle, renderTabBarItem } = useTopTabLook();
  const shared = {
    lazy: true,
    animationEnabled,
    tabBarStyle: [style, READABLE_WIDTH],
    tabBarIndicatorStyle: indicatorStyle,
  };

  return (
    <Screen title={title} isTab>
      <TopTabs
        {...pager}
        backBehavior={backBehavior('firstRoute')}
        screenOptions={shared}
        screenLayout={routeLayout}
        tabBar={(props) => (
          <MaterialTopTabBar {...props} renderTabBarItem={renderTabBarItem} />
        )}
      >
        {sections.map(({ id, label, usesSwipes }) => (
          <TopTabs.Screen
            key={id}
            name={id}
            options={({ route }) => ({
              title: label,
              swipeEnabled:
                swipeEnabled &&
                !usesSwipes?.(getFocusedRouteNameFromRoute(route)),
            })}
          />
        ))}
      </TopTabs>
    </Screen>
  );
}
