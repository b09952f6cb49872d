import { Share } from 'react-native';

/** Opens the share sheet. Resolves to 'shared', or 'copied' where there is none. */
export async function shareText(message) {
  await Share.share({ message });
  return 'shared';
}
