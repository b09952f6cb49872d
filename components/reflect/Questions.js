import { StyleSheet, View } from 'react-native';
import TextField from '@/components/ui/forms/TextField';
import { SPACE } from '@/constants/Layout';
import { REFLECTION_QUESTIONS } from '@/core/visits/questions';
import { answerProblem } from './useReflection';

export default function Questions({ answers, onChange }) {
  return (
    <View style={styles.questions}>
      {REFLECTION_QUESTIONS.map(({ id, text }) => (
        <TextField
          key={id}
          label={text}
          multiline
          value={answers[id] ?? ''}
          error={answerProblem(answers[id] ?? '')}
          onChangeText={(typed) => onChange(id, typed)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ questions: { gap: SPACE.gutter } });
