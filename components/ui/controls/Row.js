import { StyleSheet, View } from 'react-native';
import Icon from '@/components/ui/content/Icon';
import Text from '@/components/ui/content/Text';
import { SPACE } from '@/constants/Layout';
import { useHasLargeText } from '@/hooks/screen/useTextScale';
import Tappable from './Tappable';

/** A line in a list or menu. Pressable rows end in a chevron unless `trailing` is given. */
export default function Row({
  icon,
  title,
  detail,
  trailing,
  destructive,
  style,
  ...props
}) {
  const Container = props.onPress ? Tappable : View;
  const chevron = props.onPress && <Icon name="chevron-right" />;
  // In large text, a row of sentences needs the icon's room.
  const isCrowded = useHasLargeText() && Boolean(detail);
  return (
    <Container style={[styles.row, style]} {...props}>
      {icon && !isCrowded && (
        <Icon name={icon} size={24} tone={destructive ? 'error' : 'primary'} />
      )}
      <View style={styles.words}>
        <Text tone={destructive ? 'error' : 'onSurface'}>{title}</Text>
        {detail ? (
          <Text variant="bodyMedium" tone="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      {trailing === undefined ? chevron : trailing}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.wide,
    paddingVertical: SPACE.gap,
  },
  words: { flex: 1 },
});
