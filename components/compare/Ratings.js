import StarFigure from '@/components/shared/score/StarFigure';
import Text from '@/components/ui/content/Text';
import Section from '@/components/ui/layout/Section';
import { compareRatings } from '@/core/compare/impressions';
import { FEWEST_AXES } from '@/core/compare/radar';
import { spokenStars } from '@/core/ranking/wording';
import { useRanking } from '@/hooks/records/useRanking';
import ComparisonTable from './ComparisonTable';
import RadarChart from './RadarChart';

const cellOf = (stars) => ({
  view: <StarFigure stars={stars} />,
  spoken: spokenStars(stars),
  value: stars,
});

function whyNoChart({ weights }, rated) {
  if (!weights.some(({ enabled }) => enabled))
    return 'Set weights: every category is turned off, so there is nothing to chart.';
  return rated.length === 0
    ? 'Once one of these colleges is visited and rated, its stars are charted here.'
    : `A chart appears once ${FEWEST_AXES} categories are rated.`;
}

export default function Ratings({ columns, whose }) {
  const ranking = useRanking();
  const { categories, rated } = compareRatings(columns, ranking);
  const title = `${whose} ratings`;
  const rows = categories.map(({ id, label, icon }, axis) => ({
    id,
    label,
    icon,
    cells: rated.map(({ stars }) => cellOf(stars[axis])),
  }));

  return (
    <Section title={title}>
      {categories.length >= FEWEST_AXES ? (
        <RadarChart categories={categories} rated={rated} />
      ) : (
        <Text variant="bodyMedium" tone="muted">
          {whyNoChart(ranking, rated)}
        </Text>
      )}
      {rated.length > 0 && (
        <ComparisonTable label={title} columns={rated} rows={rows} />
      )}
    </Section>
  );
}
