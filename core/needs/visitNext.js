import { listInWords } from '../words.js';
import { needsText } from './needs.js';

const isLoved = ({ college }) => college.status === 'love';

/**
 * The rows with the unrated ones, which come last, in order of promise: most needs
 * met, then fewest missed, then Love before Like, and the closed last.
 * `judgedOf` takes a college's id.
 */
export function withUnratedByNeeds(rows, judgedOf) {
  const unrated = rows
    .filter(({ score }) => score === null)
    .map((row) => ({ row, judged: judgedOf(row.college.collegeId) }))
    .sort(
      (a, b) =>
        a.row.college.isClosed - b.row.college.isClosed ||
        b.judged.met.length - a.judged.met.length ||
        a.judged.missed.length - b.judged.missed.length ||
        isLoved(b.row) - isLoved(a.row)
    );
  return [
    ...rows.slice(0, rows.length - unrated.length),
    ...unrated.map(({ row }) => row),
  ];
}

/**
 * `{collegeId, name, why}` for the first of those rows that is still to be seen, or
 * null if it meets no need. `canVisit` takes a college's id.
 */
export function visitNext(rows, judgedOf, canVisit) {
  const [first, ...others] = rows.filter(
    ({ score, college }) =>
      score === null &&
      college.completedVisits.length === 0 &&
      !college.isClosed &&
      canVisit(college.collegeId)
  );
  const judged = first && judgedOf(first.college.collegeId);
  if (!judged?.met.length) return null;

  const equals = others.filter(
    ({ college }) =>
      judgedOf(college.collegeId).met.length === judged.met.length
  ).length;
  const standing = [
    needsText(judged),
    others.length > 0 && equals === 0 && 'the most of those not yet seen',
    equals > 0 && `level with ${equals} more`,
    isLoved(first) && 'and is marked Love',
  ];
  const lacks = judged.missed.map(({ label }) => `“${label}”`);
  const misses = lacks.length > 0 ? ` It misses ${listInWords(lacks)}.` : '';
  const { collegeId, name } = first.college;
  return {
    collegeId,
    name,
    why: `${standing.filter(Boolean).join(', ')}.${misses}`,
  };
}
