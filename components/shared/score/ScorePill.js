import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Icon from '@/components/ui/content/Icon';
import Text from '@/components/ui/content/Text';
import { RADIUS, SPACE, TARGET } from '@/constants/Layout';
import { isPartlyRated, scoreText } from '@/core/ranking/fitScore';
import { spokenFit } from '@/core/ranking/wording';
import { useTextScale } from '@/hooks/screen/useTextScale';

/**
 * How a Fit Score looks everywhere, for a `row` of the ranking (or none) under the
 * `counted` weights. `isTop` fills it, for first place. One that rests on only
 * some of the categories is outlined, and says how many. A deal-breaker's mark
 * stands beside it.
 */
export default function ScorePill({
  row,
  counted,
  isTop = false,
  variant = 'titleMedium',
}) {
  const { colors } = useTheme();
  const markSize = 20 * Math.min(useTextScale(), 1.5);
  const score = row?.score ?? null;
  const needsWeights = counted.length === 0;
  const isPartial = isPartlyRated(row, counted);
  const whole = isTop
    ? [{ backgroundColor: colors.primary }, 'onFill']
    : [{ backgroundColor: colors.primaryContainer }, 'onPrimaryContainer'];
  const scored = isPartial
    ? [[styles.partial, { borderColor: colors.primary }], 'primary']
    : whole;
  // A dash on a fill would look like a minus button.
  const [look, tone] = score === null ? [null, 'muted'] : scored;
  return (
    <View
      accessible
      role="img"
      aria-label={spokenFit(row, counted)}
      style={styles.marked}
    >
      {row?.college.dealBreakers.length > 0 && (
        <Icon name="report" size={markSize} tone="con" />
      )}
      <View style={[styles.pill, look]}>
        <Text
          variant={needsWeights ? 'labelSmall' : variant}
          tone={tone}
          style={styles.figure}
        >
          {scoreText({ needsWeights, score })}
        </Text>
        {isPartial && (
          <Text variant="labelSmall" tone="muted">
            {row.ratedCount} of {counted.length}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  marked: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  pill: {
    minWidth: TARGET,
    minHeight: 32,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.gap,
    paddingVertical: SPACE.tight,
    borderRadius: RADIUS.dense,
  },
  partial: {
    borderWidth: 1,
    borderStyle: 'dashed',
    paddingHorizontal: 5,
    paddingVertical: 0,
  },
  figure: { fontVariant: ['tabular-nums'] },
});
