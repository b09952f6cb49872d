import { useTheme } from 'react-native-paper';
import { Rect } from 'react-native-svg';
import Drawing from './Drawing';
import { percentOf } from './scale';
import { shadeOf } from './shades';

const HEIGHT = 28;
const GAP = 0.006;

const sum = (values) => values.reduce((total, value) => total + value, 0);

/** Parts of a whole, left to right. Swatch draws the key to each. */
export default function StackedBar({ values }) {
  const { colors } = useTheme();
  const total = sum(values);
  return (
    <Drawing height={HEIGHT}>
      {values.map(
        (value, index) =>
          value > 0 && (
            <Rect
              key={index}
              x={percentOf(sum(values.slice(0, index)) / total)}
              width={percentOf(Math.max(value / total - GAP, GAP))}
              height={HEIGHT}
              rx={4}
              {...shadeOf(index, colors)}
            />
          )
      )}
    </Drawing>
  );
}
