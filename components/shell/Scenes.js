import { Navigator } from 'expo-router';
import { useState } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';

/** Drawn when it is first in front, and kept from then on with its place and its text. */
function Scene({ isInFront, descriptor }) {
  const [isDrawn, setIsDrawn] = useState(isInFront);
  if (isInFront && !isDrawn) setIsDrawn(true);
  if (!isDrawn) return null;
  return (
    <View
      aria-hidden={!isInFront}
      collapsable={false}
      style={[StyleSheet.absoluteFill, !isInFront && styles.covered]}
    >
      {descriptor.render()}
    </View>
  );
}

/** The routes of the Navigator around it. A bar is `(current, select) => element`. */
export default function Scenes({ barAbove, barBelow }) {
  const { state, descriptors, navigation, NavigationContent } =
    Navigator.useContext();
  const front = state.routes[state.index];

  function select(name) {
    // On a phone, a covered field would keep the keyboard and what is typed on it.
    Keyboard.dismiss();
    navigation.navigate(name);
  }

  return (
    <NavigationContent>
      {barAbove?.(front.name, select)}
      <View style={styles.scenes}>
        {state.routes.map(({ key }) => (
          <Scene
            key={key}
            isInFront={key === front.key}
            descriptor={descriptors[key]}
          />
        ))}
      </View>
      {barBelow?.(front.name, select)}
    </NavigationContent>
  );
}

const styles = StyleSheet.create({
  scenes: { flex: 1 },
  // Under `display: none` a list would lose its place, and measure every row as empty.
  covered: Platform.select({
    web: { contentVisibility: 'hidden', visibility: 'hidden' },
    default: { opacity: 0, pointerEvents: 'none' },
  }),
});
