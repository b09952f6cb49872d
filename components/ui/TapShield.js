import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DOUBLE_TAP_MS } from '@/hooks/useIsPastDoubleTap';
import { useMessages } from '@/stores/messages';

/** Takes the second half of a double tap that closed a sheet, which would hit the screen beneath. */
export default function TapShield() {
  const [isUp, setIsUp] = useState(false);

  useEffect(() => {
    let timer;
    return useMessages.subscribe((now, before) => {
      if (now.sheetIds.length >= before.sheetIds.length) return;
      setIsUp(true);
      clearTimeout(timer);
      timer = setTimeout(() => setIsUp(false), DOUBLE_TAP_MS);
    });
  }, []);

  return isUp && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
