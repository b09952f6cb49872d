import { expect } from '@playwright/test';
import { button } from './app.js';

export const field = (page, label) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });

export const feedEntries = (page) =>
  page.getByTestId('entry').filter({ visible: true });

export async function openVisit(page, server, visit, query = '') {
  await page.goto(`${server.url}/app/visit/${visit.id}${query}`);
  await expect(page.getByTestId('feed')).toBeVisible();
}

export async function writeNote(page, text, tag = 'Neutral') {
  await field(page, 'Note').fill(text);
  await button(page, tag).click();
}

/** Presses a button that opens the photo library, and picks these JPEGs there. */
export async function pickFromLibrary(page, buttonName, buffers) {
  const opening = page.waitForEvent('filechooser');
  await button(page, buttonName).click();
  const chooser = await opening;
  await chooser.setFiles(
    buffers.map((buffer, index) => ({
      name: `${index}.jpg`,
      mimeType: 'image/jpeg',
      buffer,
    }))
  );
}
