import DraftField from '@/components/shared/drafts/DraftField';

// These are someone else's details, so the device must not offer the user's own.
const PLAIN = { autoComplete: 'off', autoCorrect: false };

export default function ContactFields({ form }) {
  return (
    <>
      <DraftField
        form={form}
        name="name"
        label="Name"
        autoCapitalize="words"
        {...PLAIN}
      />
      <DraftField
        form={form}
        name="title"
        label="Title"
        autoCapitalize="words"
        {...PLAIN}
      />
      <DraftField
        form={form}
        name="email"
        label="Email"
        inputMode="email"
        autoCapitalize="none"
        {...PLAIN}
      />
      <DraftField
        form={form}
        name="phone"
        label="Phone"
        inputMode="tel"
        {...PLAIN}
      />
    </>
  );
}
