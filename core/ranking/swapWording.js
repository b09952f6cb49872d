// What a head to head says of the smallest change that would reorder its two colleges.
import { listInWords } from '../words.js';
import { countedWeights, scoreRange } from './fitScore.js';
import { smallestSwap, smallestTie } from './headToHead.js';
import { rankColleges } from './rank.js';
import { changeWeight } from './weights.js';
import { changeText } from './wording.js';

const inFirst = (rows) =>
  rows.filter(({ place }) => place === 1).map(({ college }) => college);

/** Names any college outside the pair that the change would lift into first place. */
function newLeaderText(change, pair, rows, weights) {
  const after = inFirst(
    rankColleges(
      rows.map(({ college }) => college),
      changeWeight(weights, change.category, { weight: change.to })
    ).rows
  );
  const known = [...inFirst(rows), ...pair.map(({ college }) => college)];
  const risen = after.filter((college) => !known.includes(college));
  if (risen.length === 0) return '';
  const names = listInWords(risen.map(({ name }) => name));
  return ` ${names} would ${after.length > 1 ? 'tie for' : 'take'} first place.`;
}

function noChangeText(leader, rival, weights) {
  const counted = countedWeights(weights);
  const standing =
    leader.score === rival.score
      ? `They are tied, and ${rival.college.name} never moves ahead`
      : `${leader.college.name} stays ahead`;
  const isOpen =
    scoreRange(rival, counted).high > scoreRange(leader, counted).low;
  return `${standing} wherever any one weight is moved.${isOpen ? ' Rating what’s missing could swap them.' : ''}`;
}

/**
 * `{title, detail, change}` for two of the ranking's `rows`, the higher first.
 * `change` is null where no one weight can bring them level.
 */
export function describeSwap(leader, rival, rows, weights) {
  const isTied = leader.score === rival.score;
  const swap = smallestSwap(leader, [rival], weights);
  const change =
    swap ?? (isTied ? null : smallestTie(leader, [rival], weights));
  if (!change) {
    return {
      title: 'No single change would swap them',
      detail: noChangeText(leader, rival, weights),
      change,
    };
  }
  const [above, below] = [change.rival.score, change.leader.score];
  const effect = isTied
    ? 'the tie breaks'
    : `these two ${swap ? 'swap' : 'tie'}`;
  const outcome = swap
    ? `${rival.college.name} would be ahead, ${above} to ${below}.`
    : `Both would score ${above}. No one weight puts ${rival.college.name} ahead.`;
  return {
    title: `${changeText(change)} and ${effect}`,
    detail: outcome + newLeaderText(change, [leader, rival], rows, weights),
    change,
  };
}
