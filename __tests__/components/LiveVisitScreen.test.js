import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { PaperProvider } from 'react-native-paper';
import LiveVisitScreen from '@/components/live/LiveVisitScreen';
import { THEMES } from '@/hooks/screen/useAppTheme';
import { useAccount } from '@/stores/account/account';
import { startVisit } from '@/stores/actions/visits';
import { useConnection } from '@/stores/connection';
import { closeRecords, openRecords, useRecords } from '@/stores/records';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);
jest.mock('@shopify/flash-list', () => ({
  FlashList: require('react-native').FlatList,
}));
jest.mock('expo-router', () => ({
  useIsFocused: () => true,
  useLocalSearchParams: () => ({}),
}));
jest.mock('@/components/frame/Header', () => () => null);
jest.mock('@/hooks/family/useLinks', () => ({
  useLinks: () => ({ isLoaded: true, active: [] }),
  useChosenLink: () => undefined,
}));
jest.mock('@/components/frame/StatusStrips', () => () => null);
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(async () => ({ assets: null })),
}));
jest.mock('expo-camera', () => ({
  CameraView: () => null,
  Camera: {
    getCameraPermissionsAsync: jest.fn(),
    requestCameraPermissionsAsync: async () => ({ granted: true }),
  },
}));

const user = { id: 's', displayName: 'A B', role: 'student', premium: true };

const press = (name, role = 'button') =>
  act(async () => fireEvent.press(screen.getByRole(role, { name })));

beforeEach(async () => {
  useConnection.setState({ isOnline: false });
  await openRecords({ user, token: 'unused' }, {});
  useAccount.setState({ user });
  const visitId = await startVisit('sample-01');
  render(
    <PaperProvider theme={THEMES.light}>
      <LiveVisitScreen visit={useRecords.getState().records.visit[visitId]} />
    </PaperProvider>
  );
});

afterEach(() => act(() => closeRecords({ erase: true })));

test('on a phone, two taps put a note in the feed', async () => {
  await press('Dorm', 'radio');
  await press('Pro');
  expect(screen.getByTestId('entry')).toHaveTextContent(
    /AB.*Pro.*Housing.*Dorm.*Waiting to sync/
  );
});

test('the library replaces the camera only once the phone will not ask again', async () => {
  const denied = (canAskAgain) =>
    Camera.getCameraPermissionsAsync.mockResolvedValue({
      status: 'denied',
      canAskAgain,
    });

  denied(true);
  await press('Take a photo');
  await press('Close camera');
  expect(launchImageLibraryAsync).not.toHaveBeenCalled();

  denied(false);
  await press('Take a photo');
  expect(launchImageLibraryAsync).toHaveBeenCalledTimes(1);
});
