import Slider from '@react-native-community/slider';
import { selectionAsync } from 'expo-haptics';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { TARGET } from '@/constants/Layout';
import { MAX_WEIGHT } from '@/core/categories';

/** `onMove` follows the finger, and `onSettle` comes once, when it lifts. */
export default function WeightSlider({
  label,
  valueText,
  value,
  onMove,
  onSettle,
}) {
  const { colors } = useTheme();
  const isHeld = useRef(false);

  function move(to) {
    if (to === value) return;
    // A screen reader changes the value with no finger down.
    if (!isHeld.current) return onSettle(to);
    selectionAsync();
    onMove(to);
  }

  return (
    <Slider
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      minimumValue={0}
      maximumValue={MAX_WEIGHT}
      step={1}
      tapToSeek
      value={value}
      onSlidingStart={() => {
        isHeld.current = true;
      }}
      onValueChange={move}
      onSlidingComplete={(to) => {
        isHeld.current = false;
        onSettle(to);
      }}
      minimumTrackTintColor={colors.primary}
      maximumTrackTintColor={colors.outline}
      thumbTintColor={colors.primary}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({ slider: { flex: 1, height: TARGET } });
