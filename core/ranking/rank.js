import { ascending } from '../order.js';
import { countedWeights, fitScore } from './fitScore.js';

/** Best first: the exact score, then more of the weight rated, then the name. */
export function byRank(a, b) {
  if (a.score !== b.score) return (b.score ?? 0) - (a.score ?? 0);
  return (
    ascending(b.earned * a.possible, a.earned * b.possible) ||
    b.ratedWeight - a.ratedWeight ||
    ascending(a.college.sortName, b.college.sortName) ||
    ascending(a.college.collegeId, b.college.collegeId)
  );
}

/** Numbers sorted rows 1, 2, 2, 4: rows of equal value share a place. */
export function numberPlaces(rows, valueOf) {
  let above = null;
  rows.forEach((row, index) => {
    const value = valueOf(row);
    const tied = value !== null && above !== null && valueOf(above) === value;
    row.tied = tied;
    if (tied) above.tied = true;
    if (value === null) row.place = null;
    else row.place = tied ? above.place : index + 1;
    above = row;
  });
  return rows;
}

/** Ranks the colleges of `tallyColleges` under a weight for every category. */
export function rankColleges(colleges, weights) {
  const counted = countedWeights(weights);
  const rows = colleges
    .map((college) => fitScore(college, counted))
    .sort(byRank);
  return {
    needsWeights: counted.length === 0,
    counted,
    rows: numberPlaces(rows, ({ score }) => score),
  };
}

export const isScored = ({ score }) => score !== null;

export const isInTheRunning = ({ status }) => status !== 'not_interested';
