import { Platform, StyleSheet } from 'react-native';
import TextField from '@/components/ui/forms/TextField';
import { SPACE } from '@/constants/Layout';
import { useHasLargeText, useTextScale } from '@/hooks/screen/useTextScale';

const LINE_HEIGHT = 20;

const WORDING = {
  note: { label: 'Note', placeholder: 'Write a note' },
  answer: { label: 'Note', placeholder: 'Their answer' },
  impression: { label: 'Impression', placeholder: 'How does it feel?' },
  caption: { label: 'Caption', placeholder: 'Add a caption' },
};

/** The composer's one field. It grows to a few lines, and then scrolls. */
export default function ComposerField({ draft, ...props }) {
  const isLarge = useHasLargeText();
  const lines = isLarge ? 2 : 4;
  const maxHeight = lines * LINE_HEIGHT * useTextScale() + 2 * SPACE.wide;
  const isAnswer = draft.mode === 'note' && draft.question;
  const { label, placeholder } = WORDING[isAnswer ? 'answer' : draft.mode];

  return (
    <TextField
      label={label}
      hideLabel
      placeholder={isLarge ? label : placeholder}
      multiline
      value={draft[draft.mode]}
      style={styles.field}
      inputStyle={[styles.input, { maxHeight }]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
  // A phone's input grows with its text unasked.
  input: {
    minHeight: 48,
    ...Platform.select({ web: { fieldSizing: 'content' } }),
  },
});
