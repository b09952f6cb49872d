import { readFile } from 'node:fs/promises';
import { unzipSync } from 'fflate';
import { startKeyServer } from '../__tests__/support/keyServer.js';
import { startServer } from '../__tests__/support/server.js';
import { addPhoto, addVisit } from '../__tests__/support/visits.js';
import { buildDemo } from '../server/demo/index.js';
import { button, expectAccessible, shown, tab } from './support/app.js';
import { expect, test } from './support/fixtures.js';
import { storedOnDevice } from './support/storage.js';

const row = (page, name) => page.getByRole('button', { name });
const nameField = (scope) => scope.getByRole('textbox', { name: 'Your name' });

test('Settings: name, theme, Premium, export and deletion', async ({
  server,
  openDevice,
}) => {
  const student = await server.signUp({ premium: false });
  const { mediaKey } = await addPhoto(
    student,
    await addVisit(student, { state: 'completed' })
  );
  const page = await openDevice(student);
  await button(page, 'Settings').click();
  await expect(shown(page, '0 of 1 left')).toBeVisible();
  await expectAccessible(page);

  await row(page, 'Test Student').click();
  await nameField(page).fill(' Zoë ');
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await expect(row(page, 'Zoë')).toBeVisible();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await button(page, 'Restore purchase').click();
  await expect(shown(page, 'no Premium to restore')).toBeVisible();
  // Bought on another device.
  await student.post('/billing/purchase');
  await expect(shown(page, 'You have Premium')).toBeVisible();
  await page.reload();
  await expect(page.locator('body')).toHaveCSS(
    'background-color',
    'rgb(20, 23, 25)'
  );

  const download = page.waitForEvent('download');
  await row(page, 'Export everything').click();
  const files = unzipSync(await readFile(await (await download).path()));
  expect(Object.keys(files)).toContain(`photos/${mediaKey}.jpg`);

  const deleteAccount = async () => {
    await row(page, 'Delete account').click();
    await button(page, 'Delete my account').click();
  };
  await page.context().setOffline(true);
  await deleteAccount();
  await expect(shown(page, 'Can’t reach the server')).toBeVisible();
  expect(await storedOnDevice(page)).toBeGreaterThan(0);

  await page.context().setOffline(false);
  await deleteAccount();
  await expect(shown(page, 'have been deleted')).toBeVisible();
  expect((await student.get('/me')).status).toBe(401);
  expect(await storedOnDevice(page)).toBe(0);
  await expect(row(page, 'Continue with')).toHaveCount(0);
});

test('signing up and in through a provider', async ({ openDevice }) => {
  const provider = await startKeyServer();
  const server = await startServer(provider.settings);
  const page = await openDevice();
  await page.route('**/config', async (route) => {
    const response = await route.fetch();
    const json = await response.json();
    for (const each of json.providers)
      each.authorizationUrl = `${provider.url}/authorize`;
    await route.fulfill({ response, json });
  });
  await page.goto(server.url);

  provider.visitor = { error: 'server_error' };
  await button(page, 'Continue with Apple').click();
  await expect(shown(page, 'That sign-in didn’t finish.')).toBeVisible();

  provider.visitor = { sub: '1', name: 'Test Parent' };
  await button(page, 'Continue with Google').click();
  const sheet = page.getByRole('dialog', { name: 'Finish your account' });
  await expect(nameField(sheet)).toHaveValue('Test Parent');
  await expect(page).not.toHaveURL(/id_token/);
  await sheet.getByRole('radio', { name: 'I’m a parent' }).click();
  await button(sheet, 'Create account').click();
  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();

  await button(page, 'Continue with Google').click();
  await expect(tab(page, 'Dashboard')).toBeVisible();
  await page.unrouteAll({ behavior: 'wait' });
  await page.context().close();
  await Promise.all([server.stop(), provider.stop()]);
});

test('the demo says that it is one, and keeps nothing', async ({
  openDevice,
}) => {
  const demo = await buildDemo({ CATALOGUE_DIR: 'none' });
  const page = await openDevice();
  await page.goto(await demo.listen({ host: '127.0.0.1', port: 0 }));
  await button(page, 'Try it as the sample student').click();
  await tab(page, 'Family').click();
  await expect(shown(page, 'Pat Sample').first()).toBeVisible();
  await expect(shown(page, 'Demo: an invented family.').first()).toBeVisible();

  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await expect.poll(() => storedOnDevice(page)).toBe(0);
  await button(page, 'Try it as the sample parent').click();
  await tab(page, 'Dashboard').click();
  await expect(shown(page, 'Sam Sample').first()).toBeVisible();
  await page.context().close();
  await demo.close();
});
