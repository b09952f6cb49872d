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

/** Covered screens stay in the page, so text is looked for among the visible. */
export const shown = (scope, text, options) =>
  scope.getByText(text, options).filter({ visible: true });

export const syncBadge = (page) =>
  page.getByTestId('sync-badge').filter({ visible: true });

export const expectSynced = (page) =>
  expect(syncBadge(page)).toHaveAccessibleName('Everything is synced');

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
