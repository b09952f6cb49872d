import { create } from 'zustand';

export const useMessages = create(() => ({ toast: null, question: null }));

/** A passing line at the foot of the screen. `action` is `{label, onPress}`. */
export const showToast = (text, action) =>
  useMessages.setState({ toast: { text, action } });

export const hideToast = () => useMessages.setState({ toast: null });

/**
 * Asks in a sheet: `{title, message, confirmLabel, cancelLabel?, destructive?}`.
 * Resolves to whether the user agreed.
 */
export function askToConfirm(question) {
  useMessages.getState().question?.answer(false);
  return new Promise((resolve) => {
    const answer = (agreed) => {
      useMessages.setState({ question: null });
      resolve(agreed);
    };
    useMessages.setState({ question: { ...question, answer } });
  });
}

export const reportUnsaved = () =>
  showToast(
    'That couldn’t be saved on this device. Free up some storage and try again.'
  );
