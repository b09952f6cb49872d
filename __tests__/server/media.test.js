import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { crc32 } from 'node:zlib';
import sharp from 'sharp';
import { fileName, renderSizes } from '../../server/media/images.js';
import { photoBytes, startServer } from '../support/server.js';
import { addPhoto, addVisit } from '../support/visits.js';

const server = await startServer();
after(server.stop);
const student = await server.signUp();

async function roundTrip(bytes, query = '') {
  const { mediaKey } = (await student.upload(bytes)).body;
  return sharp(
    (await student.get(`/media/${mediaKey}${query}`)).body
  ).metadata();
}

test('a sideways photo is stored upright at 2048 px, without its location', async () => {
  const bytes = await sharp(await photoBytes({ width: 4032, height: 3024 }))
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '42/1 21/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .toBuffer();
  const { width, height, exif } = await roundTrip(bytes);
  assert.deepEqual([width, height, exif], [1536, 2048, undefined]);
});

test('a small photo is not enlarged, and has a thumbnail', async () => {
  const bytes = await photoBytes({ width: 800, height: 600 });
  assert.equal((await roundTrip(bytes)).width, 800);
  assert.equal((await roundTrip(bytes, '?size=thumbnail')).width, 640);
});

test('what is not a whole photo is refused', async () => {
  const whole = await photoBytes({ width: 800, height: 600 });
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  const large = await photoBytes({ width: 3000, height: 600 });
  const cutShort = [whole, large].map((bytes) => bytes.subarray(0, 900));
  for (const bytes of ['', 'plain text', svg, ...cutShort]) {
    assert.equal((await student.upload(Buffer.from(bytes))).status, 400);
  }
});

const interlacedPng = (width, height) =>
  sharp({ create: { width, height, channels: 4, background: '#1456b8' } })
    .toColorspace('rgb16')
    .png({ progressive: true, compressionLevel: 1 })
    .toBuffer();

test('large photos are decoded elsewhere, one at a time, and hold up no small one', async () => {
  const [large, small] = [await interlacedPng(2400, 1600), await photoBytes()];
  let mostAtOnce = 0;
  function count() {
    const resources = process.getActiveResourcesInfo();
    const decoders = resources.filter((kind) => kind === 'ProcessWrap');
    mostAtOnce = Math.max(mostAtOnce, decoders.length);
  }
  const counting = setInterval(count, 1);
  const finished = [];
  await Promise.all(
    [large, large, large, small].map((bytes) =>
      renderSizes(bytes).then(() => finished.push(bytes))
    )
  ).finally(() => clearInterval(counting));

  assert.equal(mostAtOnce, 1);
  assert.notEqual(finished.at(-1), small);
});

test('an interlaced photo too large to hold in memory is refused unread', async () => {
  const bytes = await interlacedPng(8, 8);
  // The header's width, height and checksum.
  bytes.writeUInt32BE(7000, 16);
  bytes.writeUInt32BE(7000, 20);
  bytes.writeUInt32BE(crc32(bytes.subarray(12, 29)), 29);
  const { status, body } = await student.upload(bytes);
  assert.equal(status, 413);
  assert.match(body.message, /interlaced/);
});

test('only its uploader attaches a photo, and a lost key says so', async () => {
  const other = await server.signUp();
  const visit = await addVisit(other);
  const attach = (mediaKey) =>
    other.post(`/visits/${visit.id}/entries`, {
      id: randomUUID(),
      kind: 'photo',
      mediaKey,
    });
  const { mediaKey } = (await student.upload()).body;
  assert.equal((await attach(mediaKey)).status, 403);
  assert.equal((await attach(randomUUID())).body.error, 'media_missing');
});

test('deleting a visit removes its files', async () => {
  const visit = await addVisit(student);
  const { mediaKey } = await addPhoto(student, visit);
  const stored = () => server.app.media.get(fileName(mediaKey, 'full'));
  assert.ok(await stored());
  await student.delete(`/visits/${visit.id}`);
  assert.equal(await stored(), null);
  assert.equal((await student.get(`/media/${mediaKey}`)).status, 404);
});
