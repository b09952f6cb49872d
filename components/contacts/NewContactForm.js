import { StyleSheet, View } from 'react-native';
import { goBack } from '@/components/navigation/goBack';
import UsesLeft from '@/components/premium/UsesLeft';
import Button from '@/components/ui/Button';
import Notice from '@/components/ui/Notice';
import Page from '@/components/ui/Page';
import SubmitButton from '@/components/ui/SubmitButton';
import Text from '@/components/ui/Text';
import { READABLE_WIDTH, SPACE } from '@/constants/Layout';
import { contactFormValues } from '@/core/contacts';
import { contactDetails } from '@/core/schemas/contacts';
import { useDraftForm } from '@/hooks/useDraftForm';
import {
  addContact,
  discardContactDraft,
  draftKeyFor,
} from '@/stores/contactActions';
import { showToast } from '@/stores/messages';
import CardImage from './CardImage';
import ContactFields from './ContactFields';

const NOTICES = {
  read: { children: 'Check these details against the card.' },
  junk: {
    tone: 'error',
    children:
      'No contact details were found in that picture. Scan again with the card flat and well lit, or type them in.',
  },
  failed: {
    tone: 'error',
    children:
      'The card reader isn’t available right now. Scan again later, or type the details in.',
  },
};

/** `outcome` is that of the scan just made, if any. */
export default function NewContactForm({ college, outcome, onScan }) {
  const form = useDraftForm(
    draftKeyFor(college.id),
    contactDetails,
    contactFormValues({}),
    save
  );
  const { cardId } = form.values;

  async function save(details) {
    if (!(await addContact(college.id, details, cardId))) return false;
    goBack();
    showToast(`Saved ${details.name} to ${college.name}.`);
    return true;
  }

  async function discard() {
    if (await discardContactDraft(college.id)) goBack();
  }

  return (
    <>
      <Page style={styles.form}>
        <Text variant="titleMedium" heading={2}>
          {college.name}
        </Text>
        {cardId && <CardImage record={{ id: cardId }} />}
        {outcome && <Notice {...NOTICES[outcome]} />}
        <ContactFields form={form} />
        {cardId && <UsesLeft limit="cardScan" />}
        <Button mode="outlined" icon="document-scanner" onPress={onScan}>
          {cardId || outcome ? 'Scan again' : 'Scan a card instead'}
        </Button>
        {form.hasDraft && (
          <Button mode="text" destructive onPress={discard}>
            Discard
          </Button>
        )}
      </Page>
      <View style={styles.footer}>
        <SubmitButton form={form}>Save contact</SubmitButton>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACE.wide },
  footer: {
    ...READABLE_WIDTH,
    gap: SPACE.gap,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.gap,
  },
});
