import { useIsFocused } from 'expo-router';
import { Platform, StyleSheet, View } from 'react-native';

/** In a browser a covered tab is still in the page, where the keyboard could reach it. */
function FocusedScene({ children }) {
  const isFocused = useIsFocused();
  return (
    <View style={[styles.scene, !isFocused && styles.covered]}>{children}</View>
  );
}

export const focusedSceneLayout = ({ children }) => (
  <FocusedScene>{children}</FocusedScene>
);

const styles = StyleSheet.create({
  scene: { flex: 1 },
  covered: Platform.select({ web: { visibility: 'hidden' }, default: {} }),
});
