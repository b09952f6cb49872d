import { useId, useLayoutEffect } from 'react';
import { Keyboard, KeyboardAvoidingView, StyleSheet } from 'react-native';
import { Portal } from 'react-native-paper';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { useOnLeaving } from '@/hooks/useOnLeaving';
import { noteOverlayOpen } from '@/stores/overlays';
import Layer from './Layer';

/** A layer over the whole app. Not a native Modal: iOS shows only one of those at a time. */
export default function Overlay({ onClose, children }) {
  const id = useId();
  useHardwareBack(onClose);
  useOnLeaving(onClose);

  useLayoutEffect(() => {
    // KeyboardAvoidingView never hears of a keyboard that was up before it.
    Keyboard.dismiss();
    return noteOverlayOpen(id);
  }, [id]);

  return (
    <Portal>
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}
      >
        <Layer overlayId={id}>{children}</Layer>
      </KeyboardAvoidingView>
    </Portal>
  );
}
