import { categoriesWith, withDefaultWeights } from '@/core/categories';
import { isInTheRunning, isScored, rankColleges } from '@/core/ranking/rank';
import { tallyColleges } from '@/core/ranking/tally';
import { useCatalogue } from '@/stores/catalogue';
import { useRecords } from '@/stores/records';

/** Shares one result among every caller, until an argument changes. */
function rememberLast(compute) {
  let last = null;
  return (...args) => {
    if (!last?.args.every((arg, index) => arg === args[index])) {
      last = { args, result: compute(...args) };
    }
    return last.result;
  };
}

const tally = rememberLast((listEntry, visit, rating, byId) =>
  tallyColleges({ listEntry, visit, rating }, (id) => byId[id])
);

const rank = rememberLast((colleges, savedWeights, ownCategories) => {
  const weights = withDefaultWeights(savedWeights, ownCategories);
  const ranking = rankColleges(colleges.filter(isInTheRunning), weights);
  const ruledOut = rankColleges(
    colleges.filter((college) => !isInTheRunning(college)),
    weights
  ).rows.map((row) => ({ ...row, place: null, tied: false }));
  return {
    ...ranking,
    weights,
    categoryById: categoriesWith(ownCategories).byId,
    colleges,
    ruledOut,
    scoredCount: ranking.rows.filter(isScored).length,
    rowByCollege: new Map(
      [...ranking.rows, ...ruledOut].map((row) => [row.college.collegeId, row])
    ),
  };
});

const rankingOf = ({ listEntry, visit, rating, weight, category }, byId) =>
  rank(tally(listEntry, visit, rating, byId), weight, category);

/** The ranking as it stands, for code that runs outside a render. */
export const currentRanking = () =>
  rankingOf(useRecords.getState().records, useCatalogue.getState().byId);

/**
 * `rows` are in rank order, each with `college.collegeId`, `score` (null if
 * unrated) and `place`. Not Interested colleges are in `ruledOut`, with a
 * score and no place. `rowByCollege` is a Map of both.
 */
export function useRanking() {
  const byId = useCatalogue((state) => state.byId);
  return useRecords((state) => rankingOf(state.records, byId));
}

function fitIn(
  { needsWeights, counted, scoredCount, rowByCollege },
  collegeId
) {
  const row = rowByCollege.get(collegeId);
  return {
    needsWeights,
    score: row?.score ?? null,
    place: row?.place ?? null,
    tied: row?.tied ?? false,
    scoredCount,
    counted,
    row,
  };
}

/** One college's part of the ranking. `row` is undefined unless it is saved or visited. */
export const useFitScore = (collegeId) => fitIn(useRanking(), collegeId);

export const currentFit = (collegeId) => fitIn(currentRanking(), collegeId);
