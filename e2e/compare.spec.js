import { startFamily } from '../__tests__/support/family.js';
import { addRatedVisit } from '../__tests__/support/ratedVisits.js';
import { addNote } from '../__tests__/support/visits.js';
import {
  button,
  expectAccessible,
  keepToastsUp,
  pickCollege,
  shown,
  tab,
} from './support/app.js';
import { expect, test } from './support/fixtures.js';
import { profileAction } from './support/profile.js';

const STATE = 'Alderbrook State University';
const VALE = 'Harriet Vale University';
const LARKSPUR = 'Larkspur College for Women';
const QUILLON = 'Quillon Institute of Technology';

const table = (page, name) => page.getByRole('table', { name, exact: true });
const cellsOf = (scope, label) =>
  scope.getByRole('row').filter({ hasText: label }).getByRole('cell');
const radar = (page) => page.getByRole('img', { name: /^Radar chart/ });

async function add(page, ...names) {
  for (const name of names) {
    await button(page, 'Add a college').click();
    await pickCollege(page, name);
  }
}

test('Acceptance 4: Compare limit', async ({ server, openDevice }) => {
  const page = await openDevice(await server.signUp(), {
    viewport: { width: 320, height: 640 },
  });
  await tab(page, 'Rank').click();
  await tab(page, 'Compare').click();
  await add(page, STATE, VALE, LARKSPUR, QUILLON);
  await button(page, 'Add a college').click();
  await expect(shown(page, 'Remove one first')).toBeVisible();

  await page.goto(`${server.url}/app/college/sample-02`);
  await keepToastsUp(page);
  await profileAction(page, 'Add to Compare');
  await expect(shown(page, 'Remove one first')).toBeVisible();
  await button(page, 'Open').click();
  await button(page, `Remove ${QUILLON}`).click();

  await page.goto(`${server.url}/app/college/sample-02`);
  await profileAction(page, 'Add to Compare');
  await profileAction(page, 'Open Compare');
  await button(page, 'Compare').click();
  const prices = cellsOf(table(page, 'Costs'), 'Out-of-state tuition');
  await expect(prices).toHaveText(
    Array(4).fill(/^\$[\d,]+(\D?(High|Low)est)?$/u)
  );
  await prices.last().scrollIntoViewIfNeeded();
  await expect(prices.last()).toBeInViewport({ ratio: 0.99 });
});

test('each press of Compare is one free run, and reopening a result is none', async ({
  server,
  openDevice,
}) => {
  const student = await server.signUp({ premium: false });
  for (let run = 0; run < 4; run += 1) {
    await student.post('/usage', { kind: 'comparison' });
  }
  const page = await openDevice(student);
  await tab(page, 'Rank').click();
  await tab(page, 'Compare').click();
  await add(page, STATE, VALE);
  await button(page, 'Add a college').click();
  await expect(page.getByRole('dialog')).toContainText(LARKSPUR);
  await expect(page.getByRole('dialog')).not.toContainText(STATE);
  await button(page.getByRole('dialog'), 'Close').click();
  await expect(shown(page, '1 free comparison left today')).toBeVisible();
  await button(page, 'Compare').click();
  await expect(table(page, 'Admissions')).toBeVisible();

  await add(page, LARKSPUR);
  await button(page, 'Compare').click();
  await expect(page.getByRole('dialog')).toContainText('5 comparisons a day');
  await expect(table(page, 'Admissions')).toHaveCount(0);

  await page.reload();
  await button(page, `Remove ${LARKSPUR}`).click();
  await expect(table(page, 'Admissions')).toBeVisible();
});

test('a parent sees the student’s ratings, chart, pros and cons', async ({
  server,
  openDevice,
}) => {
  const { student, parent } = await startFamily(server, { student: 'Maya' });
  const visit = await addRatedVisit(student, 'sample-01', {
    academics: 4,
    dining: 2,
  });
  await addNote(student, visit, { tag: 'pro', text: 'Bright library' });
  await addNote(student, visit, { tag: 'con', text: 'Long lunch lines' });
  await addNote(student, visit, { tag: 'neutral', text: 'Parked on Elm' });
  const page = await openDevice(parent);
  await tab(page, 'Compare').click();
  await add(page, STATE, VALE);
  await button(page, 'Compare').click();

  await expect(cellsOf(table(page, 'Maya’s fit'), 'Fit Score')).toHaveText([
    /^60/,
    '—',
  ]);
  await expect(
    shown(page, 'A chart appears once 3 categories are rated.')
  ).toBeVisible();
  const notes = page.getByRole('group', { name: `Pros and cons of ${STATE}` });
  await expect(notes).toContainText(/Pro · Bright library.*Con · Long lunch/);
  await expect(notes).not.toContainText('Parked on Elm');

  await addRatedVisit(student, 'sample-08', {
    academics: 5,
    housing: 3,
    dining: 4,
  });
  await expect(radar(page).getByTestId('radar-point-sample-08')).toHaveCount(3);
  await expect(radar(page).getByTestId('radar-point-sample-01')).toHaveCount(2);
  await expect(cellsOf(table(page, 'Maya’s ratings'), 'Housing')).toHaveText([
    '—',
    /^3/,
  ]);
  await expectAccessible(page);

  await button(page, 'Graduation rate').click();
  await expect(page.getByRole('dialog')).toContainText('Whom it covers');
});
