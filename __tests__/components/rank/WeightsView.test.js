import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { PaperProvider } from 'react-native-paper';
import WeightsView from '@/components/rank/weights/WeightsView';
import { rateVisit } from '@/lib/sync/operations/ranking';
import { useConnection } from '@/stores/connection';
import { closeRecords, openRecords, useRecords, write } from '@/stores/records';

const visitTo = (collegeId) => ({
  label: 'Visit',
  request: { method: 'POST', path: '/visits' },
  changes: [
    {
      type: 'visit',
      id: collegeId,
      record: { id: collegeId, collegeId, state: 'completed' },
    },
  ],
});

const sentWeights = () =>
  useRecords
    .getState()
    .items.flatMap(({ request }) => request.body?.weights ?? []);

const slide = (event, value) =>
  act(async () =>
    fireEvent(screen.getByLabelText('Dining weight'), event, value)
  );

beforeEach(async () => {
  useConnection.setState({ isOnline: false });
  await openRecords(
    { user: { id: 'student', role: 'student' }, token: 'token' },
    {}
  );
  await write(visitTo, 'aspen');
  await write(rateVisit, {
    visitId: 'aspen',
    ratings: { academics: 4, dining: 2 },
  });
  render(
    <PaperProvider>
      <WeightsView />
    </PaperProvider>
  );
});

afterEach(() => act(() => closeRecords({ erase: true })));

test('the phone’s slider re-scores under the finger, and saves once when it lifts', async () => {
  await slide('slidingStart', 5);
  for (const weight of [6, 8, 10]) await slide('valueChange', weight);
  expect(
    screen.getByLabelText(/^1st, .*Fit Score 53, 2 of 7 rated$/)
  ).toBeTruthy();
  expect(sentWeights()).toEqual([]);

  await slide('slidingComplete', 10);
  expect(sentWeights()).toEqual([{ category: 'dining', weight: 10 }]);
});

test('a screen reader’s change, made with no finger down, is saved', async () => {
  await slide('valueChange', 4);
  expect(sentWeights()).toEqual([{ category: 'dining', weight: 4 }]);
});
