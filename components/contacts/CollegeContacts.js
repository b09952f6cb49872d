import Text from '@/components/ui/content/Text';
import Button from '@/components/ui/controls/Button';
import Section from '@/components/ui/layout/Section';
import { byContactName } from '@/core/contacts';
import { useCanEdit } from '@/hooks/account/useUser';
import { useRecordsOf } from '@/hooks/records/useRecordsOf';
import ContactCard from './ContactCard';
import { openContactForm } from './openScanner';

/** The student's contacts at one college. A parent never sees them. */
export default function CollegeContacts({ collegeId }) {
  const contacts = useRecordsOf('contact')
    .filter((contact) => contact.collegeId === collegeId)
    .sort(byContactName);
  if (!useCanEdit()) return null;

  const add = (
    <Button
      mode="text"
      compact
      icon="add"
      onPress={() => openContactForm(collegeId)}
    >
      Add contact
    </Button>
  );
  return (
    <Section title="Contacts" action={add}>
      {contacts.length === 0 && (
        <Text variant="bodyMedium" tone="muted">
          Scan a counselor’s card, or add their details, to keep them here.
        </Text>
      )}
      {contacts.map((contact) => (
        <ContactCard key={contact.id} contact={contact} />
      ))}
    </Section>
  );
}
