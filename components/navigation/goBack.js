import { router } from 'expo-router';

/** Back one screen; or home, from a screen that a link opened. */
export const goBack = () =>
  router.canGoBack() ? router.back() : router.replace('/');
