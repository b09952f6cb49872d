import { addNote, addVisit } from '../__tests__/support/visits.js';
import { button, expectAccessible, expectSynced } from './support/app.js';
import { expect, test } from './support/fixtures.js';
import { feedEntries, openVisit } from './support/visits.js';

async function editNote(page, text) {
  await button(page, 'Edit note').click();
  const sheet = page.getByRole('dialog');
  await sheet.getByLabel('Note', { exact: true }).fill(text);
  await button(sheet, 'Save').click();
  await expect(sheet).toBeHidden();
}

test('a note edited on two devices shows both versions, until they are joined', async ({
  server,
  openDevice,
}) => {
  const student = await server.signUp();
  const visit = await addVisit(student);
  await addNote(student, visit, { text: 'Bright library' });
  const pages = [await openDevice(student), await openDevice(student)];
  const [a, b] = pages;
  for (const page of pages) await openVisit(page, server, visit);
  await expectSynced(a);

  const longer = 'Bright library. Open all night, with a café.';
  await a.context().setOffline(true);
  await editNote(a, longer);
  await editNote(b, 'Bright library!');
  await expectSynced(b);
  await a.context().setOffline(false);
  for (const page of pages) {
    await expect(page.getByTestId('other-version')).toContainText(longer);
    await expect(feedEntries(page)).toContainText('Bright library!');
  }
  await expectAccessible(a);

  await button(a, 'Keep both').click();
  for (const page of pages) {
    await expect(page.getByTestId('other-version')).toBeHidden();
    await expect(feedEntries(page)).toContainText(`Bright library! ${longer}`);
  }
  await expectSynced(a);
});
