import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { Path } from 'react-native-svg';
import Icon from '@/components/ui/content/Icon';
import Text from '@/components/ui/content/Text';
import { SPACE } from '@/constants/Layout';
import { MAX_STARS } from '@/core/categories';
import { layOutRadar, traceStars } from '@/core/compare/radar';
import { listInWords } from '@/core/words';
import { useTextScale } from '@/hooks/screen/useTextScale';
import CollegeLabel from './CollegeLabel';
import { useSeries } from './useSeries';

const RINGS = Array.from({ length: MAX_STARS }, (_, at) => at + 1);

function Grid({ axisCount, radius }) {
  const { colors } = useTheme();
  const ring = (stars) => traceStars(Array(axisCount).fill(stars), radius);
  const spokes = ring(MAX_STARS).points.map(({ x, y }) => `M0 0L${x} ${y}`);
  const lines = [...RINGS.map((stars) => ring(stars).path), ...spokes];
  return <Path d={lines.join('')} stroke={colors.outlineVariant} fill="none" />;
}

function Trace({ column, radius }) {
  const { color, dash, marker } = useSeries(column.series);
  const { path, points } = traceStars(column.stars, radius);
  // Earlier markers are larger, so that equal ratings don't hide each other.
  const size = 1.3 - 0.15 * column.series;
  return (
    <>
      <Path
        d={path}
        stroke={color}
        strokeWidth={2}
        strokeDasharray={dash}
        fill="none"
      />
      {points.map(({ axis, x, y }) => (
        <Path
          key={axis}
          testID={`radar-point-${column.id}`}
          d={marker}
          fill={color}
          transform={`translate(${x} ${y}) scale(${size})`}
        />
      ))}
    </>
  );
}

/** What the icons on the axes stand for, clockwise from the top. */
function IconKey({ categories }) {
  const size = 16 * useTextScale();
  return (
    <View style={styles.key}>
      {categories.map(({ id, label, icon }) => (
        <View key={id} style={styles.keyItem}>
          <Icon name={icon} size={size} />
          <Text variant="labelSmall" tone="muted" style={styles.shrinking}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

function Plot({ categories, rated, width }) {
  const { hasNames, radius, height, boxes } = layOutRadar(
    categories.map(({ label }) => label),
    width,
    useTextScale()
  );

  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={height}
        viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}
      >
        <Grid axisCount={categories.length} radius={radius} />
        {rated.map((column) => (
          <Trace key={column.id} column={column} radius={radius} />
        ))}
      </Svg>
      {categories.map(({ id, label, icon }, axis) => (
        <View key={id} style={[styles.axis, boxes[axis]]}>
          {hasNames ? (
            <Text variant="labelSmall" tone="muted" style={styles.centered}>
              {label}
            </Text>
          ) : (
            <Icon name={icon} />
          )}
        </View>
      ))}
      {!hasNames && <IconKey categories={categories} />}
    </View>
  );
}

/** The result of `compareRatings`, overlaid. The table after it has the same figures. */
export default function RadarChart({ categories, rated }) {
  const [width, setWidth] = useState(0);
  const names = listInWords(rated.map(({ name }) => name));
  const hasGaps = rated.some(({ stars }) => stars.includes(null));

  return (
    <View style={styles.chart}>
      <View
        accessible
        role="img"
        aria-label={`Radar chart of the ratings of ${names}. The table below has its figures.`}
        // A covered screen has no width, and the chart keeps the one it had.
        onLayout={({ nativeEvent: { layout } }) =>
          layout.width > 0 && setWidth(layout.width)
        }
      >
        {width > 0 && (
          <Plot categories={categories} rated={rated} width={width} />
        )}
      </View>
      {rated.map(({ id, name, series }) => (
        <CollegeLabel key={id} series={series} hasLine variant="bodyMedium">
          {name}
        </CollegeLabel>
      ))}
      <Text variant="bodySmall" tone="muted">
        Each ring is a star, with {MAX_STARS} at the edge.
        {hasGaps && ' A gap in a line is a category that wasn’t rated.'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACE.gap, marginBottom: SPACE.gap },
  axis: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
  },
  key: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACE.wide,
    rowGap: SPACE.tight,
    marginVertical: SPACE.gap,
  },
  keyItem: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.tight,
    maxWidth: '100%',
  },
  shrinking: { flexShrink: 1 },
  centered: { textAlign: 'center' },
});
