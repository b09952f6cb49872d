import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Icon from '@/components/ui/content/Icon';
import Text from '@/components/ui/content/Text';
import Tappable from '@/components/ui/controls/Tappable';
import { SPACE } from '@/constants/Layout';

const LOOKS = {
  love: ['primary', 'onFill'],
  like: ['primaryContainer', 'onPrimaryContainer'],
  not_interested: ['surfaceVariant', 'onSurface'],
  remove: ['error', 'onFill'],
};

/** What a swipe uncovers. Screen readers and keyboards get the same from the row itself. */
export default function SwipeActions({ moves, onMove }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.actions}>
      {moves.map(({ id, label, icon }) => {
        const [fill, tone] = LOOKS[id];
        return (
          <Tappable
            key={id}
            tabIndex={-1}
            onPress={() => onMove(id)}
            style={[styles.action, { backgroundColor: colors[fill] }]}
          >
            <Icon name={icon} size={22} tone={tone} />
            <Text
              variant="labelSmall"
              maxFontSizeMultiplier={1.6}
              tone={tone}
              style={styles.label}
            >
              {label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
  action: {
    minWidth: 76,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.tight,
    paddingHorizontal: SPACE.gap,
  },
  label: { textAlign: 'center' },
});
