import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Text from '@/components/ui/content/Text';
import { RADIUS } from '@/constants/Layout';
import { initialsOf } from '@/core/words';
import { useTextScale } from '@/hooks/screen/useTextScale';

const SIZE = 28;

/** Who wrote an entry: their initials, on their color. */
export default function AuthorBadge({ entry: { authorName }, tone }) {
  const { colors } = useTheme();
  const size = SIZE * Math.max(1, useTextScale() * 0.85);
  const look = {
    minWidth: size,
    minHeight: size,
    backgroundColor: colors[tone],
  };
  return (
    <View
      accessible
      role="img"
      aria-label={`By ${authorName}`}
      style={[styles.badge, look]}
    >
      <Text variant="labelSmall" tone="onFill">
        {initialsOf(authorName)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderRadius: RADIUS.pill,
  },
});
