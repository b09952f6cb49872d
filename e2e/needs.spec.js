import { button, expectAccessible, shown, tab } from './support/app.js';
import { expect, test } from './support/fixtures.js';

test('with 15 saved colleges and no visits, Rank says whom to visit and why', async ({
  server,
  openDevice,
}) => {
  const student = await server.signUp();
  for (let number = 1; number <= 15; number += 1)
    await student.put(`/list/sample-${String(number).padStart(2, '0')}`, {
      status: 'like',
    });
  await student.patch('/about-me', { sat: 1300 });
  const page = await openDevice(student);
  await tab(page, 'Rank').click();
  await page.getByRole('button', { name: /^Which should you visit/ }).click();
  await page.context().setOffline(true);

  await page.getByLabel(/budget/i).fill('30k');
  await page.getByRole('checkbox', { name: /^Large/ }).click();
  await button(page, 'Save').click();
  const rows = page.getByTestId('ranking-row');
  await expect(rows.first()).toHaveAccessibleName(/Meets 2 of 2 needs/);
  await expect(rows.nth(3)).toBeInViewport({ ratio: 1 });
  await page.context().setOffline(false);

  const next = page.getByRole('button', { name: /^Visit .* next/ });
  await expect(next).toContainText('Meets 2 of 2 needs');
  await next.click();
  await expect(shown(page, 'Met: Up to $30,000 a year')).toBeVisible();
  await expect(shown(page, /[\d,]+ undergraduates/)).toBeVisible();
  await expect(shown(page, /^SAT 1300 is \w+ its middle range/)).toBeVisible();
  await expect(button(page, 'Plan a visit')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Close').click();

  await expect(
    page.getByRole('button', { name: /^Test scores/ })
  ).toContainText(/SAT 1300 is \w+ the middle range at \d+ college/);
  await button(page, 'SAT, ACT').click();
  await expect(page.getByRole('dialog')).toContainText(
    /SAT 1300 is \w+ the middle range/
  );
});
