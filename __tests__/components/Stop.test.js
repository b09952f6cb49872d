import { render, screen } from '@testing-library/react-native';
import { PaperProvider } from 'react-native-paper';
import Stop from '@/components/visits/trip/Stop';
import { THEMES } from '@/hooks/screen/useAppTheme';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));

const plan = { id: 'p', state: 'planned', plannedDate: '2099-04-12' };

test.each([
  [{ id: '100', closed: true }, /^Elm College has closed/],
  [{ id: 'sample-01', closed: true }, /^Elm College is invented/],
  [{ id: '100' }, null],
])('a stop says when its college is gone: %j', (fields, words) => {
  const college = { name: 'Elm College', ...fields };
  render(
    <PaperProvider theme={THEMES.light}>
      <Stop stop={{ plan, college }} />
    </PaperProvider>
  );
  const notices = screen.queryAllByText(words ?? /^Elm College/);
  expect(notices).toHaveLength(words ? 1 : 0);
});
