import { View } from 'react-native';
import DraftField from '@/components/shared/drafts/DraftField';
import SetAside from '@/components/shared/drafts/SetAside';
import DealBreakerSwitch from '@/components/shared/visit/DealBreakerSwitch';
import { ENTRY_LOOKS, TEXT_LABELS } from '@/components/shared/visit/entryLooks';
import Text from '@/components/ui/content/Text';
import Button from '@/components/ui/controls/Button';
import ChipGroup from '@/components/ui/controls/ChipGroup';
import SubmitButton from '@/components/ui/forms/SubmitButton';
import Sheet from '@/components/ui/overlays/Sheet';
import { DRAFTS } from '@/constants/StoredKeys';
import { entryForm } from '@/core/schemas/visitForms';
import { canBeDealBreaker } from '@/core/visits/dealBreakers';
import { NOTE_TAGS } from '@/core/visits/entries';
import { useDraftForm } from '@/hooks/forms/useDraftForm';
import { useCategories } from '@/hooks/records/useCategories';
import { deleteEntry, editEntry } from '@/stores/actions/entries';

const TAG_OPTIONS = NOTE_TAGS.map((id) => ({ id, ...ENTRY_LOOKS[id] }));

const labelIn = (options) => (chosen) =>
  options.find(({ id }) => id === chosen)?.label;

/** Edits or deletes one's own entry. */
export default function EntrySheet({ entry, onClose }) {
  const { kind, tag, category } = entry;
  const categories = useCategories();
  const categoryOptions = [
    { id: null, label: 'None' },
    ...categories.all.map(({ id, label }) => ({ id, label })),
  ];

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
    { text: entry.text ?? '', tag, category, dealBreaker: entry.dealBreaker },
    save,
    ['tag', 'category', 'dealBreaker']
  );

  return (
    <Sheet
      visible
      title={`Edit ${kind}`}
      onClose={onClose}
      footer={<SubmitButton form={form}>Save</SubmitButton>}
    >
      <DraftField form={form} name="text" label={TEXT_LABELS[kind]} multiline />
      {kind === 'note' && (
        <ChipGroup
          label="Tag"
          options={TAG_OPTIONS}
          value={form.values.tag}
          onChange={(id) => form.setValue('tag', id)}
        />
      )}
      <SetAside
        versions={form.setAside}
        name="tag"
        describe={labelIn(TAG_OPTIONS)}
      />
      {canBeDealBreaker({ kind, tag: form.values.tag }) && (
        <DealBreakerSwitch
          value={form.values.dealBreaker}
          onChange={(isOn) => form.setValue('dealBreaker', isOn)}
        />
      )}
      <View>
        <Text variant="labelMedium" aria-hidden>
          Category
        </Text>
        <ChipGroup
          label="Category"
          options={categoryOptions}
          value={categories.byId[form.values.category]?.id ?? null}
          onChange={(id) => form.setValue('category', id)}
        />
      </View>
      <SetAside
        versions={form.setAside}
        name="category"
        describe={labelIn(categoryOptions)}
      />
      {form.hasDraft && (
        <Button mode="text" icon="undo" onPress={form.discardDraft}>
          Undo changes
        </Button>
      )}
      <Button
        mode="text"
        icon="delete-outline"
        destructive
        onPress={() => deleteEntry(entry)}
      >
        Delete
      </Button>
    </Sheet>
  );
}
