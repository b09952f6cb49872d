import { PassThrough } from 'node:stream';
import { finished } from 'node:stream/promises';
import yazl from 'yazl';
import { categoriesWith } from '../../core/categories.js';
import { describePrice } from '../../core/prices/typedPrice.js';
import { describeAboutMe } from '../../core/profile/aboutMe.js';
import { indexRecords, photoKeyOf, RECORD_TYPES } from '../../core/records.js';
import { clockText } from '../../core/timeZones.js';
import { questionOf } from '../../core/visits/asking.js';
import { questionText } from '../../core/visits/questions.js';
import { mayFollow, rowsSeenBy } from '../access.js';
import { listEveryLink } from '../family/links.js';
import { fileName } from '../media/images.js';
import { findRows } from '../records/read.js';

const photoPath = (key) => `photos/${key}.jpg`;
const asJson = (value) => Buffer.from(JSON.stringify(value, null, 2));

/** The user's own records, and what a parent wrote for those they still follow. */
async function findExportable(db, user, links) {
  const rows = await findRows(db, { ownerId: user.id });
  if (user.role === 'student') return rows;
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

/** The times of a visit or an entry as the campus's clock showed them. */
function onCampusClock({ visitId, createdAt, startedAt, endedAt }, college) {
  const times = Object.entries(
    visitId ? { createdAt } : { startedAt, endedAt }
  ).filter(([, instant]) => instant);
  const timeZone = college?.timeZone;
  if (!timeZone || times.length === 0) return undefined;
  const shown = times.map(([field, instant]) => [
    field,
    clockText(instant, 'EEE, MMM d, yyyy, p', timeZone),
  ]);
  return { ...Object.fromEntries(shown), timeZone };
}

const SUMMARIES = { aboutMe: describeAboutMe, price: describePrice };

/** In words, what a record names by id. A field that does not apply is undefined. */
function inWords({ type, record }, records, colleges) {
  const { collegeId } = records.visit[record.visitId] ?? record;
  const college = colleges.get(collegeId);
  const key = photoKeyOf({ type, record });
  return {
    collegeName: college?.name,
    campusTime: onCampusClock(record, college),
    categoryName: categoriesWith(records.category).byId[record.category]?.label,
    question: record.questionId
      ? questionText(record.questionId)
      : questionOf(records, record),
    summary: SUMMARIES[type]?.(record),
    photo: key ? photoPath(key) : undefined,
  };
}

/** Records by type, made readable without the app. */
function describeRecords(rows, colleges) {
  const byType = Object.fromEntries(RECORD_TYPES.map((type) => [type, []]));
  const records = indexRecords(rows);
  for (const row of rows) {
    byType[row.type].push({
      ...row.record,
      ...inWords(row, records, colleges),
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
  const links = await listEveryLink(db, user);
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
