// What a file's name tells. IPEDS and EADA files state their year nowhere else.
import { SOURCES } from '../sources.js';

const anyPublishedName = () =>
  `(?:${SOURCES.map(({ published }) => published.source).join('|')})`;

/** Other files are passed over, but one with such a name was meant for us. */
export const isPublishedName = (name) =>
  new RegExp(
    `(?:^|/)${anyPublishedName()}(?:_rv)?\\.(?:csv|txt)(?:\\.gz)?$`,
    'i'
  ).test(name);

/** The last year in a path such as EADA_2024-2025.zip/instLevel.xlsx, or null. */
export function yearInName(name) {
  const published = new RegExp(`\\b${anyPublishedName()}(?!\\d)`, 'gi');
  const year = [...name.matchAll(published)]
    .flatMap(([, ...years]) => years)
    .findLast(Boolean);
  return year ? Number(year) : null;
}

/** Scorecard's `{stamp, date}`, from Most-Recent-Cohorts-Institution_11022026.zip. */
export function stampInName(name) {
  const found = [
    ...name.matchAll(/_(0[1-9]|1[0-2])([0-2]\d|3[01])(20\d\d)(?!\d)/g),
  ].at(-1);
  if (!found) return null;
  const [, month, day, year] = found;
  return { stamp: month + day + year, date: Date.UTC(year, month - 1, day) };
}
