/** Moves the keyboard's focus to a view. Returns the way to give it back. */
export function lendFocus(view) {
  const lender = document.activeElement;
  view.focus({ preventScroll: true });
  return () => {
    const isLost = document.activeElement === document.body;
    if (isLost) lender?.focus({ preventScroll: true });
  };
}
