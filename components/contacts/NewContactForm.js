import { StyleSheet, View } from 'react-native';
import { goBack } from '@/components/frame/goBack';
import UsesLeft from '@/components/shared/premium/UsesLeft';
import Text from '@/components/ui/content/Text';
import Button from '@/components/ui/controls/Button';
import Notice from '@/components/ui/feedback/Notice';
import SubmitButton from '@/components/ui/forms/SubmitButton';
import Page from '@/components/ui/layout/Page';
import { READABLE_WIDTH, SPACE } from '@/constants/Layout';
import { DRAFTS } from '@/constants/StoredKeys';
import { contactFormValues } from '@/core/contacts';
import { contactDetails } from '@/core/schemas/contacts';
import { useDraftForm } from '@/hooks/forms/useDraftForm';
import { addContact, discardContactDraft } from '@/stores/actions/contacts';
import { showToast } from '@/stores/ui/messages';
import CardImage from './CardImage';
import ContactFields from './ContactFields';

const NOTICES = {
  read: { children: 'Check these details against the card.' },
  readAround: {
    children:
      'What you had is kept where you corrected it or this scan found nothing. Check it against the card.',
  },
  notPicture: {
    tone: 'error',
    children:
      'That file couldn’t be read as a picture. Choose a JPEG or PNG, or type the details in.',
  },
  unsaved: {
    tone: 'error',
    children:
      'The card couldn’t be saved on this device. Free up some storage, or type the details in.',
  },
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
    DRAFTS.newContact(college.id),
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
