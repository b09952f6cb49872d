import { majorsOf } from '../profile/aboutMe.js';
import {
  distanceAnswer,
  majorAnswer,
  scoreAnswer,
  teamAnswer,
} from '../profile/answers.js';
import {
  FIGURE_GROUPS,
  FIGURES,
  readFigure,
} from '../profile/figures/index.js';
import { timeAllowed } from '../profile/figures/outcomes.js';
import { commaList } from '../profile/phrases.js';
import { familyPriceRows } from './familyPrices.js';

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
    distinct(
      colleges.filter(({ gradRate }) => gradRate !== null).map(timeAllowed)
    ).length > 1;

  // One college's own caveats would not be true of the others.
  const { label, meaning, covers } = FIGURES[id];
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
    cells: figures.map(({ value, text, qualifier, year, isFew }, at) => ({
      text,
      value: mixesTimes ? null : value,
      isUnsure: isFew,
      isMissing: value === null,
      note: commaList(
        value !== null && mixesTimes && timeAllowed(colleges[at]),
        qualifier,
        value < 0 && NEGATIVE_PRICE,
        value !== null && years.length > 1 && year
      ),
    })),
  };
}

/** The student's own questions. The family's price is with the other costs. */
function forYouGroup(colleges, meta, aboutMe) {
  const questions = [
    ...majorsOf(aboutMe, meta).map(
      (major) => (college) => majorAnswer(college, meta, major)
    ),
    (college) => teamAnswer(college, meta, aboutMe),
    (college) => distanceAnswer(college, aboutMe),
    (college) => scoreAnswer(college, aboutMe),
  ];
  const rows = questions
    .map((answerFor) => colleges.map(answerFor))
    .filter(([first]) => first)
    .map((answers) => ({
      id: answers[0].id,
      label: answers[0].label,
      cells: answers.map(({ text, note, isMissing }) => ({
        text,
        note,
        isMissing,
      })),
    }));
  return rows.length > 0 ? [{ id: 'forYou', label: 'For you', rows }] : [];
}

/**
 * Whole Colleges side by side, as groups of `{id, label, rows}`. A row is `{id,
 * label, explanation?, cells}`, with a `{text, note, isMissing}` for each college,
 * which has a `value` where the row can be ordered.
 */
export function compareStatistics(colleges, { meta, aboutMe }) {
  const rowOf = (id) =>
    id === FAMILY_PRICE
      ? familyPriceRows(colleges, aboutMe)
      : figureRow(id, colleges, meta);
  const groups = FIGURE_GROUPS.filter(({ id }) => COMPARED[id]).map(
    ({ id, label }) => ({
      id,
      label,
      rows: COMPARED[id].flatMap(rowOf).filter(Boolean),
    })
  );
  return [...forYouGroup(colleges, meta, aboutMe), ...groups];
}
