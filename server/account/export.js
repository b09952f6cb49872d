import { PassThrough } from 'node:stream';
import { finished } from 'node:stream/promises';
import yazl from 'yazl';
import { photoKeyOf, RECORD_TYPES } from '../../core/records.js';
import { mayFollow, rowsSeenBy } from '../access.js';
import { fileName } from '../media/images.js';
import { findRows } from '../records/read.js';
import { linksOf } from './links.js';

const photoPath = (key) => `photos/${key}.jpg`;
const asJson = (value) => Buffer.from(JSON.stringify(value, null, 2));

/** A student's records; or what a parent wrote for those they still follow. */
async function findExportable(db, user, links) {
  if (user.role === 'student') return findRows(db, { ownerId: user.id });
  const rows = [];
  for (const ownerId of new Set(links.map(({ studentId }) => studentId))) {
    if (!(await mayFollow(db, user, ownerId))) continue;
    const written = await findRows(db, { ownerId, authorId: user.id });
    // An accepted proposal is the student's visit, and holds the student's notes.
    const seen = await rowsSeenBy(db, user, written);
    rows.push(...seen.filter(({ record }) => record && !isAccepted(record)));
  }
  return rows;
}

const isAccepted = ({ proposalState }) => proposalState === 'accepted';

/** Records by type, made readable without the app: with college names and photo paths. */
function describeRecords(rows, colleges) {
  const byType = Object.fromEntries(RECORD_TYPES.map((type) => [type, []]));
  for (const { type, record } of rows) {
    const key = photoKeyOf({ type, record });
    byType[type].push({
      ...record,
      collegeName: colleges.get(record.collegeId)?.name,
      photo: key ? photoPath(key) : undefined,
    });
  }
  return byType;
}

/**
 * Zips `[path, bytes]` pairs as the reader takes them, one file in memory at a
 * time. Past 4 GB or 65,535 files it writes Zip64, so any account fits.
 */
function zipped(files) {
  const zip = new yazl.ZipFile();
  async function fill() {
    for await (const [path, bytes] of files) {
      // The zip keeps each stream to the end, so the stream must not keep its bytes.
      const file = new PassThrough().end(bytes);
      zip.addReadStream(file, path, { compress: false });
      await finished(file);
    }
    zip.end();
  }
  const fail = (error) => zip.outputStream.destroy(error);
  zip.on('error', fail);
  fill().catch(fail);
  return zip.outputStream;
}

export async function exportAccount({ db, media, catalogue }, user) {
  const links = await linksOf(db, user);
  const rows = await findExportable(db, user, links);
  const { byId: colleges } = await catalogue.current();

  async function* files() {
    yield ['account.json', asJson({ ...user, links })];
    yield ['records.json', asJson(describeRecords(rows, colleges))];
    for (const row of rows) {
      const key = photoKeyOf(row);
      const bytes = key && (await media.get(fileName(key, 'full')));
      if (bytes) yield [photoPath(key), bytes];
    }
  }
  return zipped(files());
}
