import { addVisit, succeeded } from '../__tests__/support/visits.js';
import { button, expectAccessible, shown, tab } from './support/app.js';
import { expect, test } from './support/fixtures.js';

const pins = (page) => page.getByTestId('own-pin');
const chip = (page, name) => page.getByRole('checkbox', { name, exact: true });
const preview = (page) => page.getByRole('region', { name: 'Preview' });
const userDot = (page) => page.getByRole('img', { name: 'Your location' });

test('Acceptance 10: Map filter', async ({ server, openDevice }) => {
  const student = await server.signUp();
  const saved = {
    'sample-01': 'love',
    'sample-02': 'love',
    'sample-13': 'like',
  };
  for (const [id, status] of Object.entries(saved)) {
    await succeeded(student.put(`/list/${id}`, { status }));
  }
  await addVisit(student, { collegeId: 'sample-01', state: 'completed' });
  await addVisit(student, { collegeId: 'sample-13', state: 'planned' });
  const page = await openDevice(student);
  const hosts = new Set();
  page.on('request', (request) => hosts.add(new URL(request.url()).origin));

  await tab(page, 'Map').click();
  await expect(pins(page)).toHaveCount(3);
  await expect(page.getByTestId('map-mark').first()).toBeVisible();
  for (const pin of await pins(page).all()) {
    await expect(pin).toBeInViewport({ ratio: 1 });
  }
  const shapes = await pins(page)
    .locator('path')
    .evaluateAll((paths) => paths.map((path) => path.getAttribute('d')));
  expect(new Set(shapes).size).toBe(3);

  await chip(page, 'Love').click();
  await expect(pins(page)).toHaveCount(2);
  await expect(page.getByTestId('map-mark')).toHaveCount(0);
  await expect(shown(page, '2 pins highlighted')).toBeVisible();

  await chip(page, 'Planned').click();
  await expect(shown(page, 'No colleges match')).toBeVisible();
  await button(page, 'Clear filters').click();
  await expect(pins(page)).toHaveCount(3);

  await button(page, 'Wrenfield College, Tracked, Love').click();
  await expect(preview(page)).toContainText('Granville, OH');
  await expectAccessible(page);
  await button(page, 'View profile').click();
  await expect(page).toHaveURL(/college\/sample-02/);
  expect([...hosts]).toEqual([server.url]);
});

test('the map works by keyboard, and shows the user only with permission', async ({
  server,
  openDevice,
}) => {
  const page = await openDevice(await server.signUp(), {
    geolocation: { latitude: 40.07, longitude: -82.48 },
  });
  await expect(shown(page, /\d+ colleges/)).toBeVisible();
  // A map that could not download comes by itself with the signal.
  await page.context().setOffline(true);
  await tab(page, 'Map').click();
  await expect(shown(page, 'The map hasn’t downloaded yet')).toBeVisible();
  await page.context().setOffline(false);
  await page
    .getByRole('button', { name: /colleges around Columbus/ })
    .press('Enter');
  await expect(
    page.getByRole('group', { name: /Map of colleges/ })
  ).toBeFocused();
  await expect(userDot(page)).toHaveCount(0);

  await page.context().grantPermissions(['geolocation']);
  await button(page, 'Show my location').press('Enter');
  await expect(userDot(page)).toBeInViewport();

  const pin = button(page, 'Wrenfield College');
  await pin.press('Space');
  await expect(preview(page).getByRole('heading')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(preview(page)).toBeHidden();
  await expect(pin).toBeFocused();
});

test('a map that was dragged stays put when a college is saved', async ({
  server,
  openDevice,
}) => {
  const student = await server.signUp();
  await succeeded(student.put('/list/sample-01', { status: 'love' }));
  const page = await openDevice(student);
  await tab(page, 'Map').click();
  const pin = page.getByRole('button', { name: /Tracked, Love/ });
  const opened = await pin.boundingBox();
  await page.mouse.move(20, 300);
  await page.mouse.down();
  await page.mouse.move(80, 300, { steps: 3 });
  // Still held, so that it doesn't glide on.
  await expect.poll(() => pin.boundingBox()).not.toEqual(opened);
  const dragged = await pin.boundingBox();

  await succeeded(student.put('/list/sample-13', { status: 'like' }));
  await expect(pins(page)).toHaveCount(2);
  expect(await pin.boundingBox()).toEqual(dragged);
});
