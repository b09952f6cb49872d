import { router } from 'expo-router';

/**
 * Closes the screens that lie over the tabs, then opens a route in them. Done
 * in one step, it would write over the entry that a browser's Back leads to.
 */
export function openTab(href) {
  if (router.canDismiss()) router.dismissAll();
  setTimeout(() => router.navigate(href));
}
