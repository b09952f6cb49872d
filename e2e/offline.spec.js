import { expectSynced, shown, tab } from './support/app.js';
import { expect, test } from './support/fixtures.js';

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
  await reopened.goto(`${server.url}/app/`);
  await expect(tab(reopened, 'Explore')).toBeVisible();
  await expect(shown(reopened, /\d+ colleges/)).toBeVisible();
});
