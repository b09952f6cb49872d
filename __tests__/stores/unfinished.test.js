import fs from 'node:fs';
import { join } from 'node:path';
import { DRAFTS } from '@/constants/StoredKeys';
import { compressPhoto } from '@/lib/device/photos/compressPhoto';
import { changeDraft } from '@/stores/actions/composer';
import { strandedDrafts } from '@/stores/actions/drafts';
import { addEntry } from '@/stores/actions/entries';
import {
  addPhotos,
  resumePhotos,
  retryPhotos,
  selectPhotoBatches,
} from '@/stores/actions/photos';
import { deleteVisit, planVisit, startVisit } from '@/stores/actions/visits';
import { useConnection } from '@/stores/connection';
import {
  closeRecords,
  keep,
  openRecords,
  useRecords,
  workspace,
} from '@/stores/records';
import { useMessages } from '@/stores/ui/messages';
import { cachePicture, disk } from '../support/native/disk';

jest.mock('@/lib/device/photos/compressPhoto', () => ({
  compressPhoto: jest.fn(),
}));

const user = { id: 's', displayName: 'A B', role: 'student', premium: true };
const open = () => openRecords({ user, token: 'unused' }, {});
const batches = () => selectPhotoBatches(useRecords.getState());
const stranded = () =>
  strandedDrafts(useRecords.getState()).map(({ text, reason }) => [
    text,
    reason,
  ]);
const copyOf = (uri) =>
  cachePicture('ImageManipulator', fs.readFileSync(uri.replace('file://', '')));
const shrink = async (uri) => ({ full: copyOf(uri), thumbnail: copyOf(uri) });
const copies = async () =>
  (await workspace().files.names()).filter((name) => name.includes('chosen'));

let visitId;

const pictures = (...contents) =>
  contents.map((content) => {
    const path = join(disk.root, `picked-${content}`);
    fs.writeFileSync(path, content);
    return path;
  });

async function savedPictures() {
  const entries = Object.values(useRecords.getState().records.entry);
  entries.sort((a, b) => a.createdAt.localeCompare(b.createdAt));
  const uris = await Promise.all(
    entries.map((entry) => workspace().photos.uri(entry, 'full'))
  );
  return uris.map((uri) => fs.readFileSync(uri.replace('file://', ''), 'utf8'));
}

/** Adds the pictures, and resolves once the second is being shrunk, which never ends. */
const addUntilSecond = (uris) =>
  new Promise((resolve) => {
    compressPhoto
      .mockImplementationOnce(shrink)
      .mockImplementationOnce(() => new Promise(() => resolve()));
    addPhotos(visitId, uris);
  });

async function restart() {
  await closeRecords();
  await open();
  await resumePhotos();
}

async function deleteHere() {
  const deleting = deleteVisit({ id: visitId });
  useMessages.getState().question.answer(true);
  await deleting;
}

const deleteElsewhere = (type, id) =>
  workspace().replica.receive([{ type, id, seq: 9, record: null }]);

beforeEach(async () => {
  useConnection.setState({ isOnline: false });
  compressPhoto.mockReset().mockImplementation(shrink);
  await open();
  visitId = await startVisit('sample-01');
});

afterEach(() => closeRecords({ erase: true }));

test('photos that a closed app had not reached are added when it opens, in order', async () => {
  const uris = pictures('a', 'b', 'c');
  await addUntilSecond(uris);
  expect(batches()[0].waiting).toHaveLength(2);
  uris.forEach((uri) => fs.rmSync(uri));

  await restart();
  expect(await savedPictures()).toEqual(['a', 'b', 'c']);
  expect([batches(), await copies()]).toEqual([[], []]);
});

test('photos that it had not even copied are counted as lost', async () => {
  await addUntilSecond(pictures('a', 'b', 'c'));
  await workspace().files.remove(`${batches()[0].waiting[0]}.chosen.jpg`);

  await restart();
  expect(await savedPictures()).toEqual(['a', 'c']);
  expect(batches()).toMatchObject([{ total: 3, lost: 1, waiting: [] }]);
});

test('photos that a full disk refuses wait for another try', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  jest
    .spyOn(workspace().photos, 'keep')
    .mockRejectedValueOnce(new Error('Disk full'));
  expect(await addPhotos(visitId, pictures('a', 'b'))).toEqual([]);
  expect(batches()).toMatchObject([{ isStalled: true }]);

  await retryPhotos(batches()[0]);
  expect(await savedPictures()).toEqual(['a', 'b']);
});

test('words typed into something that another device deletes are handed back', async () => {
  keep(DRAFTS.entry('e'), { text: 'Longer note' });
  keep(DRAFTS.contact('c'), { name: 'Nora', title: 'Dean' });
  keep(DRAFTS.composer('v'), { note: 'Half a' });
  keep(DRAFTS.reflection('v'), { answers: { worry: 'Snow' } });
  keep(DRAFTS.plan('sample-02'), { notes: 'A plan that is still new' });
  expect(stranded()).toEqual([]);

  await deleteElsewhere('entry', 'e');
  await deleteElsewhere('contact', 'c');
  await deleteElsewhere('visit', 'v');
  await restart();
  expect(stranded().sort()).toEqual([
    ['Half a', 'Its visit was deleted.'],
    ['Longer note', 'Its entry was deleted.'],
    ['Nora\n\nDean', 'Its contact was deleted.'],
    ['Snow', 'Its visit was deleted.'],
  ]);
});

test('so are the notes of a plan that starts while they are being edited', async () => {
  await deleteHere();
  const id = await planVisit('sample-02', { plannedDate: '2099-03-14' });
  keep(DRAFTS.plan(id), { notes: 'Lot B' });
  expect(stranded()).toEqual([]);
  await startVisit('sample-02', id);
  expect(stranded()).toEqual([['Lot B', 'Its plan was started.']]);
});

test('deleting a visit here takes its drafts and waiting photos with it', async () => {
  const entryId = await addEntry(visitId, { kind: 'note', text: 'Calm' });
  keep(DRAFTS.entry(entryId), { text: 'Calmer' });
  changeDraft(visitId, { note: 'Half a' });
  await addUntilSecond(pictures('a', 'b'));

  await deleteHere();
  const keys = Object.entries(useRecords.getState().kept).filter(
    ([key, value]) => value && key.includes(':')
  );
  expect([keys, await copies()]).toEqual([[], []]);
});
