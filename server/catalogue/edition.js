// An edition is a catalogue as it is stored and sent: a version and two gzipped bodies.
import { createHash } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';
import { createGzip, gunzip, gunzipSync } from 'node:zlib';
import {
  COPY_FORMAT,
  shardOf,
  withDetails,
} from '../../core/catalogue/offlineCopy.js';
import { packCopy, unpackCopy } from '../../core/catalogue/packing.js';
import { openColumns } from '../../core/catalogue/summaries.js';
import { createFinder } from '../../core/search/finder.js';
import { withTimeZones } from './timeZones.js';

export const decompress = promisify(gunzip);

const compress = (pieces) => pipeline(pieces, createGzip(), buffer);

export async function packEdition({ meta, colleges }) {
  const { shards, ...summarized } = packCopy(colleges);

  const hash = createHash('sha256');
  for (const part of [meta, ...Object.values(summarized)])
    hash.update(JSON.stringify(part));
  let version;

  // `{shards, version}` as JSON, a shard at a time to spare memory.
  function* detailPieces() {
    let before = '{"shards":[';
    for (const shard of shards) {
      hash.update(shard);
      yield before + JSON.stringify(shard);
      before = ',';
    }
    version = hash.digest('hex').slice(0, 20);
    yield `],"version":"${version}"}`;
  }

  const details = await compress(detailPieces());
  const summaries = await compress([
    JSON.stringify({ version, meta, ...summarized }),
  ]);
  return { version, summaries, details };
}

// A gzip file ends with its unpacked size. One buffer of it spares a second copy.
const inOnePiece = (gzip) => ({
  chunkSize: Buffer.from(gzip.subarray(-4)).readUInt32LE() + 64,
});

/** The edition, with what is needed to search it and to read its colleges. */
export async function openEdition({ version, summaries, details }) {
  const { format, meta, columns, wordIndex } = JSON.parse(
    await decompress(summaries)
  );
  const readShards = () =>
    JSON.parse(gunzipSync(details, inOnePiece(details))).shards;
  const eachCollege = () => unpackCopy({ columns, meta }, readShards());
  const allColleges = () => [...eachCollege()];
  if (format !== COPY_FORMAT) {
    const colleges = withTimeZones(allColleges());
    return openEdition(await packEdition({ meta, colleges }));
  }

  const colleges = openColumns(columns);
  const byId = new Map(colleges.map((summary) => [summary.id, summary]));

  let shards;
  function college(id) {
    if (!byId.has(id)) return null;
    shards ??= readShards();
    return withDetails(byId.get(id), JSON.parse(shards[shardOf(id)]), meta);
  }

  const finder = createFinder(colleges, wordIndex);
  return {
    version,
    summaries,
    details,
    meta,
    byId,
    finder,
    college,
    eachCollege,
    allColleges,
  };
}
