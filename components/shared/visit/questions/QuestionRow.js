import { StyleSheet, View } from 'react-native';
import IconButton from '@/components/ui/controls/IconButton';
import Row from '@/components/ui/controls/Row';
import { CATEGORIES } from '@/core/categories';

function describe({ source, collegeId, category, reason, answers }) {
  if (answers.length > 0) {
    const words = answers.map(({ text }) => text).join(' · ');
    return { icon: 'check-circle', detail: `Answered: ${words}` };
  }
  if (source === 'suggested') {
    const { icon } = CATEGORIES.find(({ id }) => id === category);
    return { icon, detail: reason };
  }
  if (source === 'leftOpen') {
    return { icon: 'lightbulb', detail: 'You still needed to find this out' };
  }
  const detail = collegeId ? 'Yours' : 'Yours, for every visit';
  return { icon: 'help-outline', detail };
}

/** One of questionsAt's, with why it is here or its answer. The student's own have `onEdit`. */
export default function QuestionRow({ question, onAsk, onEdit }) {
  const { source, text, otherVersions } = question;
  const { icon, detail } = describe(question);
  return (
    <View role="listitem" style={styles.row}>
      <Row
        icon={icon}
        title={text}
        detail={otherVersions ? `${detail} · Edited on two devices` : detail}
        trailing={null}
        onPress={onAsk && (() => onAsk(question))}
        style={styles.words}
      />
      {source === 'own' && (
        <IconButton
          icon="edit"
          label={`Edit question: ${text}`}
          tone="muted"
          size={20}
          onPress={() => onEdit(question.id)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1 },
});
