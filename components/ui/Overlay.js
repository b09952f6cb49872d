import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { Portal } from 'react-native-paper';
import { useHardwareBack } from '@/hooks/useHardwareBack';

/** A layer over the whole app. Not a native Modal: iOS shows only one of those at a time. */
export default function Overlay({ onClose, children }) {
  useHardwareBack(onClose);

  return (
    <Portal>
      <KeyboardAvoidingView
        behavior="padding"
        aria-modal
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </KeyboardAvoidingView>
    </Portal>
  );
}
