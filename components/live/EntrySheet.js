import { View } from 'react-native';
import { ENTRY_LOOKS, TEXT_LABELS } from '@/components/shared/visit/entryLooks';
import Text from '@/components/ui/content/Text';
import Button from '@/components/ui/controls/Button';
import ChipGroup from '@/components/ui/controls/ChipGroup';
import SubmitButton from '@/components/ui/forms/SubmitButton';
import TextField from '@/components/ui/forms/TextField';
import Sheet from '@/components/ui/overlays/Sheet';
import { DRAFTS } from '@/constants/StoredKeys';
import { CATEGORIES } from '@/core/categories';
import { entryForm } from '@/core/schemas/visitForms';
import { NOTE_TAGS } from '@/core/visits/entries';
import { useDraftForm } from '@/hooks/forms/useDraftForm';
import { deleteEntry, editEntry } from '@/stores/actions/entries';

const TAG_OPTIONS = NOTE_TAGS.map((id) => ({ id, ...ENTRY_LOOKS[id] }));
const CATEGORY_OPTIONS = [
  { id: null, label: 'None' },
  ...CATEGORIES.map(({ id, label }) => ({ id, label })),
];

/** Edits or deletes one's own entry. */
export default function EntrySheet({ entry, onClose }) {
  const { kind, tag, category } = entry;

  async function save(values) {
    const isSaved = await editEntry(entry, {
      ...values,
      text: values.text || null,
    });
    if (isSaved) onClose();
    return isSaved;
  }

  const form = useDraftForm(
    DRAFTS.entry(entry.id),
    entryForm(kind),
    { text: entry.text ?? '', tag, category },
    save
  );

  async function remove() {
    if (await deleteEntry(entry)) form.discardDraft();
  }

  return (
    <Sheet
      visible
      title={`Edit ${kind}`}
      onClose={onClose}
      footer={<SubmitButton form={form}>Save</SubmitButton>}
    >
      <TextField label={TEXT_LABELS[kind]} multiline {...form.field('text')} />
      {kind === 'note' && (
        <ChipGroup
          label="Tag"
          options={TAG_OPTIONS}
          value={form.values.tag}
          onChange={(id) => form.setValue('tag', id)}
        />
      )}
      <View>
        <Text variant="labelMedium" aria-hidden>
          Category
        </Text>
        <ChipGroup
          label="Category"
          options={CATEGORY_OPTIONS}
          value={form.values.category}
          onChange={(id) => form.setValue('category', id)}
        />
      </View>
      {form.hasDraft && (
        <Button mode="text" icon="undo" onPress={form.discardDraft}>
          Undo changes
        </Button>
      )}
      <Button mode="text" icon="delete-outline" destructive onPress={remove}>
        Delete
      </Button>
    </Sheet>
  );
}
