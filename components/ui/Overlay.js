import { useEffect } from 'react';
import { BackHandler, KeyboardAvoidingView, StyleSheet } from 'react-native';
import { Portal } from 'react-native-paper';

/** A layer over the whole app. Not a native Modal: iOS shows only one of those at a time. */
export default function Overlay({ onClose, children }) {
  useEffect(() => {
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => back.remove();
  }, [onClose]);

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
