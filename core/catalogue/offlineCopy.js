/*
 * The catalogue travels and is stored as summaries and details. The details are
 * split into shards of JSON text, so that a phone stores them without parsing
 * and reads one college by parsing one small shard.
 */
import { cipTitle } from '../majors/majors.js';
import { BLANK_COLLEGE } from './blank.js';
import { SUMMARY_FIELDS } from './college.js';
import { packColumn, readColumn } from './column.js';
import { plainSummary } from './summaries.js';

/**
 * Raise it when a College's fields or the search index change. A copy of another
 * format, on a server or a device, is then packed afresh when it is opened.
 */
export const COPY_FORMAT = 5;

export const SHARD_COUNT = 128;

/** The index of the shard that holds a college's details. */
export const shardOf = (id) =>
  [...id].reduce((hash, char) => (hash * 31 + char.charCodeAt(0)) % 65521, 0) %
  SHARD_COUNT;

const DETAIL_FIELDS = Object.keys(BLANK_COLLEGE).filter(
  (field) => !SUMMARY_FIELDS.includes(field)
);

function detailsOf(college) {
  const details = Object.fromEntries(
    DETAIL_FIELDS.map((field) => [field, college[field]])
  );
  // The titles are in `meta`, once each.
  const majors = college.academics?.majors?.map((major) => ({
    ...major,
    title: undefined,
  }));
  return { ...details, academics: { ...details.academics, majors } };
}

// One wide character would double the memory that the whole download takes.
const inAscii = (json) =>
  json.replace(
    /[^ -~]/g,
    (char) => `\\u${char.charCodeAt(0).toString(16).padStart(4, '0')}`
  );

/** Gives the shards one at a time, so that a server needn't hold them all. */
export function* packDetails(colleges) {
  const shards = Array.from({ length: SHARD_COUNT }, () => []);
  for (const college of colleges) shards[shardOf(college.id)].push(college);
  for (const members of shards) {
    yield inAscii(
      JSON.stringify({
        ids: members.map(({ id }) => id),
        details: packColumn(members.map(detailsOf)),
      })
    );
  }
}

function whole(summary, details, meta) {
  for (const major of details.academics.majors ?? [])
    major.title = cipTitle(major.cip, meta);
  return { ...plainSummary(summary), ...details };
}

/** The whole College, from its summary, its parsed shard and the catalogue's `meta`. */
export function withDetails(summary, shard, meta) {
  const place = shard.ids.indexOf(summary.id);
  const [details] = readColumn(shard.details, place, place + 1);
  return whole(summary, details, meta);
}

/** The same for many of one shard, which is quicker to read in one go. */
export function allWithDetails(summaries, { ids, details }, meta) {
  const all = readColumn(details, 0, ids.length);
  return summaries.map((summary) =>
    whole(summary, all[ids.indexOf(summary.id)], meta)
  );
}
