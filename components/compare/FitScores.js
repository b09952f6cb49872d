import ScorePill from '@/components/shared/score/ScorePill';
import Section from '@/components/ui/layout/Section';
import { coverageText, spokenScore } from '@/core/ranking/wording';
import { useRanking } from '@/hooks/records/useRanking';
import ComparisonTable from './ComparisonTable';

export default function FitScores({ columns, whose }) {
  const { needsWeights, counted, rowByCollege } = useRanking();
  const cells = columns.map(({ id }) => {
    const row = rowByCollege.get(id);
    const fit = { needsWeights, score: row?.score ?? null };
    // A score from a few categories is not as firm as one from all of them.
    const isPartial = fit.score !== null && row.ratedCount < counted.length;
    return {
      view: <ScorePill {...fit} />,
      spoken: spokenScore(fit),
      note: isPartial ? coverageText(row, counted) : null,
    };
  });

  return (
    <Section title={`${whose} fit`}>
      <ComparisonTable
        label={`${whose} fit`}
        columns={columns}
        rows={[{ id: 'fitScore', label: 'Fit Score', cells }]}
      />
    </Section>
  );
}
