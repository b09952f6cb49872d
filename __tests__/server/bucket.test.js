import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { test } from 'node:test';
import { bucketStore } from '../../server/media/bucketStore.js';
import { checkMediaStore } from '../../server/media/checkStore.js';

const ok = (body) => (reply) => reply.end(body);
const refusal = (status, code) => (reply) =>
  reply.writeHead(status).end(`<Error><Code>${code}</Code></Error>`);
const dropped = (reply) => reply.destroy();
const cutShort = (reply) =>
  reply
    .writeHead(200, { 'content-length': 100 })
    .write('half', () => reply.destroy());

/** A store whose bucket gives these answers in turn, in the form of S3's. */
async function storeAnswering(t, ...answers) {
  const bucket = createServer((request, reply) =>
    request.resume().on('end', () => answers.shift()(reply))
  );
  await once(bucket.listen(0, '127.0.0.1'), 'listening');
  t.after(() => bucket.close().closeAllConnections());
  const config = {
    S3_BUCKET_URL: `http://127.0.0.1:${bucket.address().port}/photos`,
    S3_ACCESS_KEY_ID: 'key',
    S3_SECRET_ACCESS_KEY: 'secret',
    S3_REGION: 'us-east-1',
  };
  return { config, media: bucketStore(config), unused: answers };
}

test('only a missing key counts as absent', async (t) => {
  const { media, unused } = await storeAnswering(
    t,
    refusal(404, 'NoSuchKey'),
    refusal(404, 'NoSuchBucket'),
    refusal(404, 'NoSuchBucket'),
    (reply) => reply.writeHead(404).end('No route'),
    ok()
  );
  assert.equal(await media.get('a'), null);
  await assert.rejects(media.get('a'), /404 NoSuchBucket to a GET/);
  await assert.rejects(media.remove('a'), /404 NoSuchBucket to a DELETE/);
  await assert.rejects(media.get('a'), /404 to a GET/);
  assert.equal(unused.length, 1, 'none of them is tried again');
});

test('a passing failure is tried again, three times in all', async (t) => {
  const slowDown = refusal(503, 'SlowDown');
  const { media, unused } = await storeAnswering(
    t,
    ...[dropped, cutShort, ok('whole')],
    ...[refusal(400, 'RequestTimeout'), dropped, ok()],
    ...[slowDown, slowDown, slowDown]
  );
  assert.equal(String(await media.get('a')), 'whole');
  await media.put('a', Buffer.from('whole'));
  await assert.rejects(media.remove('a'), /503 SlowDown/);
  assert.equal(unused.length, 0);
});

test('a key without s3:ListBucket is caught at start', async (t) => {
  const denied = refusal(403, 'AccessDenied');
  const services = await storeAnswering(t, ok(), ok(), denied);
  await assert.rejects(checkMediaStore(services), /s3:ListBucket.*403/);
});
