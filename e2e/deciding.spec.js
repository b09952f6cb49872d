import { startFamily } from '../__tests__/support/family.js';
import { addRatedVisit } from '../__tests__/support/ratedVisits.js';
import {
  button,
  expectAccessible,
  expectSynced,
  shown,
  tab,
} from './support/app.js';
import { expect, test } from './support/fixtures.js';

const STATE = 'Alderbrook State University';
const VALE = 'Harriet Vale University';

const starting = (scope, text) =>
  scope.getByRole('button', { name: new RegExp(`^${text}`) });
const sheet = (page, name) => page.getByRole('dialog', { name });

async function decideBy(page, way) {
  await button(page, 'Decide').click();
  await starting(sheet(page, 'Decide'), way).click();
  await expect(sheet(page, 'Decide')).toBeHidden();
}

test('a family weighs an offer against the ranking, and a parent’s order against the student’s', async ({
  server,
  openDevice,
}) => {
  const { student, parent } = await startFamily(server, {
    student: 'Maya',
    parent: 'Dana',
  });
  await addRatedVisit(student, 'sample-01', {
    academics: 4,
    dining: 4,
    value: 5,
  });
  await addRatedVisit(student, 'sample-08', {
    academics: 5,
    dining: 4,
    value: 1,
  });
  await student.patch('/about-me', { budget: 25000 });
  await student.put('/prices/sample-01', {
    source: 'offer',
    cost: 30000,
    grants: 12000,
    loans: 0,
  });

  const page = await openDevice(student);
  await tab(page, 'Rank').click();
  await expect(page.getByTestId('ranking-row').last()).toContainText(
    '$18,000/yr your offer'
  );
  await page.context().setOffline(true);
  await decideBy(page, 'Fit and price');
  const chart = sheet(page, 'Fit and price');
  await expect(chart.getByTestId('price-chart')).toContainText(
    'Budget $25,000'
  );
  await expect(chart.getByRole('status')).toContainText(
    'an offer against an estimate'
  );

  const vale = chart
    .getByTestId('priced-college')
    .filter({ has: page.getByText(VALE, { exact: true }) });
  const form = sheet(page, `Your price at ${VALE}`);
  await vale.click();
  await form.getByLabel('The year’s full cost').fill('$58,000');
  await form.getByLabel('Grants and scholarships').fill('124k');
  await page.keyboard.press('Escape');
  await expect(form).toBeHidden();
  await vale.click();
  await form.getByRole('radio', { name: 'Aid offer' }).click();
  await button(form, 'Save price').click();
  await expect(form.getByRole('alert')).toContainText('one year’s share');
  await form.getByLabel('Grants and scholarships').fill('31k');
  await form.getByLabel('Loans').fill('5,500');
  await expect(form).toContainText('$108,000$27,000 × 4');
  await button(form, 'Save price').click();
  await expect(form).toBeHidden();
  await expect(vale).toContainText(
    `$9,000 a year more than ${STATE} for 10 points.`
  );
  await expect(vale).toContainText('$2,000/yr over budget');
  await expect(chart).not.toContainText('This sets');
  await expectAccessible(page);
  await button(chart, 'Close').click();
  await page.context().setOffline(false);
  await expectSynced(page);

  const parents = await openDevice(parent);
  await tab(parents, 'Dashboard').click();
  await decideBy(parents, 'You and Maya');
  await button(parents, 'Set your weights').click();
  await parents.getByRole('switch', { name: /^Value/ }).click();
  await button(parents, 'Done').click();
  await expect(parents.getByRole('list', { name: 'Your order' })).toContainText(
    /1st, up 1.*Alderbrook/
  );
  await expect(shown(parents, /\/yr your .*offer/)).toHaveCount(0);

  await decideBy(page, 'You and Dana');
  await expect(page.getByRole('list', { name: 'Your order' })).toContainText(
    /^1st90.*Harriet Vale/
  );
  await expect(page.getByTestId('disagreement')).toContainText(
    /80 to 90 for you, but 87 to 67 for Dana\.Value moves/
  );
  await expectAccessible(page);
  await page.keyboard.press('Escape');
  await expect(button(page, 'Decide')).toBeFocused();

  await page.goto(`${server.url}/app/college/sample-08`);
  await tab(page, 'Net Price').click();
  await expect(
    shown(page, 'Your offer comes to $27,000 a year, after grants.').last()
  ).toBeVisible();
  await button(page, 'Edit your price').click();
  await button(form, 'Remove this price').click();
  await expect(starting(page, 'Add your real price')).toBeVisible();
});
