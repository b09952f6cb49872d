import Row from '@/components/ui/controls/Row';
import Section from '@/components/ui/layout/Section';
import { useCollegeDetails } from '@/hooks/colleges/useCollege';
import { useQuestionsAbout } from '@/hooks/colleges/useTourQuestions';

/** What is worth asking at this college. With nothing it shows nothing. */
export default function PlanQuestions({ collegeId }) {
  const questions = useQuestionsAbout(useCollegeDetails(collegeId).college);
  if (questions.length === 0) return null;
  return (
    <Section title="Ask on the tour">
      {questions.map(({ id, text, reason }) => (
        <Row key={id} icon="help-outline" title={text} detail={reason} />
      ))}
    </Section>
  );
}
