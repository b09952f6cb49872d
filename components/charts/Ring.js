import { useTheme } from 'react-native-paper';
import { Circle, Line } from 'react-native-svg';
import Drawing from './Drawing';

const SIZE = 56;
const CENTER = SIZE / 2;
const RADIUS = 20;
const THICKNESS = 9;
const LENGTH = 2 * Math.PI * RADIUS;
const CIRCLE = {
  cx: CENTER,
  cy: CENTER,
  r: RADIUS,
  fill: 'none',
  strokeWidth: THICKNESS,
};

const turned = (share) => `rotate(${share * 360} ${CENTER} ${CENTER})`;

/** A share, 0 to 1, clockwise from the top, with a `tick` to compare it with. */
export default function Ring({ share, tick = null }) {
  const { colors } = useTheme();
  const across = {
    x1: CENTER,
    x2: CENTER,
    y1: 0,
    y2: 2 * (CENTER - RADIUS),
    transform: turned(tick),
  };
  return (
    <Drawing height={SIZE} style={{ width: SIZE }}>
      <Circle {...CIRCLE} stroke={colors.surfaceVariant} />
      {share > 0 && (
        <Circle
          {...CIRCLE}
          stroke={colors.primary}
          strokeDasharray={[share * LENGTH, LENGTH]}
          transform={turned(-0.25)}
        />
      )}
      {tick !== null && (
        <Line {...across} stroke={colors.onSurface} strokeWidth={2} />
      )}
    </Drawing>
  );
}
