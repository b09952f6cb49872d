import { addVisit } from '../__tests__/support/visits.js';
import { button, expectSynced, shown, syncBadge, tab } from './support/app.js';
import { expect, test } from './support/fixtures.js';
import { feedEntries, field, openVisit, writeNote } from './support/visits.js';

test('the web app installs, and reopens with no network', async ({
  server,
  openDevice,
}) => {
  const page = await openDevice(await server.signUp(), {
    serviceWorkers: 'allow',
  });
  await expect(shown(page, /\d+ colleges/)).toBeVisible();
  await expectSynced(page);
  await page.evaluate(() => navigator.serviceWorker.ready);
  const session = await page.context().newCDPSession(page);
  const { errors, data } = await session.send('Page.getAppManifest');
  expect([errors, JSON.parse(data).display]).toEqual([[], 'standalone']);

  const context = page.context();
  await session.send('Network.clearBrowserCache');
  await context.setOffline(true);
  const reopened = await context.newPage();
  await reopened.goto(`${server.url}/app`);
  await expect(tab(reopened, 'Explore')).toBeVisible();
  await expect(shown(reopened, /\d+ colleges/)).toBeVisible();
});

test('two tabs show each other’s writes, and one sends what the other left', async ({
  server,
  openDevice,
}) => {
  const student = await server.signUp();
  const visit = await addVisit(student);
  const first = await openDevice(student);
  const context = first.context();
  const second = await context.newPage();
  for (const page of [first, second]) await openVisit(page, server, visit);

  await writeNote(first, 'Online');
  await expect(feedEntries(second)).toHaveCount(1);
  await expectSynced(first);

  await context.setOffline(true);
  await writeNote(first, 'From the first');
  await expect(feedEntries(second)).toHaveCount(2);
  // The tabs share one draft, which is cleared just after its note is saved.
  await expect(field(second, 'Note')).toHaveValue('');
  await writeNote(second, 'From the second');
  await expect(feedEntries(first)).toHaveCount(3);
  await expect(field(first, 'Note')).toHaveValue('');
  await field(first, 'Note').fill('Half typed');
  await expect(field(second, 'Note')).toHaveValue('Half typed');
  await expect(syncBadge(second)).toContainText('2');

  await first.close();
  await context.setOffline(false);
  await expectSynced(second);
  const { entries } = (await student.get(`/visits/${visit.id}`)).body;
  expect(entries.map(({ text }) => text)).toEqual([
    'Online',
    'From the first',
    'From the second',
  ]);

  const third = await context.newPage();
  await third.goto(`${server.url}/app/settings`);
  await expect(button(third, 'Sign out')).toBeVisible();
  await context.setOffline(true);
  await button(third, 'Sign out').click();
  await button(third, 'Erase for good and sign out').click();
  await expect(button(second, 'Sign in')).toBeVisible();
});

test('the badge shows a slow upload, and not a quick one', async ({
  server,
  openDevice,
}) => {
  const student = await server.signUp();
  const visit = await addVisit(student);
  const page = await openDevice(student);
  await openVisit(page, server, visit);
  await page.route('**/entries', () => {});
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 600_000);

  await field(page, 'Note').fill('One bar');
  await button(page, 'Pro').dispatchEvent('click');
  await expect(syncBadge(page)).toHaveAccessibleName('1 item waiting to sync');
  await expect(syncBadge(page)).not.toContainText('1');
  await page.clock.resume();
  await expect(syncBadge(page)).toContainText('1');
  await expect(shown(page, 'Waiting to sync')).toBeVisible();
});
