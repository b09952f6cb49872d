import TextField from '@/components/ui/forms/TextField';
import RoleChoice from './RoleChoice';

export function NameField({ form, hint }) {
  return (
    <TextField
      label="Your name"
      hint={hint}
      autoComplete="name"
      autoCapitalize="words"
      onSubmitEditing={form.submit}
      {...form.field('displayName')}
    />
  );
}

export function RoleField({ form }) {
  return (
    <RoleChoice
      value={form.values.role}
      onChange={(role) => form.setValue('role', role)}
    />
  );
}
