import sharp from 'sharp';
import { photoBytes } from '../__tests__/support/server.js';
import { addNote, addVisit, minutesAgo } from '../__tests__/support/visits.js';
import { dayOf } from '../core/timeZones.js';
import { dayText, HOUR_MS } from '../core/visits/times.js';
import {
  button,
  expectAccessible,
  expectSynced,
  keepToastsUp,
  pickCollege,
  shown,
  syncBadge,
  tab,
} from './support/app.js';
import { expect, test } from './support/fixtures.js';
import {
  feedEntries,
  field,
  openVisit,
  pickFromLibrary,
  writeNote,
} from './support/visits.js';

const FIRST = 'Alderbrook State University';
const SECOND = 'Wrenfield College';

const onServer = async (account, { id }) =>
  (await account.get(`/visits/${id}`)).body;
const visitInView = (page) => ({ id: page.url().match(/[\da-f-]{36}/)[0] });

test('Acceptance 3: Offline notes, and a dead battery', async ({
  server,
  openDevice,
}) => {
  const student = await server.signUp();
  const visit = await addVisit(student, { startedAt: minutesAgo(40) });
  const page = await openDevice(student);
  await button(page, `Open the live visit at ${FIRST}`).click();

  const choosers = [];
  page.on('filechooser', (chooser) => choosers.push(chooser));
  await page.context().setOffline(true);
  await page.getByRole('radio', { name: 'Dorm' }).click();
  // The second tap must not reach the button that takes this one's place.
  await button(page, 'Pro').dblclick();
  await writeNote(page, 'Long walk to class', 'Con');
  await expect(syncBadge(page)).toHaveAccessibleName('2 items waiting to sync');
  await expect(shown(page, 'Waiting to sync')).toHaveCount(2);
  await expect(syncBadge(page)).toContainText('2');
  await expectAccessible(page);
  expect(choosers).toEqual([]);

  await page.context().setOffline(false);
  await expectSynced(page);
  expect((await onServer(student, visit)).entries).toMatchObject([
    { text: 'Dorm', tag: 'pro', category: 'housing' },
    { text: 'Long walk to class', tag: 'con', category: null },
  ]);

  // The app dies with one note unsent and another half typed.
  await page.route('**/entries', (route) => route.abort());
  await field(page, 'Note').fill('x'.repeat(2001));
  await expect(shown(page, /This is 1 over/)).toBeVisible();
  await expect(button(page, 'Pro')).toBeDisabled();
  await writeNote(page, 'Unsent');
  await field(page, 'Note').fill('The guide said');
  await expect(syncBadge(page)).toHaveAccessibleName('1 item waiting to sync');
  await page.reload();
  await expect(field(page, 'Note')).toHaveValue('The guide said');
  await expect(page.getByRole('timer')).toHaveText(/^4[0-4]:\d\d$/);
  await expect(feedEntries(page)).toHaveCount(3);

  await page.unrouteAll();
  await button(page, 'End visit').dblclick();
  await button(page, 'End and reflect').click();
  await expect(page).toHaveURL(new RegExp(`/reflect/${visit.id}`));
  await expectSynced(page);
  const ended = await onServer(student, visit);
  expect(ended.state).toBe('completed');
  expect(ended.entries.slice(2).map(({ text }) => text)).toEqual([
    'Unsent',
    'The guide said',
  ]);
});

test('a planned visit is captured, and reread on a second device', async ({
  server,
  openDevice,
}) => {
  const student = await server.signUp();
  const page = await openDevice(student, { permissions: ['camera'] });
  await tab(page, 'Visits').click();
  await test.step('a sheet closes when pulled down, or left by Back', async () => {
    const sheet = page.getByRole('dialog');
    await button(page, 'Plan a visit').click();
    await sheet.getByRole('heading').hover();
    await page.mouse.down();
    await page.mouse.move(195, 500, { steps: 4 });
    await page.mouse.up();
    await expect(sheet).toBeHidden();
    await button(page, 'Plan a visit').click();
    await page.goBack();
    await expect(sheet).toBeHidden();
  });

  await tab(page, 'Visits').click();
  await button(page, 'Plan a visit').click();
  await pickCollege(page, FIRST);
  await field(page, 'Notes').fill('Park in lot B');
  await button(page, 'Save plan').click();
  await expect(shown(page, 'Choose a date.')).toBeVisible();
  const tomorrow = dayOf(Date.now() + 24 * HOUR_MS, 'America/New_York');
  await field(page, 'Date').fill(tomorrow);
  await expectAccessible(page);
  await button(page, 'Save plan').click();
  await expect(shown(page, dayText(tomorrow))).toBeVisible();

  await button(page, 'Start a visit').click();
  await pickCollege(page, FIRST);
  await expect(page.getByTestId('feed')).toContainText('Park in lot B');
  await button(page, 'Take a photo').click();
  await button(page, 'Take picture').click();
  await field(page, 'Caption').fill('The quad');
  await button(page, 'Save caption').click();
  await button(page, 'Impression').click();
  await field(page, 'Impression').fill('Feels like home');
  await button(page, 'Save impression').click();
  await button(page, 'Ask on the tour').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /\?/ })
    .first()
    .click();
  await field(page, 'Note').fill('They said yes');
  await button(page, 'Neutral').click();
  await button(page, 'Edit note').click();
  await field(page.getByRole('dialog'), 'Note').fill('Great café');
  await page.getByRole('radio', { name: 'Pro' }).click();
  await test.step('a failed save says so over the sheet, and blocks no tap', async () => {
    await keepToastsUp(page);
    const put = await page.evaluateHandle(() => IDBObjectStore.prototype.put);
    await page.evaluate(() => delete IDBObjectStore.prototype.put);
    await button(page, 'Save').click();
    const toast = page.getByRole('dialog').getByRole('alert');
    await expect(toast).toContainText('couldn’t be saved');
    await expect(toast).toHaveCSS('pointer-events', 'none');
    await put.evaluate((it) => void (IDBObjectStore.prototype.put = it));
  });
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await writeNote(page, 'A slip of the thumb');
  await button(
    feedEntries(page).filter({ hasText: 'A slip' }),
    'Edit note'
  ).click();
  await button(page, 'Delete').click();
  await button(page, 'Delete note').click();
  await expect(feedEntries(page)).toHaveCount(3);

  await button(page, 'Back').click();
  await expect(shown(page, 'No visits planned')).toBeVisible();
  await button(page, 'Start a visit').click();
  await pickCollege(page, SECOND);
  await button(page, 'End it and start').click();
  await expect(page.getByRole('heading', { name: SECOND })).toBeVisible();
  await expectSynced(page);

  const other = await openDevice(student, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await tab(other, 'Visits').click();
  await tab(other, 'Past').click();
  await expect(
    other.getByRole('button', { name: /Pro · .*Great café.*Not rated yet/ })
  ).toBeVisible();
  await field(other, 'Search your notes').fill('CAFE');
  await expect(shown(other, '1 match')).toBeVisible();
  await other.getByRole('button', { name: /Great café/ }).click();
  await expect(feedEntries(other)).toHaveCount(3);
  await expectAccessible(other);
  await button(other, 'Open photo').click();
  const picture = other.getByRole('dialog').locator('img').last();
  await expect
    .poll(() => picture.evaluate((image) => image.naturalWidth))
    .toBeGreaterThan(0);
  await button(other, 'Close photo').click();
  await button(other, 'Share recap').click();
  await button(other, 'Share this text').click();
  await expect(shown(other, /Recap copied/)).toBeVisible();
  expect(await other.evaluate(() => navigator.clipboard.readText())).toMatch(
    /Feels like home.*Great café.*The quad/s
  );

  const visit = visitInView(other);
  await button(other, 'Delete this visit').click();
  await button(other, 'Delete visit').click();
  await expect(shown(other, 'No notes match')).toBeVisible();
  await expectSynced(other);
  expect((await student.get(`/visits/${visit.id}`)).status).toBe(404);
});

test('a denied camera gives the library, and photos go up upright and small', async ({
  server,
  openDevice,
}) => {
  const student = await server.signUp();
  const visit = await addVisit(student);
  const page = await openDevice(student, { permissions: [] });
  const sideways = await sharp(await photoBytes({ width: 4032, height: 3024 }))
    .withMetadata({ orientation: 6 })
    .toBuffer();
  const small = await photoBytes({ width: 800, height: 600 });
  // The server would put a photo right too, so look at what the device sends.
  await page.addInitScript(() => {
    const { append } = FormData.prototype;
    window.uploads = [];
    FormData.prototype.append = function (name, file) {
      window.uploads.push(createImageBitmap(file));
      return append.call(this, name, file);
    };
  });

  await openVisit(page, server, visit, '?compose=photo');
  await expect(shown(page, 'The camera isn’t available')).toBeVisible();
  await pickFromLibrary(page, 'Choose from library', [small]);
  await button(page, 'No caption').click();
  await pickFromLibrary(page, 'Take a photo', [
    sideways,
    Buffer.from('not a picture'),
  ]);
  await expect(shown(page, /1 file couldn’t be read/)).toBeVisible();
  await expectSynced(page);

  const sizes = await page.evaluate(async () =>
    (await Promise.all(window.uploads)).map((it) => [it.width, it.height])
  );
  expect(sizes).toEqual([
    [800, 600],
    [1536, 2048],
  ]);
  expect((await onServer(student, visit)).entries).toHaveLength(2);
});

test('a forgotten visit is ended, an old one logged and a plan called off', async ({
  server,
  openDevice,
}) => {
  const student = await server.signUp();
  const plan = await addVisit(student, {
    state: 'planned',
    plannedDate: '2099-03-14',
  });
  const page = await openDevice(student, { timezoneId: 'UTC' });
  const forgotten = await addVisit(student, { startedAt: minutesAgo(13 * 60) });
  await page.reload();
  await expect(shown(page, 'When did this visit end?')).toBeVisible();

  const guess = page.getByLabel('Time', { exact: true });
  const firstGuess = await guess.inputValue();
  const { createdAt } = await addNote(student, forgotten, {
    createdAt: minutesAgo(12 * 60),
  });
  await expect(guess).not.toHaveValue(firstGuess);
  await button(page, 'End and reflect').click();
  await expect(page).toHaveURL(/\/reflect\//);
  await expectSynced(page);
  const { endedAt } = await onServer(student, forgotten);
  expect(
    Math.ceil((Date.parse(endedAt) - Date.parse(createdAt)) / 60_000)
  ).toBe(15);

  await page.goto(`${server.url}/app/visits/past`);
  await button(page, 'Log a past visit').click();
  await pickCollege(page, SECOND);
  await field(page, 'Date').fill('2024-10-05');
  await pickFromLibrary(page, 'Add photos', [await photoBytes()]);
  await expect(shown(page, '1 photo chosen')).toBeVisible();
  await button(page, 'Save visit').click();
  await expect(feedEntries(page)).toHaveCount(1);
  await button(page, 'Add').click();
  await writeNote(page, 'I remember the rain', 'Con');
  await expect(feedEntries(page)).toHaveCount(2);
  await expectSynced(page);
  // Ten in the morning in Ohio, wherever the device is.
  expect(await onServer(student, visitInView(page))).toMatchObject({
    startedAt: '2024-10-05T14:00:00.000Z',
    endedAt: '2024-10-05T16:00:00.000Z',
    entries: [{ kind: 'photo' }, { tag: 'con' }],
  });

  await button(page, 'Edit date and times').click();
  await field(page, 'Arrived on').fill('2024-10-04');
  await field(page, 'Left at').fill('09:00');
  await button(page, 'Save times').click();
  await expect(
    shown(page, 'A visit can’t end before it starts.')
  ).toBeVisible();
  await field(page, 'Left at').fill('13:30');
  await button(page, 'Save times').click();
  await expect(
    shown(page, 'Fri, Oct 4, 2024 · 3 hr 30 min').last()
  ).toBeVisible();
  await expectSynced(page);
  expect(await onServer(student, visitInView(page))).toMatchObject({
    startedAt: '2024-10-04T14:00:00.000Z',
    endedAt: '2024-10-04T17:30:00.000Z',
  });

  await button(page, 'Back').click();
  await tab(page, 'Planned').click();
  await page.getByTestId('plan').getByRole('button').click();
  await button(page, 'Edit plan').click();
  await field(page, 'Date').fill('2099-03-15');
  await button(page, 'Save plan').click();
  await button(page, 'Cancel this visit').click();
  await button(page, 'Cancel visit').click();
  await expect(shown(page, 'Canceled visit')).toBeVisible();
  await expectSynced(page);
  expect(await onServer(student, plan)).toMatchObject({
    state: 'cancelled',
    plannedDate: '2099-03-15',
  });

  await page.goto(`${server.url}/app/start/${plan.collegeId}`);
  await expect(page.getByRole('timer')).toHaveText(/^00:\d\d$/);
  await openVisit(page, server, visitInView(page), '?compose=note');
  await expect(field(page, 'Note')).toBeFocused();
});
