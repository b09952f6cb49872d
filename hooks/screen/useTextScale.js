import { useWindowDimensions } from 'react-native';
import { THEME_TEXT_SCALE } from '@/lib/device/screen/textScale';

/** How much larger than usual the user wants text: 1 to about 3. */
export const useTextScale = () =>
  useWindowDimensions().fontScale * THEME_TEXT_SCALE;

/** Whether things that sit side by side should stack to make room for text. */
export const useHasLargeText = () => useTextScale() >= 1.35;
