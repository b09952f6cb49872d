import { countedWeights, scoreRange } from './fitScore.js';
import { categoryEdges, smallestSwap } from './headToHead.js';
import { isScored } from './rank.js';

/** A lead is close if moving one weight this far ends it, or if it is this few points. */
export const CLOSE_WEIGHT_CHANGE = 2;
const CLOSE_POINTS = 2;

const FEWEST_TO_RANK_LOW = 3;

/** The college whose unrated categories leave first place most in doubt, if any do. */
function findUnsettled(leader, rivals, counted) {
  const { low } = scoreRange(leader, counted);
  const threat = rivals.find((rival) => scoreRange(rival, counted).high > low);
  if (!threat) return null;
  return threat.ratedWeight < leader.ratedWeight ? threat : leader;
}

/**
 * How firmly the top row holds first place, or null with fewer than two scores:
 * 'tied', 'close', 'unsettled' (missing ratings could change it) or 'safe'.
 */
export function judgeFirstPlace(rows, weights) {
  const [leader, ...rivals] = rows.filter(isScored);
  if (rivals.length === 0) return null;

  const counted = countedWeights(weights);
  const [runnerUp] = rivals;
  const gap = leader.score - runnerUp.score;
  const facts = {
    leader,
    runnerUp,
    gap,
    tiedCount: rows.filter(({ score }) => score === leader.score).length,
    edges: categoryEdges(leader, runnerUp, counted),
  };
  const swap = smallestSwap(leader, rivals, weights, CLOSE_WEIGHT_CHANGE);
  if (gap === 0) {
    const breaksTie = swap && swap.rival.score > swap.leader.score;
    return { ...facts, verdict: 'tied', swap: breaksTie ? swap : null };
  }
  if (swap || gap <= CLOSE_POINTS) return { ...facts, verdict: 'close', swap };

  const unsettled = findUnsettled(leader, rivals, counted);
  if (!unsettled) return { ...facts, verdict: 'safe' };
  return {
    ...facts,
    verdict: 'unsettled',
    unsettled: { ...unsettled, ...scoreRange(unsettled, counted) },
  };
}

/**
 * Where heart and score disagree: a Love college in the lower half of the
 * ranking ('loveRanksLow'), or a Like college on top ('likeRanksFirst').
 */
export function findMismatches(rows) {
  const scored = rows.filter(isScored);
  if (scored.length < 2) return [];
  const isLow = ({ place }) =>
    scored.length >= FEWEST_TO_RANK_LOW && place > Math.ceil(scored.length / 2);

  return scored.flatMap((row) => {
    const { status } = row.college;
    if (status === 'like' && row.place === 1) {
      return [{ kind: 'likeRanksFirst', row }];
    }
    return status === 'love' && isLow(row)
      ? [{ kind: 'loveRanksLow', row }]
      : [];
  });
}
