import { StyleSheet, View } from 'react-native';
import Icon from '@/components/ui/content/Icon';
import Text from '@/components/ui/content/Text';
import { spokenStars, starsText } from '@/core/ranking/wording';
import { useTextScale } from '@/hooks/screen/useTextScale';

/** "4.5 ★", or a dash where `stars` is null. */
export default function StarFigure({ stars, tone = 'onSurface', style }) {
  const size = 14 * useTextScale();
  return (
    <View
      accessible
      role="img"
      aria-label={spokenStars(stars)}
      style={[styles.figure, style]}
    >
      <Text variant="labelMedium" tone={stars === null ? 'muted' : tone}>
        {stars === null ? '—' : starsText(stars)}
      </Text>
      {stars !== null && <Icon name="star" size={size} tone="primary" />}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
