import { shallow } from 'zustand/shallow';
import { categoriesWith, withDefaultWeights } from '@/core/categories';
import { isInTheRunning, isScored, rankColleges } from '@/core/ranking/rank';
import { tallyColleges } from '@/core/ranking/tally';
import { isDealBreaker } from '@/core/visits/dealBreakers';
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

// Any other note leaves this as it was, so that taking notes tallies nothing again.
let dealBreakers = [];
const dealBreakersIn = rememberLast((entries) => {
  const found = Object.values(entries).filter(isDealBreaker);
  if (!shallow(found, dealBreakers)) dealBreakers = found;
  return dealBreakers;
});

const tally = rememberLast((listEntry, visit, rating, unseen, entry, byId) =>
  tallyColleges({ listEntry, visit, rating, unseen, entry }, (id) => byId[id])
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

function rankingOf(records, byId) {
  const { listEntry, visit, rating, unseen, weight, category } = records;
  const entry = dealBreakersIn(records.entry);
  const colleges = tally(listEntry, visit, rating, unseen, entry, byId);
  return rank(colleges, weight, category);
}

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
