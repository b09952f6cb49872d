import { milesFrom } from '../geo.js';
import { ascending } from '../order.js';
import { restsOnFew } from '../profile/fewPeople.js';
import { homeOf } from '../profile/home.js';
import { acceptanceOf, priceOf, sizeOf, tuitionOf } from './filters.js';

/**
 * Each order, and the figure that it sorts on. The first keeps the search's own.
 * `rate` names a figure that may rest on few people.
 */
export const SORTS = [
  { id: 'best', label: 'Best match' },
  {
    id: 'nearest',
    label: 'Nearest',
    read: (college, { aboutMe }) => milesFrom(homeOf(aboutMe), college),
  },
  { id: 'name', label: 'Name', read: (college) => college.name.toLowerCase() },
  { id: 'netPrice', label: 'Lowest net price', read: priceOf },
  { id: 'tuition', label: 'Lowest tuition', read: tuitionOf },
  {
    id: 'mostSelective',
    label: 'Most selective',
    read: acceptanceOf,
    rate: 'acceptanceRate',
  },
  {
    id: 'leastSelective',
    label: 'Least selective',
    read: acceptanceOf,
    rate: 'acceptanceRate',
    descending: true,
  },
  {
    id: 'gradRate',
    label: 'Highest graduation rate',
    read: (college) => college.gradRate,
    rate: 'gradRate',
    descending: true,
  },
  {
    id: 'sat',
    label: 'Highest SAT',
    read: (college) => college.satMid,
    rate: 'satMid',
    descending: true,
  },
  {
    id: 'largest',
    label: 'Largest',
    read: sizeOf,
    descending: true,
  },
  { id: 'smallest', label: 'Smallest', read: sizeOf },
];

/** Ties keep their order. Rates from few people follow the rest, and then colleges without the figure. */
export function sortColleges(colleges, sortId, view = {}) {
  const { read, rate, descending } =
    SORTS.find(({ id }) => id === sortId) ?? {};
  if (!read) return colleges;
  const direction = descending ? -1 : 1;
  const reporting = [];
  const silent = [];
  colleges.forEach((college, at) => {
    const value = read(college, view) ?? null;
    if (value === null) silent.push(college);
    else
      reporting.push({ college, value, at, isFew: restsOnFew(college, rate) });
  });
  return reporting
    .sort(
      (a, b) =>
        a.isFew - b.isFew ||
        direction * ascending(a.value, b.value) ||
        a.at - b.at
    )
    .map(({ college }) => college)
    .concat(silent);
}
