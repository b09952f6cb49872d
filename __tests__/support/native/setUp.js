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
jest.mock('expo-background-task', () => require('./backgroundTask'));
jest.mock('expo-sharing', () => require('./sharing'));
jest.mock('expo-camera', () => require('./camera'));
jest.mock('expo-image-manipulator', () => require('./imageManipulator'));
jest.mock('react-native/Libraries/AppState/AppState', () =>
  require('./appState')
);
jest.mock('expo-widgets', () => require('./widgets'));
