import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { sampleFiles } from '../../../server/catalogue/sample/index.js';
import { installation } from '../../support/catalogueSite.js';
import { federalFolder, rowsWith, toCsv } from '../../support/federalFiles.js';
import {
  copyOfFirstRelease,
  storeAsEdition,
} from '../../support/oldCatalogue.js';

const named = (INSTNM) => ({
  'scorecard.csv': rowsWith('scorecard.csv', { INSTNM }),
});

test('it imports CATALOGUE_DIR once, and again when the files change', async (t) => {
  const { start, firstCollege, requests } = await installation(t);
  const CATALOGUE_DIR = await federalFolder(t);
  const sharedFolder = await federalFolder(t, named('Shared College'));
  assert.match(
    await start({ CATALOGUE_DIR }, { sharedFolder }),
    /Imported 39 open/
  );
  assert.equal(await start({ CATALOGUE_DIR }), '');

  await writeFile(
    join(CATALOGUE_DIR, 'scorecard.csv'),
    toCsv(named('Renamed College')['scorecard.csv'])
  );
  await start({ CATALOGUE_DIR });
  assert.equal((await firstCollege()).name, 'Renamed College');
  assert.deepEqual(requests, []);
});

test('an import by hand stands until CATALOGUE_DIR changes', async (t) => {
  const { start, importFrom, firstCollege, requests } = await installation(t);
  await importFrom(await federalFolder(t, named('By Hand')));
  await start();
  await start({}, { sharedFolder: await federalFolder(t) });
  assert.equal((await firstCollege()).name, 'By Hand');
  assert.deepEqual(requests, []);

  await start({ CATALOGUE_DIR: await federalFolder(t, named('Configured')) });
  assert.equal((await firstCollege()).name, 'Configured');
});

test('a failed start keeps the real catalogue, not the sample', async (t) => {
  const { start, current } = await installation(t);
  await start({}, { sharedFolder: await federalFolder(t) });
  const said = await start({ CATALOGUE_DIR: 'no-such-folder' });
  assert.match(said, /no-such-folder: there is no such.*\n.*stays as it was/);
  assert.equal((await current()).meta.sample, false);
});

test('two imports at once both count', async (t) => {
  const { importFrom, current } = await installation(t);
  const withExtra = (UNITID) => {
    const rows = sampleFiles()['scorecard.csv'];
    return federalFolder(t, {
      'scorecard.csv': [...rows, { ...rows[0], UNITID }],
    });
  };
  const folders = [await withExtra(900098), await withExtra(900099)];
  await Promise.all(folders.map((folder) => importFrom(folder)));
  const { byId } = await current();
  assert.deepEqual(
    [byId.get('900098').closed, byId.get('900099').closed].sort(),
    [false, true]
  );
});

test('what 0.1.0 imported gains the new figures at the next start', async (t) => {
  const { db, start, firstCollege } = await installation(t);
  const folder = await federalFolder(t);
  await storeAsEdition(db, copyOfFirstRelease(), {
    configured: folder,
    folder,
    fingerprint: 'of 0.1.0',
  });
  await start();
  assert.equal((await firstCollege()).outcomes.gradRateSpan, 'six_years');
});

const ROWS = sampleFiles()['scorecard.csv'];

test('a Scorecard file alone drops nothing unasked, and reopens nothing', async (t) => {
  const { importFrom, current } = await installation(t);
  await importFrom(
    await federalFolder(t, {
      'hd2023.csv': rowsWith('hd2023.csv', { CYACTIVE: 3 }),
    })
  );
  const { version } = await current();

  const alone = join(await federalFolder(t), 'scorecard.csv');
  await assert.rejects(importFrom(alone), {
    message:
      /would lose applicants \(\d+ colleges to 0\).*missing: IPEDS Directory;.*--allow-loss/s,
  });
  assert.equal((await current()).version, version);

  assert.match(
    await importFrom(alone, { allowLoss: true }),
    /have lost: applicants.*Kept closed.*: Alderbrook State University\.\nImported 38 open/s
  );
  assert.equal((await current()).college('900001').closed, true);

  assert.match(
    await importFrom(await federalFolder(t)),
    /Open again: Alderbrook.*Imported 39 open/s
  );
});

test('a figure that a release stops giving is named, and reads as unreported', async (t) => {
  const { importFrom, firstCollege } = await installation(t);
  const withHsi = (HSI) =>
    federalFolder(t, { 'scorecard.csv': ROWS.map((row) => ({ ...row, HSI })) });
  await importFrom(await withHsi(1));
  assert.match(
    await importFrom(await withHsi('NA')),
    /has no value in .*HSI.*No four-year college reports HSI.*have lost: hsi \(39 colleges to 0\)/s
  );
  assert.equal((await firstCollege()).hsi, null);
});
