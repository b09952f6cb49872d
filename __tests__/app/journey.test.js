import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Keyboard } from 'react-native';
import { SECTIONS } from '@/core/profile/sections';
import {
  arriveByLink,
  closeSheet,
  launchApp,
  lookInto,
  openTab,
  press,
  relaunchApp,
  see,
  type,
  until,
} from '../support/native/phoneApp';
import { system } from '../support/native/system';

jest.mock('react-native-maps', () => require('../support/native/maps'));
jest.mock('@shopify/flash-list', () => ({
  FlashList: require('react-native').FlatList,
}));
// renderRouter puts this in Reanimated's place.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));
// The build that Metro takes. Jest's choice has lost some of its worklets.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  require('react-native-gesture-handler/src/components/ReanimatedSwipeable')
);
jest.mock('expo-camera', () => ({
  CameraView: () => null,
  Camera: {
    getCameraPermissionsAsync: async () => ({ status: 'granted' }),
    requestCameraPermissionsAsync: async () => ({ granted: true }),
  },
}));

// Node's own loader, since the server's test helpers cannot run inside Jest's.
const load = process.getBuiltinModule('node:module').createRequire(__filename);
const { linkFamily } = load('../support/family.js');
const { createInstallation } = load('../support/installation.js');
const { addRatedVisit } = load('../support/ratedVisits.js');
const { signUpAt, spawnServer } = load('../support/serverProcess.js');
const { addPhoto } = load('../support/visits.js');

const COLLEGE = 'Alderbrook State University';
const RIVAL = 'Wrenfield College';
const NOTE = 'Bright library';
// With an empty cache, Jest compiles the whole app on the way.
jest.setTimeout(600_000);

let installation, server, student, parent, pastVisit;

beforeAll(async () => {
  installation = await createInstallation({ embedded: true });
  server = await spawnServer(installation.settings);
  student = await signUpAt(server.url);
  parent = await signUpAt(server.url, 'parent');
  await linkFamily(parent, student);
  pastVisit = await addRatedVisit(student, 'sample-02', { academics: 3 });
  await addPhoto(student, pastVisit);
  jest.doMock('@/lib/api/serverUrl', () => ({ SERVER_URL: server.url }));
  globalThis.WebSocket = load('ws');
});

afterAll(async () => {
  await server.stop();
  await installation.remove();
});

async function signIn({ credentials }) {
  await type('Email', credentials.email);
  await type('Password', credentials.password);
  await press('Sign in');
  await see(COLLEGE);
}

async function signOut() {
  await press('Settings');
  await lookInto(/About me/, 'Save');
  await until(() => screen.getByLabelText('Everything is synced'));
  await press('Sign out');
  await see('Welcome back');
}

async function pickCollege(name) {
  await type('Search colleges', name);
  await press(new RegExp(`^${name}(?!-)`));
}

async function research() {
  await lookInto(/^Filters/, /^Show \d+ colleges/);
  const hideKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();
  await openTab('Map');
  expect(hideKeyboard).toHaveBeenCalled();
  await arriveByLink('/college/sample-01');
  await press('Love', 'checkbox');
  for (const { label } of SECTIONS) await openTab(label);
  await press('Back');
  await openTab('List');
  await lookInto(`Actions for ${COLLEGE}`, 'Remove from list');
}

async function saveContact() {
  await openTab('Contacts');
  await press('Add contact');
  await pickCollege(COLLEGE);
  await type('Name', 'Omar Haddad');
  await press('Save contact');
  await lookInto('Edit Omar Haddad', 'Save changes');
}

async function visitAndReflect() {
  await openTab('Visits');
  await press('Plan a visit');
  await pickCollege(RIVAL);
  await see('Save plan');
  await closeSheet();
  await press('Start a visit');
  await pickCollege(COLLEGE);
  await type('Note', NOTE);
  await press('Pro');
  await lookInto('Edit note', 'Save');
  await press('Take a photo');
  await press('Close camera');
  await press('End visit');
  await press('End and reflect');
  await press(/^5 stars/, 'radio');
  await press('Save');
  await press('Back');
  await openTab('Past');
  await see('2 visits');
}

async function lookAtPhoto() {
  await arriveByLink(`/visit/${pastVisit.id}`);
  await press('Open photo');
  await press('Close photo');
  await press('Back');
}

async function rank() {
  await openTab('Rank');
  await lookInto('Head to head', 'Head to head');
  await lookInto('Share ranking', /As a spreadsheet/);
  await press('Weights');
  await press('Raise Academics');
  await press('Done');
}

async function compare() {
  await openTab('Compare');
  for (const name of [COLLEGE, RIVAL]) {
    await press('Add a college');
    await pickCollege(name);
  }
  await press('Compare');
  await lookInto('Graduation rate', 'Graduation rate');
}

const goBack = () => act(async () => router.back());

/** `goBack` is what Android's Back does when no sheet is open. */
async function launchFromOutside() {
  relaunchApp('/rank/weights');
  await see('Done');
  await goBack();
  await until(() => screen.getByRole('button', { name: 'Weights' }));

  const data = { collegeId: 'sample-02' };
  system.lastTap = { notification: { request: { content: { data } } } };
  relaunchApp();
  await see('What do you notice?');
  await goBack();
  await openTab('List');
}

/** A link from outside must not open its screen beneath a sheet. */
async function followLinkFromSheet() {
  await press('Recommend');
  await type('Search colleges', RIVAL);
  await arriveByLink('/college/sample-02');
  await openTab('Admissions');
  await press('Back');
}

test('a student, then a parent, go through every screen on a phone', async () => {
  const complaints = jest.spyOn(console, 'error');
  launchApp();
  await press('I already have an account');
  await signIn(student);
  await research();
  await saveContact();
  await visitAndReflect();
  await lookAtPhoto();
  await rank();
  await compare();
  await openTab('Family');
  await see('Test parent');
  await launchFromOutside();
  await signOut();

  await signIn(parent);
  await compare();
  // Only the server can have told this account of the student's note.
  await see(new RegExp(NOTE));
  await openTab('Dashboard');
  await see('Recent visits');
  await lookAtPhoto();
  await followLinkFromSheet();
  await signOut();
  expect(complaints).not.toHaveBeenCalled();
});
