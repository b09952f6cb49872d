// What a new catalogue owes to the one that it replaces.
import { FIGURE_PATHS } from '../../core/catalogue/blank.js';
import { formatNumber } from '../../core/format.js';
import { tallyOpen } from './assemble.js';
import { CatalogueError } from './CatalogueError.js';
import { expectMost } from './completeness.js';
import { addPeers, NO_PEERS } from './peers/peers.js';
import { SOURCES } from './sources.js';

const FEWEST_TO_MISS = 5;
const LEAST_SHARE_KEPT = 0.5;
const MOST_NAMED = 12;

// These come and go between imports with nothing lost.
const PASSING = [
  'closed',
  'costs.roomBoardWithFamily',
  'costs.earlierWithFamily',
  'campus.placedByZip',
  'campus.unmappedBranches',
];

function listed(names) {
  const others = names.length - MOST_NAMED;
  const named = names.slice(0, MOST_NAMED).join(', ');
  return others > 0 ? `${named} and ${others} more` : named;
}

const isReported = (value) =>
  value !== null && value !== false && value.length !== 0;

const WATCHED = FIGURE_PATHS.filter(
  (path) => !PASSING.includes(path.join('.'))
);

/**
 * Goes once through the previous colleges, which are too large to hold beside the new.
 * `lost` has each figure that most have lost, as "hsi (604 colleges to 0)"; `back`
 * the new colleges that were closed; and `gone` the previous that the new files lack.
 */
function compare(previous, colleges) {
  const byId = new Map(colleges.map((college) => [college.id, college]));
  const counts = WATCHED.map((path) => ({ path, before: 0, after: 0 }));
  const reports = (college, [field, key]) =>
    isReported(key ? college[field][key] : college[field]);
  const back = [];
  const gone = [];
  for (const before of previous.eachCollege()) {
    const after = byId.get(before.id);
    if (!after) gone.push(before);
    if (!after || after.closed) continue;
    if (before.closed) back.push(after);
    for (const count of counts) {
      count.before += reports(before, count.path);
      count.after += reports(after, count.path);
    }
  }
  const lost = counts
    .filter(
      ({ before, after }) =>
        before >= FEWEST_TO_MISS && after < before * LEAST_SHARE_KEPT
    )
    .map(
      ({ path, before, after }) =>
        `${path.join('.')} (${formatNumber(before)} colleges to ${formatNumber(after)})`
    );
  return { lost, back, gone };
}

/** A release may stop publishing a figure, but a file left out is a slip. */
function refuseIfLeftOut(lost, { missing }, missingBefore) {
  const leftOut = SOURCES.filter(
    ({ id }) => missing.includes(id) && !missingBefore.includes(id)
  );
  if (lost.length === 0 || leftOut.length === 0) return;
  throw new CatalogueError(
    [
      `Nothing was imported, because the catalogue would lose ${listed(lost)}.`,
      `These files are missing: ${leftOut.map(({ title }) => title).join('; ')}.`,
      'Put them in one folder with the others, or run `catalogue import` with --allow-loss.',
    ].join('\n')
  );
}

/**
 * `{meta, colleges, notes}` to store in place of `previous`, an open edition.
 * `missingBefore` is the kinds of file that `previous` was imported without.
 */
export function updated(previous, catalogue, { missingBefore, allowLoss }) {
  const { lost, back, gone } = compare(previous, catalogue.colleges);
  if (!previous.meta.sample) {
    expectMost({
      found: catalogue.meta.count,
      expected: previous.meta.count,
      file: catalogue.scorecardFile,
      listedBy: 'the current catalogue',
    });
    if (!allowLoss) refuseIfLeftOut(lost, catalogue, missingBefore);
  }

  // Scorecard can list a college for years after it closes. Only the directory knows,
  // and it leaves out branches.
  const { listedAsActive, missing } = catalogue;
  const hasNeverHadDirectory = [missing, missingBefore].every((kinds) =>
    kinds.includes('directory')
  );
  const mayReopen = ({ id, campus }) =>
    hasNeverHadDirectory || listedAsActive.has(campus.mainCampusId ?? id);
  const stillClosed = new Set(back.filter((college) => !mayReopen(college)));

  const colleges = catalogue.colleges.map((college) =>
    stillClosed.has(college) ? { ...college, closed: true } : college
  );
  if (stillClosed.size > 0) addPeers(colleges);
  // Records may point at a college that the new files lack, so it stays, closed.
  const cipTitles = { ...catalogue.meta.cipTitles };
  for (const college of gone) {
    colleges.push({ ...college, ...NO_PEERS, closed: true });
    for (const { cip, title } of college.academics.majors)
      cipTitles[cip] ??= title;
  }

  const namesOf = (some) => [...some].map(({ name }) => name);
  const notes = [
    ['Most colleges have lost', lost],
    ['Open again', namesOf(back.filter(mayReopen))],
    ['Kept closed, since no directory lists them', namesOf(stillClosed)],
  ].flatMap(([what, names]) =>
    names.length > 0 ? `${what}: ${listed(names)}.` : []
  );
  return {
    meta: { ...catalogue.meta, cipTitles, ...tallyOpen(colleges) },
    colleges,
    notes,
  };
}
