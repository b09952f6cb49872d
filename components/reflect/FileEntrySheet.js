import DealBreakerSwitch from '@/components/shared/visit/DealBreakerSwitch';
import NoteLine from '@/components/shared/visit/NoteLine';
import Button from '@/components/ui/controls/Button';
import ChipGroup from '@/components/ui/controls/ChipGroup';
import Sheet from '@/components/ui/overlays/Sheet';
import { canBeDealBreaker } from '@/core/visits/dealBreakers';
import { useCategoryOptions } from '@/hooks/records/useCategories';
import { useRecord } from '@/hooks/records/useRecordsOf';
import { editEntry } from '@/stores/actions/entries';

function Choices({ entry }) {
  const options = useCategoryOptions();
  const chosen = options.find(({ id }) => id === entry.category);
  return (
    <>
      {entry.text ? <NoteLine entry={entry} /> : null}
      {canBeDealBreaker(entry) && (
        <DealBreakerSwitch
          value={entry.dealBreaker}
          onChange={(dealBreaker) => editEntry(entry, { dealBreaker })}
        />
      )}
      <ChipGroup
        label="Category"
        options={options}
        value={chosen?.id ?? null}
        onChange={(category) => editEntry(entry, { category })}
      />
    </>
  );
}

/** Files the entry with this id under a category, as each choice is tapped. Null hides it. */
export default function FileEntrySheet({ entryId, onClose }) {
  const entry = useRecord('entry', entryId);
  return (
    <Sheet
      visible={Boolean(entry)}
      title="Choose a category"
      onClose={onClose}
      footer={<Button onPress={onClose}>Done</Button>}
    >
      {entry && <Choices entry={entry} />}
    </Sheet>
  );
}
