import { useTheme } from 'react-native-paper';
import { Circle, Line } from 'react-native-svg';
import Drawing from './Drawing';
import { percentOf } from './scale';

const HEIGHT = 44;
const MARGIN = 6;
// The height stands for at least this change, so that a small rise looks small.
const LEAST_SPAN = 0.2;

/** A line through `values`, each in the middle of one of as many equal columns. */
export default function TrendLine({ values }) {
  const { colors } = useTheme();
  const [least, most] = [Math.min(...values), Math.max(...values)];
  const span = Math.max(most - least, most * LEAST_SPAN, 1);
  const points = values.map((value, index) => ({
    x: percentOf((index + 0.5) / values.length),
    y: HEIGHT - MARGIN - ((value - least) / span) * (HEIGHT - 2 * MARGIN),
  }));
  return (
    <Drawing height={HEIGHT}>
      {points.slice(1).map(({ x, y }, index) => (
        <Line
          key={x}
          x1={points[index].x}
          y1={points[index].y}
          x2={x}
          y2={y}
          stroke={colors.primary}
          strokeWidth={2.5}
        />
      ))}
      {points.map(({ x, y }) => (
        <Circle
          key={x}
          cx={x}
          cy={y}
          r={4.5}
          fill={colors.primary}
          stroke={colors.surface}
          strokeWidth={2}
        />
      ))}
    </Drawing>
  );
}
