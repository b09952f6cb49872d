import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import ScorePill from '@/components/shared/score/ScorePill';
import Text from '@/components/ui/content/Text';
import { SPACE } from '@/constants/Layout';
import { placeText } from '@/core/ranking/wording';
import { useHasLargeText } from '@/hooks/screen/useTextScale';

function moveText({ place, college }, others) {
  const there = others?.rows.find((row) => row.college === college)?.place;
  if (!there || there === place) return null;
  return `${place < there ? 'up' : 'down'} ${Math.abs(there - place)}`;
}

/** One person's order, with how far each college has moved from the ranking that it is set `against`. */
export default function OrderColumn({ title, tone, ranking, against, most }) {
  const { colors } = useTheme();
  const isStacked = useHasLargeText();
  return (
    <View style={!isStacked && styles.half}>
      <Text
        variant="labelMedium"
        tone={tone}
        heading={3}
        numberOfLines={isStacked ? undefined : 1}
        style={[styles.title, { borderColor: colors[tone] }]}
      >
        {title}
      </Text>
      {ranking.rows.length === 0 ? (
        <Text variant="bodyMedium" tone="muted">
          No rated category has a weight.
        </Text>
      ) : (
        <View role="list" aria-label={title}>
          {ranking.rows.slice(0, most).map((row) => (
            <View
              key={row.college.collegeId}
              role="listitem"
              accessible
              style={[styles.row, { borderColor: colors.outlineVariant }]}
            >
              <View style={styles.line}>
                <Text variant="bodySmall" tone="muted" style={styles.half}>
                  {[placeText(row), moveText(row, against)]
                    .filter(Boolean)
                    .join(', ')}
                </Text>
                <ScorePill
                  row={row}
                  counted={ranking.counted}
                  variant="titleSmall"
                />
              </View>
              <Text variant="labelMedium">{row.college.name}</Text>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  half: { flex: 1 },
  title: { paddingBottom: SPACE.tight, borderBottomWidth: 2 },
  // Room for a name of two lines, so that the columns keep in step.
  row: { minHeight: 88, paddingVertical: 6, borderBottomWidth: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.tight },
});
