import { StyleSheet } from 'react-native';
import SuggestionCard from '@/components/family/SuggestionCard';
import Tag from '@/components/ui/content/Tag';
import Button from '@/components/ui/controls/Button';
import { awaitsAnswer } from '@/core/suggestions';
import { planDateText, zoneIn } from '@/core/visits/times';
import { withdrawSuggestion } from '@/stores/actions/family';
import { useCatalogue } from '@/stores/catalogue';
import ShortList from './ShortList';

const OUTCOMES = {
  open: { label: 'No answer yet', icon: 'schedule' },
  accepted: { label: 'Accepted', icon: 'check', tone: 'pro' },
  visited: { label: 'Visited', icon: 'check', tone: 'pro' },
  cancelled: { label: 'Canceled', icon: 'event-busy' },
  declined: { label: 'Declined', icon: 'close' },
  saved: { label: 'Saved to list', icon: 'check', tone: 'pro' },
  dismissed: { label: 'Dismissed', icon: 'close' },
};
const UNSENT = {
  pending: { label: 'Waiting to send', icon: 'cloud-upload' },
  failed: { label: 'Not sent', icon: 'error-outline', tone: 'error' },
};

function describe(sent, zone) {
  if (sent.kind === 'recommendation') return 'Recommendation';
  return sent.plannedDate
    ? `Proposed visit on ${planDateText(sent, zone)}`
    : 'Proposed visit';
}

/** What this parent has proposed and recommended, and what came of it. */
export default function SentSuggestions({ link, suggestions }) {
  const collegeById = useCatalogue((state) => state.byId);
  if (suggestions.length === 0) return null;
  return (
    <ShortList title="Your suggestions" items={suggestions}>
      {(sent) => (
        <SuggestionCard
          key={sent.id}
          collegeId={sent.collegeId}
          detail={describe(sent, zoneIn(collegeById, sent))}
          note={sent.note}
        >
          <Tag
            {...(UNSENT[sent.syncState] ?? OUTCOMES[sent.outcome])}
            style={styles.outcome}
          />
          {awaitsAnswer(sent) && (
            <Button
              mode="text"
              compact
              onPress={() => withdrawSuggestion(sent, link)}
            >
              Withdraw
            </Button>
          )}
        </SuggestionCard>
      )}
    </ShortList>
  );
}

const styles = StyleSheet.create({ outcome: { alignSelf: 'center' } });
