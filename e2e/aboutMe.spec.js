import { startFamily } from '../__tests__/support/family.js';
import {
  button,
  expectAccessible,
  expectSynced,
  shown,
  tab,
} from './support/app.js';
import { expect, test } from './support/fixtures.js';
import { keepOnDevice } from './support/storage.js';
import { field } from './support/visits.js';

const row = (page, name) =>
  page.getByRole('button', { name }).filter({ visible: true });

test('About me leaves the device only when saved, and reaches a parent only while shared', async ({
  server,
  openDevice,
}) => {
  const { student, parent } = await startFamily(server);
  const page = await openDevice(student);
  // As release 0.1.0 kept it.
  await keepOnDevice(page, student, 'aboutMe', {
    homeState: 'OH',
    incomeBracket: null,
    sat: 1310,
    act: null,
  });
  await page.goto(`${server.url}/app/settings`);
  await button(page, 'Sign out').click();
  await expect(shown(page, 'Save it again in Settings')).toBeVisible();
  await button(page, 'Stay signed in').click();
  await row(page, /^About me/).click();
  await expect(field(page, 'Home state')).toHaveValue('Ohio');
  await expect(shown(page, /only on this device.*server/)).toBeVisible();
  const sharing = page.getByRole('switch', { name: 'Share with my parents' });
  await expect(sharing).not.toBeChecked();
  await expectAccessible(page);
  const onServer = async () => (await student.get('/sync')).body.changes;
  expect(await onServer()).toEqual([]);
  await button(page, 'Save').click();
  await expect
    .poll(onServer)
    .toMatchObject([{ record: { homeState: 'OH', sat: 1310 } }]);

  const parents = await openDevice(parent);
  await tab(parents, 'Dashboard').click();
  const prompt = row(parents, 'See what your family would pay');
  await expect(prompt).toBeVisible();
  await row(page, /^About me/).click();
  await sharing.click();
  await expect(prompt).toBeHidden();
  await sharing.click();

  await prompt.click();
  await expect(field(parents, 'Home state')).toHaveValue('');
  await field(parents, 'Home state').fill('Texas');
  await button(parents, 'Save').click();
  await expect(prompt).toBeHidden();
  await expectSynced(parents);

  await button(parents, 'Settings').click();
  await row(parents, /^About me/).click();
  await expect(field(parents, 'Home state')).toHaveValue('Texas');
  await parent.patch('/about-me', { act: 30 });
  await expect(field(parents, 'ACT composite')).toHaveValue('30');
});
