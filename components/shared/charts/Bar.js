import { useTheme } from 'react-native-paper';
import { Line, Rect } from 'react-native-svg';
import Drawing from './Drawing';
import { percentOf } from './scale';

const HEIGHT = 18;
const THICKNESS = 10;
const SHAPE = { y: (HEIGHT - THICKNESS) / 2, height: THICKNESS, rx: 3 };
// Keeps a small share visible, and a tick inside the canvas.
const SLIVER = 0.008;

/** A bar filled to `share`, 0 to 1, with an upright `tick` to compare it with.  */
export default function Bar({ share, tick = null, isMuted }) {
  const { colors } = useTheme();
  const x = percentOf(Math.min(1 - SLIVER, Math.max(SLIVER, tick)));
  const upright = { x1: x, x2: x, y1: 0, y2: HEIGHT };
  return (
    <Drawing height={HEIGHT}>
      <Rect {...SHAPE} width="100%" fill={colors.surfaceVariant} />
      {share > 0 && (
        <Rect
          {...SHAPE}
          width={percentOf(Math.max(share, SLIVER))}
          fill={isMuted ? colors.outline : colors.primary}
        />
      )}
      {tick !== null && (
        <>
          <Line {...upright} stroke={colors.surface} strokeWidth={6} />
          <Line {...upright} stroke={colors.onSurface} strokeWidth={2} />
        </>
      )}
    </Drawing>
  );
}
