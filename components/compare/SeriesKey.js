import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useSeries } from './useSeries';

const HEIGHT = 14;

/** A college's marker, and with `hasLine` a piece of its line on the chart. */
export default function SeriesKey({ series, hasLine }) {
  const { color, dash, marker } = useSeries(series);
  const width = hasLine ? 48 : HEIGHT;
  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={HEIGHT}
        viewBox={`${-width / 2} ${-HEIGHT / 2} ${width} ${HEIGHT}`}
      >
        {hasLine && (
          <Path
            d={`M${-width / 2} 0h${width}`}
            stroke={color}
            strokeWidth={2}
            strokeDasharray={dash}
          />
        )}
        <Path d={marker} fill={color} />
      </Svg>
    </View>
  );
}
