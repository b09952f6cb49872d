import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readdir, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { test } from 'node:test';
import { downloadMissing } from '../../../server/catalogue/downloads.js';
import {
  importCatalogue,
  loadAtStart,
} from '../../../server/catalogue/load.js';
import { sampleFiles } from '../../../server/catalogue/sample/index.js';
import { createCatalogue } from '../../../server/catalogue/service.js';
import { connect } from '../../../server/db/connect.js';
import {
  federalFolder,
  rowsWith,
  scratchFolder,
  toCsv,
  toZip,
} from '../../support/federalFiles.js';

const zipOf = (name) => toZip({ [name]: toCsv(sampleFiles()[name]) });
const named = (INSTNM) => ({
  'scorecard.csv': rowsWith('scorecard.csv', { INSTNM }),
});

/** A loopback stand-in for the department's site. A reply may be a handler. */
async function startSite(t, replies) {
  const requests = [];
  const server = createServer((request, response) => {
    const name = request.url.slice(1);
    const reply = replies[name];
    requests.push(name);
    if (typeof reply === 'function') return reply(response);
    response.writeHead(reply ? 200 : 404).end(reply);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  t.after(() => server.close().closeAllConnections());
  const from = `http://127.0.0.1:${server.address().port}/`;
  const files = [
    { from, name: 'scorecard.zip', required: true },
    { from, name: 'ADM2023.zip' },
  ];
  return { files, requests };
}

async function installation(t, replies = {}) {
  const config = { DATA_DIR: await scratchFolder(t) };
  const db = await connect(config);
  t.after(() => db.destroy());
  const { files, requests } = await startSite(t, replies);
  const { current } = createCatalogue(db);

  async function run(action, settings, more) {
    const lines = [];
    await action(
      db,
      { ...config, ...settings },
      {
        files,
        sharedFolder: join(config.DATA_DIR, 'absent'),
        say: (line) => lines.push(line),
        onProgress() {},
        ...more,
      }
    );
    return lines.join('\n');
  }
  return {
    requests,
    current,
    firstCollege: async () => (await current()).college('900001'),
    start: (settings, more) => run(loadAtStart, settings, more),
    importFrom: (folder, settings) =>
      run(importCatalogue, settings, { folder }),
  };
}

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

test('with no files it serves the sample, and downloads what it can at each start', async (t) => {
  const replies = {};
  const { start, current, firstCollege, requests } = await installation(
    t,
    replies
  );
  assert.match(
    await start(),
    /scorecard.zip: the server answered 404.*yourself.*sample/s
  );
  assert.equal((await current()).meta.sample, true);

  replies['scorecard.zip'] = zipOf('scorecard.csv');
  assert.match(await start(), /Could not download .*ADM2023.zip.*Imported 39/s);
  assert.equal((await firstCollege()).applicants, null);

  replies['ADM2023.zip'] = zipOf('adm2023.csv');
  await start();
  assert.equal((await firstCollege()).applicants, 48000);

  assert.equal(await start(), '');
  assert.deepEqual(requests, [
    'scorecard.zip',
    'scorecard.zip',
    'ADM2023.zip',
    'ADM2023.zip',
  ]);
});

test('a download that goes wrong says why and leaves no file', async (t) => {
  const half = (response, then) =>
    response
      .writeHead(200, { 'content-length': 2000 })
      .write(Buffer.alloc(1000), then);
  const faults = [
    ['<html>Accept the terms of this Wi-Fi', /not a whole zip/],
    [(response) => half(response, () => response.destroy()), /closed/],
    [(response) => half(response), /stopped answering/, 100],
    [() => {}, /stopped answering/, 100],
  ];
  for (const [reply, cause, stallMs] of faults) {
    const folder = await scratchFolder(t);
    const { files } = await startSite(t, { 'scorecard.zip': reply });
    const failures = await downloadMissing(files, folder, {
      onProgress() {},
      stallMs,
    });
    assert.match(failures.join(), cause);
    assert.deepEqual(await readdir(folder), []);
  }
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
