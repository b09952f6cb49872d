import { hasCoordinates, METERS_PER_MILE, nearestCampuses } from '../geo.js';
import { fameIn } from './searchKey.js';

const NEARBY_MILES = 40;
// Added to fame, which runs from 0 to 1.
const POINTS = { namedForKind: 0.7, inCity: 0.25, perMile: -0.01 };

const isNamedFor = ({ named }, college) => named?.test(college.name);

function around(city, isOfKind, colleges) {
  const center = city.find(hasCoordinates) ?? city[0];
  const near = nearestCampuses(colleges, center, {
    withinMeters: NEARBY_MILES * METERS_PER_MILE,
  }).filter(({ college }) => isOfKind(college));
  return [
    ...city.filter(isOfKind).map((college) => [college, POINTS.inCity]),
    ...near.map(({ college, meters }) => [
      college,
      (POINTS.perMile * meters) / METERS_PER_MILE,
    ]),
  ];
}

/**
 * The colleges of every one of `kinds` in a state, or in and around the first of
 * `cities` and then in its namesakes, best first. One may be listed twice.
 */
export function ofKindsAt({ state, cities = [] }, kinds, colleges) {
  const isOfKind = (college) =>
    kinds.every((kind) => kind.test(college) || isNamedFor(kind, college));
  const there = state
    ? colleges
        .filter((college) => college.state === state && isOfKind(college))
        .map((college) => [college, 0])
    : around(cities[0], isOfKind, colleges);

  return there
    .map(([college, points]) => {
      const isNamed = kinds.some((kind) => isNamedFor(kind, college));
      const score =
        fameIn(college.search) + points + (isNamed ? POINTS.namedForKind : 0);
      return { college, score };
    })
    .sort((a, b) => b.score - a.score)
    .map(({ college }) => college)
    .concat(cities.slice(1).flat().filter(isOfKind));
}
