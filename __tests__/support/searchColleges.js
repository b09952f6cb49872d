import { openColumns, packColumns } from '../../core/catalogue/summaries.js';
import { packMajorCodes } from '../../core/majors/offered.js';
import { createFinder, indexWords } from '../../core/search/finder.js';
import { prepareSearch } from '../../core/search/prepare.js';
import { packTeamCodes } from '../../core/sports.js';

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
  lat: null,
  lon: null,
  conferences: [],
  closed: false,
  aliases: [],
  website: null,
  applicants: null,
};

/** The summary fields of a college that gives a degree in each of these programs. */
export const giving = (...cips) => ({
  majorCodes: packMajorCodes(
    {},
    cips.map((cip) => ({ cip, award: 'bachelor' }))
  ),
});

/** Likewise for rows of `athletics.teams`. */
export const playing = (...teams) => ({ teamCodes: packTeamCodes(teams) });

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
