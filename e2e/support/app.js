import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { PASSWORD } from '../../__tests__/support/server.js';

/** Signs in through the form, as an account from `server.signUp()`. */
export async function signIn(page, server, { email }) {
  await page.goto(`${server.url}/app/sign-in`);
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await button(page, 'Sign in').click();
  await expect(tab(page, 'Explore')).toBeVisible();
}

const byRole = (role) => (scope, name) =>
  scope.getByRole(role, { name, exact: true });

export const button = byRole('button');
export const tab = byRole('tab');
export const checkbox = byRole('checkbox');
export const radio = byRole('radio');

/** Covered screens stay in the page, so text is looked for among the visible. */
export const shown = (scope, text, options) =>
  scope.getByText(text, options).filter({ visible: true });

export const syncBadge = (page) =>
  page.getByTestId('sync-badge').filter({ visible: true });

export const expectSynced = (page) =>
  expect(syncBadge(page)).toHaveAccessibleName('Everything is synced');

/** A brief drop in the signal, after which the app retries at once. */
export async function reconnect(page) {
  await page.context().setOffline(true);
  await page.context().setOffline(false);
}

/** Until the page is reloaded, a toast stays however slowly the test gets to it. */
export const keepToastsUp = (page) =>
  page.evaluate(() => {
    const TOAST_MS = [4000, 8000];
    const start = window.setTimeout;
    window.setTimeout = (action, ms, ...args) =>
      start(action, TOAST_MS.includes(ms) ? 600_000 : ms, ...args);
  });

/** Searches the open picker for a college, and chooses it. */
export async function pickCollege(page, name) {
  const picker = page
    .getByRole('dialog')
    .filter({ has: page.getByLabel('Search colleges') });
  await picker.getByLabel('Search colleges').fill(name);
  // The full list gives way a moment after typing, and would take a click with it.
  await expect(picker.getByRole('button').nth(9)).toBeHidden();
  await picker.getByText(name, { exact: true }).first().click();
  await expect(picker).toBeHidden();
}

/** Sets the browser's font size to 200%, for pages loaded from now on. */
export async function enlargeText(page) {
  const session = await page.context().newCDPSession(page);
  await session.send('Page.enable');
  await session.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
}

/** No WCAG A or AA violation on the screen as it stands, in light or dark. */
export async function expectAccessible(page) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await expect(page.locator('body')).toHaveCSS(
      'background-color',
      colorScheme === 'dark' ? 'rgb(20, 23, 25)' : 'rgb(255, 255, 255)'
    );
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .options({ resultTypes: ['violations'] })
      .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
      .analyze();
    const found = violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`)
    );
    expect(found, `axe, ${colorScheme}`).toEqual([]);
  }
}
