import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import Text from '@/components/ui/content/Text';
import { TARGET } from '@/constants/Layout';
import { isOwnPin } from '../markLayout';

const WIDTH = 72;

/** The town under a mark, since the browser's map draws none. */
export default function PlaceName({ mark }) {
  const { colors } = useTheme();
  if (mark.isCrowded) return null;
  const look = {
    top: TARGET - (isOwnPin(mark) ? 2 : 8),
    textShadow: `0 0 3px ${colors.surface}, 0 0 3px ${colors.surface}`,
  };
  return (
    <Text
      aria-hidden
      variant="labelSmall"
      tone="muted"
      numberOfLines={1}
      style={[styles.name, look]}
    >
      {mark.town}
    </Text>
  );
}

const styles = StyleSheet.create({
  name: {
    position: 'absolute',
    left: (TARGET - WIDTH) / 2,
    width: WIDTH,
    maxWidth: WIDTH,
    textAlign: 'center',
    pointerEvents: 'none',
  },
});
