import { useState } from 'react';
import { problemsByField } from '@/core/schemas/fields';

/**
 * A form checked by a schema from core/. `field(name)` gives a TextField's
 * props, and `failure` is the message of whatever `onSubmit` threw.
 */
export function useForm(schema, initialValues, onSubmit) {
  const [firstValues] = useState(initialValues);
  const [values, setValues] = useState(firstValues);
  const store = (name, value) =>
    setValues((before) => ({ ...before, [name]: value }));
  const isChanged = Object.keys(values).some(
    (name) => values[name] !== firstValues[name]
  );
  return { ...useFormOn(schema, values, store, onSubmit), isChanged };
}

/** The same, on values that the caller holds and `store(name, value)` changes. */
export function useFormOn(schema, values, store, onSubmit) {
  const [problems, setProblems] = useState({});
  const [failure, setFailure] = useState(null);
  const [attempt, setAttempt] = useState(0);
  const [isBusy, setIsBusy] = useState(false);

  function setValue(name, value) {
    store(name, value);
    setProblems((before) => ({ ...before, [name]: undefined }));
  }

  async function submit() {
    if (isBusy) return;
    const { data, error } = schema.safeParse(values);
    setProblems(error ? problemsByField(error) : {});
    setFailure(null);
    setAttempt(attempt + 1);
    if (error) return;
    setIsBusy(true);
    try {
      await onSubmit(data);
    } catch (thrown) {
      setFailure(thrown.message);
    }
    setIsBusy(false);
  }

  const field = (name) => ({
    value: values[name] ?? '',
    onChangeText: (value) => setValue(name, value),
    error: problems[name],
    attempt,
  });

  return { values, problems, failure, isBusy, field, setValue, submit };
}
