import { isFourYear } from '../../catalogue/college.js';
import { milesFrom } from '../../geo.js';
import { isWithin } from '../distance.js';
import { fameIn } from '../searchKey.js';

const AROUND_A_CITY_MILES = 40;
// Added to fame, which runs from 0 to 1. `farthest` is for the edge of the area.
const POINTS = {
  fourYear: 2,
  namedForSubject: 0.35,
  inCity: 0.25,
  farthest: -0.4,
};

const milesAround = (place) => place.miles || AROUND_A_CITY_MILES;

/** A place as a term. */
export function placeTerm(place) {
  const { name, states, center, inCity, spots } = place;
  if (states)
    return { label: name, spots, test: ({ state }) => states.includes(state) };
  const miles = milesAround(place);
  return {
    label: `Within ${miles} miles of ${name}`,
    spots,
    test: (college) =>
      Boolean(center) &&
      (inCity?.has(college) || isWithin(miles, center, college) === true),
  };
}

/** `{items, unsure}`: those that no term rules out, and which of them don't report one. */
export function passing(colleges, terms) {
  const unsure = new Set();
  const items = terms.reduce(
    (left, { test }) =>
      left.filter((college) => {
        const answer = test(college);
        if (answer === null) unsure.add(college);
        return answer !== false;
      }),
    colleges
  );
  return { items, unsure };
}

/** Four-year colleges by fame, then the rest; nearness counts, and so does being named for `subject`. */
export function inDescribedOrder(colleges, place, subject) {
  // They come in that order.
  if (!place?.center && !subject) return colleges;
  const namedForSubject = subject && new RegExp(`\\b${subject}s?\\b`, 'i');

  function nearness(college) {
    if (!place?.center) return 0;
    if (place.inCity?.has(college)) return POINTS.inCity;
    const share = milesFrom(place.center, college) / milesAround(place);
    return POINTS.farthest * share;
  }

  return colleges
    .map((college) => ({
      college,
      score:
        fameIn(college.search) +
        nearness(college) +
        (isFourYear(college) ? POINTS.fourYear : 0) +
        (subject && namedForSubject.test(college.name)
          ? POINTS.namedForSubject
          : 0),
    }))
    .sort((a, b) => b.score - a.score)
    .map(({ college }) => college);
}
