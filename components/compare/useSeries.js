import { useTheme } from 'react-native-paper';
import { SERIES_COLORS } from '@/constants/Palette';

// Markers are drawn around (0, 0): a circle, a square, a triangle and a diamond.
const STROKES = [
  { marker: 'M-5.5 0a5.5 5.5 0 1 0 11 0a5.5 5.5 0 1 0-11 0z' },
  { marker: 'M-4.5-4.5h9v9h-9z', dash: '8 4' },
  { marker: 'M0-6 5.5 4h-11z', dash: '2 4' },
  { marker: 'M0-5.5 4.5 0 0 5.5-4.5 0z', dash: '10 3 2 3' },
];

/** The `{color, dash, marker}` of a comparison's college, by its slot. */
export function useSeries(series) {
  const scheme = useTheme().dark ? 'dark' : 'light';
  return { ...STROKES[series], color: SERIES_COLORS[scheme][series] };
}
