// Signing out on a phone, against the real server.
import { waitFor } from '@testing-library/react-native';
import { newPhone, restartApp } from '../support/native/appProcess';

// Node's own loader, since the server's test helpers cannot run inside Jest's.
const load = process.getBuiltinModule('node:module').createRequire(__filename);
const { createInstallation } = load('../support/installation.js');
const { clientFor } = load('../support/server.js');
const { signUpAt, spawnServer } = load('../support/serverProcess.js');

const { addNote, addVisit } = load('../support/visits.js');

const keychain = require('../support/native/secureStore');

let installation, server, student;

beforeAll(async () => {
  installation = await createInstallation({ embedded: true });
  server = await spawnServer(installation.settings);
  student = await signUpAt(server.url);
});

afterAll(async () => {
  await server.stop();
  await installation.remove();
});

const setOnline = (isOnline) =>
  require('@/stores/connection').useConnection.setState({ isOnline });

async function launch({ isOnline }) {
  restartApp();
  jest.doMock('expo-secure-store', () => keychain);
  jest.doMock('@/lib/api/serverUrl', () => ({ SERVER_URL: server.url }));
  setOnline(isOnline);
  const account = require('@/stores/account/account');
  await account.resumeAccount();
  require('@/stores/account/revocations').watchRevocations();
  return account;
}

/** Signs in on a new phone that believes itself offline, and so syncs nothing. */
async function signedIn() {
  newPhone();
  const account = await launch({ isOnline: false });
  await account.signInThrough('/auth/login', student.credentials);
  return { ...account, token: await keychain.getItemAsync('token') };
}

const statusFor = async (token) =>
  (await clientFor(server.url, token).get('/sync')).status;

const eventually = (check) => waitFor(check, { timeout: 90_000 });

async function expectRevoked(token) {
  await eventually(async () =>
    expect(await keychain.getItemAsync('tokensToRevoke')).toBeNull()
  );
  expect(await statusFor(token)).toBe(401);
  expect(await keychain.getItemAsync('token')).toBeNull();
}

test('tokens given up offline are revoked when the connection returns', async () => {
  const { signInThrough, signOut, token } = await signedIn();
  await signOut();
  await signInThrough('/auth/login', student.credentials);
  const second = await keychain.getItemAsync('token');
  await signOut();
  expect(await statusFor(token)).toBe(200);

  setOnline(true);
  await expectRevoked(token);
  await expectRevoked(second);
  expect(await statusFor(student.token)).toBe(200);
});

test('or at the next launch', async () => {
  const { signOut, token } = await signedIn();
  await signOut();
  await launch({ isOnline: true });
  await expectRevoked(token);
});

test('a token that the server has already revoked is dropped', async () => {
  const { signOut, token } = await signedIn();
  await signOut();
  await clientFor(server.url, token).post('/auth/logout');
  setOnline(true);
  await expectRevoked(token);
});

test('a token left in the keychain by a removed app is revoked', async () => {
  const { token } = await signedIn();
  await require('@/stores/records').closeRecords();
  newPhone();
  await launch({ isOnline: true });
  await expectRevoked(token);
});

test('a phone that the server signs out erases what is synced, and keeps its outbox', async () => {
  const visit = await addVisit(student);
  await addNote(student, visit, { text: 'Synced words' });
  const { signInThrough, useAccount, token } = await signedIn();
  const { openStorage, workspace, write } = require('@/stores/records');
  const copies = require('@/stores/account/leftCopies');
  setOnline(true);
  await workspace().sync();

  await clientFor(server.url, token).post('/auth/logout');
  await write(require('@/lib/sync/operations/entries').addEntry, {
    id: crypto.randomUUID(),
    visitId: visit.id,
    kind: 'note',
    text: 'Unsent words',
  });
  await eventually(() => expect(useAccount.getState().user).toBeNull());
  const stop = copies.watchLeftCopies();
  await eventually(() =>
    expect(copies.useLeftCopies.getState().copies).toMatchObject([
      { standing: 'open', isEmpty: false },
    ])
  );
  stop();
  const { database } = await openStorage(student.id);
  expect(await database.readAll('records')).toEqual({});
  await database.close();

  await signInThrough('/auth/login', student.credentials);
  await workspace().sync();
  const { entries } = (await student.get(`/visits/${visit.id}`)).body;
  expect(entries.map(({ text }) => text)).toEqual([
    'Synced words',
    'Unsent words',
  ]);
  await require('@/stores/records').closeRecords();
});

test('a copy that release 0.1.0 left at sign-out is found, and erased', async () => {
  await addNote(student, await addVisit(student, { state: 'completed' }));
  await signedIn();
  setOnline(true);
  const { closeRecords, workspace } = require('@/stores/records');
  await workspace().sync();
  // All that it did.
  await closeRecords();
  await keychain.deleteItemAsync('token');
  const device = await require('@/lib/deviceDatabase').deviceDatabase();
  await device.commit([{ collection: 'account', key: 'user' }]);

  await launch({ isOnline: true });
  const copies = require('@/stores/account/leftCopies');
  const names = [];
  copies.useLeftCopies.subscribe((state) =>
    names.push(state.copies[0]?.displayName)
  );
  const stop = copies.watchLeftCopies();
  await eventually(() => expect(names).toContain(student.user.displayName));
  await eventually(() => expect(names.at(-1)).toBeUndefined());
  stop();
  const { openStorage } = require('@/stores/records');
  const { database } = await openStorage(student.id);
  expect(await database.readAll('records')).toEqual({});
  await database.close();
});
