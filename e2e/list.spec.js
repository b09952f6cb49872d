import { addRatedVisit } from '../__tests__/support/ratedVisits.js';
import {
  button,
  expectAccessible,
  expectSynced,
  keepToastsUp,
  shown,
  tab,
} from './support/app.js';
import { expect, test } from './support/fixtures.js';

const row = (page, name) =>
  page.getByRole('link', { name }).filter({ visible: true });

/** The group headings and the rows, top to bottom. */
const expectLines = (page, lines) =>
  expect(
    page.getByRole('main').locator('h2, [role=link]').filter({ visible: true })
  ).toHaveText(lines.map((start) => new RegExp(`^${start}`)));

async function swipeAndPress(page, name, action) {
  await row(page, name).hover();
  const { y } = await row(page, name).boundingBox();
  await page.mouse.move(320, y + 20);
  await page.mouse.down();
  await page.mouse.move(40, y + 20, { steps: 8 });
  await page.mouse.up();
  const swiped = page.getByTestId('saved-college').filter({ hasText: name });
  await swiped.getByText(action, { exact: true }).click();
}

test('a student sorts, swipes, undoes and starts a visit from List', async ({
  server,
  openDevice,
}) => {
  const student = await server.signUp();
  const page = await openDevice(student);
  await tab(page, 'List').click();
  await expect(shown(page, 'Save colleges from Explore')).toBeVisible();

  async function save(q, status) {
    const [{ id }] = (await student.get(`/colleges?q=${q}`)).body.items;
    await student.put(`/list/${id}`, { status });
    return id;
  }
  await save('ashgrove', 'love');
  await addRatedVisit(student, await save('quillon', 'love'), { dining: 3 });
  await addRatedVisit(student, await save('thornbury', 'love'), { dining: 5 });
  await save('fernhill', 'not_interested');
  await page.reload();
  await keepToastsUp(page);

  await expectLines(page, [
    'Love',
    'Thornbury.*100 ?1 of 7$',
    'Quillon.*60 ?1 of 7$',
    'Ashgrove.*—$',
    'Not Interested',
    'Fernhill',
  ]);
  await expectAccessible(page);
  await button(page, 'Sort by: Fit Score').click();
  await page.getByRole('radio', { name: 'Name' }).click();
  await expectLines(page, [
    'Love',
    'Ashgrove',
    'Quillon',
    'Thornbury',
    'Not Interested',
    'Fernhill',
  ]);

  await swipeAndPress(page, 'Quillon', 'Like');
  await swipeAndPress(page, 'Fernhill', 'Remove');
  await expectLines(page, ['Love', 'Ashgrove', 'Thornbury', 'Like', 'Quillon']);
  await button(page, 'Undo').click();
  await button(page, 'Actions for Ashgrove University').click();
  await button(page, 'Remove from list').click();

  await expectSynced(page);
  const otherDevice = await openDevice(student);
  await tab(otherDevice, 'List').click();
  await expectLines(otherDevice, [
    'Love',
    'Thornbury',
    'Like',
    'Quillon',
    'Not Interested',
    'Fernhill',
  ]);

  await button(page, 'Actions for Thornbury College').click();
  await button(page, 'Start Live Visit').click();
  await expect(page).toHaveURL(/\/visit\//);

  await test.step('a toast keeps clear of the controls at the foot', async () => {
    const toast = page.getByRole('alert').filter({ hasText: 'Moved to Like' });
    const expectAbove = (control) =>
      expect(async () => {
        const { y, height } = await toast.boundingBox();
        expect(y + height).toBeLessThan((await control.boundingBox()).y);
      }).toPass();
    const liveBar = button(page, 'Open the live visit at Thornbury College');

    await button(page, 'Back').click();
    await button(page, 'Actions for Thornbury College').click();
    await page.getByRole('radio', { name: 'Like' }).click();
    await expectAbove(liveBar);
    await liveBar.click();
    await expectAbove(page.getByRole('radio', { name: 'Dorm' }));
  });
});
