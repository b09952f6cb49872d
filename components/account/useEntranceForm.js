import { useState } from 'react';
import { create } from 'zustand';
import { useFormOn } from '@/hooks/forms/useForm';
import { signInThrough } from '@/stores/account/account';

// In memory, since an address would leave the email in the browser's history.
const useTyped = create(() => ({ email: '' }));

/** A form that signs in through `path`. The typed email goes along from page to page. */
export function useEntranceForm(path, schema, blank) {
  const [values, setValues] = useState(blank);
  const { email } = useTyped();
  const store = (name, value) =>
    name === 'email'
      ? useTyped.setState({ email: value })
      : setValues((before) => ({ ...before, [name]: value }));

  return useFormOn(schema, { ...values, email }, store, async (body) => {
    await signInThrough(path, body);
    useTyped.setState({ email: '' });
  });
}
