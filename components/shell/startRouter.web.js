import { loadIconFont } from '@/components/ui/content/iconFont.web';
import { openingPath, readDevice } from '@/stores/launch';

const HOME = process.env.EXPO_BASE_URL ?? '';

// With the account known first, the router opens on the right tab, with no redirect.
function start() {
  const { pathname, search, hash } = location;
  if (pathname === HOME || pathname === `${HOME}/`)
    history.replaceState(null, '', HOME + openingPath() + search + hash);
  require('expo-router/entry');
}

// Off the bundle's own stack frame. Libraries throw and catch as they load, and with
// DevTools or Playwright attached V8 would parse the whole bundle again to locate that frame.
queueMicrotask(() => {
  // After a failure, launch tries again and reports it.
  readDevice().then(start, start);
  loadIconFont();
});
