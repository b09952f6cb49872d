// Photos and files on a phone, from the camera to the real server and the share sheet.
import { waitFor } from '@testing-library/react-native';
import { newPhone, restartApp, settle } from '../support/native/appProcess';
import { serveForTests } from '../support/native/liveServer';
import { loadInNode } from '../support/native/node';
import { sizeOf } from '../support/native/pictures';
import { system } from '../support/native/system';

const keychain = require('../support/native/secureStore');

const server = serveForTests();
let student, stopAsking;

const cachedFiles = () => require('../support/native/disk').cachedFiles();
const takePicture = () =>
  require('../support/native/pictures').newPicture(40, 30);
const setOnline = (isOnline) =>
  require('@/stores/connection').useConnection.setState({ isOnline });
const hasTurns = () => system.tasks.size > 0;

/** Ends the app, and starts its bundle with no screen. */
async function startBundle() {
  stopAsking?.();
  await require('@/stores/records').closeRecords();
  restartApp();
  jest.doMock('expo-secure-store', () => keychain);
  return require('@/stores/backgroundUploads');
}

async function photographVisit() {
  const { startVisit } = require('@/stores/actions/visits');
  const { addPhotos } = require('@/stores/actions/photos');
  const visitId = await startVisit('sample-01');
  await addPhotos(visitId, [await takePicture()]);
  await settle();
}

async function photoOnServer() {
  const { body } = await student.get('/sync');
  return JSON.stringify(body).match(/"mediaKey":"(.+?)"/)?.[1];
}

beforeEach(async () => {
  student = await server.signUp();
  newPhone();
  stopAsking = (await startBundle()).askForUploadTurns();
  await require('@/stores/launch').openLastAccount();
  const { signInThrough } = require('@/stores/account/account');
  await signInThrough('/auth/login', student.credentials);
});

afterAll(() => require('@/stores/records').closeRecords());

test('a photo leaves no copy in the cache, and goes up in a session that outlasts the screen', async () => {
  await photographVisit();
  expect(cachedFiles()).toEqual([]);

  await require('@/stores/records').workspace().sync();
  expect(system.uploadSessions).toEqual(['background']);
  const { body } = await student.get(`/media/${await photoOnServer()}`);
  expect(await sizeOf(body)).toEqual({ width: 40, height: 30 });
  await waitFor(() => expect(hasTurns()).toBe(false));
});

test('what was queued with no signal goes up when the system wakes the closed app', async () => {
  const giveTurn = () =>
    require('expo-task-manager').runTaskWith('minimumInterval');
  setOnline(false);
  await photographVisit();
  system.appState = 'background';
  await giveTurn();
  expect(await photoOnServer()).toBeUndefined();

  await startBundle();
  await giveTurn();
  expect(await photoOnServer()).toBeDefined();
  expect(system.uploadSessions).toEqual(['foreground']);
  expect(hasTurns()).toBe(false);
});

test('a picture that the app was closed on is gone at the next launch', async () => {
  await takePicture();
  await startBundle();
  expect(cachedFiles()).toHaveLength(1);
  await require('@/stores/launch').openLastAccount();
  expect(cachedFiles()).toEqual([]);
});

test('an export and a spreadsheet reach the share sheet, and go with the account', async () => {
  const accountData = require('@/stores/account/accountData');
  const { shareFile } = require('@/lib/device/sharing/shareFile');
  await photographVisit();
  await accountData.exportAccount();
  await shareFile('ranking.csv', 'Old', 'text/csv');
  await shareFile('ranking.csv', 'Café', 'text/csv');

  const [zip, , sheet] = system.shared;
  const names = Object.keys(loadInNode('fflate').unzipSync(zip.bytes));
  expect(names).toContainEqual(expect.stringMatching(/\.jpg$/));
  expect(sheet).toMatchObject({ name: 'ranking.csv', mimeType: 'text/csv' });
  expect(String(sheet.bytes)).toBe('Café');

  await accountData.deleteAccount();
  expect(cachedFiles()).toEqual([]);
});
