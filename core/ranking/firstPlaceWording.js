// Each function here words a result of `judgeFirstPlace`, and speaks of its leader and rival alone.
import { countOf, listInWords } from '../words.js';
import { isRatedAtBoth } from './headToHead.js';
import { CLOSE_WEIGHT_CHANGE } from './insights.js';
import { sumOfTenths } from './tenths.js';
import { changeText } from './wording.js';

const MOST_NAMED = 3;

/** The categories where the leader gains (`direction` 1) or loses (-1), largest first. */
function namedEdges(edges, direction) {
  const labels = edges
    .filter(isRatedAtBoth)
    .filter(({ tenths }) => Math.sign(tenths) === direction)
    .sort((a, b) => Math.abs(b.tenths) - Math.abs(a.tenths))
    .map(({ label }) => label);
  if (labels.length <= MOST_NAMED) return listInWords(labels);
  const named = labels.slice(0, MOST_NAMED - 1);
  return listInWords([...named, `${labels.length - named.length} more`]);
}

function unratedText(edges) {
  const tenths = sumOfTenths(edges.filter((edge) => !isRatedAtBoth(edge)));
  const points = Math.round(Math.abs(tenths) / 10);
  if (points === 0) return '';
  const amount = countOf(points, 'point');
  return tenths > 0
    ? `Gains ${amount} from missing ratings`
    : `Loses ${amount} to missing ratings`;
}

/** Why one college is above another, from their `categoryEdges`, as sentences. */
export function leadReasons(edges) {
  const [ahead, behind] = [namedEdges(edges, 1), namedEdges(edges, -1)];
  return [
    ahead && `Ahead on ${ahead}`,
    behind && `Behind on ${behind}`,
    unratedText(edges),
  ].filter(Boolean);
}

function leadText({ leader, rival, tiedCount }) {
  const { name } = rival.college;
  const gap = leader.score - rival.score;
  if (gap > 0) return `It leads ${name} by ${countOf(gap, 'point')}`;
  const others = tiedCount > 2 ? ` and ${countOf(tiedCount - 2, 'other')}` : '';
  return `Tied at ${leader.score} with ${name}${others}`;
}

/** What could, or could not, change first place. */
export function firmnessText(first) {
  const { verdict, leader, rival, swap, unsettled } = first;
  if (swap) {
    const effect =
      swap.rival.score > swap.leader.score ? 'moves ahead' : 'ties it';
    return `${changeText(swap)} and ${rival.college.name} ${effect}.`;
  }
  if (verdict === 'unsettled') {
    const { college, low, high } = unsettled;
    return college === leader.college
      ? `${leadText(first)}, but is partly rated, and could land from ${low} to ${high}.`
      : `${college.name} is partly rated, and could land from ${low} to ${high}.`;
  }
  return verdict === 'safe'
    ? `${leadText(first)}, and stays first if any one weight moves by up to ${CLOSE_WEIGHT_CHANGE}.`
    : `${leadText(first)}. A star or two could decide it.`;
}
