import { render, screen } from '@testing-library/react-native';
import { StyleSheet, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { Circle, Path, Rect } from 'react-native-svg';
import Bar from '@/components/shared/charts/Bar';
import Dots from '@/components/shared/charts/Dots';
import RangeBar from '@/components/shared/charts/RangeBar';
import Ring from '@/components/shared/charts/Ring';
import StackedBar from '@/components/shared/charts/StackedBar';
import TrendLine from '@/components/shared/charts/TrendLine';
import { THEMES } from '@/hooks/screen/useAppTheme';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);

/** One prop of every shape of a kind that a chart draws. */
function drawn(chart, Shape, prop) {
  render(<PaperProvider theme={THEMES.light}>{chart}</PaperProvider>);
  return screen.UNSAFE_queryAllByType(Shape).map(({ props }) => props[prop]);
}

test('a bar at or below zero draws only its track, and none overruns it', () => {
  const fills = (bar) =>
    drawn(bar, View, 'style')
      .map((style) => StyleSheet.flatten(style)?.width)
      .filter((width) => typeof width === 'string');
  expect(fills(<Bar share={-0.2} />)).toEqual([]);
  expect(fills(<Bar share={0} />)).toEqual([]);
  expect(fills(<Bar share={1.4} tick={0.5} />)).toEqual(['100.00%']);
});

test('a stacked bar skips an empty part', () => {
  expect(drawn(<StackedBar values={[30, 0, 10]} />, Rect, 'x')).toEqual([
    '0.00%',
    '75.00%',
  ]);
});

test('a score is marked at its place on the scale', () => {
  const range = (
    <RangeBar
      scale={{ lowest: 400, highest: 1600 }}
      low={1100}
      high={1300}
      marker={1000}
    />
  );
  expect(drawn(range, Circle, 'cx')).toEqual(['50.00%']);
});

test('a ring draws its track, its share and the comparison, and nothing for zero', () => {
  const shares = (ring) =>
    drawn(ring, Circle, 'strokeDasharray').map(([on, whole]) => on / whole);
  expect(shares(<Ring share={0.5} comparison={0.25} />)).toEqual([
    1, 0.5, 0.25,
  ]);
  expect(shares(<Ring share={0} />)).toEqual([1]);
});

test('there is a dot for each person', () => {
  const groups = [
    { mark: 'full', count: 61 },
    { mark: 'half', count: 9 },
    { mark: 'empty', count: 30 },
  ];
  const paths = drawn(<Dots groups={groups} />, Path, 'd');
  expect(paths.map((path) => path.match(/M/g).length)).toEqual([61, 9, 9, 30]);
});

test('an unchanged price draws a level line', () => {
  expect(drawn(<TrendLine values={[0, 0, 0]} />, Circle, 'cy')).toEqual([
    38, 38, 38,
  ]);
});
