import { startFamily } from '../__tests__/support/family.js';
import { addVisit } from '../__tests__/support/visits.js';
import { button, shown, tab } from './support/app.js';
import { expect, test } from './support/fixtures.js';
import { profileAction } from './support/profile.js';

const COLLEGE = 'Alderbrook State University';

const expectAt = (page, path) =>
  expect(page).toHaveURL(({ pathname }) => pathname === `/app${path}`);

test('the browser’s Back retraces tabs, sections and links between them', async ({
  server,
  openDevice,
}) => {
  const page = await openDevice(await server.signUp());
  const search = page.getByLabel('Search colleges');
  await search.fill('Alderbrook');
  await shown(page, COLLEGE).first().click();
  await profileAction(page, 'Add to Compare');
  await profileAction(page, 'Open Compare');
  await expectAt(page, '/rank/compare');

  const trail = ['/explore', '/rank/compare'];
  for (const [name, path] of [
    ['List', '/list'],
    ['Contacts', '/list/contacts'],
    ['Visits', '/visits'],
    ['List', '/list/contacts'],
    ['Colleges', '/list'],
  ]) {
    await tab(page, name).click();
    await expectAt(page, path);
    trail.push(path);
  }
  for (const path of trail.slice(0, -1).reverse()) {
    await page.goBack();
    await expectAt(page, path);
  }
  await expect(search).toHaveValue('Alderbrook');
});

test('a launch recovers from storage that would not open', async ({
  server,
  openDevice,
}) => {
  const page = await openDevice(await server.signUp());
  await page.addInitScript(() => {
    indexedDB.open = () => {
      throw new DOMException('The disk is full', 'UnknownError');
    };
  });
  await page.reload();
  await expect(shown(page, 'Can’t open this device’s storage')).toBeVisible();

  await page.evaluate(() => delete indexedDB.open);
  await button(page, 'Try again').click();
  await expect(shown(page, /\d+ colleges/)).toBeVisible();
});

test('a launch by link opens a visit that only the server has', async ({
  server,
  openDevice,
}) => {
  const { student, parent } = await startFamily(server);
  const pages = await Promise.all([openDevice(student), openDevice(parent)]);
  for (const page of pages) {
    await expect(shown(page, /\d+ colleges/)).toBeVisible();
    await page.goto('about:blank');
  }
  const visit = await addVisit(student);

  for (const page of pages) {
    await page.goto(`${server.url}/app/visit/${visit.id}`);
    await expect(shown(page, COLLEGE).first()).toBeVisible();
  }
});
