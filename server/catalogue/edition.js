// An edition is a catalogue as it is stored and sent: a version and two gzipped bodies.
import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';
import {
  packDetails,
  shardOf,
  toSummary,
  withDetails,
} from '../../core/catalogue/offlineCopy.js';
import { createFinder } from '../../core/search/finder.js';
import { prepareSearch } from '../../core/search/prepare.js';

const compress = (body) => promisify(gzip)(JSON.stringify(body));
export const decompress = promisify(gunzip);

export async function packEdition({ meta, colleges: unordered }) {
  const ordered = prepareSearch(unordered);
  const colleges = ordered.map(toSummary);
  const shards = packDetails(ordered);

  const hash = createHash('sha256').update(JSON.stringify({ meta, colleges }));
  for (const shard of shards) hash.update(shard);
  const version = hash.digest('hex').slice(0, 20);

  const [summaries, details] = await Promise.all([
    compress({ version, meta, colleges }),
    compress({ version, shards }),
  ]);
  return { version, summaries, details };
}

/** The edition, with what is needed to search it and to read its colleges. */
export async function openEdition({ version, summaries, details }) {
  const { meta, colleges } = JSON.parse(await decompress(summaries));
  const { shards } = JSON.parse(await decompress(details));
  const byId = new Map(colleges.map((summary) => [summary.id, summary]));
  return {
    version,
    summaries,
    details,
    meta,
    byId,
    finder: createFinder(colleges),
    college: (id) =>
      byId.has(id)
        ? withDetails(byId.get(id), JSON.parse(shards[shardOf(id)]))
        : null,
  };
}
