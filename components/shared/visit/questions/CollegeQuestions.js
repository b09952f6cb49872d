import { StyleSheet } from 'react-native';
import Card from '@/components/ui/layout/Card';
import Section from '@/components/ui/layout/Section';
import { SPACE } from '@/constants/Layout';
import { useCanEdit } from '@/hooks/account/useUser';
import { useCollegeDetails } from '@/hooks/colleges/useCollege';
import { useQuestionsAt } from '@/hooks/colleges/useQuestionsAt';
import QuestionList from './QuestionList';

/** What is left to ask at a college, to read before a visit. */
export default function CollegeQuestions({ collegeId }) {
  const { college } = useCollegeDetails(collegeId);
  const questions = useQuestionsAt(collegeId, college);
  const canAdd = useCanEdit() && !college?.closed;
  if (questions.length === 0 && !canAdd) return null;
  return (
    <Section
      title={
        college?.academics.onlineOnly
          ? 'Questions to ask'
          : 'Questions to ask on the tour'
      }
    >
      <Card style={styles.card}>
        <QuestionList collegeId={collegeId} questions={questions} />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: SPACE.gap } });
