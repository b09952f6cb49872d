import { countedWeights, scoreRange } from './fitScore.js';
import { smallestSwap, smallestTie } from './headToHead.js';
import { isScored } from './rank.js';

/** A lead is close if moving one weight this far ends it, or if it is this few points. */
export const CLOSE_WEIGHT_CHANGE = 2;
const CLOSE_POINTS = 2;

const FEWEST_TO_RANK_LOW = 3;

/** Where unrated categories leave first place in doubt: the rival, and which of the two lacks them. */
function findUnsettled(leader, rivals, counted) {
  const { low } = scoreRange(leader, counted);
  const threat = rivals.find((rival) => scoreRange(rival, counted).high > low);
  // A small move of its one rated category would leave it with no score at all.
  const hangsByOne =
    leader.ratedCount === 1 &&
    leader.ratedWeight <= CLOSE_WEIGHT_CHANGE &&
    counted.length > 1;
  const rival = threat ?? (hangsByOne && rivals[0]);
  if (!rival) return null;
  const row = rival.ratedWeight < leader.ratedWeight ? rival : leader;
  return { rival, unsettled: { ...row, ...scoreRange(row, counted) } };
}

/**
 * How firmly the top row holds first place, or null with fewer than two scores:
 * 'tied', 'close', 'unsettled' (missing ratings could change it) or 'safe'.
 * `rival` is the one other row that the verdict is about.
 */
export function judgeFirstPlace(rows, weights) {
  const [leader, ...rivals] = rows.filter(isScored);
  if (rivals.length === 0) return null;

  const [runnerUp] = rivals;
  const gap = leader.score - runnerUp.score;
  const tiedCount = rows.filter(({ place }) => place === 1).length;
  const facts = { leader, rival: runnerUp, tiedCount };
  if (gap === 0) return { ...facts, verdict: 'tied' };

  const nearby = [leader, rivals, weights, CLOSE_WEIGHT_CHANGE];
  const tie = smallestTie(...nearby);
  if (tie) {
    const swap = smallestSwap(...nearby) ?? tie;
    const rival = rivals.find(({ college }) => college === swap.rival.college);
    return { ...facts, verdict: 'close', rival, swap };
  }
  if (gap <= CLOSE_POINTS) return { ...facts, verdict: 'close' };

  const doubt = findUnsettled(leader, rivals, countedWeights(weights));
  return { ...facts, ...doubt, verdict: doubt ? 'unsettled' : 'safe' };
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
