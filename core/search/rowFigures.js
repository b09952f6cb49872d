import { outlivedSample } from '../catalogue/college.js';
import { formatMoney, formatNumber, formatPercent } from '../format.js';
import { familyPrice, netPriceResidency } from '../profile/familyPrice.js';
import { fewInWords } from '../profile/fewPeople.js';
import { milesFromHome, milesInWords } from '../profile/home.js';
import { isPaidByService } from '../profile/identity.js';
import { commaList } from '../profile/phrases.js';
import { tuitionLabel } from './chosenFilters.js';
import { FILTER_BY_ID, tuitionOf } from './filters.js';

const figure = (label, value, format) => ({
  label,
  text: (value ?? null) === null ? null : format(value),
});

function rate(id, label, college, format = formatPercent) {
  const few = college[id] !== null && fewInWords(college, id);
  return figure(commaList(label, few), college[id], format);
}

const acceptance = (college) =>
  college.acceptanceRate === null && college.openAdmission
    ? { label: 'admission', text: 'Open' }
    : rate('acceptanceRate', 'acceptance', college);

/** The family's price as every list words it. `text` is null where there is none. */
export function priceFigure(college, { aboutMe }) {
  const { amount, caption } = familyPrice(college, aboutMe);
  if (amount === null && isPaidByService(college))
    return { label: 'in return for service', text: 'No tuition' };
  if (amount === null && college.programPrice)
    return figure(
      'whole program, before aid',
      college.programPrice,
      formatMoney
    );
  const belowZero = commaList(
    netPriceResidency(college),
    'aid exceeds the cost'
  );
  return {
    ...figure(amount < 0 ? belowZero : caption, amount, formatMoney),
    isYearly: true,
  };
}

const OPTIONAL_FIGURES = {
  gradRate: (college) => rate('gradRate', 'graduation', college),
  tuition: (college, view) =>
    figure(
      tuitionLabel(view).toLowerCase(),
      tuitionOf(college, view),
      formatMoney
    ),
  sat: (college) => rate('satMid', 'median SAT', college, String),
  act: (college) => rate('actMid', 'median ACT', college, String),
  size: (college) => figure('undergrads', college.size, formatNumber),
};

const FIGURE_OF_SORT = { largest: 'size', smallest: 'size' };

/** The figure that the user is sorting or filtering on, else the graduation rate. */
export function figureOfInterest(sort, chosen) {
  const ids = [
    FIGURE_OF_SORT[sort] ?? sort,
    ...chosen.map(({ filterId }) => filterId),
  ];
  return ids.find((id) => id in OPTIONAL_FIGURES) ?? 'gradRate';
}

/** The three figures of a result's row. `text` is null where one is not reported. */
export const rowFigures = (college, view) => [
  acceptance(college),
  priceFigure(college, view),
  OPTIONAL_FIGURES[view.figureId](college, view),
];

const optionLabel = (filterId, college) =>
  FILTER_BY_ID[filterId].options.find(({ id }) => id === college[filterId])
    ?.label;

/** Why a saved college is no longer in the search. */
export const goneLabel = (college, meta) =>
  outlivedSample(college, meta) ? 'Invented sample' : 'Closed';

export const cityAndState = ({ city, state }) =>
  [city, state].filter(Boolean).join(', ');

function distanceText(college, { aboutMe = {}, mayNameAPlace }) {
  const miles = milesFromHome(college, aboutMe);
  if (miles === null) return null;
  // The spaces don't break, so that the number stays with its unit.
  const text = milesInWords(miles).replaceAll(' ', '\u00a0');
  return mayNameAPlace ? `${text} from home` : text;
}

/** "Northfield, MN · 40 miles · Private nonprofit". Four-year goes without saying. */
export const placeAndKind = (college, view = {}) =>
  [
    cityAndState(college),
    distanceText(college, view),
    optionLabel('type', college),
    college.level !== 'four_year' && optionLabel('level', college),
  ]
    .filter(Boolean)
    .join(' · ');
