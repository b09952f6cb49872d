// Where a score falls in a college's middle range, and never what its chances are.

const BEST_FIRST = ['above', 'within', 'below'];

/** Colleges report the two sections separately, so this is approximate. */
export function satTotal({ admissions: { satReading, satMath } }) {
  if (!satReading || !satMath) return null;
  const add = (key) =>
    satReading[key] === null || satMath[key] === null
      ? null
      : satReading[key] + satMath[key];
  return { low: add('low'), mid: add('mid'), high: add('high') };
}

export function placeScore(score, { low, high }) {
  if (score < low) return 'below';
  return score > high ? 'above' : 'within';
}

/**
 * `{test, figureId, score, low, high, place}` for each of the student's scores that a
 * whole College has a range for, the better placed first. None where scores aren't read.
 */
export function scoresAgainst(college, { sat, act }) {
  if (college.testPolicy === 'blind' || college.openAdmission) return [];
  return [
    ['SAT', 'admissions.satTotal', sat, satTotal(college)],
    ['ACT', 'admissions.act', act, college.admissions.act],
  ]
    .filter(([, , score, range]) => score && range)
    .map(([test, figureId, score, { low, high }]) => ({
      test,
      figureId,
      score,
      low,
      high,
      place: placeScore(score, { low, high }),
    }))
    .sort((a, b) => BEST_FIRST.indexOf(a.place) - BEST_FIRST.indexOf(b.place));
}
