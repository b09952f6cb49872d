import Button from '@/components/ui/controls/Button';
import Section from '@/components/ui/layout/Section';
import { isNewRecommendation } from '@/core/family';
import { byCreation } from '@/core/order';
import { useRecordsOf } from '@/hooks/records/useRecordsOf';
import {
  dismissRecommendation,
  saveRecommendation,
} from '@/stores/actions/family';
import SuggestionCard from './SuggestionCard';

/** The recommendations that the student has yet to answer. With none it shows nothing. */
export default function Recommendations() {
  const waiting = useRecordsOf('recommendation')
    .filter(isNewRecommendation)
    .sort(byCreation);
  if (waiting.length === 0) return null;
  return (
    <Section title="Recommended for you">
      {waiting.map((recommendation) => (
        <SuggestionCard
          key={recommendation.id}
          collegeId={recommendation.collegeId}
          detail={`From ${recommendation.parentName}`}
          note={recommendation.note}
        >
          <Button compact onPress={() => saveRecommendation(recommendation)}>
            Save to list
          </Button>
          <Button
            mode="outlined"
            compact
            onPress={() => dismissRecommendation(recommendation)}
          >
            Dismiss
          </Button>
        </SuggestionCard>
      ))}
    </Section>
  );
}
