import { US_STATES } from '../usStates.js';
import { phrase } from './words.js';

// As newspapers and scoreboards shorten them.
const SHORTENED = {
  ala: 'alabama',
  ariz: 'arizona',
  ark: 'arkansas',
  cal: 'california',
  cali: 'california',
  calif: 'california',
  colo: 'colorado',
  conn: 'connecticut',
  fla: 'florida',
  ill: 'illinois',
  ind: 'indiana',
  mass: 'massachusetts',
  mich: 'michigan',
  minn: 'minnesota',
  miss: 'mississippi',
  neb: 'nebraska',
  okla: 'oklahoma',
  ore: 'oregon',
  tenn: 'tennessee',
  tex: 'texas',
  wash: 'washington',
  wis: 'wisconsin',
  wisc: 'wisconsin',
  n: 'north,northern',
  s: 'south,southern',
  so: 'south,southern',
  e: 'east,eastern',
  w: 'west,western',
  cent: 'central',
  intl: 'international',
  cc: 'community college',
};

const MEANINGS = new Map([
  ...US_STATES.map(({ id, label }) => [id.toLowerCase(), [phrase(label)]]),
  ...Object.entries(SHORTENED).map(([short, full]) => [short, full.split(',')]),
]);
const MOST_READINGS = 4;

function meaningsOf(word, at, words) {
  // First it is Saint, and later more often State.
  if (at > 0 && (word === 'st' || word === 'saint')) return ['state', 'saint'];
  // A last letter is a word just begun.
  if (word.length === 1 && at === words.length - 1) return [word];
  return MEANINGS.get(word) ?? [word];
}

/** "south fla" as "south florida", "w mich" as "western michigan", "idaho st" as "idaho state". */
export function spelledOut(words) {
  if (words.length < 2) return [];
  const typed = words.join(' ');
  return words
    .map(meaningsOf)
    .reduce((readings, meanings) =>
      readings
        .flatMap((start) => meanings.map((word) => `${start} ${word}`))
        .slice(0, MOST_READINGS)
    )
    .filter((reading) => reading !== typed)
    .map((reading) => reading.split(' '));
}
