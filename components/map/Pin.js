import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { Path } from 'react-native-svg';
import Icon from '@/components/ui/content/Icon';
import { INTEREST_BY_ID } from '@/core/interest';

const WIDTH = 34;
const HEIGHT = 40;
// The square at the top that holds the icon.
const HEAD = 34;

const LOOKS = {
  visited: {
    icon: 'check',
    tone: 'pro',
    outline: 'M7 3h20q4 0 4 4v20q0 4-4 4h-5l-5 7-5-7H7q-4 0-4-4V7q0-4 4-4z',
  },
  planned: {
    icon: 'event',
    tone: 'onSurface',
    outline: 'M17 1 33 17 21 31l-4 7-4-7L1 17z',
  },
  tracked: {
    icon: 'favorite',
    tone: 'primary',
    outline: 'M17 38C12 32 3 26 3 16.5a14 14 0 0 1 28 0C31 26 22 32 17 38z',
  },
};

function lookOf(kind, interest) {
  if (kind !== 'tracked' || !interest) return LOOKS[kind];
  return {
    ...LOOKS.tracked,
    icon: INTEREST_BY_ID[interest].icon,
    ...(interest === 'not_interested' && { tone: 'onSurfaceVariant' }),
  };
}

/** A student's own college. Each `kind` has its own shape, icon and color. */
export default function Pin({ kind, interest, scale = 1 }) {
  const { colors } = useTheme();
  const { icon, tone, outline } = lookOf(kind, interest);
  return (
    <View aria-hidden>
      <Svg
        width={WIDTH * scale}
        height={HEIGHT * scale}
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      >
        <Path
          d={outline}
          fill={colors[tone]}
          stroke={colors.background}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Svg>
      <View style={[styles.head, { height: HEAD * scale }]}>
        <Icon name={icon} size={15 * scale} tone="onFill" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  head: {
    position: 'absolute',
    // Above the z-index that Leaflet's style sheet gives every drawing.
    zIndex: 201,
    width: '100%',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
