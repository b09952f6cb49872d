import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

// Crypto.randomUUID would throw in a browser on plain http.
export const newId = () => v4({ random: getRandomValues(new Uint8Array(16)) });
