import { useState } from 'react';
import { StyleSheet } from 'react-native';
import NoteLine from '@/components/shared/visit/NoteLine';
import Text from '@/components/ui/content/Text';
import Button from '@/components/ui/controls/Button';
import Card from '@/components/ui/layout/Card';
import Section from '@/components/ui/layout/Section';
import { compareNotes } from '@/core/compare/impressions';
import { useRecords } from '@/stores/records';
import CollegeLabel from './CollegeLabel';

const SHOWN_OF_EACH = 3;

function CollegeNotes({ column: { name, series, notes } }) {
  const [showsAll, setShowsAll] = useState(false);
  const all = [...notes.pro, ...notes.con];
  const first = [notes.pro, notes.con].flatMap((list) =>
    list.slice(0, SHOWN_OF_EACH)
  );

  return (
    <Card role="group" aria-label={`Pros and cons of ${name}`}>
      <CollegeLabel series={series} variant="titleSmall" heading={3}>
        {name}
      </CollegeLabel>
      {(showsAll ? all : first).map((entry) => (
        <NoteLine key={entry.id} entry={entry} />
      ))}
      {all.length === 0 && (
        <Text variant="bodyMedium" tone="muted">
          No note from a visit is tagged pro or con.
        </Text>
      )}
      {all.length > first.length && (
        <Button
          mode="text"
          compact
          onPress={() => setShowsAll(!showsAll)}
          style={styles.more}
        >
          {showsAll ? 'Show fewer' : `Show all ${all.length}`}
        </Button>
      )}
    </Card>
  );
}

export default function ProsAndCons({ columns }) {
  const visited = compareNotes(
    columns,
    useRecords((state) => state.records)
  );
  if (visited.length === 0) return null;
  return (
    <Section title="Pros and cons">
      {visited.map((column) => (
        <CollegeNotes key={column.id} column={column} />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({ more: { alignSelf: 'center' } });
