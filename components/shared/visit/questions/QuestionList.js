import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '@/components/ui/controls/Button';
import { belongsOn } from '@/core/visits/asking';
import { useCanEdit } from '@/hooks/account/useUser';
import { useRecord } from '@/hooks/records/useRecordsOf';
import QuestionRow from './QuestionRow';
import QuestionSheet from './QuestionSheet';

const NEW = 'new';

/**
 * A college's `questions`, and the student's way to add and edit their own. Those
 * answered on any visit but `visitId` are folded away.
 */
export default function QuestionList({ collegeId, questions, visitId, onAsk }) {
  const canEdit = useCanEdit();
  const [editedId, setEditedId] = useState(null);
  const [showsAnswered, setShowsAnswered] = useState(false);
  const edited = useRecord('question', editedId);
  const current = questions.filter((question) => belongsOn(visitId, question));
  const answered = questions.filter((question) => !current.includes(question));

  const rows = (shown) =>
    shown.length > 0 && (
      <View role="list">
        {shown.map((question) => (
          <QuestionRow
            key={question.key}
            question={question}
            onAsk={onAsk}
            onEdit={setEditedId}
          />
        ))}
      </View>
    );

  return (
    <View>
      {canEdit && (
        <Button
          mode="text"
          compact
          style={styles.action}
          icon="add"
          onPress={() => setEditedId(NEW)}
        >
          Add my own question
        </Button>
      )}
      {rows(current)}
      {answered.length > 0 && (
        <Button
          mode="text"
          compact
          style={styles.action}
          icon={showsAnswered ? 'expand-less' : 'expand-more'}
          aria-expanded={showsAnswered}
          onPress={() => setShowsAnswered(!showsAnswered)}
        >
          {`${answered.length} already answered`}
        </Button>
      )}
      {showsAnswered && rows(answered)}
      {(editedId === NEW || edited) && (
        <QuestionSheet
          collegeId={collegeId}
          question={edited}
          onClose={() => setEditedId(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  action: { alignSelf: 'flex-start', paddingHorizontal: 0 },
});
