import { useRef } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACE } from '@/constants/Layout';

/** The handle and head of a sheet. `onDrag` and `onDrop` get how far down it has been pulled. */
export default function SheetGrip({ onDrag, onDrop, children }) {
  const { colors } = useTheme();
  const startY = useRef(0);
  const distance = ({ nativeEvent }) =>
    Math.max(0, nativeEvent.pageY - startY.current);

  return (
    <View
      onStartShouldSetResponder={() => true}
      onResponderGrant={({ nativeEvent }) => {
        startY.current = nativeEvent.pageY;
      }}
      onResponderMove={(event) => onDrag(distance(event))}
      onResponderRelease={(event) => onDrop(distance(event))}
      onResponderTerminate={() => onDrop(0)}
      style={styles.grip}
    >
      <View
        style={[styles.handle, { backgroundColor: colors.outlineVariant }]}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  grip: Platform.select({
    web: { touchAction: 'none', userSelect: 'none' },
    default: {},
  }),
  handle: {
    width: 36,
    height: 5,
    alignSelf: 'center',
    marginTop: SPACE.gap,
    borderRadius: RADIUS.pill,
  },
});
