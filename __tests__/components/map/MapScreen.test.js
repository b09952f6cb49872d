import {
  act,
  fireEvent,
  render,
  screen,
  within,
} from '@testing-library/react-native';
import Constants from 'expo-constants';
import { router } from 'expo-router';
import { Platform } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import Supercluster from 'supercluster';
import { create } from 'zustand';
import MapScreen from '@/components/map/MapScreen';
import { buildThemes } from '@/constants/Theme';
import {
  currentPosition,
  requestLocationPermission,
} from '@/lib/device/presence/location';
import { useCatalogue } from '@/stores/catalogue';
import { useRecords } from '@/stores/records';
import { useMessages } from '@/stores/ui/messages';
import { byIdOf, collegeAt, FIVE_AT_ONE_SPOT } from '../../support/mapColleges';
import { camera } from '../../support/native/maps';
import { recordsOf } from '../../support/rankingRecords';

jest.mock('react-native-maps', () => require('../../support/native/maps'));
jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
jest.mock('@/lib/device/presence/location');
jest.mock('@/lib/device/screen/focus');
jest.mock('@/hooks/family/useLinks', () => ({
  useChosenLink: () => undefined,
}));
jest.mock('expo-router', () => ({
  router: { push: jest.fn() },
  useIsFocused: () => mockTab(({ isShowing }) => isShowing),
  useFocusEffect: (effect) => require('react').useEffect(effect, [effect]),
}));

const mockTab = create(() => ({ isShowing: true }));

const BAYSIDE = { city: 'Bayside', state: 'CA' };
const COLLEGES = [
  ...FIVE_AT_ONE_SPOT,
  collegeAt('north', 38, -122, BAYSIDE),
  collegeAt('south', 37, -122, BAYSIDE),
  collegeAt('closed', 30, -98, { closed: true }),
];

const markers = () =>
  screen
    .queryAllByTestId('marker')
    .map(({ props }) => props.accessibilityLabel);
const press = (role, name) =>
  act(async () =>
    fireEvent.press(screen.getByRole(role, { name }), { nativeEvent: {} })
  );
const save = (colleges) =>
  act(() => useRecords.setState({ records: recordsOf(colleges) }));

async function openMap() {
  render(
    <ThemeProvider theme={buildThemes(1).light}>
      <MapScreen />
    </ThemeProvider>
  );
  await act(async () => {});
}

beforeEach(() => {
  jest.useFakeTimers();
  currentPosition.mockResolvedValue(null);
  useCatalogue.setState({
    status: 'ready',
    colleges: COLLEGES,
    byId: byIdOf(COLLEGES),
  });
  save({});
});
afterEach(() => jest.restoreAllMocks());

test('five at one spot stay reachable through a save, a filter and its clearing, on one index', async () => {
  const indexing = jest.spyOn(Supercluster.prototype, 'load');
  await openMap();
  await press('button', '5 colleges around Testville, OH');
  expect(screen.getAllByRole('link')).toHaveLength(5);

  save({
    a: { status: 'love' },
    b: { status: 'love' },
    closed: { status: 'love' },
  });
  await press('checkbox', 'Love');
  expect(markers()).toEqual([
    'College a, Tracked, Love',
    'College b, Tracked, Love',
  ]);
  expect(screen.getAllByRole('link')).toHaveLength(2);

  await press('button', 'Clear filters');
  expect(markers()).toContain('3 colleges around Testville, OH');
  for (const { id, name } of FIVE_AT_ONE_SPOT) {
    await press('link', new RegExp(name));
    expect(router.push).toHaveBeenLastCalledWith(`/college/${id}`);
  }
  // The first drawing waits for no index.
  const indexed = indexing.mock.calls.map(([points]) => points.length);
  expect(indexed).toEqual([0, 3]);
});

test('the map opens on the student’s colleges, and follows them until it is steered', async () => {
  const shows = ({ latitude, latitudeDelta, longitude, longitudeDelta }) =>
    COLLEGES.filter(
      ({ lat, lon }) =>
        Math.abs(lat - latitude) < latitudeDelta / 2 &&
        Math.abs(lon - longitude) < longitudeDelta / 2
    ).map(({ id }) => id);
  camera.animateToRegion.mockClear();
  save({ north: { status: 'love' } });
  await openMap();
  const { initialRegion } = screen.getByTestId('map').props;
  expect(shows(initialRegion)).toEqual(['north', 'south']);
  expect(camera.animateToRegion).not.toHaveBeenCalled();

  save({ north: { status: 'love' }, a: { status: 'like' } });
  expect(shows(camera.animateToRegion.mock.lastCall[0])).toEqual(
    expect.arrayContaining(['a', 'north'])
  );

  await press('button', 'College north, Tracked, Love');
  save({ north: { status: 'love' } });
  expect(camera.animateToRegion).toHaveBeenCalledTimes(1);
});

test('a map that the user has moved stays where it is when a college is saved', async () => {
  camera.animateToRegion.mockClear();
  await openMap();
  fireEvent(screen.getByTestId('map'), 'touchStart');
  save({ north: { status: 'love' } });
  expect(camera.animateToRegion).not.toHaveBeenCalled();
});

test('the legend names every mark', async () => {
  await openMap();
  const names = within(screen.getByLabelText('Legend'))
    .getAllByText(/[a-z]/)
    .map(({ props }) => props.children);
  expect(names).toEqual([
    'Visited',
    'Planned',
    'Love',
    'Like',
    'Not Interested',
    'Other college',
    'Several',
  ]);
});

test('a cluster opens into its colleges', async () => {
  await openMap();
  await press('button', '2 colleges around Bayside, CA');
  const [region] = camera.animateToRegion.mock.lastCall;
  fireEvent(screen.getByTestId('map'), 'regionChangeComplete', region);
  expect(markers().sort()).toEqual(['College north', 'College south']);

  await press('button', 'College south');
  await press('link', /College south/);
  expect(router.push).toHaveBeenLastCalledWith('/college/south');
});

test('the user is shown only with permission, asked for on a press, and while the map shows', async () => {
  const showsUser = () => screen.getByTestId('map').props.showsUserLocation;
  await openMap();
  expect(requestLocationPermission).not.toHaveBeenCalled();

  requestLocationPermission.mockResolvedValue(false);
  await press('button', 'Show my location');
  expect(showsUser()).toBe(false);
  expect(useMessages.getState().toast.text).toMatch(/allow location/);

  requestLocationPermission.mockResolvedValue(true);
  currentPosition.mockResolvedValue({ lat: 40, lon: -83 });
  await press('button', 'Show my location');
  expect(showsUser()).toBe(true);

  act(() => mockTab.setState({ isShowing: false }));
  expect(showsUser()).toBe(false);
});

test('Android has a map with a key, and a list and an explanation without one', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  save({ a: { status: 'love' }, b: { status: 'like' } });
  await openMap();
  expect(screen.queryByTestId('map')).toBeNull();
  expect(screen.getByText(/no Google Maps key/)).toBeTruthy();
  await press('checkbox', 'Like');
  await press('link', /College/);
  expect(router.push).toHaveBeenLastCalledWith('/college/b');

  jest.replaceProperty(Constants.expoConfig, 'extra', { hasMapsKey: true });
  await openMap();
  expect(screen.getByTestId('map')).toBeTruthy();
});
