import Constants from 'expo-constants';

// A development build looks for the server on the computer that runs Metro.
const metroHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';

export const SERVER_URL =
  process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '') ||
  `http://${metroHost}:3000`;
