import { readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { openDatabase } from '@/lib/device/storage/database';
import { openPhotoFiles } from '@/lib/device/storage/photoFiles';
import { disk } from '../support/native/disk';

const note = (key, value) => ({ collection: 'notes', key, value });

test('what was committed is there after a restart, in the order written', async () => {
  const database = await openDatabase('restart');
  database.commit([note('a', 'half-typed'), note('b', 'gone soon')]);
  database.commit([
    note('a', { text: 'it’s "done" 🎓' }),
    note('b', undefined),
  ]);
  await database.close();

  const reopened = await openDatabase('restart');
  expect(await reopened.readAll('notes')).toEqual({
    a: { text: 'it’s "done" 🎓' },
  });
});

test('a commit that fails leaves nothing, and the next one works', async () => {
  const database = await openDatabase('atomic');
  const failing = database.commit([note('a', 1), note(null, 2)]);
  await expect(failing).rejects.toMatchObject({
    code: 'SQLITE_CONSTRAINT_NOTNULL',
  });
  await database.commit([note('c', 3)]);
  expect(await database.readAll('notes')).toEqual({ c: 3 });
});

test('a queued photo shows and uploads after the documents folder moves', async () => {
  const source = join(disk.root, 'camera.jpg');
  writeFileSync(source, 'pixels');
  await openPhotoFiles('student').moveIn('entry.full.jpg', `file://${source}`);

  renameSync(disk.root, `${disk.root}-moved`);
  disk.root += '-moved';

  const files = openPhotoFiles('student');
  const uri = await files.uri('entry.full.jpg');
  expect(readFileSync(uri.replace('file://', ''), 'utf8')).toBe('pixels');
  expect(await files.asUpload('entry.full.jpg')).not.toBeNull();
  expect(await files.names()).toEqual(['entry.full.jpg']);
  expect(await openPhotoFiles('another').names()).toEqual([]);
  expect(await openPhotoFiles('another').uri('entry.full.jpg')).toBeNull();
});

test('in a large commit the last write to each key wins', async () => {
  const database = await openDatabase('large');
  const keys = Array.from({ length: 1200 }, (_, at) => `key-${at}`);
  await database.commit(keys.map((key) => note(key, 'first')));
  await database.commit([
    note('added', 1),
    ...keys.map((key) => note(key, undefined)),
    note('added', undefined),
    note('key-1100', 'last'),
  ]);
  expect(await database.readAll('notes')).toEqual({ 'key-1100': 'last' });
});
