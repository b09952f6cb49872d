import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import OtherVersions from '@/components/shared/drafts/OtherVersions';
import SetAside from '@/components/shared/drafts/SetAside';
import TextField from '@/components/ui/forms/TextField';
import { SPACE } from '@/constants/Layout';
import { REFLECTION_QUESTIONS } from '@/core/visits/questions';
import { useVisitAnswers } from '@/hooks/records/useVisitParts';
import { answerProblem } from './useReflection';

export default function Questions({
  visitId,
  answers: { values, setAside, change },
}) {
  const saved = useVisitAnswers(visitId);
  return (
    <View style={styles.questions}>
      {REFLECTION_QUESTIONS.map(({ id, text }) => (
        <Fragment key={id}>
          <TextField
            label={text}
            multiline
            value={values[id] ?? ''}
            error={answerProblem(values[id] ?? '')}
            onChangeText={(typed) => change(id, typed)}
          />
          <SetAside versions={setAside} name={id} canKeepBoth />
          <OtherVersions
            type="reflection"
            record={saved.find(({ questionId }) => questionId === id)}
          />
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ questions: { gap: SPACE.gutter } });
