import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Text from '@/components/ui/content/Text';
import { RADIUS, SPACE, TARGET } from '@/constants/Layout';
import { scoreText } from '@/core/ranking/fitScore';
import { spokenScore } from '@/core/ranking/wording';

/** How a Fit Score looks everywhere. `isTop` fills it, for first place. */
export default function ScorePill({
  score,
  needsWeights = false,
  isTop = false,
  variant = 'titleMedium',
}) {
  const { colors } = useTheme();
  const scored = isTop
    ? ['primary', 'onFill']
    : ['primaryContainer', 'onPrimaryContainer'];
  // A dash on a fill would look like a minus button.
  const [fill, tone] = score === null ? [null, 'muted'] : scored;
  return (
    <View
      accessible
      role="img"
      aria-label={spokenScore({ needsWeights, score })}
      style={[styles.pill, fill && { backgroundColor: colors[fill] }]}
    >
      <Text
        variant={needsWeights ? 'labelSmall' : variant}
        tone={tone}
        style={styles.figure}
      >
        {scoreText({ needsWeights, score })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    minWidth: TARGET,
    minHeight: 32,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.gap,
    paddingVertical: SPACE.tight,
    borderRadius: RADIUS.dense,
  },
  figure: { fontVariant: ['tabular-nums'] },
});
