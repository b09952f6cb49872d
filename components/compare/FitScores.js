import ScorePill from '@/components/shared/score/ScorePill';
import Section from '@/components/ui/layout/Section';
import { spokenFit } from '@/core/ranking/wording';
import { useRanking } from '@/hooks/records/useRanking';
import ComparisonTable from './ComparisonTable';

export default function FitScores({ columns, whose }) {
  const { counted, rowByCollege } = useRanking();
  const cells = columns.map(({ id }) => {
    const row = rowByCollege.get(id);
    return {
      view: <ScorePill row={row} counted={counted} />,
      text: String(row?.score),
      value: row?.score,
      spoken: spokenFit(row, counted),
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
