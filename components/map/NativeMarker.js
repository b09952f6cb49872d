import { useEffect, useState } from 'react';
import { Marker } from 'react-native-maps';
import { useTheme } from 'react-native-paper';
import { TARGET } from '@/constants/Layout';
import Mark from './Mark';
import { anchorOf, isOwnPin } from './markLayout';

const DRAWING_MS = 500;

/** Android redraws a tracked marker on every frame, so tracking stops once it is drawn. */
function useIsDrawing(look) {
  const [drawn, setDrawn] = useState(null);
  useEffect(() => {
    const timer = setTimeout(() => setDrawn(look), DRAWING_MS);
    return () => {
      clearTimeout(timer);
      setDrawn(null);
    };
  }, [look]);
  return drawn !== look;
}

export default function NativeMarker({ mark, isSelected, onPress }) {
  const { dark } = useTheme();
  const look = [mark.id, mark.kind, mark.interest, isSelected, dark].join();
  const isDrawing = useIsDrawing(look);
  const { x, y } = anchorOf(mark);
  return (
    <Marker
      coordinate={{ latitude: mark.lat, longitude: mark.lon }}
      // Google's map reads the first of these, and Apple's the second.
      anchor={{ x: x / TARGET, y: y / TARGET }}
      centerOffset={{ x: TARGET / 2 - x, y: TARGET / 2 - y }}
      zIndex={Number(isOwnPin(mark)) + Number(isSelected)}
      tracksViewChanges={isDrawing}
      stopPropagation
      accessibilityRole="button"
      accessibilityLabel={mark.label}
      onPress={() => onPress(mark)}
    >
      <Mark mark={mark} isSelected={isSelected} />
    </Marker>
  );
}
