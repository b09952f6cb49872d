import { openColumns, packColumns } from '../../core/catalogue/summaries.js';
import { createFinder, indexWords } from '../../core/search/finder.js';
import { prepareSearch } from '../../core/search/prepare.js';

const UNREPORTED = {
  city: 'Lakeview',
  state: 'OH',
  level: 'four_year',
  size: null,
  setting: null,
  type: null,
  hbcu: false,
  hsi: false,
  womens: false,
  testPolicy: null,
  acceptanceRate: null,
  openAdmission: false,
  satMid: null,
  actMid: null,
  tuitionIn: null,
  tuitionOut: null,
  gradRate: null,
  netPrice: null,
  fields: [],
  closed: false,
  aliases: [],
  website: null,
  applicants: null,
};

/** A finder over whole colleges, by way of the form in which a device keeps them. */
export function storedFinder(colleges) {
  const ordered = prepareSearch(colleges);
  return createFinder(openColumns(packColumns(ordered)), indexWords(ordered));
}

/** A finder over invented colleges, each of which reports only what is given. */
export const finderOf = (colleges) =>
  storedFinder(
    colleges.map((college, at) => ({
      ...UNREPORTED,
      id: `c${1000 + at}`,
      ...college,
    }))
  );

export const namesFound = (finder, request) =>
  finder.find(request).items.map(({ name }) => name);
