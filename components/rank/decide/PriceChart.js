import { Fragment, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Circle, Line, Polyline } from 'react-native-svg';
import Drawing from '@/components/shared/charts/Drawing';
import Text from '@/components/ui/content/Text';
import { SPACE } from '@/constants/Layout';
import { formatMoney } from '@/core/format';
import { layOutPrices } from '@/core/prices/priceChart';
import { useTextScale } from '@/hooks/screen/useTextScale';
import Marker, { useMarkerSize } from './Marker';

// In points, at the usual text size.
const LINE_HEIGHT = 16;
const SCORE_WIDTH = 24;
const PRICE_WIDTH = 44;

const Label = (props) => <Text variant="labelSmall" tone="muted" {...props} />;

function Lines({ chart, width, height }) {
  const { colors } = useTheme();
  const { priceTicks, scoreTicks, budgetX, markers } = chart;
  const across = (y) => ({ x1: 0, x2: width, y1: y, y2: y });
  const down = (x) => ({ x1: x, x2: x, y1: 0, y2: height });
  const grid = [
    ...scoreTicks.map(({ y }) => across(y)),
    ...priceTicks.map(({ x }) => down(x)),
  ];
  const steps = markers
    .filter(({ choice }) => !choice.isBeaten)
    .map(({ point }) => `${point.x},${point.y}`);
  return (
    <Drawing height={height}>
      {grid.map((ends, index) => (
        <Line key={index} {...ends} stroke={colors.outlineVariant} />
      ))}
      {budgetX !== null && (
        <Line
          {...down(budgetX)}
          stroke={colors.onSurface}
          strokeWidth={2}
          strokeDasharray="6 4"
        />
      )}
      <Polyline
        points={steps.join(' ')}
        stroke={colors.primary}
        strokeWidth={2}
        fill="none"
      />
      {markers.map(({ choice, point: { x, y }, spot }) => (
        <Fragment key={choice.letter}>
          <Line x1={x} y1={y} x2={spot.x} y2={spot.y} stroke={colors.outline} />
          <Circle cx={x} cy={y} r={2.5} fill={colors.outline} />
        </Fragment>
      ))}
    </Drawing>
  );
}

function Plot({ choices, budget, room }) {
  const scale = useTextScale();
  const radius = useMarkerSize() / 2;
  const [line, priceWidth] = [LINE_HEIGHT * scale, PRICE_WIDTH * scale];
  const marginLeft = SCORE_WIDTH * scale;
  const width = room - marginLeft - SPACE.gap;
  const height = 150 + 80 * Math.min(scale, 2);
  const mostSteps = Math.max(2, Math.floor((width - 2 * radius) / priceWidth));
  const chart = layOutPrices(choices, budget, {
    width,
    height,
    radius,
    mostSteps,
  });
  const { budgetX } = chart;

  return (
    <View style={{ marginLeft, width }}>
      {budgetX !== null && (
        <Label
          tone="onSurface"
          style={
            budgetX > width / 2
              ? [styles.endsAt, { marginRight: width - budgetX }]
              : { marginLeft: budgetX }
          }
        >
          Budget {formatMoney(budget)}
        </Label>
      )}
      <View>
        <Lines chart={chart} width={width} height={height} />
        {chart.scoreTicks.map(({ y, label }) => (
          <Label
            key={label}
            style={[styles.placed, { left: -marginLeft, top: y - line / 2 }]}
          >
            {label}
          </Label>
        ))}
        {chart.markers.map(({ choice, spot }) => (
          <Marker
            key={choice.letter}
            choice={choice}
            style={[
              styles.placed,
              { left: spot.x - radius, top: spot.y - radius },
            ]}
          />
        ))}
      </View>
      <View style={{ height: line }}>
        {chart.priceTicks.map(({ x, label }) => (
          <Label
            key={label}
            style={[
              styles.placed,
              styles.centered,
              { left: x - priceWidth / 2, width: priceWidth },
            ]}
          >
            {label}
          </Label>
        ))}
      </View>
      <Label style={styles.centered}>Price a year</Label>
    </View>
  );
}

/** Fit Score against price. Screen readers skip it, since the list below says it all. */
export default function PriceChart({ choices, budget }) {
  const [room, setRoom] = useState(0);
  return (
    <View
      aria-hidden
      testID="price-chart"
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}
      style={styles.chart}
    >
      <Label>Fit Score</Label>
      {room > 0 && <Plot choices={choices} budget={budget} room={room} />}
      <Text variant="bodySmall" tone="muted">
        Up and to the left is better. A square is a price that was typed in, and
        a circle an estimate.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // As tall as it will be once measured, so that the sheet doesn't jump.
  chart: { minHeight: 320, gap: 2 },
  placed: { position: 'absolute' },
  centered: { textAlign: 'center' },
  endsAt: { textAlign: 'right' },
});
