import { INCOME_BRACKETS } from '../catalogue/college.js';
import { formatMoney } from '../format.js';
import { majorById } from '../majors/majors.js';
import { SIZE_BANDS } from '../sizeBands.js';
import { sportById } from '../sports.js';
import { STATE_NAMES, US_STATES } from '../usStates.js';
import { countOf, listInWords } from '../words.js';

/** What a family may tell the app. A new field goes here, in recordTypes.js and in the form. */
export const NOTHING_ABOUT_ME = {
  homeState: null,
  incomeBracket: null,
  sat: null,
  act: null,
  zip: null,
  majors: null,
  sport: null,
  team: null,
  maxMiles: null,
  budget: null,
  sizes: null,
};

export const MOST_MAJORS = 3;
export const MOST_MILES = 10000;

export const TEAM_LABELS = { women: 'Women’s', men: 'Men’s' };

/** The student's Majors. The catalogue's `meta` names those chosen by federal title. */
export const majorsOf = ({ majors }, meta) =>
  (majors ?? []).flatMap((id) => majorById(id, meta) ?? []);

/** Such as "Women’s cross country", or null with no sport told. */
export function teamInWords({ sport, team }) {
  const label = sportById(sport)?.label ?? null;
  return label && team ? `${TEAM_LABELS[team]} ${label.toLowerCase()}` : label;
}

/** Each field from the first of these that tells it. */
export function firstTold(sources) {
  const told = {};
  for (const field in NOTHING_ABOUT_ME) {
    const source = sources.find((each) => (each?.[field] ?? null) !== null);
    told[field] = source ? source[field] : NOTHING_ABOUT_ME[field];
  }
  return told;
}

const INCOME_LABELS = [
  'Up to $30,000',
  '$30,001–$48,000',
  '$48,001–$75,000',
  '$75,001–$110,000',
  'Over $110,000',
];

export const INCOMES = INCOME_BRACKETS.map((id, index) => ({
  id,
  label: INCOME_LABELS[index],
}));

const incomeLabel = (bracket) =>
  INCOME_LABELS[INCOME_BRACKETS.indexOf(bracket)];

export const TEST_SCALES = {
  sat: { lowest: 400, highest: 1600 },
  act: { lowest: 1, highest: 36 },
};

const letters = (text) => text.toLowerCase().replace(/[^a-z]/g, '');
const isNamedBy = (typed, { id, label }) =>
  [id, label].map(letters).includes(letters(typed));

/** The states that typed text could mean. An exact name or code comes first. */
export function matchStates(typed) {
  const wanted = letters(typed);
  if (!wanted) return [];
  const isExact = (state) => isNamedBy(typed, state);
  const startsAWord = ({ label }) =>
    label
      .split(' ')
      .some((_, at, words) =>
        letters(words.slice(at).join('')).startsWith(wanted)
      );
  const exact = US_STATES.filter(isExact);
  const begun = US_STATES.filter(
    (state) => !isExact(state) && startsAWord(state)
  );
  return [...exact, ...begun];
}

/** The one state that typed text means, if there is just one. */
export function stateMeant(typed) {
  const [best, other] = matchStates(typed);
  if (!best) return undefined;
  return isNamedBy(typed, best) || !other ? best.id : undefined;
}

const sizesInWords = (sizes) =>
  listInWords(
    SIZE_BANDS.map(({ id }) => id).filter((id) => sizes.includes(id))
  );

/** Such as "Ohio · Over $110,000 · SAT 1310", or '' if nothing was told. */
export function describeAboutMe(told) {
  const { homeState, zip, incomeBracket, sat, act } = told;
  const { maxMiles, budget, sizes } = told;
  return [
    STATE_NAMES[homeState],
    zip && `ZIP ${zip}`,
    incomeLabel(incomeBracket),
    sat && `SAT ${sat}`,
    act && `ACT ${act}`,
    ...majorsOf(told).map(({ label }) => label),
    teamInWords(told),
    maxMiles && `Within ${countOf(maxMiles, 'mile')}`,
    Number.isInteger(budget) && `Budget ${formatMoney(budget)} a year`,
    sizes && `A ${sizesInWords(sizes).replace(' and ', ' or ')} college`,
  ]
    .filter(Boolean)
    .join(' · ');
}
