import SubmitButton from '@/components/ui/forms/SubmitButton';
import Sheet from '@/components/ui/overlays/Sheet';
import { registration } from '@/core/schemas/accounts';
import { useForm } from '@/hooks/forms/useForm';
import { NameField, RoleField } from './ProfileFields';

/** Asks what a provider can't tell us, the first time that someone signs in. */
export default function NewcomerSheet({ name = '', onCreate, onClose }) {
  const form = useForm(
    registration.pick({ role: true, displayName: true }),
    { role: 'student', displayName: name },
    onCreate
  );
  return (
    <Sheet
      visible
      title="Finish your account"
      onClose={onClose}
      footer={<SubmitButton form={form}>Create account</SubmitButton>}
    >
      <RoleField form={form} />
      <NameField form={form} />
    </Sheet>
  );
}
