import { router } from 'expo-router';

/**
 * Back one screen; or to Explore, from a screen that a link opened. Going by way
 * of "/" would remount the signed-in app, and close any sheet just opened.
 */
export const goBack = () =>
  router.canGoBack() ? router.back() : router.replace('/explore');
