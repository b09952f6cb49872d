import * as SecureStore from 'expo-secure-store';

// Readable while the phone is locked, when a nearby prompt may wake the app.
const OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const readSecret = (key) => SecureStore.getItemAsync(key, OPTIONS);

export const writeSecret = (key, value) =>
  value
    ? SecureStore.setItemAsync(key, value, OPTIONS)
    : SecureStore.deleteItemAsync(key, OPTIONS);
