import { StyleSheet, View } from 'react-native';
import Text from '@/components/ui/content/Text';
import IconButton from '@/components/ui/controls/IconButton';
import { TARGET } from '@/constants/Layout';
import { useQuestionOf } from '@/hooks/records/useVisitParts';
import { changeDraft, choosePlace } from '@/stores/actions/composer';
import PlaceChips from './PlaceChips';

function Prompt({ words, children }) {
  return (
    <View style={styles.prompt}>
      <Text
        role="status"
        variant="labelMedium"
        numberOfLines={3}
        style={styles.words}
      >
        {words}
      </Text>
      {children}
    </View>
  );
}

/** The row above the composer's field: the places, or else what is being written. */
export default function ComposerPrompt({ visitId, draft, isSavingPhoto }) {
  const { mode, place, question } = draft;
  const asked = useQuestionOf(question ?? {});
  if (isSavingPhoto) return <Prompt words="Saving photo…" />;
  if (mode === 'impression') return <Prompt words="Your impression" />;
  if (mode === 'note' && question) {
    return (
      <Prompt words={asked ?? 'Your answer'}>
        <IconButton
          icon="close"
          label="Stop answering"
          tone="muted"
          onPress={() => changeDraft(visitId, { question: null })}
        />
      </Prompt>
    );
  }
  return (
    <PlaceChips
      value={mode === 'note' ? place : null}
      onChange={(chosen) => choosePlace(visitId, chosen)}
    />
  );
}

const styles = StyleSheet.create({
  prompt: { minHeight: TARGET, flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1 },
});
