// Between whole Colleges and the offline copy, for the server and the app alike.
import { indexWords } from '../search/finder.js';
import { prepareSearch } from '../search/prepare.js';
import { inCurrentShape } from './blank.js';
import {
  allWithDetails,
  COPY_FORMAT,
  packDetails,
  shardOf,
} from './offlineCopy.js';
import { openColumns, packColumns, plainSummary } from './summaries.js';

/** `{format, columns, wordIndex, shards}`. The shards are packed as they are read, once. */
export function packCopy(colleges) {
  const ordered = prepareSearch(colleges);
  return {
    format: COPY_FORMAT,
    columns: packColumns(ordered),
    wordIndex: indexWords(ordered),
    shards: packDetails(ordered),
  };
}

/** Up to format 2, a shard has a row of values for each college. */
function withRow(summary, { paths, rows }) {
  const college = plainSummary(summary);
  paths.forEach(([field, key], index) => {
    const value = rows[college.id][index];
    if (key) (college[field] ??= {})[key] = value;
    else college[field] = value;
  });
  return college;
}

/**
 * The Colleges in a copy of any format, a shard at a time to spare memory. Without
 * `shards`, their details are blank.
 */
export function* unpackCopy({ columns, meta }, shards) {
  const summaries = openColumns(columns);
  if (!shards) {
    for (const summary of summaries)
      yield inCurrentShape(plainSummary(summary));
    return;
  }
  const members = shards.map(() => []);
  for (const summary of summaries) members[shardOf(summary.id)].push(summary);
  for (const [index, text] of shards.entries()) {
    const shard = JSON.parse(text);
    const colleges = shard.paths
      ? members[index].map((summary) => withRow(summary, shard))
      : allWithDetails(members[index], shard, meta);
    yield* colleges.map(inCurrentShape);
  }
}
