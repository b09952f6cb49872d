import Constants from 'expo-constants';

// A development build looks for the server on the computer that runs Metro.
// A release can't be built without the setting (plugins/requireServerUrl.cjs).
const metroHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';

export const SERVER_URL =
  process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '') ||
  `http://${metroHost}:3000`;
