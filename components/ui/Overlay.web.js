import { Modal } from 'react-native';

/** In a browser, Modal brings the focus trap and the Escape key. */
export default function Overlay({ label, onClose, children }) {
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
