import { useTheme } from 'react-native-paper';
import { Path } from 'react-native-svg';
import Drawing from './Drawing';

const CELL = 16;
const RADIUS = 5.5;

const arc = (drop) => `a${RADIUS} ${RADIUS} 0 0 0 0 ${drop}`;
const leftHalf = ([x, y]) => `M${x} ${y - RADIUS}${arc(2 * RADIUS)}`;
const circle = (center) => `${leftHalf(center)}${arc(-2 * RADIUS)}z`;

/**
 * One dot a person, in columns of `rows`. Each group is `{count, mark}`, and a
 * mark is full, half or empty. One dot alone serves as the key.
 */
export default function Dots({ groups, rows = 5, style }) {
  const { colors } = useTheme();
  const marks = groups.flatMap(({ count, mark }) => Array(count).fill(mark));
  const columns = Math.ceil(marks.length / rows);
  const centerOf = (index) => [
    (Math.floor(index / rows) + 0.5) * CELL,
    ((index % rows) + 0.5) * CELL,
  ];
  // One path for each kind of mark draws much faster than a hundred circles.
  const path = (wanted, shape) =>
    marks
      .map((mark, index) => (mark === wanted ? shape(centerOf(index)) : ''))
      .join('') || 'M0 0';
  const outline = { stroke: colors.primary, strokeWidth: 1.25 };

  return (
    <Drawing
      aspectRatio={columns / rows}
      viewBox={`0 0 ${columns * CELL} ${rows * CELL}`}
      style={style}
    >
      <Path d={path('full', circle)} fill={colors.primary} {...outline} />
      <Path d={path('half', leftHalf)} fill={colors.primary} />
      <Path d={path('half', circle)} fill="none" {...outline} />
      <Path
        d={path('empty', circle)}
        fill="none"
        {...outline}
        stroke={colors.outline}
      />
    </Drawing>
  );
}
