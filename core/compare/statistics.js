import { formatMoney } from '../format.js';
import { familyPrice } from '../profile/familyPrice.js';
import { FIGURE_GROUPS, readFigure } from '../profile/figures/index.js';
import { TIME_ALLOWED } from '../profile/sections/outcomes.js';

const FAMILY_PRICE = 'familyPrice';
const DISTRICT_TUITION = 'costs.tuitionInDistrict';

/** Which of the profile's figures are compared, by the id of their group. */
const COMPARED = {
  admissions: [
    'acceptanceRate',
    'admissions.satTotal',
    'admissions.act',
    'testPolicy',
  ],
  costs: [
    FAMILY_PRICE,
    'netPrice',
    DISTRICT_TUITION,
    'tuitionIn',
    'tuitionOut',
    'costs.program.tuition',
    'roomBoard',
    'aidStats.medianDebt',
  ],
  outcomes: [
    'gradRate',
    'outcomes.gradRateOnTime',
    'outcomes.retention',
    'outcomes.earnings10',
  ],
  campus: ['size', 'academics.studentFacultyRatio', 'campus.locale'],
};

const NEGATIVE_PRICE = 'aid exceeds the cost';

const noteOf = (...parts) => parts.filter(Boolean).join(', ') || null;
const distinct = (values) => [...new Set(values.filter(Boolean))];
const hasDistrictRate = ({ districtDiscount }) => districtDiscount > 0;

function figureRow(id, colleges, meta) {
  const figures = colleges.map((college) => readFigure(id, college, meta));
  const reported = figures.filter(({ value }) => value !== null);
  // Only trade schools are priced by program.
  if (reported.length === 0 && id.startsWith('costs.program')) return null;
  if (id === DISTRICT_TUITION && !colleges.some(hasDistrictRate)) return null;
  // Graduating in three years and in six look alike unless each says so.
  const mixesTimes =
    id === 'gradRate' &&
    distinct(colleges.map(({ level }) => level)).length > 1;

  const { label, meaning, covers } = figures[0];
  const years = distinct(reported.map(({ year }) => year));
  return {
    id,
    label,
    explanation: {
      label,
      meaning,
      covers,
      text: null,
      source: distinct(reported.map(({ source }) => source)).join('; '),
      year: years.join(' and '),
    },
    cells: figures.map(({ value, text, qualifier, year }, at) => ({
      text,
      isMissing: value === null,
      note: noteOf(
        value !== null && mixesTimes && TIME_ALLOWED[colleges[at].level],
        qualifier,
        value < 0 && NEGATIVE_PRICE,
        value !== null && years.length > 1 && year
      ),
    })),
  };
}

/** Left out where it would only repeat the average net price. */
function familyPriceRow(colleges, aboutMe) {
  const prices = colleges.map((college) => familyPrice(college, aboutMe));
  if (prices.every(({ kind }) => kind === 'average')) return null;
  return {
    id: FAMILY_PRICE,
    label: 'A year for your family',
    cells: prices.map(({ amount, caption }) => ({
      text: formatMoney(amount),
      isMissing: amount === null,
      note: noteOf(amount !== null && caption, amount < 0 && NEGATIVE_PRICE),
    })),
  };
}

/**
 * Whole Colleges side by side, as groups of `{id, label, rows}`. A row is `{id,
 * label, explanation?, cells}`, with a `{text, note, isMissing}` for each college.
 */
export function compareStatistics(colleges, { meta, aboutMe }) {
  const rowOf = (id) =>
    id === FAMILY_PRICE
      ? familyPriceRow(colleges, aboutMe)
      : figureRow(id, colleges, meta);
  return FIGURE_GROUPS.filter(({ id }) => COMPARED[id]).map(
    ({ id, label }) => ({
      id,
      label,
      rows: COMPARED[id].map(rowOf).filter(Boolean),
    })
  );
}
