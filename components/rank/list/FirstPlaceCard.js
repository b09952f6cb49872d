import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Icon from '@/components/ui/Icon';
import Tappable from '@/components/ui/Tappable';
import Text from '@/components/ui/Text';
import { RADIUS, SPACE } from '@/constants/Layout';
import { judgeFirstPlace } from '@/core/ranking/insights';
import { firmnessText, leadText } from '@/core/ranking/wording';

const VERDICTS = {
  safe: { icon: 'verified', title: 'First place is safe' },
  close: { icon: 'balance', title: 'First place is close' },
  tied: { icon: 'balance', title: 'First place is tied' },
  unsettled: { icon: 'hourglass-top', title: 'Too early to call' },
};
const TONE = 'onPrimaryContainer';

/** Why the first is first, and how firmly. It opens the head to head that it speaks of. */
export default function FirstPlaceCard({ rows, weights, onOpen }) {
  const { colors } = useTheme();
  const first = judgeFirstPlace(rows, weights);
  if (!first) return null;
  const { icon, title } = VERDICTS[first.verdict];
  const pair = [first.leader, first.swap?.rival ?? first.runnerUp];

  return (
    <Tappable
      accessibilityHint="Opens the head to head"
      onPress={() => onOpen(pair.map(({ college }) => college.collegeId))}
      style={[styles.card, { backgroundColor: colors.primaryContainer }]}
    >
      <View style={styles.head}>
        <Icon name={icon} tone={TONE} />
        <Text variant="titleSmall" tone={TONE} style={styles.title}>
          {title}
        </Text>
        <Icon name="chevron-right" tone={TONE} />
      </View>
      <Text variant="bodyMedium" tone={TONE}>
        {leadText(first)}
      </Text>
      <Text variant="bodySmall" tone={TONE} style={styles.firmness}>
        {firmnessText(first)}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACE.tight,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.wide,
    borderRadius: RADIUS.card,
  },
  head: { flexDirection: 'row', alignItems: 'center', gap: SPACE.gap },
  title: { flex: 1 },
  firmness: { marginTop: 2 },
});
