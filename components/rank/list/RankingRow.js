import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import ScorePill from '@/components/shared/score/ScorePill';
import StarFigure from '@/components/shared/score/StarFigure';
import Icon from '@/components/ui/content/Icon';
import Text from '@/components/ui/content/Text';
import Tappable from '@/components/ui/controls/Tappable';
import { SPACE } from '@/constants/Layout';
import { INTEREST_BY_ID } from '@/core/interest';
import { needsText } from '@/core/needs/needs';
import { categoryOf } from '@/core/ranking/order';
import { averageStars } from '@/core/ranking/tally';
import { placeText, spokenFit, spokenStars } from '@/core/ranking/wording';
import { useCategories } from '@/hooks/records/useCategories';
import { useHasLargeText, useTextScale } from '@/hooks/screen/useTextScale';
import PlaceNumber, { PLACE_WIDTH } from '../PlaceNumber';
import { usePriceText } from '../usePriceText';
import RateStep from './RateStep';

function Fact({ icon, tone = 'muted', children }) {
  const size = 14 * useTextScale();
  return (
    <View style={styles.fact}>
      {icon && <Icon name={icon} size={size} tone={tone} />}
      <Text variant="bodySmall" tone={tone} style={styles.shrinks}>
        {children}
      </Text>
    </View>
  );
}

/** One college of the ranking: its name, a line of facts and its score. The rest is a tap away. */
export default function RankingRow({
  row,
  counted,
  order,
  judged,
  onExplain,
  onRate,
}) {
  const { colors } = useTheme();
  const scale = useTextScale();
  const isStacked = useHasLargeText();
  const { college, place } = row;
  const interest = INTEREST_BY_ID[college.status];
  const price = usePriceText(college.collegeId);
  const category = useCategories().byId[categoryOf(order)];
  const stars = category && averageStars(college, category.id);
  const needs = judged.count > 0 && !college.isClosed && needsText(judged);
  const spoken = [
    place && placeText(row),
    college.name,
    spokenFit(row, counted),
    category && `${category.label} ${spokenStars(stars)}`,
    interest?.label,
    needs,
    price,
  ];

  return (
    <View style={[styles.row, { borderColor: colors.outlineVariant }]}>
      <Tappable
        testID="ranking-row"
        aria-label={spoken.filter(Boolean).join(', ')}
        accessibilityHint="Shows the reasons"
        onPress={() => onExplain(college.collegeId)}
        style={[styles.main, isStacked && styles.wrapped]}
      >
        {place && !isStacked && <PlaceNumber place={place} tied={row.tied} />}
        <View style={isStacked ? styles.wide : styles.words}>
          <Text variant="titleSmall">{college.name}</Text>
          <View style={styles.facts}>
            {interest && <Fact icon={interest.icon}>{interest.label}</Fact>}
            {needs && <Fact icon="checklist">{needs}</Fact>}
            {price && <Fact>{price}</Fact>}
          </View>
        </View>
        {isStacked && (
          <Text variant="labelMedium" tone="muted" style={styles.words}>
            {place ? placeText(row) : 'Fit Score'}
          </Text>
        )}
        {stars && <StarFigure stars={stars} style={styles.stars} />}
        <ScorePill row={row} counted={counted} isTop={place === 1 && !order} />
      </Tappable>
      <RateStep
        row={row}
        counted={counted}
        onRate={onRate}
        style={place && !isStacked && { marginLeft: PLACE_WIDTH * scale }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { borderBottomWidth: 1 },
  main: { flexDirection: 'row', alignItems: 'center', paddingVertical: 10 },
  wrapped: { flexWrap: 'wrap' },
  words: { flex: 1, gap: 2, paddingRight: SPACE.gap },
  wide: { width: '100%' },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.wide },
  fact: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: SPACE.tight,
  },
  shrinks: { flexShrink: 1 },
  stars: { marginRight: SPACE.gap },
});
