import { button, expectAccessible, shown, signIn } from './support/app.js';
import { expect, test } from './support/fixtures.js';

test('someone on the sample is told how to get the real colleges', async ({
  server,
  openDevice,
}) => {
  const page = await openDevice();
  await signIn(page, server, await server.signUp());
  await button(page, 'How to get the real colleges').click();
  await expect(shown(page, /connect it to the internet/)).toBeVisible();
  await expectAccessible(page);
});
