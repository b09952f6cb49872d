import { setStringAsync } from 'expo-clipboard';

export async function shareText(text) {
  if (!navigator.share) {
    await setStringAsync(text);
    return 'copied';
  }
  await navigator.share({ text }).catch((error) => {
    if (error.name !== 'AbortError') throw error;
  });
  return 'shared';
}
