import { useId, useLayoutEffect } from 'react';
import { Keyboard, KeyboardAvoidingView, StyleSheet } from 'react-native';
import { Portal } from 'react-native-paper';
import { noteOverlayOpen } from '@/stores/ui/overlays';
import Layer from './Layer';
import TapPatch from './TapPatch';
import { useHardwareBack } from './useHardwareBack';
import { useOnLeaving } from './useOnLeaving';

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
      <TapPatch />
    </Portal>
  );
}
