import { TopTabs } from 'expo-router/js-top-tabs';
import { Platform } from 'react-native';
import SectionTabs from '@/components/ui/SectionTabs';
import { focusedSceneLayout } from './focusedSceneLayout';
import Screen from './Screen';

// Sideways swipes belong to list rows, sliders and the map.
const OPTIONS = { lazy: true, swipeEnabled: false, animationEnabled: false };

// A browser scrolls even hidden overflow to show an element, dragging the next section in.
const UNSCROLLABLE = Platform.select({ web: { overflow: 'clip' } });

/** A bottom tab whose `sections`, `{id, label}`, are the routes in its folder. */
export default function SectionNavigator({ title, sections }) {
  const tabBar = ({ state, navigation }) => (
    <SectionTabs
      tabs={sections}
      value={state.routes[state.index].name}
      onChange={(id) => navigation.navigate(id)}
    />
  );

  return (
    <Screen title={title} isTab>
      <TopTabs
        screenOptions={OPTIONS}
        screenLayout={focusedSceneLayout}
        tabBar={tabBar}
        style={UNSCROLLABLE}
      >
        {sections.map(({ id }) => (
          <TopTabs.Screen key={id} name={id} />
        ))}
      </TopTabs>
    </Screen>
  );
}
