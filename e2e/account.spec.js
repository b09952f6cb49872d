import { button, expectAccessible, shown, signIn, tab } from './support/app.js';
import { expect, test } from './support/fixtures.js';

const field = (page, name) => page.getByRole('textbox', { name, exact: true });

test('a student signs up, signs out, and resets a forgotten password', async ({
  server,
  openDevice,
}) => {
  const page = await openDevice();
  await page.goto(server.url);
  const opening = page.context().waitForEvent('page');
  await page.getByRole('link', { name: 'Privacy policy' }).click();
  const policy = await opening;
  await expect(policy).toHaveTitle(/Privacy policy/);
  await policy.close();

  await field(page, 'Your name').fill('Test Student');
  await field(page, 'Email').fill('not an address');
  await button(page, 'Create account').click();
  await expect(shown(page, 'Enter an email address like')).toBeVisible();
  await expectAccessible(page);

  await field(page, 'Email').fill(' New.Student@Example.com ');
  await field(page, 'Password').fill('a long password');
  await button(page, 'Create account').click();
  const code = await page.getByTestId('recovery-code').textContent();
  await page.reload();
  await expect(shown(page, code)).toBeVisible();
  await button(page, 'I’ve saved it').click();
  await expect(tab(page, 'Rank')).toBeVisible();

  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await field(page, 'Email').fill('new.student@example.com');
  await field(page, 'Password').fill('the wrong password');
  await button(page, 'Sign in').click();
  await expect(
    shown(page, 'That email and password don’t match.')
  ).toBeVisible();

  await button(page, 'I forgot my password').click();
  await field(page, 'Recovery code').fill(code.toLowerCase());
  await expect(field(page, 'Email')).toHaveValue('new.student@example.com');
  await field(page, 'New password').fill('another long password');
  await button(page, 'Reset password').click();
  await expect(shown(page, 'Your old one no longer works')).toBeVisible();
  await button(page, 'I’ve saved it').click();
  await expect(tab(page, 'Explore')).toBeVisible();
});

test('a parent has only a parent’s tabs, even by link', async ({
  server,
  openDevice,
}) => {
  const page = await openDevice(await server.signUp({ role: 'parent' }));
  await page.goto(`${server.url}/app/rank`);
  await expect(tab(page, 'Dashboard')).toBeVisible();
  await expect(tab(page, 'Rank')).toBeHidden();
  await expect(tab(page, 'Ranking')).toBeHidden();
});

test('a revoked token leads back to sign-in, which says why until it is used', async ({
  server,
  openDevice,
}) => {
  const student = await server.signUp();
  const page = await openDevice(student);
  await server.app.db
    .deleteFrom('sessions')
    .where('userId', '=', student.id)
    .execute();
  await page.reload();
  await expect(button(page, 'Sign in')).toBeVisible();
  const reason = shown(page, /signed out.*Sign in again/);
  await expect(reason).toBeVisible();
  await page.reload();
  await expect(reason).toBeVisible();

  await signIn(page, server, student);
  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect(reason).toBeHidden();
});
