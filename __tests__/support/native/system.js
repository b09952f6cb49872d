const factoryState = () => ({
  /** How the user answers each request, and what has been granted so far. */
  answers: {
    location: true,
    background: true,
    notifications: true,
    camera: true,
  },
  granted: {
    location: false,
    background: false,
    notifications: false,
    camera: false,
  },
  coords: null,
  /** The options of each registered task, by name. */
  tasks: new Map(),
  notifications: [],
  lastTap: null,
  activities: [],
  allowsActivities: true,
  appState: 'active',
  /** The kind of session of each upload, and each file handed to the share sheet. */
  uploadSessions: [],
  shared: [],
});

/** What the stand-in phone's system holds. It outlives jest.resetModules, as it would the app. */
export const system = (globalThis.standInSystem ??= factoryState());

export const resetSystem = () => Object.assign(system, factoryState());

export async function readPermission(name) {
  const granted = system.granted[name];
  return { granted, status: granted ? 'granted' : 'denied' };
}

export function requestPermission(name) {
  system.granted[name] = system.answers[name];
  return readPermission(name);
}
