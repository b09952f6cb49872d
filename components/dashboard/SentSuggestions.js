import SuggestionCard from '@/components/family/SuggestionCard';
import Tag from '@/components/ui/content/Tag';
import { suggestionsBy } from '@/core/family';
import { dayText } from '@/core/visits/times';
import { useRecordsOf } from '@/hooks/records/useRecordsOf';
import ShortList from './ShortList';

const UNANSWERED = { label: 'No answer yet', icon: 'schedule' };
const OUTCOMES = {
  pending: UNANSWERED,
  accepted: { label: 'Accepted', icon: 'check', tone: 'pro' },
  declined: { label: 'Declined', icon: 'close' },
  new: UNANSWERED,
  saved: { label: 'Saved to list', icon: 'check', tone: 'pro' },
  dismissed: { label: 'Dismissed', icon: 'close' },
};
const UNSENT = {
  pending: { label: 'Waiting to send', icon: 'cloud-upload' },
  failed: { label: 'Not sent', icon: 'error-outline', tone: 'error' },
};

function describe({ proposedBy, plannedDate }) {
  if (!proposedBy) return 'Recommendation';
  return plannedDate
    ? `Proposed visit on ${dayText(plannedDate)}`
    : 'Proposed visit';
}

/** What this parent has proposed and recommended, and what came of it. */
export default function SentSuggestions({ link }) {
  const suggestions = suggestionsBy(link.parentId, [
    ...useRecordsOf('visit'),
    ...useRecordsOf('recommendation'),
  ]);
  if (suggestions.length === 0) return null;
  return (
    <ShortList title="Your suggestions" items={suggestions}>
      {(sent) => (
        <SuggestionCard
          key={sent.id}
          collegeId={sent.collegeId}
          detail={describe(sent)}
          note={sent.note ?? sent.notes}
        >
          <Tag
            {...(UNSENT[sent.syncState] ??
              OUTCOMES[sent.proposalState ?? sent.state])}
          />
        </SuggestionCard>
      )}
    </ShortList>
  );
}
