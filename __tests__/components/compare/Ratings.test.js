import { fireEvent, render, screen } from '@testing-library/react-native';
import { ThemeProvider } from 'react-native-paper';
import Ratings from '@/components/compare/Ratings';
import { buildThemes } from '@/constants/Theme';
import { useRecords } from '@/stores/records';
import { recordsOf } from '../../support/rankingRecords';

const COLUMNS = ['Alder', 'Birch'].map((name, series) => ({
  id: name,
  name,
  shortName: name,
  series,
}));
const visited = (ratings) => ({ visits: [{ ratings }] });

test('on a phone the chart draws each rating, and each cell names its college', () => {
  useRecords.setState({
    records: recordsOf({
      Alder: visited({ academics: 4, housing: 3, dining: 5 }),
      Birch: visited({ academics: 2 }),
    }),
  });
  render(
    <ThemeProvider theme={buildThemes(1).dark}>
      <Ratings columns={COLUMNS} whose="Your" />
    </ThemeProvider>
  );
  fireEvent(screen.getByLabelText(/^Radar chart/), 'layout', {
    nativeEvent: { layout: { width: 358 } },
  });

  const pointsOf = (id) =>
    screen.getAllByTestId(`radar-point-${id}`, { includeHiddenElements: true });
  expect(pointsOf('Alder')).toHaveLength(3);
  expect(pointsOf('Birch')).toHaveLength(1);
  expect(screen.getByLabelText('Alder, Dining, 5 stars')).toBeTruthy();
  expect(screen.getByLabelText('Birch, Dining, not rated')).toBeTruthy();
});
