import { useState } from 'react';
import IconButton from '@/components/ui/controls/IconButton';
import TextField from '@/components/ui/forms/TextField';
import { MIN_PASSWORD_LENGTH } from '@/core/schemas/accounts';

export function EmailField({ form }) {
  return (
    <TextField
      label="Email"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      onSubmitEditing={form.submit}
      {...form.field('email')}
    />
  );
}

export function PasswordField({
  form,
  name = 'password',
  label = 'Password',
  isNew,
}) {
  const [isShown, setIsShown] = useState(false);
  return (
    <TextField
      label={label}
      hint={isNew ? `At least ${MIN_PASSWORD_LENGTH} characters.` : undefined}
      secureTextEntry={!isShown}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      onSubmitEditing={form.submit}
      trailing={
        <IconButton
          icon={isShown ? 'visibility-off' : 'visibility'}
          label={isShown ? 'Hide what I type' : 'Show what I type'}
          tone="muted"
          size={20}
          onPress={() => setIsShown(!isShown)}
        />
      }
      {...form.field(name)}
    />
  );
}
