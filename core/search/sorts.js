import { ascending } from '../order.js';
import { acceptanceOf, priceOf, tuitionOf } from './filters.js';

/** Each order, and the figure that it sorts on. The first keeps the search's own. */
export const SORTS = [
  { id: 'best', label: 'Best match' },
  { id: 'name', label: 'Name', read: (college) => college.name.toLowerCase() },
  { id: 'netPrice', label: 'Lowest net price', read: priceOf },
  { id: 'tuition', label: 'Lowest tuition', read: tuitionOf },
  { id: 'mostSelective', label: 'Most selective', read: acceptanceOf },
  {
    id: 'leastSelective',
    label: 'Least selective',
    read: acceptanceOf,
    descending: true,
  },
  {
    id: 'gradRate',
    label: 'Highest graduation rate',
    read: (college) => college.gradRate,
    descending: true,
  },
  {
    id: 'sat',
    label: 'Highest SAT',
    read: (college) => college.satMid,
    descending: true,
  },
  {
    id: 'largest',
    label: 'Largest',
    read: (college) => college.size,
    descending: true,
  },
  { id: 'smallest', label: 'Smallest', read: (college) => college.size },
];

/** Ties keep their order, and colleges without the figure come last. */
export function sortColleges(colleges, sortId, view = {}) {
  const { read, descending } = SORTS.find(({ id }) => id === sortId) ?? {};
  if (!read) return colleges;
  const direction = descending ? -1 : 1;
  const reporting = [];
  const silent = [];
  colleges.forEach((college, at) => {
    const value = read(college, view) ?? null;
    if (value === null) silent.push(college);
    else reporting.push({ college, value, at });
  });
  return reporting
    .sort((a, b) => direction * ascending(a.value, b.value) || a.at - b.at)
    .map(({ college }) => college)
    .concat(silent);
}
