// An edition is a catalogue as it is stored and sent: a version and two gzipped bodies.
import { createHash } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';
import { createGzip, gunzip, gunzipSync } from 'node:zlib';
import {
  packDetails,
  shardOf,
  withDetails,
} from '../../core/catalogue/offlineCopy.js';
import { openColumns, packColumns } from '../../core/catalogue/summaries.js';
import { createFinder, indexWords } from '../../core/search/finder.js';
import { prepareSearch } from '../../core/search/prepare.js';

export const decompress = promisify(gunzip);

/** `{version, shards}` as JSON, a shard at a time to spare memory. */
function* detailPieces(version, shards) {
  yield `{"version":"${version}","shards":[`;
  for (const [index, shard] of shards.entries()) {
    yield (index > 0 ? ',' : '') + JSON.stringify(shard);
  }
  yield ']}';
}

const compress = (pieces) => pipeline(pieces, createGzip(), buffer);

export async function packEdition({ meta, colleges: unordered }) {
  const ordered = prepareSearch(unordered);
  const columns = packColumns(ordered);
  const wordIndex = indexWords(ordered);
  const shards = packDetails(ordered);

  const hash = createHash('sha256');
  for (const part of [meta, columns, wordIndex, ...shards])
    hash.update(JSON.stringify(part));
  const version = hash.digest('hex').slice(0, 20);

  const [summaries, details] = await Promise.all([
    compress([JSON.stringify({ version, meta, columns, wordIndex })]),
    compress(detailPieces(version, shards)),
  ]);
  return { version, summaries, details };
}

/** The edition, with what is needed to search it and to read its colleges. */
export async function openEdition({ version, summaries, details }) {
  const { meta, columns, wordIndex } = JSON.parse(await decompress(summaries));
  const colleges = openColumns(columns);
  const byId = new Map(colleges.map((summary) => [summary.id, summary]));

  let shards;
  function college(id) {
    if (!byId.has(id)) return null;
    shards ??= JSON.parse(gunzipSync(details)).shards;
    return withDetails(byId.get(id), JSON.parse(shards[shardOf(id)]));
  }

  const finder = createFinder(colleges, wordIndex);
  return { version, summaries, details, meta, byId, finder, college };
}
