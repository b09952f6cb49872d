import { useTheme } from 'react-native-paper';
import { Rect } from 'react-native-svg';
import Drawing from './Drawing';
import { shadeOf } from './shades';

const SIZE = 14;

/** The key to one part of a StackedBar. */
export default function Swatch({ index }) {
  const { colors } = useTheme();
  return (
    <Drawing height={SIZE} style={{ width: SIZE }}>
      <Rect width={SIZE} height={SIZE} rx={3} {...shadeOf(index, colors)} />
    </Drawing>
  );
}
