import { test as base, expect } from '@playwright/test';
import { startServer } from '../../__tests__/support/server.js';
import { signIn } from './app.js';
import { PHONE } from './browser.js';
import { addJitter } from './jitter.js';
import { storeBeforeLeaving } from './storage.js';

export { expect };

export const test = base.extend({
  /** The real server, one for each worker. Tests keep apart by using new accounts. */
  server: [
    // eslint-disable-next-line no-empty-pattern
    async ({}, use) => {
      const server = await startServer();
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  /** `openDevice(account)` signs in on a device of its own; with none, it stays signed out. */
  async openDevice({ browser, server }, use) {
    const contexts = [];
    const crashes = [];
    await use(async (account, options) => {
      const context = await browser.newContext({ ...PHONE, ...options });
      contexts.push(context);
      context.on('page', storeBeforeLeaving);
      if (process.env.JITTER) await context.addInitScript(addJitter);
      const page = await context.newPage();
      page.on('pageerror', (error) => crashes.push(error.stack));
      if (account) await signIn(page, server, account);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(crashes).toEqual([]);
  },
});
