import { photoBytes } from '../__tests__/support/server.js';
import {
  addVisit,
  minutesAgo,
  succeeded,
} from '../__tests__/support/visits.js';
import {
  button,
  expectAccessible,
  expectSynced,
  pickCollege,
  shown,
} from './support/app.js';
import { openSharedVisit } from './support/family.js';
import { expect, test } from './support/fixtures.js';
import {
  feedEntries,
  field,
  openVisit,
  pickFromLibrary,
} from './support/visits.js';

const TUESDAY = 'What would a typical Tuesday feel like here?';
const WORRY = 'What worried you, even a little?';

const stars = (page, category, name) =>
  page.getByRole('radiogroup', { name: category }).getByRole('radio', { name });

test('a stale draft replaces nothing, and a shared recap leaves the answers out', async ({
  server,
  openDevice,
}) => {
  const student = await server.signUp();
  const visit = await addVisit(student, {
    state: 'completed',
    startedAt: minutesAgo(120),
    endedAt: minutesAgo(30),
  });
  const path = `/visits/${visit.id}`;
  const page = await openDevice(student, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await page.goto(`${server.url}/app/reflect/${visit.id}`);
  await stars(page, 'Housing', '2 stars').click();
  await field(page, TUESDAY).fill('Quiet and');
  await field(page, WORRY).fill('The cost');

  const answers = { typical_tuesday: 'Quiet and green', worry: 'The winters' };
  await succeeded(student.put(`${path}/ratings`, { ratings: { housing: 5 } }));
  await succeeded(student.put(`${path}/reflections`, { answers }));
  await page.reload();
  await expect(field(page, TUESDAY)).toHaveValue('Quiet and green');
  await expect(stars(page, 'Housing', '5 stars')).toBeChecked();
  await expect(page.getByTestId('set-aside')).toHaveText([
    /2 stars/,
    /The cost/,
  ]);
  await expectAccessible(page);
  await button(page, 'Keep both').click();
  await stars(page, 'Dining', '3 stars').click();
  await button(page, 'Save').click();
  await expect(page).toHaveURL(/\/college\//);
  await expectSynced(page);

  await openVisit(page, server, visit);
  await button(page, 'Add').click();
  await field(page, 'Note').fill('I remember the rain');
  await button(page, 'Done').click();
  await expect(feedEntries(page)).toHaveText([/I remember the rain/]);

  async function share() {
    const preview = await page.getByTestId('share-preview').textContent();
    await button(page, 'Share this text').click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
    expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
      preview
    );
    return preview;
  }
  await button(page, 'Share recap').click();
  await page.getByRole('switch', { name: /Reflection answers/ }).click();
  await expectAccessible(page);
  expect(await share()).toMatch(/Quiet and green.*The winters\n\nThe cost/s);
  await button(page, 'Share recap').click();
  const unasked = await share();
  expect(unasked).toMatch(/the rain.*Housing: 5 of 5/s);
  expect(unasked).not.toMatch(/Quiet|winters/);
});

test('photos chosen in two goes all arrive, though the app closes on them', async ({
  server,
  openDevice,
}) => {
  const student = await server.signUp();
  const page = await openDevice(student);
  const photo = await photoBytes();
  await page.goto(`${server.url}/app/visits/past`);
  await button(page, 'Log a past visit').click();
  await pickCollege(page, 'Wrenfield College');
  await field(page, 'Date').fill('2024-10-05');
  await pickFromLibrary(page, 'Add photos', [photo, photo, photo]);
  await pickFromLibrary(page, 'Add more photos', [photo, photo]);
  await expect(page.getByRole('button', { name: /Remove photo/ })).toHaveCount(
    5
  );
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await expectAccessible(page);

  // The second photo never finishes decoding.
  await page.evaluate(() => {
    const decode = createImageBitmap;
    window.createImageBitmap = (blob) => {
      window.createImageBitmap = () => new Promise(() => {});
      return decode(blob);
    };
  });
  await button(page, 'Save visit').click();
  await expect(shown(page, 'Saving photo 2 of 5…')).toBeVisible();
  await expect(button(page, '4 items waiting to sync')).toBeVisible();
  await page.reload();
  await expect(shown(page, '5 photos')).toBeVisible();
  await expectSynced(page);
});

test('a parent keeps their words when the visit ends or goes under them', async ({
  server,
  openDevice,
}) => {
  const {
    student,
    visit,
    parentPage: page,
  } = await openSharedVisit(server, openDevice);
  const path = `/visits/${visit.id}`;
  await field(page, 'Note').fill('Ask about aid');
  await succeeded(student.patch(path, { state: 'completed' }));
  await expect(shown(page, /The visit has ended/)).toBeVisible();
  await button(page, 'Pro').click();
  await expectSynced(page);
  expect((await student.get(path)).body.entries).toMatchObject([
    { text: 'Ask about aid' },
  ]);

  await field(page, 'Note').fill('And parking');
  await succeeded(student.delete(path));
  await button(page, 'Review').click();
  await expect(page.getByRole('dialog')).toContainText('And parking');
  await expectAccessible(page);
  await button(page, 'Discard').click();
  await expect(button(page, 'Review')).toHaveCount(0);
});
