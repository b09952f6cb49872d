import { useEffect, useLayoutEffect } from 'react';
import { Modal } from 'react-native';
import TapPatch from './TapPatch';
import { useOnLeaving } from './useOnLeaving';

// What had the focus on the page, when the first of a run of sheets opened.
let opener = null;

function noteOpener() {
  const focused = document.activeElement;
  if (!focused.closest('[aria-modal]')) opener = focused;
}

/** Modal gives the focus back to whatever opened it, which may have been in a sheet that has gone. */
function returnLostFocus() {
  if (document.activeElement === document.body)
    opener?.focus({ preventScroll: true });
}

/** In a browser, Modal brings the focus trap and the Escape key. */
export default function Overlay({ label, onClose, children }) {
  useOnLeaving(onClose);
  useLayoutEffect(noteOpener, []);
  useEffect(() => () => setTimeout(returnLostFocus), []);

  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      {children}
      <TapPatch />
    </Modal>
  );
}
