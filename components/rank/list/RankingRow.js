import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import ScorePill from '@/components/shared/score/ScorePill';
import StarFigure from '@/components/shared/score/StarFigure';
import Icon from '@/components/ui/content/Icon';
import Text from '@/components/ui/content/Text';
import Tappable from '@/components/ui/controls/Tappable';
import { SPACE } from '@/constants/Layout';
import { MAX_STARS } from '@/core/categories';
import { INTEREST_BY_ID } from '@/core/interest';
import { scoreRange } from '@/core/ranking/fitScore';
import { averageStars } from '@/core/ranking/tally';
import {
  categoryLabel,
  coverageText,
  mismatchText,
  placeText,
  spokenScore,
  spokenStars,
} from '@/core/ranking/wording';
import { priceFigure } from '@/core/search/rowFigures';
import { useAboutMe } from '@/hooks/colleges/useAboutMe';
import { useCollege } from '@/hooks/colleges/useCollege';
import { useHasLargeText, useTextScale } from '@/hooks/screen/useTextScale';
import Meter from '../Meter';
import PlaceNumber, { PLACE_WIDTH } from '../PlaceNumber';
import NextStep from './NextStep';
import ScoreBar from './ScoreBar';

function usePriceText(collegeId) {
  const college = useCollege(collegeId);
  const [aboutMe] = useAboutMe();
  if (!college) return null;
  const { text, label, isYearly } = priceFigure(college, { aboutMe });
  return text
    ? `${text}${isYearly ? '/yr' : ''} ${label}`
    : 'Net price not reported';
}

/** One college of the ranking. With `category`, it shows its stars in that too. */
export default function RankingRow({
  row,
  counted,
  category,
  mismatch,
  onExplain,
  onRate,
  onPlan,
}) {
  const { colors } = useTheme();
  const scale = useTextScale();
  const isStacked = useHasLargeText();
  const { college, score, place } = row;
  const needsWeights = counted.length === 0;
  const interest = INTEREST_BY_ID[college.status];
  const price = usePriceText(college.collegeId);
  const stars = category && averageStars(college, category);
  const standing = [
    interest?.label,
    score !== null && coverageText(row, counted),
  ]
    .filter(Boolean)
    .join(' · ');
  const spoken = [
    place && placeText(row),
    college.name,
    spokenScore({ needsWeights, score }),
    category && `${categoryLabel(category)} ${spokenStars(stars)}`,
    standing,
    price,
  ];
  const indent = { marginLeft: place && !isStacked ? PLACE_WIDTH * scale : 0 };

  return (
    <View style={[styles.row, { borderColor: colors.outlineVariant }]}>
      <Tappable
        testID="ranking-row"
        aria-label={spoken.filter(Boolean).join(', ')}
        accessibilityHint="Shows where the score came from"
        onPress={() => onExplain(college.collegeId)}
        style={styles.main}
      >
        {place && !isStacked && (
          <View style={styles.place}>
            <PlaceNumber place={place} tied={row.tied} />
          </View>
        )}
        <View style={styles.details}>
          {isStacked && <Text variant="titleSmall">{college.name}</Text>}
          <View style={[styles.top, isStacked && styles.underName]}>
            {isStacked ? (
              <Text variant="labelMedium" tone="muted" style={styles.fill}>
                {place ? placeText(row) : 'Fit Score'}
              </Text>
            ) : (
              <Text variant="titleSmall" style={styles.name}>
                {college.name}
              </Text>
            )}
            {stars && <StarFigure stars={stars} style={styles.stars} />}
            <ScorePill
              score={score}
              needsWeights={needsWeights}
              isTop={place === 1 && !category}
            />
          </View>
          {stars && <Meter share={stars / MAX_STARS} style={styles.meter} />}
          {!category && score !== null && (
            <ScoreBar score={score} {...scoreRange(row, counted)} />
          )}
          <View style={styles.facts}>
            {standing !== '' && (
              <View style={styles.line}>
                {interest && <Icon name={interest.icon} size={14 * scale} />}
                <Text variant="bodySmall" tone="muted" style={styles.shrinks}>
                  {standing}
                </Text>
              </View>
            )}
            {price && (
              <Text variant="bodySmall" tone="muted" style={styles.shrinks}>
                {price}
              </Text>
            )}
          </View>
        </View>
      </Tappable>
      <View style={indent}>
        {mismatch && (
          <View style={[styles.line, styles.hint]}>
            <Icon
              name="lightbulb-outline"
              size={14 * scale}
              tone="primary"
              style={styles.bulb}
            />
            <Text variant="bodySmall" style={styles.shrinks}>
              {mismatchText(mismatch)}
            </Text>
          </View>
        )}
        {!needsWeights && (
          <NextStep
            row={row}
            counted={counted}
            onRate={onRate}
            onPlan={onPlan}
          />
        )}
      </View>
    </View>
  );
}

const LEVEL_WITH_PILL = 5;

const styles = StyleSheet.create({
  row: { borderBottomWidth: 1 },
  main: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingVertical: SPACE.wide,
  },
  place: { paddingTop: LEVEL_WITH_PILL },
  details: { flex: 1, gap: SPACE.tight },
  top: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.gap },
  underName: { alignItems: 'center' },
  fill: { flex: 1 },
  name: { flex: 1, paddingTop: LEVEL_WITH_PILL },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.gap,
    rowGap: 2,
  },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: SPACE.tight,
  },
  meter: { marginVertical: SPACE.tight },
  shrinks: { flexShrink: 1 },
  stars: { paddingTop: LEVEL_WITH_PILL + 1 },
  hint: {
    alignItems: 'flex-start',
    marginTop: -SPACE.tight,
    paddingBottom: SPACE.wide,
  },
  bulb: { marginTop: 2 },
});
