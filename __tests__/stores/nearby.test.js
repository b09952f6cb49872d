import {
  newPhone,
  openAccount,
  restartApp,
  setClock,
  settle,
  startWorkOnDevice,
} from '../support/native/appProcess';
import { system } from '../support/native/system';

// 25 colleges in a line running north, about 22 km apart.
const COLLEGES = Array.from({ length: 25 }, (unused, index) => ({
  id: `c${String(index).padStart(2, '0')}`,
  name: `College ${index}`,
  lat: 40 + index * 0.2,
  lon: -80,
}));
const ids = (colleges) => colleges.map(({ id }) => id);
const coordsAt = (latitude) => ({ latitude, longitude: -80, accuracy: 30 });

const saved = (colleges) => ({
  listEntry: Object.fromEntries(
    colleges.map(({ id }) => [id, { collegeId: id, status: 'love' }])
  ),
});

const fenced = () =>
  [...system.tasks.values()].flatMap(({ regions = [] }) => regions);
const fencedIds = () => fenced().map(({ identifier }) => identifier);

/** The system starts the bundle for a background event. No screen mounts. */
function wake() {
  restartApp();
  require('@/lib/nearby/background');
}

async function launch(colleges = COLLEGES) {
  wake();
  const app = await openAccount({
    colleges: COLLEGES,
    records: saved(colleges),
  });
  const nearby = require('@/stores/presence/nearby');
  startWorkOnDevice();
  await settle();
  return { ...app, ...nearby };
}

async function launchAndTurnOn(colleges) {
  const app = await launch(colleges);
  const turningOn = app.setNearbyPrompts(true);
  await settle();
  require('@/stores/ui/messages').useMessages.getState().question?.answer(true);
  const isOn = await turningOn;
  await settle();
  return { ...app, isOn };
}

function cross(direction, identifier) {
  const eventType = require('expo-location').GeofencingEventType[direction];
  const data = { eventType, region: { identifier } };
  return require('expo-task-manager').runTaskWith('regions', data);
}

beforeEach(() => {
  newPhone();
  setClock('2027-03-14T10:00');
  system.coords = coordsAt(39.9);
});

test('asks for nothing, and watches nothing, until it is turned on', async () => {
  await launch();
  expect(Object.values(system.granted)).not.toContain(true);
  expect(system.tasks.size).toBe(0);
});

test('fences the nearest 20 of 25, and chooses again after 300 km with the app closed', async () => {
  await launchAndTurnOn();
  expect(fencedIds()).toEqual(ids(COLLEGES.slice(0, 20)));
  expect(fenced()[0]).toEqual({
    identifier: 'c00',
    latitude: 40,
    longitude: -80,
    radius: 500,
  });

  wake();
  await require('expo-task-manager').runTaskWith('distanceInterval', {
    locations: [{ coords: coordsAt(42.65) }],
  });
  expect(fencedIds()).toEqual(ids(COLLEGES.slice(4, 24)));

  // A launch with no fix keeps that choice.
  system.coords = null;
  await launch();
  expect(fencedIds()).toEqual(ids(COLLEGES.slice(4, 24)));
});

test('does not follow travel when every college has a fence', async () => {
  await launchAndTurnOn(COLLEGES.slice(0, 3));
  expect([...system.tasks.values()]).toEqual([{ regions: expect.any(Array) }]);
});

test('enter, enter, restart, enter prompts once; an exit never; tomorrow again', async () => {
  await launchAndTurnOn();
  system.appState = 'background';
  wake();
  await Promise.all([cross('Enter', 'c03'), cross('Enter', 'c03')]);
  wake();
  await cross('Enter', 'c03');
  await cross('Exit', 'c04');
  expect(system.notifications).toMatchObject([
    {
      title: 'You’re near College 3. Start a visit?',
      data: { collegeId: 'c03' },
    },
  ]);

  setClock('2027-03-15T00:05');
  await cross('Enter', 'c03');
  expect(system.notifications).toHaveLength(2);
});

test('a removed college loses its fence, and a late event for it is ignored', async () => {
  const app = await launchAndTurnOn(COLLEGES.slice(0, 2));
  await app.setRecords(saved([COLLEGES[0]]));
  expect(fencedIds()).toEqual(['c00']);
  await cross('Enter', 'c01');
  expect(system.notifications).toEqual([]);
});

test('with location denied there are no fences and no prompts', async () => {
  system.answers.location = false;
  system.coords = coordsAt(40);
  const app = await launchAndTurnOn();
  expect(app.isOn).toBe(false);
  expect(system.tasks.size).toBe(0);
  expect(app.useNearby.getState().campus).toBeNull();
});

test('with location only while in use, it prompts as the app opens', async () => {
  system.answers.background = false;
  system.coords = coordsAt(40.002);
  const app = await launchAndTurnOn();
  expect(system.tasks.size).toBe(0);
  expect(app.useNearby.getState().campus.id).toBe('c00');
});

test('with notifications denied, the prompt waits for the app to open', async () => {
  system.answers.notifications = false;
  await launchAndTurnOn();
  wake();
  await cross('Enter', 'c00');
  expect(system.notifications).toEqual([]);

  system.coords = coordsAt(40);
  const app = await launch();
  expect(app.useNearby.getState().campus.id).toBe('c00');
  await cross('Exit', 'c00');
  expect(app.useNearby.getState().campus).toBeNull();
});

const moveAppTo = (state) => {
  require('react-native').AppState.moveTo(state);
  return settle();
};

test('a prompt that comes to a pocket with notifications off is kept until it is seen', async () => {
  system.answers.notifications = false;
  await launchAndTurnOn();
  await moveAppTo('background');
  await cross('Enter', 'c00');

  // The system ends the app, and it next opens indoors, with no fix.
  system.appState = 'active';
  system.coords = null;
  const app = await launch();
  expect(app.useNearby.getState().campus.id).toBe('c00');
  expect((await launch()).useNearby.getState().campus).toBeNull();
});

test.each([
  ['an exit', () => cross('Exit', 'c00')],
  ['a fix elsewhere', () => (system.coords = coordsAt(39.9))],
  ['the next day', () => setClock('2027-03-15T09:00')],
])('%s drops an unseen prompt, and it does not count', async (what, leave) => {
  system.answers.notifications = false;
  const app = await launchAndTurnOn();
  system.coords = null;
  await moveAppTo('background');
  await cross('Enter', 'c00');
  await leave();
  await moveAppTo('active');
  expect(app.useNearby.getState().campus).toBeNull();

  await cross('Enter', 'c00');
  expect(app.useNearby.getState().campus.id).toBe('c00');
});

test('an arrival that iOS held back until the app opened shows on the screen', async () => {
  await launchAndTurnOn();
  system.coords = null;
  wake();
  await cross('Enter', 'c00');
  expect((await launch()).useNearby.getState().campus.id).toBe('c00');
});

test.each([
  ['turning it off', (app) => app.setNearbyPrompts(false)],
  ['signing out', (app) => app.setUser(null)],
])('%s stops all watching', async (action, act) => {
  const app = await launchAndTurnOn();
  expect(system.tasks.size).toBe(2);
  await act(app);
  await settle();
  expect(system.tasks.size).toBe(0);
});

test('a tap is reported once, even the one that launched the app', () => {
  wake();
  const { Notifier } = require('@/lib/device/presence/Notifier');
  const { tap } = require('expo-notifications');
  const opened = jest.fn();

  tap({ data: { collegeId: 'c01' } });
  Notifier.onOpen(opened)();
  Notifier.onOpen(opened);
  tap({ data: { collegeId: 'c02' } });
  expect(opened.mock.calls).toEqual([
    [{ collegeId: 'c01' }],
    [{ collegeId: 'c02' }],
  ]);
});
