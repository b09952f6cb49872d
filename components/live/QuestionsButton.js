import { useState } from 'react';
import { View } from 'react-native';
import Text from '@/components/ui/content/Text';
import Row from '@/components/ui/controls/Row';
import Sheet from '@/components/ui/overlays/Sheet';
import { useCollegeDetails } from '@/hooks/colleges/useCollege';
import { useQuestionsAbout } from '@/hooks/colleges/useTourQuestions';
import { useVisitEntries } from '@/hooks/records/useVisitParts';
import DockButton from './DockButton';

function QuestionRows({ visit, onAsk }) {
  const { status, college } = useCollegeDetails(visit.collegeId);
  const questions = useQuestionsAbout(college);
  const entries = useVisitEntries(visit.id);
  if (status === 'loading') return null;
  if (status === 'error') {
    return (
      <Text>
        Questions appear once this college’s details are on this device.
      </Text>
    );
  }
  if (questions.length === 0)
    return <Text>We have no questions to suggest for this college.</Text>;
  const rows = questions.map((question) => {
    const isAsked = entries.some(({ text }) => text?.startsWith(question.text));
    return (
      <Row
        key={question.id}
        icon={isAsked ? 'check-circle' : 'help-outline'}
        trailing={null}
        title={question.text}
        detail={isAsked ? 'Asked' : question.reason}
        onPress={() => onAsk(question)}
      />
    );
  });
  return (
    <>
      <Text variant="bodyMedium" tone="muted">
        Tap a question to note the answer.
      </Text>
      <View>{rows}</View>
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
        <QuestionRows visit={visit} onAsk={ask} />
      </Sheet>
    </>
  );
}
