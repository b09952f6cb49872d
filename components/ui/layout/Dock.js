import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import { keepToastAbove, noteDockMoved } from '@/stores/ui/messages';

/** A View for controls pinned to the foot of a screen. Toasts stay above it. */
export default function Dock(props) {
  const view = useRef(null);
  const isFocused = useIsFocused();
  useEffect(
    () => (isFocused ? keepToastAbove(view.current) : undefined),
    [isFocused]
  );
  return (
    <View ref={view} collapsable={false} onLayout={noteDockMoved} {...props} />
  );
}
