import { View } from 'react-native';
import DraftField from '@/components/shared/drafts/DraftField';
import SetAside from '@/components/shared/drafts/SetAside';
import DealBreakerSwitch from '@/components/shared/visit/DealBreakerSwitch';
import {
  ENTRY_LOOKS,
  PLACE_OPTIONS,
  TEXT_LABELS,
} from '@/components/shared/visit/entryLooks';
import Text from '@/components/ui/content/Text';
import Button from '@/components/ui/controls/Button';
import ChipGroup from '@/components/ui/controls/ChipGroup';
import SwitchRow from '@/components/ui/controls/SwitchRow';
import SubmitButton from '@/components/ui/forms/SubmitButton';
import Sheet from '@/components/ui/overlays/Sheet';
import { DRAFTS } from '@/constants/StoredKeys';
import { entryForm } from '@/core/schemas/visitForms';
import { placed } from '@/core/visits/campusPlaces';
import { canBeDealBreaker } from '@/core/visits/dealBreakers';
import { NOTE_TAGS } from '@/core/visits/entries';
import { useCanEdit } from '@/hooks/account/useUser';
import { useDraftForm } from '@/hooks/forms/useDraftForm';
import { useCategoryOptions } from '@/hooks/records/useCategories';
import { deleteEntry, editEntry, setPrivate } from '@/stores/actions/entries';

const TAG_OPTIONS = NOTE_TAGS.map((id) => ({ id, ...ENTRY_LOOKS[id] }));

const labelIn = (options) => (chosen) =>
  options.find(({ id }) => id === chosen)?.label;

/** One of the form's choices, and what its draft set aside. One that has since been deleted shows as none. */
function Choice({ form, name, label, options }) {
  const chosen = options.find(({ id }) => id === form.values[name]);
  return (
    <>
      <View>
        <Text variant="labelMedium" aria-hidden>
          {label}
        </Text>
        <ChipGroup
          label={label}
          options={options}
          value={chosen?.id ?? null}
          onChange={(id) => form.setValue(name, id)}
        />
      </View>
      <SetAside
        versions={form.setAside}
        name={name}
        describe={labelIn(options)}
      />
    </>
  );
}

/** Edits or deletes one's own entry. */
export default function EntrySheet({ entry, onClose }) {
  const { kind, tag, category } = entry;
  const place = entry.place ?? null;
  const canHide = useCanEdit();
  const categoryOptions = useCategoryOptions();

  async function save({ place: chosen, ...values }) {
    const isSaved = await editEntry(entry, {
      ...values,
      ...(chosen !== place && placed({ ...values, place }, chosen)),
      text: values.text || null,
    });
    if (isSaved) onClose();
    return isSaved;
  }

  const form = useDraftForm(
    DRAFTS.entry(entry.id),
    entryForm(kind),
    {
      text: entry.text ?? '',
      tag,
      category,
      place,
      dealBreaker: entry.dealBreaker,
    },
    save,
    ['tag', 'category', 'place', 'dealBreaker']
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
      {/* It acts at once, so that closing the sheet can't leave an entry showing. */}
      {canHide && (
        <SwitchRow
          title="Only me"
          detail="Keeps it from parents, and out of what you share."
          value={Boolean(entry.private)}
          onChange={(isOn) => setPrivate(entry, isOn)}
        />
      )}
      {kind === 'photo' && (
        <Choice
          form={form}
          name="place"
          label="Place"
          options={PLACE_OPTIONS}
        />
      )}
      <Choice
        form={form}
        name="category"
        label="Category"
        options={categoryOptions}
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
