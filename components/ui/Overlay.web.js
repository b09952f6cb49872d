import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { Modal } from 'react-native';

/** In a browser, Modal brings the focus trap and the Escape key. */
export default function Overlay({ label, onClose, children }) {
  // The browser's Back can leave the screen that opened it.
  const isFocused = useIsFocused();
  const close = useEffectEvent(() => onClose());
  useEffect(() => {
    if (!isFocused) close();
  }, [isFocused]);

  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
