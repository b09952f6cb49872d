import { Platform, Pressable, StyleSheet, View } from 'react-native';
import { Switch, useTheme } from 'react-native-paper';
import { SPACE } from '@/constants/Layout';
import { admitPress, oncePerTap } from '@/stores/ui/lastTap';
import Row from './Row';

// The switch takes its own taps and doesn't say where they fell, so its holder does.
const NOTES_TAPS = Platform.select({
  web: { onClick: admitPress },
  default: { onTouchEnd: admitPress },
});

/** Paper's switch, with the words beside it as part of its target. */
export default function SwitchRow({ value, onChange, disabled, ...row }) {
  const { outline } = useTheme().colors;
  // Paper's own gray for Off is too faint against the page.
  const off = { trackColor: { false: outline }, ios_backgroundColor: outline };
  return (
    <View style={styles.row}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        disabled={disabled}
        onPress={oncePerTap(() => onChange(!value))}
        style={styles.words}
      >
        <Row {...row} />
      </Pressable>
      <View {...NOTES_TAPS}>
        <Switch
          aria-label={[row.title, row.detail].filter(Boolean).join('. ')}
          value={value}
          disabled={disabled}
          onValueChange={onChange}
          style={styles.switch}
          {...(!value && off)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1, paddingRight: SPACE.wide },
  switch: Platform.select({ web: { height: 24 }, default: {} }),
});
