import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppleAuthenticationButton } from 'expo-apple-authentication';
import { ThemeProvider } from 'react-native-paper';
import ProviderSignIn from '@/components/account/ProviderSignIn';
import { buildThemes } from '@/constants/Theme';
import { askProvider } from '@/lib/device/signIn/providerSignIn';
import { signInThrough } from '@/stores/account/account';

jest.mock('@/lib/device/signIn/providerSignIn', () => ({
  askProvider: jest.fn(async () => ({ identityToken: 'from Apple' })),
  takeReturnedAnswer: async () => null,
}));
jest.mock('@/stores/account/account', () => ({ signInThrough: jest.fn() }));
jest.mock('@/stores/account/serverConfig', () => ({
  useServerConfig: () => ({
    providers: [{ id: 'apple', name: 'Apple', clientIds: { ios: 'app' } }],
  }),
}));
jest.mock('@/components/account/NewcomerSheet', () => () => null);

test('an iPhone shows Apple’s own button, which signs in', async () => {
  render(
    <ThemeProvider theme={buildThemes(1).dark}>
      <ProviderSignIn />
    </ThemeProvider>
  );
  const button = screen.UNSAFE_getByType(AppleAuthenticationButton);
  // The event that the system's button sends.
  const [native] = button.findAll(({ props }) => props.onButtonPress);
  await act(async () => fireEvent(native, 'buttonPress'));

  expect(askProvider.mock.calls).toMatchObject([[{ id: 'apple' }]]);
  expect(signInThrough).toHaveBeenCalledWith('/auth/oauth', {
    identityToken: 'from Apple',
  });
});
