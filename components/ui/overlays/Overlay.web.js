import { Modal } from 'react-native';
import TapPatch from './TapPatch';
import { useOnLeaving } from './useOnLeaving';

/** In a browser, Modal brings the focus trap and the Escape key. */
export default function Overlay({ label, onClose, children }) {
  useOnLeaving(onClose);

  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      {children}
      <TapPatch />
    </Modal>
  );
}
