import NoteLine from '@/components/shared/visit/NoteLine';
import Text from '@/components/ui/content/Text';
import Card from '@/components/ui/layout/Card';
import Section from '@/components/ui/layout/Section';
import { compareAnswers } from '@/core/compare/sideBySide';
import { useRecords } from '@/stores/records';
import CollegeLabel from './CollegeLabel';
import SideBySide from './SideBySide';

function CollegeAnswers({ name, series, entries }) {
  return (
    <>
      <CollegeLabel series={series} variant="labelMedium">
        {name}
      </CollegeLabel>
      {entries.map((entry) => (
        <NoteLine key={entry.id} entry={entry} showsQuestion={false} />
      ))}
      {entries.length === 0 && (
        <Text variant="bodyMedium" tone="muted">
          No answer
        </Text>
      )}
    </>
  );
}

/** Each question that was answered on a visit, with every college's answer to it. */
export default function Answers({ columns }) {
  const rows = compareAnswers(
    columns,
    useRecords((state) => state.records)
  );
  if (rows.length === 0) return null;
  return (
    <Section title="Answers">
      {rows.map(({ topic, columns: answered }) => (
        <Card key={topic} role="group" aria-label={topic}>
          <Text variant="titleSmall" heading={3}>
            {topic}
          </Text>
          <SideBySide columns={answered} Cell={CollegeAnswers} />
        </Card>
      ))}
    </Section>
  );
}
