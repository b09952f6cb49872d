// What a new catalogue owes to the one that it replaces.
import { FIGURE_PATHS } from '../../core/catalogue/blank.js';
import { figureAt } from '../../core/catalogue/college.js';
import { formatNumber } from '../../core/format.js';
import { tallyOpen } from './assemble.js';
import { CatalogueError } from './CatalogueError.js';
import { expectMost } from './completeness.js';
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
];

function listed(names) {
  const others = names.length - MOST_NAMED;
  const named = names.slice(0, MOST_NAMED).join(', ');
  return others > 0 ? `${named} and ${others} more` : named;
}

const isReported = (value) =>
  value !== null && value !== false && value.length !== 0;

/** Each figure that most colleges have lost, as "hsi (604 colleges to 0)". */
function lostFigures(pairs) {
  return FIGURE_PATHS.map((path) => path.join('.'))
    .filter((path) => !PASSING.includes(path))
    .flatMap((path) => {
      const [before, after] = ['before', 'after'].map(
        (when) =>
          pairs.filter((pair) => isReported(figureAt(pair[when], path))).length
      );
      return before >= FEWEST_TO_MISS && after < before * LEAST_SHARE_KEPT
        ? `${path} (${formatNumber(before)} colleges to ${formatNumber(after)})`
        : [];
    });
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
  const before = new Map(
    previous.allColleges().map((college) => [college.id, college])
  );
  const pairs = catalogue.colleges
    .filter(({ id, closed }) => before.has(id) && !closed)
    .map((after) => ({ before: before.get(after.id), after }));

  const lost = lostFigures(pairs);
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
  const back = pairs.filter((pair) => pair.before.closed).map((p) => p.after);
  const stillClosed = new Set(back.filter((college) => !mayReopen(college)));

  const colleges = catalogue.colleges.map((college) =>
    stillClosed.has(college) ? { ...college, closed: true } : college
  );
  // Records may point at a college that the new files lack, so it stays, closed.
  for (const { id } of colleges) before.delete(id);
  for (const college of before.values())
    colleges.push({ ...college, closed: true });

  const namesOf = (some) => [...some].map(({ name }) => name);
  const notes = [
    ['Most colleges have lost', lost],
    ['Open again', namesOf(back.filter(mayReopen))],
    ['Kept closed, since no directory lists them', namesOf(stillClosed)],
  ].flatMap(([what, names]) =>
    names.length > 0 ? `${what}: ${listed(names)}.` : []
  );
  return {
    meta: { ...catalogue.meta, ...tallyOpen(colleges) },
    colleges,
    notes,
  };
}
