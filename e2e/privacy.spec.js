// What a browser is left holding, and what it says, when a sign-in or an account ends.
import { PASSWORD, photoBytes } from '../__tests__/support/server.js';
import { addNote, addPhoto, addVisit } from '../__tests__/support/visits.js';
import {
  button,
  expectAccessible,
  expectSynced,
  shown,
  signIn,
} from './support/app.js';
import { expect, test } from './support/fixtures.js';
import { everythingStored, storedOnDevice } from './support/storage.js';
import {
  feedEntries,
  field,
  openVisit,
  pickFromLibrary,
  writeNote,
} from './support/visits.js';

const row = (page, name) => page.getByRole('button', { name });
const expectStored = (page) => expect.poll(() => everythingStored(page));
const photosStored = async (page) =>
  (await everythingStored(page)).split('<image/jpeg>').length - 1;

/** A student with a note and a photo, on a device that holds both. */
async function studentWithNotes(server, openDevice) {
  const student = await server.signUp();
  const visit = await addVisit(student);
  await addNote(student, visit, { text: 'Synced words' });
  await addPhoto(student, visit);
  const page = await openDevice(student);
  await expect.poll(() => photosStored(page)).toBe(2);
  return { student, visit, page };
}

async function pressSignOut(page, server) {
  await page.goto(`${server.url}/app/settings`);
  await button(page, 'Sign out').click();
}

test('signing out erases the account, but for unsent things that the user keeps', async ({
  server,
  openDevice,
}) => {
  const { student, visit, page } = await studentWithNotes(server, openDevice);
  await openVisit(page, server, visit, '?compose=photo');
  await page.route(/entries$|media$/, (route) => route.abort());
  await pickFromLibrary(page, 'Choose from library', [await photoBytes()]);
  await button(page, 'No caption').click();
  await writeNote(page, 'Unsent words');
  await field(page, 'Note').fill('Half typed');
  await expect(feedEntries(page)).toHaveCount(4);

  await pressSignOut(page, server);
  await expect(page.getByRole('dialog')).toContainText(
    /2 items not uploaded yet.*1 unsaved draft/
  );
  await expectAccessible(page);
  await button(page, 'Keep here and sign out').click();
  await expect(shown(page, 'This device is keeping')).toBeVisible();
  await expectStored(page).not.toContain('Synced words');
  await expectStored(page).toMatch(/Half typed[^]*Unsent words/);
  expect(await photosStored(page)).toBe(2);

  await page.unrouteAll();
  await signIn(page, server, student);
  await openVisit(page, server, visit);
  await expect(feedEntries(page)).toHaveCount(4);
  await expectSynced(page);
  await expect(field(page, 'Note')).toHaveValue('Half typed');
  await field(page, 'Note').fill('');

  await pressSignOut(page, server);
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect.poll(() => storedOnDevice(page)).toBe(0);
  await expectStored(page).not.toMatch(
    new RegExp(`${student.id}|${student.email}|Test Student|words`)
  );
});

test('Settings renews the code and password, and another device follows', async ({
  server,
  openDevice,
}) => {
  const { student, page: other } = await studentWithNotes(server, openDevice);
  await button(other, 'Settings').click();
  await student.patch('/me', { displayName: 'Renamed' });
  await expect(row(other, 'Renamed')).toBeVisible();

  const page = await openDevice(student);
  await button(page, 'Settings').click();
  await row(page, 'New recovery code').click();
  await field(page, 'Password').fill('not it');
  await button(page, 'Get a new code').click();
  await expect(shown(page, 'isn’t your current password')).toBeVisible();
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Get a new code').click();
  await expect(page.getByTestId('recovery-code')).toHaveText(/^[\w-]{24}$/);
  await button(page, 'I’ve saved it').click();

  await row(page, 'Sign out other devices').click();
  await button(page, 'Sign them out').click();
  await expect(shown(page, 'Signed out of 2 other devices.')).toBeVisible();
  await expect(shown(other, /signed out\. Sign in again/)).toBeVisible();
  expect(await storedOnDevice(other)).toBe(0);

  await row(page, 'Change password').click();
  await field(page, 'Current password').fill(PASSWORD);
  await field(page, 'New password').fill('another long password');
  await button(page, 'Save').click();
  await expect(shown(page, 'Password changed.')).toBeVisible();
});

test('a deletion whose reply is lost is told truly, here and on a second device', async ({
  server,
  openDevice,
}) => {
  const { student, page: other } = await studentWithNotes(server, openDevice);
  const page = await openDevice(student);
  await page.route('**/me', async (route) => {
    if (route.request().method() !== 'DELETE') return route.continue();
    await route.fetch();
    return route.abort();
  });
  await button(page, 'Settings').click();
  await row(page, 'Delete account').click();
  await button(page, 'Delete my account').click();
  await expect(shown(page, 'have been deleted')).toBeVisible();
  expect(await storedOnDevice(page)).toBe(0);

  await expect(shown(other, /was deleted.*still holds a copy/)).toBeVisible();
  await button(other, 'Erase this device’s copy').click();
  await button(other, 'Erase').click();
  await expect(shown(other, 'was deleted')).toBeHidden();
  expect(await storedOnDevice(other)).toBe(0);
});

test('the notes of an account that a restore lost move into a new one', async ({
  server,
  openDevice,
}) => {
  const { student, visit, page } = await studentWithNotes(server, openDevice);
  // As a restore leaves it. __tests__/sync/restore.test.js runs the real one.
  await server.app.db
    .deleteFrom('users')
    .where('id', '=', student.id)
    .execute();
  await page.reload();
  await expect(shown(page, 'The server no longer has')).toBeVisible();

  await button(page, 'Create an account').click();
  await field(page, 'Your name').fill('Test Student');
  await field(page, 'Email').fill(student.email);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Create account').click();
  await button(page, 'I’ve saved it').click();
  await button(page, 'Add to this account').click();
  await expect(shown(page, 'Added to this account.')).toBeVisible();
  await expectSynced(page);
  await expectStored(page).not.toContain(student.id);

  const elsewhere = await openDevice(student);
  await openVisit(elsewhere, server, visit);
  await expect(shown(elsewhere, 'Synced words')).toBeVisible();
  await expect.poll(() => photosStored(elsewhere)).toBe(2);
});
