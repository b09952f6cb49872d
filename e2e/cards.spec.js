import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { succeeded } from '../__tests__/support/visits.js';
import {
  button,
  expectAccessible,
  expectSynced,
  pickCollege,
  shown,
  tab,
} from './support/app.js';
import { BROWSER } from './support/browser.js';
import { cardPhoto, photoWithNoText } from './support/cards.js';
import { test as base, expect } from './support/fixtures.js';
import { profileAction } from './support/profile.js';

const test = base.extend({
  /** A browser whose camera looks at a counselor's card. */
  launchOptions: [
    // eslint-disable-next-line no-empty-pattern
    async ({}, use) => {
      const folder = await mkdtemp(join(tmpdir(), 'visit-tracker-camera-'));
      const video = join(folder, 'card.mjpeg');
      await writeFile(video, await cardPhoto());
      const camera = `--use-file-for-fake-video-capture=${video}`;
      await use({ ...BROWSER, args: [...BROWSER.args, camera] });
      await rm(folder, { recursive: true });
    },
    { scope: 'worker' },
  ],
});

const COLLEGE = { id: 'sample-02', name: 'Wrenfield College' };
const READING = { timeout: 120_000 };
const ON_THE_CARD = {
  Name: 'Nora Pellham',
  Title: 'Assistant Director of Admission',
  Email: 'npellham@alderwick.example.edu',
  Phone: '(802) 555-0114',
};

const field = (page, name) => page.getByRole('textbox', { name, exact: true });

async function expectFields(page, values) {
  for (const [name, value] of Object.entries(values)) {
    await expect(field(page, name)).toHaveValue(value, READING);
  }
}

async function chooseFromLibrary(page, buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose from library').click();
  await (
    await chooser
  ).setFiles({ name: 'a.jpg', mimeType: 'image/jpeg', buffer });
}

async function storedContacts(student) {
  const { changes } = await succeeded(student.get('/sync'));
  return changes
    .filter(({ type, record }) => type === 'contact' && record)
    .map(({ record }) => record);
}

test('Acceptance 9: Card scan', async ({ server, openDevice }) => {
  const student = await server.signUp({ premium: false });
  const page = await openDevice(student, { permissions: ['camera'] });
  const requested = [];
  page.context().on('request', (request) => requested.push(request.url()));
  await page.goto(`${server.url}/app/college/${COLLEGE.id}`);

  await profileAction(page, 'Scan Card');
  expect(requested.filter((url) => url.includes('/ocr/'))).toEqual([]);
  await button(page, 'Take picture').click();
  await expectFields(page, ON_THE_CARD);
  await expectAccessible(page);

  // The draft and its image outlast the app.
  await field(page, 'Name').fill('Nora Pellham-Vance');
  await expect(shown(page, '2 free card scans left')).toBeVisible();
  await page.reload();
  await expectFields(page, { ...ON_THE_CARD, Name: 'Nora Pellham-Vance' });
  await button(page, 'Save contact').click();
  await expectSynced(page);

  await page.goto(`${server.url}/app/college/${COLLEGE.id}`);
  await expect(button(page, 'Edit Nora Pellham-Vance')).toBeVisible();
  await expect(
    page.getByRole('link', { name: 'Call (802) 555-0114' })
  ).toBeVisible();

  const [contact] = await storedContacts(student);
  expect(contact).toMatchObject({
    collegeId: COLLEGE.id,
    name: 'Nora Pellham-Vance',
  });
  expect((await student.get(`/media/${contact.cardMediaKey}`)).status).toBe(
    200
  );
  expect(
    requested.filter(
      (url) => url.startsWith('http') && !url.startsWith(server.url)
    )
  ).toEqual([]);
});

test('with the camera denied: junk, typing, a sideways card, editing and deleting', async ({
  server,
  openDevice,
}) => {
  const student = await server.signUp({ premium: false });
  const page = await openDevice(student, { permissions: [] });
  const scansUsed = async () =>
    (await succeeded(student.get('/me'))).usage.cardsScanned;
  async function scanAt(collegeName) {
    await button(page, 'Scan a card').click();
    await pickCollege(page, collegeName);
    await expect(button(page, 'Enter details by hand')).toBeVisible();
  }
  await tab(page, 'List').click();
  await tab(page, 'Contacts').click();
  await expect(shown(page, 'No contacts yet')).toBeVisible();

  await scanAt(COLLEGE.name);
  await chooseFromLibrary(page, await photoWithNoText());
  await expect(shown(page, /No contact details were found/)).toBeVisible(
    READING
  );
  await expectFields(page, { Name: '', Title: '', Email: '', Phone: '' });
  await field(page, 'Name').fill('Omar Haddad');
  await field(page, 'Email').fill('omar@');
  await button(page, 'Save contact').click();
  await expect(shown(page, /Enter an email address like/)).toBeVisible();
  await field(page, 'Email').fill(' Omar@Example.edu');
  await button(page, 'Save contact').click();
  await expect(
    page.getByRole('link', { name: 'Email omar@example.edu' })
  ).toBeVisible();
  await expectSynced(page);
  expect(await scansUsed()).toBe(0);

  await scanAt('Alderbrook State University');
  await chooseFromLibrary(page, await cardPhoto(270));
  await expectFields(page, ON_THE_CARD);
  await button(page, 'Save contact').click();
  await expect(button(page, 'Edit Nora Pellham')).toBeVisible();
  await expectSynced(page);
  expect(await scansUsed()).toBe(1);
  const { cardMediaKey } = (await storedContacts(student)).find(
    ({ hasCard }) => hasCard
  );
  const image = await succeeded(student.get(`/media/${cardMediaKey}`));
  expect(await sharp(image).metadata()).toMatchObject({
    width: 1280,
    height: 960,
  });
  await expect(page.getByRole('heading', { level: 2 })).toHaveText([
    'Alderbrook State University',
    COLLEGE.name,
  ]);
  await expectAccessible(page);

  await button(page, 'Edit Omar Haddad').click();
  await field(page, 'Title').fill('Visit Coordinator');
  await button(page, 'Save changes').click();
  await button(page, 'Edit Nora Pellham').click();
  await button(page, 'Delete').click();
  await button(page, 'Delete contact').click();
  await expect(button(page, 'Edit Nora Pellham')).toBeHidden();
  await expect
    .poll(() => storedContacts(student))
    .toMatchObject([{ name: 'Omar Haddad', title: 'Visit Coordinator' }]);
});
