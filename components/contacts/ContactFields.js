import TextField from '@/components/ui/forms/TextField';

// These are someone else's details, so the device must not offer the user's own.
const PLAIN = { autoComplete: 'off', autoCorrect: false };

export default function ContactFields({ form }) {
  return (
    <>
      <TextField
        label="Name"
        autoCapitalize="words"
        {...PLAIN}
        {...form.field('name')}
      />
      <TextField
        label="Title"
        autoCapitalize="words"
        {...PLAIN}
        {...form.field('title')}
      />
      <TextField
        label="Email"
        inputMode="email"
        autoCapitalize="none"
        {...PLAIN}
        {...form.field('email')}
      />
      <TextField
        label="Phone"
        inputMode="tel"
        {...PLAIN}
        {...form.field('phone')}
      />
    </>
  );
}
