import { StyleSheet } from 'react-native';
import Section from '@/components/ui/layout/Section';
import { SPACE } from '@/constants/Layout';
import { isOpenProposal } from '@/core/family';
import { byCreation } from '@/core/order';
import { MINUTE_MS, planDayText, zoneIn } from '@/core/visits/times';
import { useRecordsOf } from '@/hooks/records/useRecordsOf';
import { useNow } from '@/hooks/screen/useNow';
import { useCatalogue } from '@/stores/catalogue';
import ProposalAnswers from './ProposalAnswers';
import SuggestionCard from './SuggestionCard';

/** The proposals that the student has yet to answer. With none it shows nothing. */
export default function Proposals() {
  const now = useNow(MINUTE_MS);
  const collegeById = useCatalogue((state) => state.byId);
  const waiting = useRecordsOf('visit').filter(isOpenProposal).sort(byCreation);
  if (waiting.length === 0) return null;
  return (
    <Section title="Proposed to you" style={styles.section}>
      {waiting.map((visit) => (
        <SuggestionCard
          key={visit.id}
          collegeId={visit.collegeId}
          detail={`${planDayText(visit, now, zoneIn(collegeById, visit))}\nFrom ${visit.proposedByName}`}
          note={visit.notes}
        >
          <ProposalAnswers visit={visit} />
        </SuggestionCard>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({ section: { marginVertical: SPACE.gap } });
