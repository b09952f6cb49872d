import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Icon from '@/components/ui/content/Icon';
import Text from '@/components/ui/content/Text';
import Tappable from '@/components/ui/controls/Tappable';
import { RADIUS, SPACE } from '@/constants/Layout';
import {
  firmnessText,
  leadReasons,
  leadText,
} from '@/core/ranking/firstPlaceWording';
import { judgeFirstPlace } from '@/core/ranking/insights';
import { useTextScale } from '@/hooks/screen/useTextScale';

const VERDICTS = {
  safe: { icon: 'verified', title: 'First place is safe' },
  close: { icon: 'balance', title: 'First place is close' },
  tied: { icon: 'balance', title: 'First place is tied' },
  unsettled: { icon: 'hourglass-top', title: 'Too early to call' },
};
const REASON_LOOKS = {
  ahead: { name: 'arrow-upward', tone: 'pro' },
  behind: { name: 'arrow-downward', tone: 'con' },
  unrated: { name: 'star-outline', tone: 'muted' },
};
const BAND_TONE = 'onPrimaryContainer';
// On a shorter screen the reasons would push the ranking out of view, so the head to head gives them.
const HEIGHT_FOR_REASONS = 600;

function Reason({ kind, text }) {
  const scale = useTextScale();
  return (
    <View style={styles.reason}>
      <Icon {...REASON_LOOKS[kind]} size={16 * scale} style={styles.mark} />
      <Text variant="bodyMedium" style={styles.fill}>
        {text}
      </Text>
    </View>
  );
}

/** Why the first is first, and how firmly. It opens the head to head that it speaks of. */
export default function FirstPlaceCard({ rows, weights, onOpen }) {
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const hasRoom = height >= HEIGHT_FOR_REASONS * useTextScale();
  const first = judgeFirstPlace(rows, weights);
  if (!first) return null;
  const { icon, title } = VERDICTS[first.verdict];
  const pair = [first.leader, first.swap?.rival ?? first.runnerUp];

  return (
    <Tappable
      accessibilityHint="Opens the head to head"
      onPress={() => onOpen(pair.map(({ college }) => college.collegeId))}
      style={[
        styles.card,
        { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
      ]}
    >
      <View style={styles.lead}>
        <Text variant="titleSmall" tone="primary">
          {first.leader.college.name}
        </Text>
        <Text variant="bodyMedium" tone="muted">
          {leadText(first)}
        </Text>
        {hasRoom &&
          leadReasons(first).map((reason) => (
            <Reason key={reason.kind} {...reason} />
          ))}
      </View>
      <View style={[styles.band, { backgroundColor: colors.primaryContainer }]}>
        <Icon name={icon} tone={BAND_TONE} />
        <View style={styles.fill}>
          <Text variant="labelMedium" tone={BAND_TONE}>
            {title}
          </Text>
          <Text variant="bodySmall" tone={BAND_TONE}>
            {firmnessText(first)}
          </Text>
        </View>
        <Icon name="chevron-right" tone={BAND_TONE} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADIUS.card, overflow: 'hidden' },
  lead: { gap: 2, padding: SPACE.wide, paddingBottom: 10 },
  reason: { flexDirection: 'row', gap: 6 },
  mark: { marginTop: 2 },
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.gap,
    paddingHorizontal: SPACE.wide,
    paddingVertical: SPACE.gap,
  },
  fill: { flex: 1 },
});
