import { useTheme } from 'react-native-paper';
import { Circle } from 'react-native-svg';
import Drawing from './Drawing';

const SIZE = 56;
const CENTER = SIZE / 2;
const OUTER = { r: 23, strokeWidth: 9 };
const INNER = { r: 14, strokeWidth: 3 };

function Arc({ share, ...props }) {
  const length = 2 * Math.PI * props.r;
  return (
    share > 0 && (
      <Circle
        cx={CENTER}
        cy={CENTER}
        fill="none"
        strokeDasharray={[share * length, length]}
        transform={`rotate(-90 ${CENTER} ${CENTER})`}
        {...props}
      />
    )
  );
}

/** A share, 0 to 1, clockwise from the top, around a thin arc to compare it with. */
export default function Ring({ share, comparison = 0 }) {
  const { colors } = useTheme();
  return (
    <Drawing height={SIZE} style={{ width: SIZE }}>
      <Arc {...OUTER} share={1} stroke={colors.surfaceVariant} />
      <Arc {...OUTER} share={share} stroke={colors.primary} />
      <Arc {...INNER} share={comparison} stroke={colors.onSurfaceVariant} />
    </Drawing>
  );
}
