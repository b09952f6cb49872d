/*
 * The catalogue travels and is stored as summaries and details. The details are
 * split into shards of JSON text, so that a phone stores them without parsing
 * and reads one college by parsing one small shard.
 */
import { FIGURE_PATHS } from './blank.js';
import { SUMMARY_FIELDS } from './college.js';
import { plainSummary } from './summaries.js';

/**
 * Raise it when a College's fields or the search index change. A copy of another
 * format, on a server or a device, is then packed afresh when it is opened.
 */
export const COPY_FORMAT = 2;

export const SHARD_COUNT = 128;

/** The index of the shard that holds a college's details. */
export const shardOf = (id) =>
  [...id].reduce((hash, char) => (hash * 31 + char.charCodeAt(0)) % 65521, 0) %
  SHARD_COUNT;

/** Names each field once a shard. */
export function packDetails(colleges) {
  const paths = FIGURE_PATHS.filter(
    ([field]) => !SUMMARY_FIELDS.includes(field)
  );
  const shards = Array.from({ length: SHARD_COUNT }, () => ({
    paths,
    rows: {},
  }));
  for (const college of colleges) {
    shards[shardOf(college.id)].rows[college.id] = paths.map(([field, key]) =>
      key ? college[field]?.[key] : college[field]
    );
  }
  return shards.map((shard) => JSON.stringify(shard));
}

/** The whole College, from its summary and its parsed shard. */
export function withDetails(summary, { paths, rows }) {
  const college = plainSummary(summary);
  const values = rows[college.id];
  paths.forEach(([field, key], index) => {
    if (key) (college[field] ??= {})[key] = values[index];
    else college[field] = values[index];
  });
  return college;
}
