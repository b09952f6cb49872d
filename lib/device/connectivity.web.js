// NetInfo listens only to navigator.connection, which can miss going offline.
export function watchConnectivity(onChange) {
  // Not navigator.onLine: after a brief drop, it is true again before either event.
  const report = ({ type }) => onChange(type === 'online');
  const events = ['online', 'offline'];
  events.forEach((event) => window.addEventListener(event, report));
  onChange(navigator.onLine);
  return () =>
    events.forEach((event) => window.removeEventListener(event, report));
}
