// NetInfo listens only to navigator.connection, which can miss going offline.
export function watchConnectivity(onChange) {
  const report = () => onChange(navigator.onLine);
  const events = ['online', 'offline'];
  events.forEach((event) => window.addEventListener(event, report));
  report();
  return () =>
    events.forEach((event) => window.removeEventListener(event, report));
}
