import { weightsOf } from '../__tests__/support/rankingRecords.js';
import { addRatedVisit, putWeights } from '../__tests__/support/ratedVisits.js';
import { addNote, addVisit } from '../__tests__/support/visits.js';
import {
  button,
  expectAccessible,
  expectSynced,
  shown,
  tab,
} from './support/app.js';
import { expect, test } from './support/fixtures.js';

const WRENFIELD = 'sample-02';

const row = (page) => page.getByTestId('ranking-row').filter({ visible: true });
const sheet = (page, name) => page.getByRole('dialog', { name });
const choice = (scope, group, name) =>
  scope.getByRole('radiogroup', { name: group }).getByRole('radio', { name });

test('an own category, a deal-breaker and a rating finished later', async ({
  server,
  openDevice,
}) => {
  const student = await server.signUp();
  await putWeights(student, weightsOf({ academics: 5, dining: 5 }));
  await addRatedVisit(student, WRENFIELD, { academics: 4 });
  const revisit = await addVisit(student, {
    collegeId: WRENFIELD,
    state: 'completed',
  });
  await addNote(student, revisit, { text: 'No clinic hours', tag: 'con' });
  const page = await openDevice(student);
  await tab(page, 'Rank').click();
  await expect(row(page)).toHaveAccessibleName(/Fit Score 80, 1 of 2 rated/);

  await test.step('adding one offline offers to rate the college already visited', async () => {
    await page.context().setOffline(true);
    await button(page, 'Weights').click();
    await button(page, 'Add category').click();
    const name = page.getByLabel('Name', { exact: true });
    await name.fill('dining');
    await name.press('Enter');
    await expect(shown(page, 'You already have Dining.')).toBeVisible();
    await name.fill('Nursing program');
    await name.press('Enter');
    const offer = sheet(page, 'Rate Wrenfield College');
    await choice(offer, 'Nursing program', '1 star').click();
    await button(offer, 'Done').click();
    await expect(offer).toBeHidden();
    await button(page, 'Done').click();
    await expect(row(page)).toHaveAccessibleName(/Fit Score 50, 2 of 3 rated/);
  });

  await test.step('Reflect files a note, switches a category on and shows the average', async () => {
    await tab(page, 'Visits').click();
    await tab(page, 'Past').click();
    await button(page, 'Finish rating: Wrenfield College').first().click();
    await page.getByRole('button', { name: /^General notes/ }).click();
    await button(page, 'Give a category to “No clinic hours”').click();
    const filing = sheet(page, 'Choose a category');
    await filing.getByRole('switch', { name: /^Deal-breaker/ }).click();
    await choice(filing, 'Category', 'Nursing program').click();
    await button(filing, 'Done').click();
    await choice(page, 'Academics', '5 stars').click();
    await expect(
      shown(page, 'Counts as the average of 2 visits').locator('..')
    ).toContainText('4.5');
    await choice(page, 'Dining', 'Didn’t see').click();
    await page.getByRole('checkbox', { name: 'Value' }).click();
    await expect(shown(page, /^\$[\d,]+\/yr/).last()).toBeVisible();
    await choice(page, 'Value', '5 stars').click();
    await expectAccessible(page);
    await button(page, 'Save').click();
    await expect(
      shown(page, 'Saved. Fit Score 70 · 3 of 4 rated · has a deal-breaker')
    ).toBeVisible();
    await page.context().setOffline(false);
    await expectSynced(page);
  });

  await test.step('after a restart the mark leads to its words, and Rank has stopped asking', async () => {
    await page.goto(`${server.url}/app/rank`);
    await expect(row(page)).toHaveAccessibleName(
      /Fit Score 70, 3 of 4 rated, has a deal-breaker/
    );
    await expect(page.getByRole('button', { name: /^Rate / })).toBeHidden();
    await row(page).click();
    await expect(
      page.getByRole('list', { name: 'Deal-breakers' })
    ).toContainText('No clinic hours');
    await expect(
      shown(page, 'Dining is left out, as not seen on the visit.')
    ).toBeVisible();
    await page.keyboard.press('Escape');
  });

  await test.step('deleting names the rating that goes, and keeps the note', async () => {
    await button(page, 'Weights').click();
    await button(page, 'Rename or delete Nursing program').click();
    await button(page, 'Delete').click();
    await expect(sheet(page, 'Delete Nursing program?')).toContainText(
      /Wrenfield College \(1 star\).*1 note will stay/
    );
    await button(page, 'Delete category').click();
    await expect(
      page.getByRole('list', { name: 'Ranking' }).getByRole('listitem')
    ).toHaveAccessibleName(/Fit Score 95, 2 of 3 rated, has a deal-breaker/);
  });
});
