import { CONNECTORS, PARTICLES } from './vocabulary.js';

const KEPT_IN_CAPITALS = /^(?:II|III|IV|A?VP|STEM|ROTC|DEI|MBA|NYC|E?OP)\W*$/i;
const INITIALS = /^(?:\p{L}\.)+$/u;

const isInCapitals = (text) => !/\p{Ll}/u.test(text);
export const isInLowerCase = (text) => !/\p{Lu}/u.test(text);

const upper = (letter) => letter.toUpperCase();

// Hermes never matches `^mc` as an alternative of its own in a lookbehind.
const FIRST_OF_PART = /(?<=^|[-/("“]|(?:^|-)(?:mc|[odl]['’]))\p{L}/gu;

function capitalize(word) {
  if (KEPT_IN_CAPITALS.test(word) || INITIALS.test(word)) return upper(word);
  return word.toLowerCase().replace(FIRST_OF_PART, upper);
}

/** Gives normal capitals to each word of a name that is all of one case. */
export function capitalizeName(name) {
  const hasOneCase =
    isInCapitals(name.replace(/\bMa?c/g, '')) || isInLowerCase(name);
  return name
    .split(' ')
    .map((word, index, words) => {
      // In a name of mixed case, short capitals are initials, as in "TJ".
      const isShouted = word.length > 3 && isInCapitals(word);
      if (!hasOneCase && !isShouted) return word;
      const isInside = index > 0 && index < words.length - 1;
      const lower = word.toLowerCase();
      return isInside && PARTICLES.has(lower) ? lower : capitalize(word);
    })
    .join(' ');
}

export function capitalizeTitle(title) {
  if (!isInCapitals(title)) return title;
  return title
    .toLowerCase()
    .split(' ')
    .map((word, index) =>
      index > 0 && CONNECTORS.has(word) ? word : capitalize(word)
    )
    .join(' ');
}
