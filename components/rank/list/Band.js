import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Icon from '@/components/ui/content/Icon';
import Text from '@/components/ui/content/Text';
import Tappable from '@/components/ui/controls/Tappable';
import { RADIUS, SPACE } from '@/constants/Layout';
import { useHasLargeText } from '@/hooks/screen/useTextScale';

const TONE = 'onPrimaryContainer';

/** The one thing that the ranking has to say about the rows below it. It opens the reasons. */
export default function Band({ icon, title, children, ...props }) {
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  return (
    <Tappable
      style={[styles.band, { backgroundColor: colors.primaryContainer }]}
      {...props}
    >
      {!hasLargeText && <Icon name={icon} tone={TONE} />}
      <View style={styles.words}>
        <Text variant="labelMedium" tone={TONE}>
          {title}
        </Text>
        <Text variant="bodySmall" tone={TONE}>
          {children}
        </Text>
      </View>
      <Icon name="chevron-right" tone={TONE} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.gap,
    paddingHorizontal: SPACE.wide,
    paddingVertical: SPACE.gap,
    borderRadius: RADIUS.card,
  },
  words: { flex: 1 },
});
