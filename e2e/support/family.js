import { expect } from '@playwright/test';
import { startFamily } from '../../__tests__/support/family.js';
import { addVisit } from '../../__tests__/support/visits.js';
import { button, tab } from './app.js';

export const NAMES = { student: 'Sam Student', parent: 'Pat Guardian' };

export const switcher = (page, name = NAMES.student) =>
  button(page, `${name}, switch student`);

export const entries = (page) =>
  page.getByTestId('entry').filter({ visible: true });

/** A linked student and parent, the parent in the student's live visit, each on a device. */
export async function openSharedVisit(server, openDevice) {
  const family = await startFamily(server, NAMES);
  const [studentPage, parentPage] = await Promise.all(
    [family.student, family.parent].map((account) => openDevice(account))
  );
  await tab(parentPage, 'Dashboard').click();
  await expect(switcher(parentPage)).toBeVisible();

  const visit = await addVisit(family.student);
  await studentPage
    .getByRole('button', { name: /^Open the live visit/ })
    .click();
  await button(parentPage, 'Join live visit').click();
  return { ...family, visit, studentPage, parentPage };
}

export async function addProNote(page, text) {
  await page.getByRole('textbox', { name: 'Note' }).fill(text);
  await button(page, 'Pro').click();
}

export async function addLibraryPhoto(page, buffer) {
  const opening = page.waitForEvent('filechooser');
  await button(page, 'Photos from library').click();
  const chooser = await opening;
  await chooser.setFiles({ name: 'quad.jpg', mimeType: 'image/jpeg', buffer });
}
