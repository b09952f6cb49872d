import { startFamily } from '../__tests__/support/family.js';
import { addRatedVisit } from '../__tests__/support/ratedVisits.js';
import { SECTIONS } from '../core/profile/sections/index.js';
import {
  button,
  enlargeText,
  expectAccessible,
  expectSynced,
  shown,
  signIn,
  tab,
} from './support/app.js';
import { expect, test } from './support/fixtures.js';
import { profileAction } from './support/profile.js';

const panel = (page) => page.getByRole('tabpanel').filter({ visible: true });
const figure = (page, name) => panel(page).getByRole('button', { name });
const radio = (page, name) => page.getByRole('radio', { name, exact: true });
const openProfile = (page, server, id) =>
  page.goto(`${server.url}/app/college/${id}`);

test('every tab opens offline for a college never opened, and is accessible', async ({
  server,
  openDevice,
}) => {
  const page = await openDevice();
  const downloading = page.waitForResponse('**/catalogue/details');
  await signIn(page, server, await server.signUp());
  await (await downloading).finished();
  await page.context().setOffline(true);

  await page.getByLabel('Search colleges').fill('alderbrook state');
  await page.getByRole('link').filter({ hasText: 'Columbus' }).click();
  await expect(figure(page, 'Graduation rate: 84%')).toBeVisible();
  for (const { label } of SECTIONS) {
    await tab(page, label).click();
    await expect(panel(page)).toHaveAccessibleName(label);
    await expect(panel(page)).toContainText('Invented sample data');
    await expectAccessible(page);
  }

  await tab(page, 'Admissions').click();
  await figure(page, 'Acceptance rate: 56%').click();
  await expect(page.getByRole('dialog')).toContainText(
    /not any one student’s chance.*Fall 2023.*public four-year colleges/
  );
  await expectAccessible(page);

  for (const [section, name, meaning] of [
    ['Students', /^Asian/, /who are Asian.*Fall 2023/],
    ['Costs', /^In-state tuition, 2020–21/, /for that school year.*2020–21/],
    ['Outcomes', /graduate here/, /within six years.*started in fall 2017/],
    ['Net Price', /^Four years/, /4 times one year’s/],
  ]) {
    await button(page.getByRole('dialog'), 'Close').click();
    await tab(page, section).click();
    await figure(page, name).click();
    await expect(page.getByRole('dialog')).toContainText(meaning);
  }
});

test('About me picks the family’s prices', async ({ server, openDevice }) => {
  const page = await openDevice(await server.signUp());
  await openProfile(page, server, 'sample-01');

  await figure(page, 'My price').click();
  await page.getByLabel('Home state').fill('ohio ');
  await radio(page, '$48,001–$75,000').click();
  await button(page, 'Save').click();
  await figure(page, 'My score').click();
  await page.getByLabel('SAT total').fill('1700');
  await button(page, 'Save').click();
  await expect(
    shown(page, /SAT score is a whole number from 400/)
  ).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('SAT total').fill('1,310');
  await button(page, 'Save').click();

  await expect(figure(page, 'Net price at your income')).toBeVisible();
  await tab(page, 'Admissions').click();
  await expect(shown(page, 'Your 1310 is within this range')).toBeVisible();
  await tab(page, 'Net Price').click();
  await expect(figure(page, /\$48,001–\$75,000: .*Yours/)).toBeVisible();

  await page.reload();
  await figure(page, 'About me').click();
  await page.getByLabel('Home state').fill('tex');
  await radio(page, 'Texas').click();
  await button(page, 'Save').click();
  await expect(figure(page, 'Out-of-state sticker price')).toBeVisible();
  await tab(page, 'Net Price').click();
  await expect(panel(page)).toContainText('so they aren’t yours');
  await expect(figure(page, /\. Yours/)).toHaveCount(0);

  await tab(page, 'Costs').click();
  await expect(radio(page, 'Out-of-state')).toBeChecked();
  await radio(page, 'In-state').click();
  await radio(page, 'With family').click();
  await expect(figure(page, /In-state, living with family/)).toBeVisible();
  await expect(figure(page, 'Room and board')).toHaveCount(0);
});

test('a profile answers the student’s major, sport and ZIP, and so does Compare', async ({
  server,
  openDevice,
}) => {
  const student = await server.signUp();
  for (const id of ['sample-02', 'sample-06'])
    await student.put(`/list/${id}`, { status: 'like' });
  const page = await openDevice(student);
  await openProfile(page, server, 'sample-01');
  const sheet = page.getByRole('dialog');
  const tabs = await tab(page, 'Overview').boundingBox();
  expect(tabs.y / page.viewportSize().height).toBeLessThan(0.29);

  await figure(page, 'My major').click();
  await page.getByLabel('Find a major').fill('pre-med');
  await expect(sheet).toContainText('a track, not a major');
  await page.getByLabel('Find a major').fill('nurs');
  await button(sheet, 'Close').click();
  await figure(page, 'My major').click();
  await expect(page.getByLabel('Find a major')).toHaveValue('nurs');
  await button(sheet, 'Nursing').click();
  await button(sheet, 'Save').click();
  await expect(figure(page, /^Nursing Offered/)).toBeInViewport();

  await figure(page, 'Edit About me').click();
  await page.getByLabel('Find a sport').fill('soccer');
  await page.getByLabel('Home ZIP code').fill('44074');
  await expectAccessible(page);
  await button(sheet, 'Save').click();
  await expect(figure(page, /^From home \d+ miles/)).toBeVisible();
  await expect(figure(page, /^A year for your family.*In-state/)).toBeVisible();

  await figure(page, 'Compare with my list').click();
  await figure(page, /^Graduation rate.*your list/).click();
  await expect(sheet).toContainText(/2 other colleges on your list.*in the US/);
  await button(sheet, 'Close').click();

  await figure(page, /^Soccer Varsity team/).click();
  await expect(figure(page, /^Soccer: .*Yours/)).toBeVisible();
  await button(page, 'All sections').click();
  await button(sheet, 'Academics').click();
  await expect(figure(page, /^Registered Nursing: .*Yours/)).toBeVisible();
  await page.getByLabel('Search its majors').fill('CS');
  await expect(figure(page, /^Registered Nursing/)).toHaveCount(0);
  await figure(page, /^Median earnings, Computer Science/).click();
  await expect(sheet).toContainText(/broader field.*had federal aid/);
  await button(sheet, 'Close').click();

  await profileAction(page, 'Add to Compare');
  await tab(page, 'Overview').click();
  await figure(page, /, [A-Z]{2} · \d[\d,]* miles from home/)
    .first()
    .click();
  await expect(page).not.toHaveURL(/sample-01$/);
  await profileAction(page, 'Add to Compare');
  await profileAction(page, 'Plan Visit');
  await expect(sheet).toContainText('Plan a visit');
  await button(sheet, 'Close').click();
  await profileAction(page, 'Open Compare');
  await button(page, 'Compare').click();
  await expect(page.getByRole('table', { name: 'For you' })).toContainText(
    /Nursing.*Offered.*Soccer.*From home/
  );
});

test('a student files a college; a parent sees that and the score, and can’t change them', async ({
  server,
  openDevice,
}) => {
  const { student, parent } = await startFamily(server);
  await addRatedVisit(student, 'sample-01', { academics: 4 });
  await addRatedVisit(student, 'sample-02', { academics: 5 });
  const page = await openDevice(student);
  await openProfile(page, server, 'sample-01');
  await page.getByRole('checkbox', { name: 'Love' }).click();
  await expectSynced(page);
  await page.getByRole('button', { name: /80.*2nd of 2/ }).click();
  await expect(page.getByRole('dialog')).toContainText('Academics');

  const parents = await openDevice(parent);
  await openProfile(parents, server, 'sample-01');
  await expect(shown(parents, /list: Love/)).toBeVisible();
  await expect(
    parents.getByRole('button', { name: /80.*2nd of 2/ })
  ).toBeVisible();
  await expect(parents.getByRole('checkbox')).toHaveCount(0);
  await expect(button(parents, 'Start Live Visit')).toHaveCount(0);
});

test('a branch, a closed college and an unknown one each say so, and large text fits', async ({
  server,
  openDevice,
}) => {
  const page = await openDevice(await server.signUp(), {
    viewport: { width: 340, height: 640 },
  });
  await enlargeText(page);
  await openProfile(page, server, 'sample-05');
  await tab(page, 'Admissions').click();
  await expect(panel(page)).toContainText('This branch reports no admissions');
  await figure(page, /See the main campus.*Alderbrook State/).click();
  await expect(page).toHaveURL(/sample-01$/);

  for (const { label } of SECTIONS) {
    await tab(page, label).click();
    await expect(panel(page)).toHaveAccessibleName(label);
    const overflow = await panel(page).evaluate(
      ({ scrollWidth, clientWidth }) => scrollWidth - clientWidth
    );
    expect(overflow, label).toBe(0);
  }

  await openProfile(page, server, 'sample-12');
  await expect(shown(page, /This college has closed/)).toBeVisible();
  await expect(button(page, 'Start Live Visit')).toHaveCount(0);
  await openProfile(page, server, 'nowhere');
  await expect(shown(page, /isn’t in the catalog/)).toBeVisible();
});
