import { StyleSheet, View } from 'react-native';
import { ENTRY_LOOKS } from '@/components/shared/visit/entryLooks';
import {
  changeDraft,
  saveCaption,
  saveImpression,
  saveNote,
} from '@/stores/actions/composer';
import DockButton from './DockButton';
import PhotoPlaceButton from './PhotoPlaceButton';
import QuestionsButton from './QuestionsButton';

const TAGS = [
  { tag: 'con', fill: 'con' },
  { tag: 'neutral' },
  { tag: 'pro', fill: 'pro' },
];

function WaysToBegin({ visit, onBegin, onAsk, onPickPhotos }) {
  return (
    <View style={styles.row}>
      <DockButton
        icon={ENTRY_LOOKS.impression.icon}
        label="Impression"
        keepsIcon
        onPress={() => onBegin({ mode: 'impression' })}
      />
      <QuestionsButton visit={visit} onAsk={onAsk} />
      <DockButton
        icon="photo-library"
        label="Photos"
        aria-label="Photos from library"
        keepsIcon
        onPress={onPickPhotos}
      />
    </View>
  );
}

/** The composer's last row: ways to save what is written, or else ways to begin. */
export default function ComposerActions({
  visit,
  draft,
  canSave,
  onSave,
  ...ways
}) {
  const { id } = visit;

  if (draft.mode === 'caption') {
    return (
      <>
        <PhotoPlaceButton photoId={draft.photoId} />
        <DockButton
          label={draft.caption.trim() ? 'Save caption' : 'No caption'}
          fill={draft.caption.trim() ? 'primary' : undefined}
          disabled={!canSave}
          onPress={() => saveCaption(id)}
        />
      </>
    );
  }

  if (draft.mode === 'impression') {
    return (
      <>
        <DockButton
          label="Back"
          aria-label="Back to notes"
          onPress={() => changeDraft(id, { mode: 'note' })}
        />
        <DockButton
          label="Save"
          aria-label="Save impression"
          fill="primary"
          disabled={!canSave}
          onPress={() => onSave(saveImpression(id), 'Impression saved')}
        />
      </>
    );
  }

  if (draft.place || draft.question || draft.note.trim()) {
    return TAGS.map(({ tag, fill }) => (
      <DockButton
        key={tag}
        icon={ENTRY_LOOKS[tag].icon}
        label={ENTRY_LOOKS[tag].label}
        accessibilityHint="Saves the note"
        fill={fill}
        disabled={!canSave}
        onPress={() => onSave(saveNote(id, tag), `Saved as ${tag}`)}
      />
    ));
  }

  return <WaysToBegin visit={visit} {...ways} />;
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
  },
});
