/** Browsers offer service workers on https and localhost only. */
export function prepareToOpenOffline() {
  if (__DEV__) return;
  navigator.serviceWorker
    ?.register('/app/service-worker.js')
    .catch(console.warn);
}
