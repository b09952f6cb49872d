import { propose, startFamily } from '../__tests__/support/family.js';
import { addRatedVisit } from '../__tests__/support/ratedVisits.js';
import { addVisit, COLLEGE_ID } from '../__tests__/support/visits.js';
import { button, enlargeText, expectAccessible, tab } from './support/app.js';
import { expect, test } from './support/fixtures.js';

const COLLEGE = 'Alderbrook State University';
const SMALL_PHONE = { viewport: { width: 320, height: 640 } };

const expectTitle = (page, name) =>
  expect(page).toHaveTitle(`${name} · College Visit Tracker`);

/** Opens each of `[path, title, ...buttons]` at 200% text, and checks it and the sheet of each button. */
async function sweep(page, server, stops) {
  await enlargeText(page);
  for (const [path, title, ...buttons] of stops) {
    await page.goto(`${server.url}/app/${path}`);
    await expectTitle(page, title);
    await expectAccessible(page);
    for (const name of buttons) {
      await button(page, name).click();
      await expect(page.getByRole('dialog')).toBeVisible();
      await expectAccessible(page);
      await page.keyboard.press('Escape');
      await expect(button(page, name)).toBeFocused();
    }
  }
}

test('the screens that no journey checks pass axe, in large text', async ({
  server,
  openDevice,
}) => {
  const { student, parent } = await startFamily(server);
  await propose(parent, student);
  await addRatedVisit(student, COLLEGE_ID, { dining: 4 });
  const plan = await addVisit(student, {
    state: 'planned',
    plannedDate: '2099-03-14',
  });

  await sweep(await openDevice(null, SMALL_PHONE), server, [
    ['sign-in', 'Welcome back'],
    ['recover', 'Reset your password'],
  ]);
  await sweep(await openDevice(student, SMALL_PHONE), server, [
    ['visits', 'Visits', 'Plan a visit', 'Everything is synced'],
    ['visits/past', 'Visits'],
    [`visit/${plan.id}`, 'Planned visit', 'Delete this visit'],
    ['rank', 'Rank', 'Sort: Best fit', 'Share ranking'],
    ['nowhere', 'Not found'],
  ]);
  await sweep(await openDevice(parent, SMALL_PHONE), server, [
    ['compare', 'Compare'],
    [`college/${COLLEGE_ID}`, COLLEGE, 'Recommend'],
  ]);
});

test('a group of tabs or choices is one stop for Tab, and arrows move in it', async ({
  server,
  openDevice,
}) => {
  const page = await openDevice(await server.signUp(), { hasTouch: false });
  const radio = (name) => page.getByRole('radio', { name, exact: true });
  const press = (key) => page.keyboard.press(key);

  await button(page, 'Sort by: Best match').press('Enter');
  await radio('Best match').press('ArrowDown');
  await expect(radio('Nearest')).toBeFocused();
  await press('ArrowDown');
  await expect(radio('Name')).toBeFocused();
  await expect(radio('Best match')).toBeChecked();
  await press('Space');
  await expect(button(page, 'Sort by: Name')).toBeFocused();

  await tab(page, 'Explore').press('ArrowLeft');
  await expectTitle(page, 'Family');
  await button(page, 'Settings').press('Enter');
  await radio('Automatic').press('ArrowRight');
  await expect(radio('Light')).toBeChecked();
  await press('Tab');
  await expect(button(page, 'Change password')).toBeFocused();
  await press('Shift+Tab');
  await expect(radio('Light')).toBeFocused();

  await page.goBack();
  await expectTitle(page, 'Family');
});
