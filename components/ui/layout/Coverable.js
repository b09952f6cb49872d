import { Platform, StyleSheet, View } from 'react-native';

/** A browser keeps a covered screen or tab in the page, where the keyboard could reach it. */
export default function Coverable({ isCovered, style, ...props }) {
  return (
    <View
      style={[style ?? styles.fill, isCovered && styles.covered]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  covered: Platform.select({ web: { visibility: 'hidden' }, default: {} }),
});
