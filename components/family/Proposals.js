import Button from '@/components/ui/Button';
import Section from '@/components/ui/Section';
import { isOpenProposal } from '@/core/family';
import { byCreation } from '@/core/order';
import { MINUTE_MS, planDayText } from '@/core/visits/times';
import { useNow } from '@/hooks/useNow';
import { useRecordsOf } from '@/hooks/useRecordsOf';
import { answerProposal } from '@/stores/familyActions';
import SuggestionCard from './SuggestionCard';

/** The proposals that the student has yet to answer. With none it shows nothing. */
export default function Proposals({ style }) {
  const now = useNow(MINUTE_MS);
  const waiting = useRecordsOf('visit').filter(isOpenProposal).sort(byCreation);
  if (waiting.length === 0) return null;
  return (
    <Section title="Proposed to you" style={style}>
      {waiting.map((visit) => (
        <SuggestionCard
          key={visit.id}
          collegeId={visit.collegeId}
          detail={`${planDayText(visit, now)}\nFrom ${visit.proposedByName}`}
          note={visit.notes}
        >
          <Button compact onPress={() => answerProposal(visit, 'accepted')}>
            Accept
          </Button>
          <Button
            mode="outlined"
            compact
            onPress={() => answerProposal(visit, 'declined')}
          >
            Decline
          </Button>
        </SuggestionCard>
      ))}
    </Section>
  );
}
