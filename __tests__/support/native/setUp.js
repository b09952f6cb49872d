// Native modules that Jest cannot load, replaced by stand-ins on real files.
jest.mock('expo-sqlite', () => require('./sqlite'));
jest.mock('expo-file-system', () => require('./fileSystem'));
jest.mock('expo-secure-store', () => require('./secureStore'));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  getRandomValues: (bytes) => require('node:crypto').randomFillSync(bytes),
}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock')
);
jest.mock('expo-location', () => require('./location'));
jest.mock('expo-task-manager', () => require('./taskManager'));
jest.mock('expo-notifications', () => require('./notifications'));
jest.mock('expo-widgets', () => require('./widgets'));
