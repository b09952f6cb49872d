import { useState } from 'react';
import QuestionList from '@/components/shared/visit/questions/QuestionList';
import Text from '@/components/ui/content/Text';
import Sheet from '@/components/ui/overlays/Sheet';
import { useCollegeDetails } from '@/hooks/colleges/useCollege';
import { useQuestionsAt } from '@/hooks/colleges/useQuestionsAt';
import DockButton from './DockButton';

function adviceFor(status, questions) {
  if (status === 'error') {
    return 'Suggested questions appear once this college’s details are on this device.';
  }
  return questions.length > 0 || status === 'loading'
    ? 'Tap a question to note the answer.'
    : 'We have no questions to suggest for this college.';
}

function Questions({ visit: { id, collegeId }, onAsk }) {
  const { status, college } = useCollegeDetails(collegeId);
  const questions = useQuestionsAt(collegeId, college);
  return (
    <>
      <Text variant="bodyMedium" tone="muted">
        {adviceFor(status, questions)}
      </Text>
      <QuestionList
        collegeId={collegeId}
        questions={questions}
        visitId={id}
        onAsk={onAsk}
      />
    </>
  );
}

/** Opens the questions worth asking on this college's tour. `onAsk` gets the one tapped. */
export default function QuestionsButton({ visit, onAsk }) {
  const [isOpen, setIsOpen] = useState(false);

  function ask(question) {
    setIsOpen(false);
    onAsk(question);
  }

  return (
    <>
      <DockButton
        icon="help-outline"
        label="Ask"
        aria-label="Ask on the tour"
        keepsIcon
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        visible={isOpen}
        title="Ask on the tour"
        onClose={() => setIsOpen(false)}
      >
        <Questions visit={visit} onAsk={ask} />
      </Sheet>
    </>
  );
}
