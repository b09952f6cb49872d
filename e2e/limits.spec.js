import { addNote, addVisit } from '../__tests__/support/visits.js';
import { setPremium } from '../server/billing/premium.js';
import {
  button,
  expectAccessible,
  expectSynced,
  shown,
  syncBadge,
  tab,
} from './support/app.js';
import { expect, test } from './support/fixtures.js';

const upgradeSheet = (page) =>
  page.getByRole('dialog', { name: 'Go further with Premium' });
const startButton = (page) => button(page, 'Start Live Visit');
const collegeName = (page, { name }) =>
  page.getByRole('heading', { name, exact: true });
const me = async (account) => (await account.get('/me')).body;

async function openProfile(page, { name }) {
  await page
    .getByRole('searchbox')
    .or(page.getByRole('textbox'))
    .first()
    .fill(name);
  // Rows move until the results have caught up with the typing.
  const best = page.getByRole('main').getByRole('link').first();
  await best.getByText(name, { exact: true }).click();
}

async function someColleges(account, count) {
  return (await account.get(`/colleges?level=four_year&pageSize=${count}`)).body
    .items;
}

test('Acceptance 1: Free profile limit', async ({ server, openDevice }) => {
  const student = await server.signUp({ premium: false });
  const [eleventh, ...ten] = await someColleges(student, 11);
  const page = await openDevice(student);

  for (const [index, college] of ten.entries()) {
    // The limit holds with no signal too.
    if (index === 5) await page.context().setOffline(true);
    await openProfile(page, college);
    await expect(collegeName(page, college)).toBeVisible();
    if (index === 8) {
      await expect(
        shown(page, '1 free college profile left today')
      ).toBeVisible();
    }
    await button(page, 'Back').click();
  }
  await openProfile(page, eleventh);
  await expect(upgradeSheet(page)).toContainText('10 college profiles a day');
  await expect(collegeName(page, eleventh)).toHaveCount(0);
  await expectAccessible(page);

  await button(upgradeSheet(page), 'Close').click();
  await button(page, 'Back').click();
  await openProfile(page, ten[0]);
  await expect(collegeName(page, ten[0])).toBeVisible();
  await page.context().setOffline(false);
  await expect
    .poll(async () => (await me(student)).usage.profileViews)
    .toBe(10);

  // A link is no way round, but the return from one's own visit is free.
  const fromReflect = `${server.url}/app/college/${eleventh.id}?from=reflect`;
  await page.goto(fromReflect);
  await expect(upgradeSheet(page)).toBeVisible();
  await addVisit(student, { collegeId: eleventh.id, state: 'completed' });
  await page.goto(fromReflect);
  await expect(collegeName(page, eleventh)).toBeVisible();
  await expect(upgradeSheet(page)).toBeHidden();
});

test('Acceptance 8: Free visit limit', async ({ server, openDevice }) => {
  const student = await server.signUp({ premium: false });
  await addNote(student, await addVisit(student, { state: 'completed' }));
  const [college] = await someColleges(student, 1);
  const page = await openDevice(student);
  await tab(page, 'Visits').click();
  await expect(shown(page, 'No free logged visits left')).toBeVisible();
  await tab(page, 'Explore').click();
  await openProfile(page, college);

  await page.context().setOffline(true);
  await startButton(page).click();
  await expect(upgradeSheet(page)).toContainText('includes 1 logged visit');
  await expect(upgradeSheet(page)).toContainText('No payment is taken.');
  await expect(page).toHaveURL(/\/college\//);

  // Upgrading needs no signal either, and goes up ahead of the visit.
  await button(page, 'Upgrade to Premium').click();
  await startButton(page).click();
  await expect(page).toHaveURL(/\/visit\//);
  await page.context().setOffline(false);
  await expectSynced(page);
  expect(await me(student)).toMatchObject({
    premium: true,
    usage: { visitsLogged: 2 },
  });
});

test('the limit is met before any form is filled in, and by way of a link', async ({
  server,
  openDevice,
}) => {
  const student = await server.signUp({ premium: false });
  const [college] = await someColleges(student, 1);
  await addNote(student, await addVisit(student, { state: 'completed' }));
  await addVisit(student, { state: 'planned', plannedDate: '2099-03-14' });
  const page = await openDevice(student);
  async function expectOffer(text) {
    await expect(upgradeSheet(page)).toContainText(text);
    await button(upgradeSheet(page), 'Close').click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }

  await tab(page, 'Visits').click();
  await expect(shown(page, 'No free logged visits left')).toBeVisible();
  await button(page, 'Plan a visit').click();
  await expectOffer('includes 1 planned visit');
  await tab(page, 'Past').click();
  await button(page, 'Log a past visit').click();
  await expectOffer('includes 1 logged visit');

  // The nearby prompt's link, opening an app that was closed.
  await page.goto(`${server.url}/app/start/${college.id}`);
  await expect(page).toHaveURL(/\/explore/);
  await expectOffer('includes 1 logged visit');
});

test('a visit that the server holds back goes up once Premium is granted there', async ({
  server,
  openDevice,
}) => {
  const student = await server.signUp();
  await addVisit(student, { state: 'completed' });
  const [college] = await someColleges(student, 1);
  const page = await openDevice(student);
  await openProfile(page, college);

  await page.context().setOffline(true);
  await setPremium(server.app, student.id, false);
  await startButton(page).click();
  await expect(page).toHaveURL(/\/visit\//);
  await page.context().setOffline(false);
  await expect(upgradeSheet(page)).toContainText('includes 1 logged visit');
  await button(upgradeSheet(page), 'Close').click();
  await expect(syncBadge(page)).toHaveAccessibleName(
    '1 item waiting for Premium'
  );

  await syncBadge(page).click();
  await button(page, 'Upgrade').click();
  await button(upgradeSheet(page), 'Close').click();
  await page.context().setOffline(true);
  await setPremium(server.app, student.id, true);
  await page.context().setOffline(false);
  await expect(shown(page, 'Everything is synced')).toBeVisible();
  expect((await me(student)).usage.visitsLogged).toBe(2);
});
