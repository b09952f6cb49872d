import { StyleSheet, View } from 'react-native';
import Text from '@/components/ui/content/Text';
import Button from '@/components/ui/controls/Button';
import ChipGroup from '@/components/ui/controls/ChipGroup';
import Notice from '@/components/ui/feedback/Notice';
import SubmitButton from '@/components/ui/forms/SubmitButton';
import Card from '@/components/ui/layout/Card';
import Sheet from '@/components/ui/overlays/Sheet';
import { SPACE } from '@/constants/Layout';
import { DRAFTS } from '@/constants/StoredKeys';
import { PRICE_SOURCES } from '@/core/prices/typedPrice';
import { amountsForm, priceAsTyped, priceForm } from '@/core/schemas/prices';
import { useCollege } from '@/hooks/colleges/useCollege';
import { useDraftForm } from '@/hooks/forms/useDraftForm';
import { useFitScore } from '@/hooks/records/useRanking';
import { useRecord } from '@/hooks/records/useRecordsOf';
import { useHasOpened } from '@/hooks/screen/useHasOpened';
import { removePrice, savePrice } from '@/stores/actions/prices';
import { ShareSwitch } from '../aboutMe/WhoSeesIt';
import DraftField from '../drafts/DraftField';
import PriceSums from './PriceSums';

const AMOUNTS = [
  {
    name: 'cost',
    label: 'The year’s full cost',
    hint: 'Tuition, fees, housing, food, books and travel, before any aid.',
  },
  {
    name: 'grants',
    label: 'Grants and scholarships',
    hint: 'For one year. Leave out loans and work-study.',
  },
  {
    name: 'loans',
    label: 'Loans',
    hint: 'For one year. You pay them back, so they don’t lower the price.',
  },
];

function PriceForm({ collegeId, visible, onClose }) {
  const college = useCollege(collegeId);
  const name = useFitScore(collegeId).row?.college.name ?? college?.name;
  const saved = useRecord('price', collegeId);

  async function save(price) {
    const isSaved = await savePrice(collegeId, price);
    if (isSaved) onClose();
    return isSaved;
  }
  const form = useDraftForm(
    DRAFTS.price(collegeId),
    priceForm,
    priceAsTyped(saved),
    save,
    ['source']
  );
  const { data: amounts } = amountsForm.safeParse(form.values);

  async function remove() {
    if (!(await removePrice(saved))) return;
    form.discardDraft();
    onClose();
  }

  return (
    <Sheet
      visible={visible}
      title={`Your price at ${name ?? 'this college'}`}
      onClose={onClose}
      footer={<SubmitButton form={form}>Save price</SubmitButton>}
    >
      <View style={styles.source}>
        <Text variant="labelMedium" aria-hidden>
          Where it is from
        </Text>
        <ChipGroup
          label="Where it is from"
          options={PRICE_SOURCES}
          value={form.values.source}
          onChange={(id) => form.setValue('source', id)}
        />
        {form.problems.source && (
          <Notice tone="error">{form.problems.source}</Notice>
        )}
      </View>
      {AMOUNTS.map((field) => (
        <DraftField
          key={field.name}
          form={form}
          keyboardType="numbers-and-punctuation"
          autoCorrect={false}
          onSubmitEditing={form.submit}
          {...field}
        />
      ))}
      {amounts && (
        <Card>
          <PriceSums price={amounts} college={college ?? {}} />
        </Card>
      )}
      <ShareSwitch />
      {saved && (
        <Button mode="text" destructive onPress={remove}>
          Remove this price
        </Button>
      )}
    </Sheet>
  );
}

/** Types, changes or removes the student's real price. Closing it keeps what was typed. */
export default function PriceSheet(props) {
  return useHasOpened(props.visible) ? <PriceForm {...props} /> : null;
}

const styles = StyleSheet.create({ source: { gap: SPACE.tight } });
