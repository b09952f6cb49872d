import { button, expectAccessible, shown, signIn } from './support/app.js';
import { expect, test } from './support/fixtures.js';

const rows = (page) =>
  page.getByRole('main').getByRole('link').filter({ visible: true });
const choose = (page, role, name) =>
  page.getByRole(role, { name, exact: true }).click();

test('a student searches offline, saves a college and opens it', async ({
  server,
  openDevice,
}) => {
  const page = await openDevice(await server.signUp());
  const field = page.getByLabel('Search colleges');
  await expect(rows(page).first()).toContainText('University');
  await expectAccessible(page);

  await page.context().setOffline(true);
  for (const [typed, name] of [
    ['qit', 'Quillon Institute of Technology'],
    ['mesa dorada a and m', 'Mesa Dorada A & M University'],
    ['wrenfeild maine', 'Bangor, ME'],
    ['st ansgar', 'Saint Ansgar College'],
  ]) {
    await field.fill(typed);
    await expect(rows(page).first()).toContainText(name);
  }
  await expect(rows(page)).toContainText([/Northfield, MN.*54%acceptance/]);

  await button(page, 'Save Saint Ansgar College').click();
  await choose(page, 'radio', 'Love');
  await expect(rows(page).first()).toContainText('Love');

  await field.fill('millrace');
  await expect(shown(page, 'No colleges match')).toBeVisible();
  await button(page, 'Clear filters').click();
  await expect(field).toHaveValue('');

  await page.context().setOffline(false);
  await field.pressSequentially('thornb');
  await expect(field).toBeFocused();
  await rows(page).filter({ hasText: 'Thornbury College' }).click();
  await expect(page).toHaveURL(/\/college\//);
});

test('filters count, show as chips, sort and clear', async ({
  server,
  openDevice,
}) => {
  const page = await openDevice(await server.signUp({ role: 'parent' }));
  await button(page, 'State').click();
  await choose(page, 'checkbox', 'Ohio');
  await button(page, 'Show 6 colleges').click();
  await expect(page.getByRole('button', { name: /^Save / })).toHaveCount(0);

  await button(page, 'Filters (1)').click();
  await page.getByLabel('SAT, minimum').fill('2000');
  await page.getByLabel('SAT, maximum').focus();
  await expect(shown(page, 'Enter 400 to 1600.')).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('SAT, minimum').fill('1,300');
  await choose(page, 'radio', 'Out-of-state');
  await page.getByLabel('Tuition, maximum').fill('$70k');
  await button(page, 'Show 2 colleges').click();

  await button(page, 'Sort by: Best match').click();
  await choose(page, 'radio', 'Highest SAT');
  await expect(rows(page)).toContainText([
    /Wrenfield.*1400median SAT/,
    /Alderbrook/,
  ]);
  await button(page, 'Remove Out-of-state tuition up to $70,000').click();
  await button(page, 'Include 3 without enough data').click();
  await expect(rows(page)).toHaveCount(5);
  await expect(rows(page).last()).toContainText('Not reportedmedian SAT');

  await page.getByLabel('Search colleges').fill('quillon');
  await expect(shown(page, 'Your filters hide 1 match')).toBeVisible();
  await button(page, 'Clear filters').click();
  await expect(rows(page)).toContainText(['Quillon Institute of Technology']);
});

test('a filter whose figure has vanished says so', async ({
  server,
  openDevice,
}) => {
  const page = await openDevice();
  await page.route(/\/catalogue(\?.*)?$/, async (route) => {
    const response = await route.fetch();
    if (!response.ok()) return route.fulfill({ response });
    const json = await response.json();
    json.columns.hsi = json.columns.hsi.map((piece) =>
      piece.replace(/true|false/g, 'null')
    );
    return route.fulfill({ response, json });
  });
  await signIn(page, server, await server.signUp());
  await button(page, 'Filters').click();
  await page.getByRole('switch', { name: 'Hispanic-serving' }).click();
  await button(page, 'Show 0 colleges').click();
  await expect(shown(page, 'This filter has no data')).toBeVisible();
  await button(page, 'Remove this filter').click();
  await expect(rows(page).first()).toBeVisible();
});
