import { requestLink } from '../__tests__/support/family.js';
import { button, keepToastsUp, shown, syncBadge, tab } from './support/app.js';
import { expect, test } from './support/fixtures.js';

const middleOf = async (target) => {
  const { x, y, width, height } = await target.boundingBox();
  return [x + width / 2, y + height / 2];
};

/** Time stands still meanwhile, so that a second tap is in time on any machine. */
async function inAnInstant(page, taps) {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  await taps();
  await page.clock.resume();
}

test('a double tap presses nothing on the profile it opened, and a quick tap elsewhere does', async ({
  server,
  openDevice,
}) => {
  const page = await openDevice(await server.signUp());
  const interest = (name) => page.getByRole('checkbox', { name });
  const row = page.getByRole('main').getByRole('link').nth(2);
  await row.click();
  const figures = page
    .getByRole('tabpanel')
    .getByRole('button', { name: /\d/ });
  await expect(figures.nth(2)).toBeVisible();
  const places = await Promise.all((await figures.all()).map(middleOf));
  await button(page, 'Back').click();
  await row.click({ trial: true });
  // On Explore this is the college's row, and on its profile a figure.
  const { y, height } = await row.boundingBox();
  const spot = places.find(([, down]) => down > y && down < y + height);

  await page.clock.install();
  await inAnInstant(page, async () => {
    await page.mouse.click(...spot);
    await page.clock.runFor(150);
    await expect(interest('Love')).toBeVisible();
    await page.mouse.click(...spot);
    await page.mouse.click(...(await middleOf(interest('Like'))));
  });
  await expect(interest('Like')).toBeChecked();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  // A later tap shows that there was something to press.
  await interest('Like').click({ trial: true });
  await page.mouse.click(...spot);
  await expect(page.getByRole('dialog')).toBeVisible();
});

test('a double tap that closes a sheet does not reach the screen beneath', async ({
  server,
  openDevice,
}) => {
  const page = await openDevice(await server.signUp());
  await button(page, 'Filters').click();
  await page.getByRole('button', { name: /^Show \d+ colleges/ }).dblclick();
  await syncBadge(page).click({ trial: true });
  await expect(tab(page, 'Explore')).toHaveAttribute('aria-selected', 'true');
});

test('a double tap on Approve lets in one of two who ask', async ({
  server,
  openDevice,
}) => {
  const student = await server.signUp();
  for (const displayName of ['Pat One', 'Pat Two'])
    await requestLink(
      await server.signUp({ role: 'parent', displayName }),
      student
    );
  const page = await openDevice(student);
  await tab(page, 'Family').click();
  const approve = button(page, 'Approve');
  await approve.first().click({ trial: true });
  const spot = await middleOf(approve.first());

  await page.clock.install();
  await inAnInstant(page, async () => {
    const reply = page.waitForResponse(/\/links\/./);
    await page.mouse.click(...spot);
    await (await reply).finished();
    await expect(async () => {
      await page.clock.runFor(5);
      expect(await approve.count()).toBe(1);
    }).toPass({ intervals: [500] });
    expect(await middleOf(approve)).toEqual(spot);
    await page.mouse.click(...spot);
  });
  await approve.click({ trial: true });
  const { items } = (await student.get('/links')).body;
  expect(items.map(({ state }) => state).sort()).toEqual(['active', 'pending']);
});

test('a double tap on a switch throws it once', async ({
  server,
  openDevice,
}) => {
  const page = await openDevice(await server.signUp());
  await button(page, 'Filters').click();
  const toggle = page.getByRole('switch', { name: 'Hispanic-serving' });
  await toggle.click({ trial: true });
  const spot = await middleOf(toggle);

  await page.clock.install();
  await inAnInstant(page, async () => {
    await page.touchscreen.tap(...spot);
    await expect(toggle).toBeChecked();
    await page.touchscreen.tap(...spot);
  });
  await toggle.click({ trial: true });
  await expect(toggle).toBeChecked();
});

test('a form shows its first error, a list clears its toast, and toasts go with the sign-in', async ({
  server,
  openDevice,
}) => {
  const student = await server.signUp();
  for (const number of [1, 2, 3, 4, 5, 6, 7, 8])
    await student.put(`/list/sample-0${number}`, { status: 'like' });
  const page = await openDevice(student, {
    viewport: { width: 320, height: 640 },
  });

  await button(page, 'Settings').click();
  await page.getByRole('button', { name: /^About me/ }).click();
  await page.getByLabel('SAT total').fill('1700');
  await page.getByLabel('Home state').scrollIntoViewIfNeeded();
  await button(page, 'Save').click();
  await expect(shown(page, /SAT score is a whole/)).toBeInViewport({
    ratio: 1,
  });
  await page.goto(`${server.url}/app/list`);

  await keepToastsUp(page);
  const menus = page.getByRole('button', { name: /^Actions for/ });
  await expect(menus).toHaveCount(8);
  await menus.last().click();
  await page.getByRole('button', { name: /^Remove/ }).click();
  await expect(menus).toHaveCount(7);
  await page.mouse.move(160, 300);
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    const menu = await menus.last().boundingBox();
    const toast = await page.getByRole('alert').boundingBox();
    expect(menu.y + menu.height).toBeLessThan(toast.y);
  }).toPass();

  await button(page, 'Settings').click();
  await page.getByRole('button', { name: /^Sign out$/ }).press('Enter');
  // The score that was refused is still a draft.
  await button(page, 'Erase for good and sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect(button(page, 'Undo')).toBeHidden();
});
