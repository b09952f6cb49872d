// Each function here words a result of `judgeFirstPlace`, and speaks of its leader.
import { countOf, listInWords } from '../words.js';
import { isRatedAtBoth } from './headToHead.js';
import { CLOSE_WEIGHT_CHANGE } from './insights.js';
import { sumOfTenths } from './tenths.js';
import { categoryLabel, changeText } from './wording.js';

const MOST_NAMED = 3;

export function leadText({ leader, runnerUp, gap, tiedCount }) {
  const { name } = runnerUp.college;
  if (gap > 0) return `Leads ${name} by ${countOf(gap, 'point')}`;
  const others = tiedCount > 2 ? ` and ${countOf(tiedCount - 2, 'other')}` : '';
  return `Tied at ${leader.score} with ${name}${others}`;
}

/** The categories where the leader gains (`direction` 1) or loses (-1), largest first. */
function namedEdges(edges, direction) {
  const labels = edges
    .filter(isRatedAtBoth)
    .filter(({ tenths }) => Math.sign(tenths) === direction)
    .sort((a, b) => Math.abs(b.tenths) - Math.abs(a.tenths))
    .map(({ category }) => categoryLabel(category));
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

/** Why the first is first, as `{kind, text}` lines: 'ahead', 'behind' and 'unrated'. */
export function leadReasons({ edges }) {
  const [ahead, behind] = [namedEdges(edges, 1), namedEdges(edges, -1)];
  return [
    { kind: 'ahead', text: ahead && `Ahead on ${ahead}` },
    { kind: 'behind', text: behind && `Behind on ${behind}` },
    { kind: 'unrated', text: unratedText(edges) },
  ].filter(({ text }) => text);
}

/** What could, or could not, change first place. */
export function firmnessText({ verdict, leader, swap, unsettled }) {
  if (swap) {
    const { rival } = swap;
    const effect = rival.score > swap.leader.score ? 'moves ahead' : 'ties it';
    return `${changeText(swap)} and ${rival.college.name} ${effect}.`;
  }
  if (verdict === 'unsettled') {
    const { college, low, high } = unsettled;
    const subject = college === leader.college ? 'It' : college.name;
    return `${subject} is only partly rated, and could land anywhere from ${low} to ${high}.`;
  }
  if (verdict === 'safe') {
    return `It stays first if any one weight moves by up to ${CLOSE_WEIGHT_CHANGE}.`;
  }
  return 'A star or two either way could decide it.';
}
