import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Tappable from '@/components/ui/controls/Tappable';
import { RADIUS, SPACE } from '@/constants/Layout';

/** With `onPress` the whole card is one button, so put no other inside it. */
export default function Card({ style, ...props }) {
  const { colors } = useTheme();
  const Container = props.onPress ? Tappable : View;
  const look = {
    backgroundColor: colors.surface,
    borderColor: colors.outlineVariant,
  };
  return <Container style={[styles.card, look, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: {
    gap: SPACE.gap,
    padding: SPACE.gutter,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    boxShadow: '0 1px 2px rgba(0, 0, 0, 0.08)',
  },
});
