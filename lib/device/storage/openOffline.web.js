/** Browsers offer service workers on https and localhost only. */
export function prepareToOpenOffline() {
  if (__DEV__) return;
  // The usual scope, /app/, would leave out the address as people type it.
  navigator.serviceWorker
    ?.register('/app/service-worker.js', { scope: '/app' })
    .catch(console.warn);
}
