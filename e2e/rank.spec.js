import { readFile } from 'node:fs/promises';
import { weightsOf } from '../__tests__/support/rankingRecords.js';
import { addRatedVisit, putWeights } from '../__tests__/support/ratedVisits.js';
import { addNote, addVisit } from '../__tests__/support/visits.js';
import {
  button,
  expectAccessible,
  expectSynced,
  shown,
  syncBadge,
  tab,
} from './support/app.js';
import { expect, test } from './support/fixtures.js';

const ALDERBROOK = 'sample-01';
const WRENFIELD = 'sample-02';
const SCIOTO_BEND = 'sample-03';

const rows = (page) => page.getByTestId('ranking-row');
const rowOf = (page, name) => rows(page).filter({ hasText: name });
const liveRows = (page) =>
  page.getByRole('list', { name: 'Ranking' }).getByRole('listitem');
const slider = (page, category) =>
  page.getByRole('slider', { name: `${category} weight` });
const toggle = (page, category) =>
  page.getByRole('switch', { name: new RegExp(`^${category}`) });
const choice = (scope, group, name) =>
  scope.getByRole('radiogroup', { name: group }).getByRole('radio', { name });
const sheet = (page, name) => page.getByRole('dialog', { name });

async function openWeights(page) {
  await tab(page, 'Rank').click();
  await button(page, 'Weights').click();
}

async function studentWeighing(server, enabledWeights) {
  const student = await server.signUp();
  await putWeights(student, weightsOf(enabledWeights));
  return student;
}

test('Acceptance 2: Fit Score, then a second visit averaged in and deleted', async ({
  server,
  openDevice,
}) => {
  const student = await studentWeighing(server, { academics: 10, dining: 5 });
  await addRatedVisit(student, WRENFIELD, { academics: 4, dining: 2 });
  const second = await addVisit(student, {
    collegeId: WRENFIELD,
    state: 'completed',
  });
  await addNote(student, second, {
    text: 'A seminar of twelve',
    tag: 'pro',
    category: 'academics',
  });

  const page = await openDevice(student);
  await tab(page, 'Rank').click();
  await expect(rows(page)).toHaveAccessibleName(
    /^1st, Wrenfield College, Fit Score 67, (?!\d of)/
  );

  await test.step('a draft outlasts a restart, and counts once saved', async () => {
    const tuesday = page.getByLabel(
      'What would a typical Tuesday feel like here?'
    );
    await page.goto(`${server.url}/app/reflect/${second.id}`);
    await expect(shown(page, 'A seminar of twelve')).toBeVisible();
    await tuesday.fill('Busy, in a good way');
    await choice(page, 'Academics', '5 stars').click();
    await choice(page, 'Dining', 'Didn’t see').click();
    await expectAccessible(page);
    await page.reload();
    await expect(tuesday).toHaveValue('Busy, in a good way');
    await expect(choice(page, 'Academics', '5 stars')).toBeChecked();
    await button(page, 'Save').click();
    await expect(shown(page, 'Saved. Fit Score 73')).toBeVisible();
    await expect(page).toHaveURL(/\/college\/sample-02/);
    await expectSynced(page);
    const { body } = await student.get(`/visits/${second.id}`);
    expect(JSON.stringify(body.reflections)).toContain('Busy, in a good way');
  });

  await test.step('the score opens down to its notes', async () => {
    await page.goto(`${server.url}/app/rank`);
    await rows(page).click();
    await expect(
      button(page, 'Dining: weight 5, 2 stars, 13.3 points of 33.3')
    ).toBeVisible();
    await button(
      page,
      'Academics: weight 10, 4.5 stars, 60 points of 66.7'
    ).click();
    await expect(shown(page, 'A seminar of twelve')).toBeVisible();
    await expectAccessible(page);
  });

  await student.delete(`/visits/${second.id}`);
  await page.reload();
  await expect(rows(page)).toHaveAccessibleName(/Fit Score 67/);
});

test('the ranking explains itself, and follows the weights offline', async ({
  server,
  openDevice,
}) => {
  const student = await studentWeighing(server, {
    academics: 10,
    dining: 5,
    housing: 5,
  });
  await addRatedVisit(student, WRENFIELD, {
    academics: 5,
    dining: 2,
    housing: 3,
  });
  await addRatedVisit(student, ALDERBROOK, {
    academics: 3,
    dining: 5,
    housing: 3,
  });
  await addRatedVisit(student, SCIOTO_BEND, { academics: 2 });
  await addRatedVisit(student, 'sample-04', { dining: 5 });
  await student.put('/list/sample-04', { status: 'not_interested' });
  await student.put('/list/sample-06', { status: 'love' });

  const page = await openDevice(student);
  await tab(page, 'Rank').click();
  await expect(
    page.getByRole('button', { name: 'First place is close' })
  ).toContainText(
    'Raise Dining from 5 to 7 and Alderbrook State University moves ahead.'
  );
  await expect(rowOf(page, 'St. Brendan')).toContainText('—');
  await expectAccessible(page);
  await page.context().setOffline(true);

  await test.step('one drag re-sorts as it goes, and makes one sync item', async () => {
    await button(page, 'Weights').click();
    await slider(page, 'Academics').hover();
    const { x, y, width, height } = await slider(
      page,
      'Academics'
    ).boundingBox();
    await page.mouse.move(x + width - 8, y + height / 2);
    await page.mouse.down();
    await page.mouse.move(x + width * 0.22, y + height / 2, { steps: 8 });
    await expect(liveRows(page).first()).toHaveAccessibleName(
      '1st, Alderbrook State University, Fit Score 77, up 1'
    );
    await page.mouse.up();
    await expect(syncBadge(page)).toHaveText(/^\D*1\D*$/);
    await expectAccessible(page);
    await button(page, 'Undo').click();
    await expect(slider(page, 'Academics')).toHaveValue('10');
  });

  await test.step('a scroll that starts on a slider leaves it alone', async () => {
    const { x, y } = await slider(page, 'Academics').boundingBox();
    const session = await page.context().newCDPSession(page);
    const touch = (type, touchPoints) =>
      session.send('Input.dispatchTouchEvent', { type, touchPoints });
    await touch('touchStart', [{ x: x + 30, y: y + 22 }]);
    for (const rise of [20, 40, 60]) {
      await touch('touchMove', [{ x: x + 30, y: y + 22 - rise }]);
    }
    await touch('touchEnd', []);
    await expect(slider(page, 'Academics')).toHaveValue('10');
  });

  await test.step('a category turned off keeps its ratings', async () => {
    await toggle(page, 'Dining').click();
    await expect(liveRows(page).first()).toHaveAccessibleName(
      /Wrenfield College, Fit Score 87/
    );
    await toggle(page, 'Dining').click();
    await expect(liveRows(page).first()).toHaveAccessibleName(
      /Wrenfield College, Fit Score 75/
    );
  });

  await test.step('Back and Done both fold the weights away', async () => {
    await page.goBack();
    await expect(button(page, 'Weights')).toBeFocused();
    await button(page, 'Weights').click();
    await button(page, 'Done').click();
    await expect(page).toHaveURL(/\/rank$/);
  });

  await test.step('the suggested swap can be tried and undone', async () => {
    await page.getByRole('button', { name: 'First place is close' }).click();
    await expect(
      shown(page, 'Wrenfield College: Ahead on Academics. Behind on Dining.')
    ).toBeVisible();
    await expect(
      shown(page, 'Raise Dining from 5 to 7 and these two swap')
    ).toBeVisible();
    await expectAccessible(page);
    await button(page, 'Try it').dblclick();
    await expect(
      button(page, 'Alderbrook State University, Fit Score 73, 1st. Change')
    ).toBeVisible();
    await button(page, 'Undo').click();
    await expect(button(page, 'Try it')).toBeVisible();
    await button(page, 'Close').click();
  });

  await test.step('a partly rated college gives its range, and can be finished', async () => {
    await expect(rowOf(page, 'Scioto Bend')).toContainText('1 of 3');
    await expect(shown(page, 'Could land 30–70')).toBeVisible();
    await page.getByRole('button', { name: 'Rate 2 more' }).click();
    const rating = sheet(page, 'Rate Scioto Bend');
    await choice(rating, 'Dining', '4 stars').click();
    await choice(rating, 'Housing', '4 stars').click();
    await button(rating, 'Done').click();
    await expect(rowOf(page, 'Scioto Bend')).toHaveAccessibleName(
      /Fit Score 60, (?!\d of)/
    );
  });

  await test.step('bringing a control into view never drags Compare in', async () => {
    const share = button(page, 'Share ranking');
    const { x } = await share.boundingBox();
    await share.evaluate((element) =>
      element.scrollIntoView({ inline: 'center' })
    );
    expect((await share.boundingBox()).x).toBe(x);
  });

  await test.step('sorting, Not Interested and sharing', async () => {
    await button(page, 'Sort: Best fit').click();
    await choice(page, 'Sort by', 'Dining').click();
    await expect(rowOf(page, 'Wrenfield')).toHaveAccessibleName(
      /^3rd, .*Dining 2 stars/
    );
    await expect(rowOf(page, 'Buckthorn')).toBeHidden();
    await button(page, 'Show 1 Not Interested').click();
    await expect(rowOf(page, 'Buckthorn')).toBeAttached();
    await rowOf(page, 'Wrenfield').click();
    await expect(shown(page, '1st of 3 · 3 of 3 rated')).toBeVisible();
    await button(page, 'Close').click();

    async function sharedRow({ withPrices } = {}) {
      await button(page, 'Share ranking').click();
      if (withPrices)
        await page.getByRole('switch', { name: /prices/ }).click();
      const download = page.waitForEvent('download');
      await page.getByRole('button', { name: 'As a spreadsheet' }).click();
      const csv = await readFile(await (await download).path(), 'utf8');
      await expect(page.getByRole('dialog')).toHaveCount(0);
      return csv.match(/^3,Wrenfield College,75,.*/m)[0].split(',');
    }
    const PRICE = 6;
    expect((await sharedRow({ withPrices: true }))[PRICE]).toMatch(/^\d+$/);
    expect((await sharedRow())[PRICE]).toBe('');
  });

  await test.step('the top colleges go to Compare', async () => {
    await button(page, 'Decide').click();
    await page.getByRole('button', { name: /^Compare my top three/ }).click();
    await expect(page.getByRole('table').first()).toContainText('Wrenfield');
  });
});

test('two devices change different weights offline, and both changes survive', async ({
  server,
  openDevice,
}) => {
  const student = await server.signUp();
  const devices = await Promise.all([openDevice(student), openDevice(student)]);
  const [phone, laptop] = devices;
  for (const device of devices) {
    await openWeights(device);
    await device.context().setOffline(true);
  }
  await button(phone, 'Raise Academics').click();
  await slider(laptop, 'Dining').press('Home');

  for (const device of devices) {
    await device.context().setOffline(false);
    await expectSynced(device);
  }
  await phone.reload();
  for (const device of devices) {
    await expect(slider(device, 'Academics')).toHaveValue('6');
    await expect(slider(device, 'Dining')).toHaveValue('0');
  }
});

test('with no weights the profile leads to them, and three picks set them', async ({
  server,
  openDevice,
}) => {
  const student = await studentWeighing(server, { academics: 0 });
  await addRatedVisit(student, WRENFIELD, { academics: 4, dining: 2 });

  const page = await openDevice(student);
  await page.goto(`${server.url}/app/college/${WRENFIELD}`);
  await shown(page, 'Set weights').click();
  await button(page, 'Choose what matters').click();
  await button(page, 'Pick top 3').click();
  for (const name of ['Dining', 'Academics', 'Value']) {
    await page.getByRole('checkbox', { name }).click();
  }
  await button(page, 'Set my weights').click();
  await expect(liveRows(page)).toHaveAccessibleName(/Fit Score 59/);
  await expect(button(page, 'Rate Value at 1 college')).toBeVisible();

  await expect(page).toHaveURL(/\/rank\/weights$/);

  await button(page, 'Reset to defaults').click();
  await expect(liveRows(page)).toHaveAccessibleName(/Fit Score 60/);
  await expect(toggle(page, 'Value')).not.toBeChecked();
});
