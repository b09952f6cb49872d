import {
  followStudents,
  linkFamily,
  newCode,
} from '../__tests__/support/family.js';
import { photoBytes } from '../__tests__/support/server.js';
import {
  addNote,
  addPhoto,
  addVisit,
  succeeded,
} from '../__tests__/support/visits.js';
import {
  button,
  expectAccessible,
  pickCollege,
  reconnect,
  shown,
  syncBadge,
  tab,
} from './support/app.js';
import {
  addLibraryPhoto,
  addProNote,
  entries,
  NAMES,
  openSharedVisit,
  switcher,
} from './support/family.js';
import { expect, test } from './support/fixtures.js';

const PARENT_AMBER = 'rgb(138, 75, 0)';
const SECOND_PARENT_PURPLE = 'rgb(131, 48, 157)';

async function enterCode(page, code) {
  await page.getByLabel('Invite code').fill(code);
  await button(page, 'Ask to follow').click();
}

test('Acceptance 5: Invite code, then a proposal and a recommendation', async ({
  server,
  openDevice,
}) => {
  const [student, parent] = await Promise.all(
    Object.entries(NAMES).map(async ([role, displayName]) =>
      openDevice(await server.signUp({ role, displayName }))
    )
  );
  await tab(student, 'Family').click();
  await button(student, 'Create invite code').click();
  const code = await student.getByTestId('invite-code').innerText();

  await tab(parent, 'Dashboard').click();
  await enterCode(parent, '000000');
  await expect(shown(parent, /Check it and try again/)).toBeVisible();
  await enterCode(parent, `${code.slice(0, 3)} ${code.slice(3)}`.toLowerCase());
  await expect(shown(parent, /Waiting for your student/)).toBeVisible();

  await expect(
    shown(student, 'Pat Guardian wants to follow you')
  ).toBeVisible();
  await expect(
    shown(student, /reflection answers, your contacts/)
  ).toBeVisible();
  await expectAccessible(student);
  await button(student, 'Approve').click();
  await expect(switcher(parent)).toBeVisible();

  await button(parent, 'Propose visit').click();
  await pickCollege(parent, 'Wrenfield College');
  await parent.getByLabel('Date', { exact: true }).fill('2099-04-10');
  await button(parent, 'Send proposal').click();
  await button(parent, 'Recommend').click();
  await pickCollege(parent, 'Alderbrook State University');
  await parent
    .getByRole('textbox', { name: 'Note', exact: true })
    .fill('Close to home');
  await button(parent, 'Send recommendation').click();
  await expect(shown(parent, 'No answer yet')).toHaveCount(2);

  await expect(shown(parent, /Nothing is planned/)).toHaveCount(0);
  await button(parent, 'Recommend').click();
  await pickCollege(parent, 'Alderbrook State University');
  await expect(
    shown(parent, /yet to answer your recommendation/)
  ).toBeVisible();

  await expect(shown(student, 'Close to home')).toBeVisible();
  await button(student, 'Dismiss').click();
  await expect(shown(parent, 'Dismissed')).toBeVisible();
  await button(student, 'Undo').click();
  await button(student, 'Save to list').click();
  await tab(student, 'Visits').click();
  await button(student, 'Decline').click();
  await expect(shown(parent, 'Declined')).toBeVisible();
  await button(student, 'Undo').click();
  await button(student, 'Accept').click();
  await expect(shown(parent, 'Saved to list')).toBeVisible();
  await expect(shown(parent, 'Accepted')).toBeVisible();
  await expect(parent.getByTestId('ranking-row')).toContainText('Alderbrook');
  await expectAccessible(parent);

  await button(parent, 'Recommend').click();
  await pickCollege(parent, 'Wrenfield College');
  await button(parent, 'Send recommendation').click();
  await tab(student, 'Family').click();
  await expect(button(student, 'Dismiss')).toBeVisible();
  await button(parent, 'Withdraw').click();
  await button(parent, 'Withdraw recommendation').click();
  await expect(button(student, 'Dismiss')).toHaveCount(0);

  await expect(shown(parent, 'Sam Student’s list')).toBeVisible();
  await parent
    .getByRole('group', { name: 'Like' })
    .getByRole('link', { name: /Alderbrook/ })
    .click();
  await expect(parent).toHaveURL(/college/);
  await student.goto(parent.url());
  await expect(shown(student, 'Recommended by Pat Guardian')).toBeVisible();
  await expect(shown(student, 'Close to home')).toBeVisible();
});

test('Acceptance 6: Parent link limit, and the switcher', async ({
  server,
  openDevice,
}) => {
  const account = await server.signUp({ role: 'parent' });
  const students = await followStudents(server, account, 5);
  const visit = await addVisit(students[4], { state: 'completed' });
  await addNote(students[4], visit, { tag: 'pro', text: 'Fifth’s note' });
  const parent = await openDevice(account);
  await tab(parent, 'Dashboard').click();

  await expect(shown(parent, /once Student 1 has made one/)).toBeVisible();
  const note = parent.getByRole('textbox', { name: 'Note', exact: true });
  await button(parent, 'Recommend').click();
  await pickCollege(parent, 'Wrenfield College');
  await note.fill('Meant for the first');
  await parent.keyboard.press('Escape');
  await switcher(parent, 'Student 1').click();
  await parent.getByRole('radio', { name: 'Student 5' }).click();
  await expect(shown(parent, /Fifth’s note/)).toBeVisible();
  await button(parent, 'Recommend').click();
  await pickCollege(parent, 'Wrenfield College');
  await expect(note).toHaveValue('');
  await parent.keyboard.press('Escape');

  await addVisit(students[1]);
  await expect(shown(parent, /Student 2 is visiting/)).toBeVisible();
  await button(parent, 'Switch to Student 2').click();
  await expect(button(parent, 'Join live visit')).toBeVisible();

  await switcher(parent, 'Student 2').click();
  await parent.getByRole('button', { name: /^Link a student/ }).click();
  await enterCode(parent, await newCode(await server.signUp()));
  await expect(shown(parent, 'Limit of 5 students')).toBeVisible();
});

test('Acceptance 7: Shared live visit, through a restart with no signal', async ({
  server,
  openDevice,
}) => {
  const { student, visit, studentPage, parentPage } = await openSharedVisit(
    server,
    openDevice
  );
  await addLibraryPhoto(parentPage, await photoBytes());
  const photo = entries(studentPage).first();
  await expect(photo.locator('img')).toHaveJSProperty('naturalWidth', 64);
  const badge = photo.getByRole('img', { name: 'By Pat Guardian' });
  await expect(badge).toHaveText('PG');
  await expect(badge).toHaveCSS('background-color', PARENT_AMBER);

  await button(parentPage, 'No caption').click();
  await addProNote(studentPage, 'Sunny quad');
  await expect(
    entries(parentPage).filter({ hasText: 'Sunny quad' })
  ).toContainText('SS');
  await expect(button(parentPage, 'End visit')).toHaveCount(0);

  // The app itself still loads, as it does on a phone.
  const isApi = ({ pathname }) => !pathname.startsWith('/app');
  await parentPage.route(isApi, (route) => route.abort());
  await parentPage.reload();
  await addProNote(parentPage, 'Written with no signal');
  await expect(entries(parentPage)).toHaveText([/Written with no signal/]);

  await succeeded(student.patch(`/visits/${visit.id}`, { state: 'completed' }));
  await parentPage.unroute(isApi);
  await reconnect(parentPage);
  for (const page of [studentPage, parentPage]) {
    await expect(entries(page)).toHaveCount(3);
    await expect(page.getByRole('timer')).toHaveCount(0);
  }
  await expect(button(parentPage, 'Share recap')).toHaveCount(0);
});

test('A shared feed stays in order, holds still, and outlasts a dropped download', async ({
  server,
  openDevice,
}) => {
  const {
    student,
    parent,
    visit,
    studentPage: page,
  } = await openSharedVisit(server, openDevice);
  for (let stop = 1; stop <= 12; stop += 1) {
    await addNote(parent, visit, { text: `Stop ${stop}.` });
    await expect(entries(page).first()).toContainText(`Stop ${stop}.`);
  }
  const reading = entries(page).filter({ hasText: 'Stop 6.' });
  await page.getByTestId('feed').hover();
  await page.mouse.wheel(0, 400);
  await expect(shown(page, 'Stop 12.')).not.toBeInViewport();
  const tops = await entries(page).evaluateAll((rows) =>
    rows.map((row) => row.getBoundingClientRect().top)
  );
  expect(tops).toEqual(tops.toSorted((a, b) => a - b));

  const place = await reading.boundingBox();
  await page.route('**/media/*', (route) => route.abort());
  await addPhoto(parent, visit);
  await expect(button(page, '1 new entry')).toBeVisible();
  expect(await reading.boundingBox()).toEqual(place);

  await button(page, '1 new entry').click();
  const photo = entries(page).first();
  await expect(photo.getByLabel(/not downloaded yet/)).toBeInViewport();
  await page.unroute('**/media/*');
  await expect(photo.locator('img')).toHaveJSProperty('naturalWidth', 64);

  await page.mouse.wheel(0, 2000);
  await expect(shown(page, 'Stop 1.')).toBeInViewport();
  await addProNote(page, 'My own');
  await expect(shown(page.getByTestId('feed'), 'My own')).toBeInViewport();

  const other = await server.signUp({
    role: 'parent',
    displayName: 'Phil Guardian',
  });
  await linkFamily(other, student);
  await addNote(other, visit, { text: 'Same initials' });
  const latest = entries(page).filter({ hasText: 'Same initials' });
  await expect(latest).toContainText('Phil Guardian');
  await expect(latest.getByRole('img', { name: /^By/ })).toHaveCSS(
    'background-color',
    SECOND_PARENT_PURPLE
  );
});

test('Acceptance 11: Revoke link', async ({ server, openDevice }) => {
  const { studentPage, parentPage } = await openSharedVisit(server, openDevice);
  await addProNote(studentPage, 'For family only');
  await expect(entries(parentPage)).toHaveCount(1);
  await parentPage.route('**/entries', (route) => route.abort());
  await addProNote(parentPage, 'Still queued');

  await button(studentPage, 'Back').click();
  await tab(studentPage, 'Family').click();
  await button(studentPage, 'Revoke access for Pat Guardian').click();
  await button(studentPage, 'Revoke').click();

  await expect(shown(parentPage, 'This visit isn’t here')).toBeVisible();
  await parentPage.unroute('**/entries');
  await reconnect(parentPage);
  await button(parentPage, 'Back').click();
  await expect(parentPage.getByLabel('Invite code')).toBeVisible();
  await expect(parentPage.locator('body')).not.toContainText(
    /Sam Student|For family only/
  );

  await syncBadge(parentPage).click();
  await expect(shown(parentPage, 'Still queued')).toBeVisible();
  await expect(
    shown(parentPage, 'You don’t have access to this.')
  ).toBeVisible();
});
