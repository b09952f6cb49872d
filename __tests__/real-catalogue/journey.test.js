// Needs the web build, which `npm test` makes.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { chromium, expect as expectSoon } from '@playwright/test';
import { button, shown, syncBadge, tab } from '../../e2e/support/app.js';
import { BROWSER, PHONE } from '../../e2e/support/browser.js';
import {
  feedEntries,
  field,
  pickFromLibrary,
  writeNote,
} from '../../e2e/support/visits.js';
import {
  clientFor,
  PASSWORD,
  photoBytes,
  startServer,
} from '../support/server.js';

const EMAIL = 'student@example.com';
const COLLEGE = 'St Olaf College';

const PATIENCE_MS = 90_000;

const expect = expectSoon.configure({ timeout: PATIENCE_MS });

const choose = (scope, name) => scope.getByRole('radio', { name }).click();
const rate = (page, category, stars) =>
  choose(
    page.getByRole('radiogroup', { name: category }),
    new RegExp(`^${stars}`)
  );

test('a free student signs up, then logs and rates a real visit while the signal drops', async (t) => {
  const browser = await chromium.launch(BROWSER);
  t.after(() => browser.close());
  const server = await startServer({
    CATALOGUE_DIR: process.env.CATALOGUE_DIR ?? '../shared/catalogue',
  });
  t.after(server.stop);
  const context = await browser.newContext(PHONE);
  const page = await context.newPage();
  page.setDefaultTimeout(PATIENCE_MS);
  const crashes = [];
  page.on('pageerror', (error) => crashes.push(error.stack));

  await page.goto(server.url);
  await field(page, 'Your name').fill('Test Student');
  await field(page, 'Email').fill(EMAIL);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Create account').click();
  await button(page, 'I’ve saved it').click();

  await expect(shown(page, '6,181 colleges')).toBeVisible();
  await field(page, 'Search colleges').fill('saint olaf');
  await button(page, `Save ${COLLEGE}`).click();
  await choose(page, 'Love');
  await page.getByRole('link', { name: COLLEGE }).click();
  await button(page, 'Start Live Visit').click();
  await writeNote(page, 'A seminar of twelve', 'Pro');
  await expect(feedEntries(page)).toHaveCount(1);
  await expect(syncBadge(page)).toHaveAccessibleName('Everything is synced');

  await context.setOffline(true);
  await pickFromLibrary(page, 'Photos from library', [await photoBytes()]);
  await button(page, 'No caption').click();
  await choose(page, 'Dining hall');
  await button(page, 'Con').click();
  await expect(syncBadge(page)).toHaveAccessibleName('2 items waiting to sync');
  await button(page, 'End visit').click();
  await button(page, 'End and reflect').click();
  await rate(page, 'Academics', 5);
  await rate(page, 'Dining', 2);
  await button(page, 'Save').click();
  await expect(shown(page, /^Saved\. Fit Score 70/)).toBeVisible();

  await context.setOffline(false);
  await expect(syncBadge(page)).toHaveAccessibleName('Everything is synced');
  await button(page, 'Back').click();
  await tab(page, 'Rank').click();
  await expect(page.getByTestId('ranking-row')).toHaveAccessibleName(
    new RegExp(`^1st, ${COLLEGE}, Fit Score 70`)
  );

  const credentials = { email: EMAIL, password: PASSWORD };
  const session = (await server.anonymous.post('/auth/login', credentials))
    .body;
  const student = clientFor(server.url, session.token);
  const { changes } = (await student.get('/sync')).body;
  const recordOf = (wanted) =>
    changes.find(({ type }) => type === wanted).record;
  const visit = (await student.get(`/visits/${recordOf('visit').id}`)).body;
  assert.equal(session.user.premium, false);
  assert.equal(recordOf('listEntry').status, 'love');
  assert.equal(visit.state, 'completed');
  assert.deepEqual(visit.ratings, { academics: 5, dining: 2 });
  assert.deepEqual(
    visit.entries.map(({ kind, text }) => text ?? kind),
    ['A seminar of twelve', 'photo', 'Dining hall']
  );
  const photo = await student.get(`/media/${visit.entries[1].mediaKey}`);
  assert.equal(photo.headers.get('content-type'), 'image/jpeg');
  assert.deepEqual(crashes, []);
});
