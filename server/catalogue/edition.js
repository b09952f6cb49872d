// An edition is a catalogue as it is stored and sent: a version and two gzipped bodies.
import { createHash } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';
import { createGzip, gunzip, gunzipSync } from 'node:zlib';
import {
  packDetails,
  shardOf,
  toSummary,
  withDetails,
} from '../../core/catalogue/offlineCopy.js';
import { createFinder } from '../../core/search/finder.js';
import { prepareSearch } from '../../core/search/prepare.js';

export const decompress = promisify(gunzip);

/** `{...fields, [name]: items}` as JSON, an item at a time to spare memory. */
function* jsonPieces(fields, name, items) {
  yield JSON.stringify({ ...fields, [name]: [] }).slice(0, -2);
  for (const [index, item] of items.entries()) {
    yield (index > 0 ? ',' : '') + JSON.stringify(item);
  }
  yield ']}';
}

const compress = (pieces) => pipeline(pieces, createGzip(), buffer);

export async function packEdition({ meta, colleges: unordered }) {
  const ordered = prepareSearch(unordered);
  const colleges = ordered.map(toSummary);
  const shards = packDetails(ordered);

  const hash = createHash('sha256');
  for (const part of [meta, ...colleges, ...shards])
    hash.update(JSON.stringify(part));
  const version = hash.digest('hex').slice(0, 20);

  const [summaries, details] = await Promise.all([
    compress(jsonPieces({ version, meta }, 'colleges', colleges)),
    compress(jsonPieces({ version }, 'shards', shards)),
  ]);
  return { version, summaries, details };
}

/** The edition, with what is needed to search it and to read its colleges. */
export async function openEdition({ version, summaries, details }) {
  const { meta, colleges } = JSON.parse(await decompress(summaries));
  const byId = new Map(colleges.map((summary) => [summary.id, summary]));

  let shards;
  function college(id) {
    if (!byId.has(id)) return null;
    shards ??= JSON.parse(gunzipSync(details)).shards;
    return withDetails(byId.get(id), JSON.parse(shards[shardOf(id)]));
  }

  const finder = createFinder(colleges);
  return { version, summaries, details, meta, byId, finder, college };
}
