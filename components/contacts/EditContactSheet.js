import Button from '@/components/ui/controls/Button';
import SubmitButton from '@/components/ui/forms/SubmitButton';
import Sheet from '@/components/ui/overlays/Sheet';
import { DRAFTS } from '@/constants/StoredKeys';
import { contactFormValues } from '@/core/contacts';
import { contactDetails } from '@/core/schemas/contacts';
import { useDraftForm } from '@/hooks/forms/useDraftForm';
import { deleteContact, editContact } from '@/stores/actions/contacts';
import CardImage from './CardImage';
import ContactFields from './ContactFields';

export default function EditContactSheet({ contact, visible, onClose }) {
  const form = useDraftForm(
    DRAFTS.contact(contact.id),
    contactDetails,
    contactFormValues(contact),
    save
  );

  async function save(details) {
    const isSaved = await editContact(contact, details);
    if (isSaved) onClose();
    return isSaved;
  }

  function remove() {
    onClose();
    deleteContact(contact);
  }

  return (
    <Sheet
      visible={visible}
      title="Edit contact"
      onClose={onClose}
      footer={<SubmitButton form={form}>Save changes</SubmitButton>}
    >
      {contact.hasCard && <CardImage record={contact} />}
      <ContactFields form={form} />
      {form.hasDraft && (
        <Button mode="text" onPress={form.discardDraft}>
          Undo changes
        </Button>
      )}
      <Button mode="text" destructive icon="delete" onPress={remove}>
        Delete
      </Button>
    </Sheet>
  );
}
