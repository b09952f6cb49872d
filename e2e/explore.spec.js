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

const NEAREST_FIRST = [
  /Alderbrook.*Columbus, OH · .*mile/,
  /Brendan/,
  /Wrenfield/,
  /Juniper/,
];

test('a new student narrows to a major, a team and a distance, by chip or by typing', async ({
  server,
  openDevice,
}) => {
  const page = await openDevice(await server.signUp());
  const field = page.getByLabel('Search colleges');
  await expect(rows(page).first()).toBeVisible();
  await page.context().setOffline(true);

  await field.fill('colleges near me');
  await expect(shown(page, 'Where is home?')).toBeVisible();
  await button(page, 'Remove Within 50 miles of home').click();
  await expect(field).toHaveValue('');

  await button(page, 'Major').click();
  await page.getByLabel('Find a major').fill('bio');
  await button(page, 'Biology').click();
  await page.getByRole('button', { name: /^Show \d/ }).click();
  await button(page, 'Distance').click();
  await page.getByLabel('Home ZIP code').fill('43210');
  await button(page, 'Save').click();
  await choose(page, 'radio', '250 miles');
  await page.getByRole('button', { name: /^Show \d/ }).click();
  await button(page, 'Sport').click();
  await button(page, 'Soccer').click();
  await choose(page, 'radio', 'Women’s team');
  await expectAccessible(page);
  await page.getByRole('button', { name: /^Show \d/ }).click();
  await button(page, 'Sort by: Best match').click();
  await choose(page, 'radio', 'Nearest');
  await expect(rows(page)).toHaveText(NEAREST_FIRST);

  await field.fill('wrenfeeled');
  await expect(shown(page, 'Nothing matches exactly')).toBeVisible();
  await field.fill('wrenfield maine');
  await expect(shown(page, 'Your filters hide')).toBeVisible();

  await field.fill('');
  for (const chip of ['Biology', 'Women’s soccer', 'Within 250 miles of 43210'])
    await button(page, `Remove ${chip}`).click();
  await field.fill('womens soccer and biology within 250 miles of home');
  await expect(rows(page)).toHaveText(NEAREST_FIRST);
  await expectAccessible(page);
  await button(page, 'Remove Biology').click();
  await expect(field).toHaveValue('womens soccer within 250 miles of home');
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
  await expect(
    shown(page, 'Your filters hide Quillon Institute')
  ).toBeVisible();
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
