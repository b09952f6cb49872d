import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { sourceOf } from '../../../core/catalogue/college.js';
import { shardOf, withDetails } from '../../../core/catalogue/offlineCopy.js';
import { openColumns } from '../../../core/catalogue/summaries.js';
import { sampleFiles } from '../../../server/catalogue/sample/index.js';
import { federalFolder } from '../../support/federalFiles.js';
import { startServer } from '../../support/server.js';
import { succeeded } from '../../support/visits.js';

const ROWS = sampleFiles()['scorecard.csv'];

async function setUp(t, account) {
  const server = await startServer();
  t.after(server.stop);
  const { DATA_DIR, DATABASE_URL = '' } = server.app.config;
  const runImport = (location) =>
    promisify(execFile)(
      process.execPath,
      ['server/cli.js', 'catalogue', 'import', location],
      {
        env: { ...process.env, DATA_DIR, DATABASE_URL },
      }
    );
  const health = async () => (await server.anonymous.get('/health')).body;
  return { student: await server.signUp(account), runImport, health };
}

test('search finds open colleges, and a profile opens closed ones too', async (t) => {
  const { student, health } = await setUp(t);
  assert.deepEqual(await health(), { ok: true, colleges: 39, sample: true });

  const { body } = await student.get('/colleges?q=wrenfield&state=oh');
  assert.deepEqual([body.total, body.items[0].id], [1, 'sample-02']);
  assert.equal((await student.get('/colleges?q=millrace')).body.total, 0);
  assert.equal((await student.get('/colleges?pageSize=0')).status, 400);

  assert.equal((await student.get('/colleges/sample-12')).body.closed, true);
  assert.equal((await student.get('/colleges/999999')).status, 404);
  assert.equal(
    (await student.put('/list/999999', { status: 'love' })).status,
    404
  );
});

test('the offline copy is compressed, cached by ETag, and equals the profiles', async (t) => {
  const { student } = await setUp(t);
  const summaries = await student.get('/catalogue');
  const details = await student.get('/catalogue/details', {
    'accept-encoding': 'identity',
  });
  assert.equal(summaries.headers.get('content-encoding'), 'gzip');
  assert.equal(details.headers.get('content-encoding'), null);

  const again = await student.get('/catalogue', {
    'if-none-match': summaries.headers.get('etag'),
  });
  assert.equal(again.status, 304);

  const [summary] = openColumns(summaries.body.columns);
  const shard = JSON.parse(details.body.shards[shardOf(summary.id)]);
  assert.deepEqual(
    withDetails(summary, shard, summaries.body.meta),
    (await student.get(`/colleges/${summary.id}`)).body
  );
});

test('a running server notices an import, and a college that left still opens', async (t) => {
  const { student, runImport, health } = await setUp(t);
  const { stdout } = await runImport(await federalFolder(t));
  assert.match(stdout, /Imported 39 open colleges/);
  assert.deepEqual(await health(), { ok: true, colleges: 39, sample: false });
  assert.equal((await student.get('/colleges/sample-01')).body.closed, true);

  const visit = { id: randomUUID(), collegeId: '900001', state: 'live' };
  await student.post('/visits', visit);
  const etag = (await student.get('/catalogue')).headers.get('etag');
  await runImport(await federalFolder(t, { 'scorecard.csv': ROWS.slice(1) }));

  assert.equal((await health()).colleges, 38);
  assert.equal(
    (await student.get('/catalogue', { 'if-none-match': etag })).status,
    200
  );
  const found = (await student.get('/colleges?q=alderbrook')).body.items;
  assert.ok(!found.some(({ id }) => id === '900001'));
  const college = (await student.get('/colleges/900001')).body;
  assert.deepEqual([college.closed, college.admissions.applied], [true, 48000]);
  assert.equal((await student.get(`/visits/${visit.id}`)).status, 200);
});

test('a cut-short file fails the command and changes nothing', async (t) => {
  const { student, runImport } = await setUp(t);
  await runImport(await federalFolder(t));
  const before = (await student.get('/catalogue')).body;

  const folder = await federalFolder(t, { 'scorecard.csv': ROWS.slice(0, 20) });
  await assert.rejects(runImport(join(folder, 'scorecard.csv')), {
    code: 1,
    stderr: /^scorecard.csv: it has only 19 of the 39 .* cut short/,
  });
  assert.deepEqual((await student.get('/catalogue')).body, before);
});

test('after a real import, a sample college stays invented and its visit is given back', async (t) => {
  const { student, runImport } = await setUp(t, { premium: false });
  const visitTo = (collegeId) => ({
    id: randomUUID(),
    collegeId,
    state: 'live',
  });
  const first = visitTo('sample-01');
  await student.post('/visits', first);
  assert.equal(
    (await student.post('/visits', visitTo('sample-02'))).status,
    402
  );

  await runImport(await federalFolder(t));
  const { meta } = (await student.get('/catalogue')).body;
  const college = (await student.get('/colleges/sample-01')).body;
  assert.deepEqual(sourceOf(college, meta, 'netPrice'), {
    source: 'Invented sample data',
    year: null,
  });

  await succeeded(student.patch(`/visits/${first.id}`, { notes: 'Rain' }));
  await succeeded(student.post('/visits', visitTo('900001')));
  assert.equal((await student.post('/visits', visitTo('900002'))).status, 402);
});
