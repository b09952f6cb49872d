import { expect } from '@playwright/test';
import { button } from './app.js';

/** Presses one of the actions that a profile keeps behind "More actions". */
export async function profileAction(page, name) {
  await button(page, 'More actions').click();
  const action = button(page.getByRole('dialog'), name);
  await action.click();
  await expect(action).toBeHidden();
}
