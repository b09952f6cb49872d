import { succeeded } from '../__tests__/support/visits.js';
import { button, expectAccessible, shown } from './support/app.js';
import { expect, test } from './support/fixtures.js';
import { feedEntries, writeNote } from './support/visits.js';

const HOME = { latitude: 41.5, longitude: -81.7 };

const locationSwitch = (page) =>
  page.getByRole('switch', { name: /^Location/ });
const promptFor = (page, { name }) =>
  shown(page, `You’re near ${name}. Start a visit?`);

async function saveColleges(student, statusById) {
  const colleges = [];
  for (const [id, status] of Object.entries(statusById)) {
    await succeeded(student.put(`/list/${id}`, { status }));
    colleges.push(await succeeded(student.get(`/colleges/${id}`)));
  }
  return colleges;
}

test('reaching a saved college prompts once a day, and starts the visit', async ({
  server,
  openDevice,
}) => {
  const student = await server.signUp();
  const [loved, passed, liked] = await saveColleges(student, {
    'sample-01': 'love',
    'sample-02': 'like',
    'sample-03': 'like',
  });
  const page = await openDevice(student, {
    permissions: ['geolocation'],
    geolocation: HOME,
  });
  const walkTo = ({ lat, lon }) =>
    page.context().setGeolocation({ latitude: lat + 0.003, longitude: lon });

  await page.goto(`${server.url}/app/settings`);
  await locationSwitch(page).click();
  await expect(locationSwitch(page)).toBeChecked();

  await walkTo(loved);
  await expect(promptFor(page, loved)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Not now').click();
  await page.reload();
  await expect(locationSwitch(page)).toBeChecked();

  // The second prompt going away shows that the walk back has been noticed.
  await walkTo(passed);
  await expect(promptFor(page, passed)).toBeVisible();
  await walkTo(loved);
  await expect(shown(page, /You’re near/)).toBeHidden();

  await walkTo(liked);
  await expect(promptFor(page, liked)).toBeVisible();
  await button(page, 'Start visit').click();
  await expect(page).toHaveURL(/\/visit\//);
  await expect(promptFor(page, liked)).toBeHidden();
  await expect
    .poll(
      async () =>
        (await succeeded(student.get(`/students/${student.id}`))).visits
    )
    .toMatchObject([{ collegeId: liked.id, state: 'live' }]);
});

test('with location or notifications denied, the switch says why and a visit still works', async ({
  server,
  openDevice,
}) => {
  const page = await openDevice(await server.signUp(), { permissions: [] });
  await page.goto(`${server.url}/app/settings`);

  await locationSwitch(page).click();
  await expect(shown(page, /Location is blocked/)).toBeVisible();
  await expect(locationSwitch(page)).not.toBeChecked();

  const notifications = page.getByRole('switch', { name: /^Notifications/ });
  await notifications.click();
  await expect(shown(page, /Notifications are blocked/)).toBeVisible();
  await expect(notifications).not.toBeChecked();

  await page.goto(`${server.url}/app/start/sample-01`);
  await writeNote(page, 'Quiet quad');
  await expect(feedEntries(page)).toHaveCount(1);
});
