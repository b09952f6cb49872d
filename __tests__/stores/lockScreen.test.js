import { runInNewContext } from 'node:vm';
import { timerText } from '@/core/visits/times';
import {
  newPhone,
  openAccount,
  restartApp,
  setClock,
  settle,
  startWorkOnDevice,
} from '../support/native/appProcess';
import { system } from '../support/native/system';

let mockHasWidgets;
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  requireOptionalNativeModule: (name) =>
    name === 'ExpoWidgets' && mockHasWidgets ? {} : null,
}));
// A development build's own scheme, where Jest would have Expo Go's.
jest.mock('expo-constants', () => ({
  __esModule: true,
  ExecutionEnvironment: {
    Bare: 'bare',
    Standalone: 'standalone',
    StoreClient: 'storeClient',
  },
  default: {
    executionEnvironment: 'bare',
    expoConfig: require('@/app.config').default,
  },
}));

const COLLEGES = [
  { id: 'a', name: 'Alderwick College' },
  { id: 'b', name: 'Birchmere College' },
];

const visitRecords = (fields) => {
  const startedAt = new Date('2027-03-14T10:00').toISOString();
  const visit = {
    id: 'v1',
    collegeId: 'a',
    state: 'live',
    startedAt,
    ...fields,
  };
  return { visit: { [visit.id]: visit } };
};

const onLockScreen = () =>
  system.activities.filter(({ state }) => state !== 'dismissed');

async function launchAt(time, options) {
  setClock(`2027-03-14T${time}`);
  restartApp();
  const app = await openAccount({
    colleges: COLLEGES,
    records: visitRecords(),
    ...options,
  });
  startWorkOnDevice();
  await settle();
  return app;
}

/** Every view in the banner, run as the extension runs it: from a string, with only Expo UI in scope. */
function bannerViews({ layout, props }) {
  const views = [];
  const jsx = (type, viewProps) => views.push({ type, ...viewProps });
  const viewNames = Object.keys(require('@expo/ui/swift-ui'));
  runInNewContext(`(${layout})(props)`, {
    ...Object.fromEntries(viewNames.map((name) => [name, name])),
    ...require('@expo/ui/swift-ui/modifiers'),
    ...{ _jsx: jsx, _jsxs: jsx, _jsxDEV: jsx, props },
  });
  return views;
}

beforeEach(() => {
  newPhone();
  mockHasWidgets = true;
});

test('shows the college, a running timer, and links to each composer', async () => {
  await launchAt('10:00');
  const views = bannerViews(onLockScreen()[0]);

  expect(views.map(({ children }) => children)).toContain('Alderwick College');
  const timer = views.find(({ dateStyle }) => dateStyle === 'timer');
  expect(timer.date.getTime()).toBe(Date.now());
  expect(
    views
      .filter(({ type }) => type === 'Link')
      .map(({ destination }) => destination)
  ).toEqual([
    'collegevisits://visit/v1?compose=photo',
    'collegevisits://visit/v1?compose=note',
  ]);
});

test('after a restart at 10:40 the same activity reads 40:00', async () => {
  await launchAt('10:00');
  await launchAt('10:40');
  expect(system.activities).toHaveLength(1);
  expect(timerText(Date.now() - onLockScreen()[0].props.startedAt)).toBe(
    '40:00'
  );
});

test.each(['active', 'dismissed'])(
  'at hour 9, with the first %s, there is one fresh activity',
  async (state) => {
    await launchAt('10:00');
    const [first] = system.activities;
    first.state = state;
    await launchAt('19:00');

    expect(onLockScreen()).toHaveLength(1);
    const [fresh] = onLockScreen();
    expect(fresh.id).not.toBe(first.id);
    expect(timerText(Date.now() - fresh.props.startedAt)).toBe('9:00:00');
  }
);

test('follows a switch of visits, and ends with the visit or on signing out', async () => {
  const app = await launchAt('10:00');
  await app.setRecords(visitRecords({ id: 'v2', collegeId: 'b' }));
  expect(onLockScreen()).toMatchObject([
    { props: { collegeName: 'Birchmere College' } },
  ]);

  await app.setRecords(visitRecords({ id: 'v2', state: 'completed' }));
  expect(onLockScreen()).toEqual([]);

  await app.setRecords(visitRecords({ id: 'v3' }));
  expect(onLockScreen()).toHaveLength(1);
  await app.setUser(null);
  expect(onLockScreen()).toEqual([]);
});

test('a parent’s lock screen never holds the student’s visit', async () => {
  await launchAt('10:00', { user: { id: 'parent', role: 'parent' } });
  expect(system.activities).toEqual([]);
});

test('in Expo Go, or with activities switched off, the visit goes on without one', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  mockHasWidgets = false;
  await launchAt('10:00');
  expect(warn).not.toHaveBeenCalled();

  mockHasWidgets = true;
  system.allowsActivities = false;
  await launchAt('10:05');
  expect(system.activities).toEqual([]);

  system.allowsActivities = true;
  await launchAt('10:10');
  expect(onLockScreen()).toHaveLength(1);
  warn.mockRestore();
});
