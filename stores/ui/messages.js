import { create } from 'zustand';

export const useMessages = create(() => ({
  toast: null,
  question: null,
  sheetIds: [],
}));

/** A passing line, at the foot of the screen or over the open sheet. `action` is `{label, onPress}`. */
export const showToast = (text, action) =>
  useMessages.setState(({ sheetIds }) => ({
    toast: { text, action, sheetId: sheetIds.at(-1) },
  }));

/** The toast for an open sheet to show, or with no id, for the screen. */
export function selectToast({ toast, sheetIds }, id) {
  const host = sheetIds.find((open) => open === toast?.sheetId);
  return host === id ? toast : null;
}

/** Returns the way to say that it has closed. */
export function noteSheetOpen(id) {
  useMessages.setState(({ sheetIds }) => ({ sheetIds: [...sheetIds, id] }));
  return () => {
    useMessages.setState(({ sheetIds }) => ({
      sheetIds: sheetIds.filter((other) => other !== id),
    }));
  };
}

export const hideToast = () => useMessages.setState({ toast: null });

/** A style for what scrolls, so that its end can clear the tallest toast yet seen with a button. */
export const useToastRoom = create(() => ({ paddingBottom: 72 }));

export function makeRoomForToast(height) {
  if (height > useToastRoom.getState().paddingBottom)
    useToastRoom.setState({ paddingBottom: height });
}

/** The views pinned to the foot of the screen. A new array means measure them again. */
export const useDocks = create(() => ({ views: [] }));

const changeDocks = (change) =>
  useDocks.setState(({ views }) => ({ views: change(views) }));

/** Returns the way to stop. */
export function keepToastAbove(view) {
  changeDocks((views) => [...views, view]);
  return () => changeDocks((views) => views.filter((other) => other !== view));
}

export const noteDockMoved = () => changeDocks((views) => [...views]);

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

/** For a form that keeps no draft: the way to `close` it, which asks first if it `isChanged`. */
export const askingToDiscard = (what, isChanged, close) => async () => {
  const agreed =
    !isChanged ||
    (await askToConfirm({
      title: `Discard this ${what}?`,
      message: 'It hasn’t been saved.',
      confirmLabel: `Discard ${what}`,
      cancelLabel: 'Keep editing',
      destructive: true,
    }));
  if (agreed) close();
};

export function clearMessages() {
  useMessages.getState().question?.answer(false);
  hideToast();
}

export const reportUnsaved = () =>
  showToast(
    'That couldn’t be saved on this device. Free up some storage and try again.'
  );
