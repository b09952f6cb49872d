import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { sql } from 'kysely';
import { MAX_ENTRIES_IN_VISIT } from '../../server/capacity.js';
import { fileName } from '../../server/media/images.js';
import { sweepMedia } from '../../server/media/sweep.js';
import { createPhone } from '../support/device.js';
import { usesPostgres } from '../support/installation.js';
import { PASSWORD, photoBytes, startServer } from '../support/server.js';
import { addNote, addPhoto, addVisit, minutesAgo } from '../support/visits.js';
import { writeNote } from '../support/writes.js';

const server = await startServer({ LOG_LEVEL: 'silent' });
after(server.stop);
const { db } = server.app;

async function startStrictServer(context, settings) {
  const strict = await startServer({ RATE_LIMIT_FACTOR: '0.2', ...settings });
  context.after(strict.stop);
  const logIn = async (email, password, address) => {
    const headers = { 'x-forwarded-for': address };
    return (
      await strict.anonymous.post('/auth/login', { email, password }, headers)
    ).status;
  };
  return { strict, logIn };
}

const times = async (count, call) => {
  const results = [];
  for (let index = 0; index < count; index += 1)
    results.push(await call(index));
  return results;
};

test('wrong passwords are throttled for the account, from any address', async (t) => {
  const { strict, logIn } = await startStrictServer(t, {
    TRUST_PROXY: '127.0.0.1',
  });
  const { email } = await strict.signUp();
  assert.deepEqual(
    await times(3, () => logIn(email, PASSWORD, '192.0.2.1')),
    [200, 200, 200]
  );
  assert.deepEqual(
    await times(3, (i) => logIn(email, 'wrong', `192.0.2.${i}`)),
    [401, 401, 429]
  );
});

test('behind a proxy, each caller’s address is throttled apart', async (t) => {
  const { logIn } = await startStrictServer(t, { TRUST_PROXY: '127.0.0.1' });
  const guess = (i, address) => logIn(`${i}@example.com`, 'wrong', address);
  // The caller made up the first address. The proxy added the last.
  const statuses = await times(11, (i) =>
    guess(i, `198.51.100.${i}, 192.0.2.1`)
  );
  assert.deepEqual(statuses.slice(-2), [401, 429]);
  assert.equal(await guess(12, '192.0.2.2'), 401);
});

test('with no proxy named, a claimed address is ignored', async (t) => {
  const { logIn } = await startStrictServer(t);
  const statuses = await times(11, (i) =>
    logIn(`${i}@example.com`, 'wrong', `192.0.2.${i}`)
  );
  assert.equal(statuses.at(-1), 429);
});

test('one account’s flood of requests slows no other', async (t) => {
  const { strict } = await startStrictServer(t, { RATE_LIMIT_FACTOR: '0.02' });
  const [flooder, other] = [await strict.signUp(), await strict.signUp()];
  const last = (await times(121, () => flooder.get('/sync'))).at(-1);
  assert.deepEqual([last.status, last.body.error], [429, 'throttled']);
  assert.ok(last.headers.get('retry-after') > 0);
  assert.equal((await other.get('/sync')).status, 200);
});

test('a body or photo past its limit is refused by name', async () => {
  const student = await server.signUp();
  const body = await student.patch('/me', { displayName: 'x'.repeat(300_000) });
  assert.deepEqual([body.status, body.body.error], [413, 'too_large']);
  assert.match(
    (await student.upload(Buffer.alloc(16 * 2 ** 20))).body.message,
    /15 MB/
  );
  const vast = await photoBytes({ width: 7200, height: 7200 });
  assert.match((await student.upload(vast)).body.message, /50 megapixels/);
});

test('a full visit and a full account are refused by name', async () => {
  const student = await server.signUp();
  const visit = await addVisit(student);
  await addPhoto(student, visit);
  await sql`
    WITH RECURSIVE numbers (n) AS (
      SELECT 3 UNION ALL SELECT n + 1 FROM numbers WHERE n < ${sql.lit(MAX_ENTRIES_IN_VISIT)}
    )
    INSERT INTO records (type, id, owner_id, visit_id, seq, updated_at)
    SELECT 'entry', CAST(n AS text), ${student.id}, ${visit.id}, n, '' FROM numbers`.execute(
    db
  );
  await db
    .updateTable('users')
    .set({ seq: MAX_ENTRIES_IN_VISIT })
    .where('id', '=', student.id)
    .execute();
  await addNote(student, visit);
  await assert.rejects(addNote(student, visit), /413.*20,000 entries/);

  await times(2, () => student.upload());
  await db
    .updateTable('media')
    .set({ bytes: 2e9 })
    .where('uploaderId', '=', student.id)
    .execute();
  assert.match((await student.upload()).body.message, /5 GB of photos/);
});

test('markup, SQL and formulas come back as the text they were', async () => {
  const student = await server.signUp();
  const visit = await addVisit(student);
  const texts = [
    '<script>alert(1)</script>',
    "'); DROP TABLE records; --",
    '=1+1',
    '\\u0000 \\ %s $1',
  ];
  for (const text of texts) await addNote(student, visit, { text });
  const { entries } = (await student.get(`/visits/${visit.id}`)).body;
  assert.deepEqual(entries.map(({ text }) => text).sort(), texts.sort());
});

test('the sweep removes old uploads that were never attached, and no others', async () => {
  const student = await server.signUp();
  const upload = async () => (await student.upload()).body.mediaKey;
  const attached = (await addPhoto(student, await addVisit(student))).mediaKey;
  const abandoned = await upload();
  await db
    .updateTable('media')
    .set({ createdAt: minutesAgo(25 * 60) })
    .where('uploaderId', '=', student.id)
    .execute();
  const recent = await upload();

  await sweepMedia(server.app);
  const isKept = async (key) =>
    Boolean(await server.app.media.get(fileName(key, 'full')));
  assert.deepEqual(
    await Promise.all([attached, abandoned, recent].map(isKept)),
    [true, false, true]
  );
});

test(
  'a full disk is named, and the note goes up once there is room',
  { skip: usesPostgres },
  async (t) => {
    const student = await server.signUp();
    const visit = await addVisit(student);
    const phone = await createPhone(server.url, student);
    t.after(phone.kill);
    const text = '🎓'.repeat(2000);

    await sql`VACUUM`.execute(db);
    await sql`PRAGMA max_page_count = 1`.execute(db);
    const refused = await student.post(`/visits/${visit.id}/entries`, {
      id: randomUUID(),
      kind: 'note',
      text,
    });
    assert.equal(refused.status, 507);
    await writeNote(phone, visit.id, text);
    await phone.settle();
    assert.match(phone.outbox().pending[0].reason, /disk is full/);

    await sql`PRAGMA max_page_count = 1000000`.execute(db);
    await phone.settle();
    assert.equal(
      (await student.get(`/visits/${visit.id}`)).body.entries[0].text,
      text
    );
  }
);
