import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

/** Opens the share sheet. Resolves to 'shared', or 'copied' where there is none. */
export async function shareText(message) {
  try {
    await Share.share({ message });
    return 'shared';
  } catch (error) {
    // A browser rejects when the user closes its sheet, too.
    if (error.name === 'AbortError') return 'shared';
    await setStringAsync(message);
    return 'copied';
  }
}
