import { figureAt, sourceOf } from '../../catalogue/college.js';
import {
  formatMoney,
  formatNumber,
  formatPercent,
  NOT_REPORTED,
} from '../../format.js';
import { countOf } from '../../words.js';
import { usualBenchmark } from '../benchmarks.js';
import { fewInWords } from '../fewPeople.js';
import { milesInWords } from '../home.js';
import { commaList, sentences } from '../phrases.js';
import { ADMISSIONS_FIGURES } from './admissions.js';
import { AID_FIGURES, NET_PRICE_FIGURES } from './aid.js';
import { ACADEMIC_FIGURES, CAMPUS_FIGURES } from './campus.js';
import { COST_FIGURES, HOUSING_FIGURES } from './costs.js';
import { OUTCOME_FIGURES } from './outcomes.js';
import { ATHLETICS_FIGURES, STUDENT_FIGURES } from './students.js';

export const FIGURE_GROUPS = [
  { id: 'admissions', label: 'Admissions', figures: ADMISSIONS_FIGURES },
  { id: 'costs', label: 'Costs', figures: COST_FIGURES },
  { id: 'housing', label: 'Room & Board', figures: HOUSING_FIGURES },
  { id: 'netPrice', label: 'Net Price', figures: NET_PRICE_FIGURES },
  { id: 'aid', label: 'Aid & Loans', figures: AID_FIGURES },
  { id: 'outcomes', label: 'Outcomes', figures: OUTCOME_FIGURES },
  { id: 'students', label: 'Students', figures: STUDENT_FIGURES },
  { id: 'athletics', label: 'Athletics', figures: ATHLETICS_FIGURES },
  { id: 'academics', label: 'Academics', figures: ACADEMIC_FIGURES },
  { id: 'campus', label: 'Campus', figures: CAMPUS_FIGURES },
];

export const FIGURES = Object.fromEntries(
  FIGURE_GROUPS.flatMap(({ figures }) => figures).map((figure) => [
    figure.id,
    figure,
  ])
);

const FORMATS = {
  money: formatMoney,
  percent: formatPercent,
  number: formatNumber,
  text: String,
  graduates: (count) => countOf(count, 'graduate'),
  miles: milesInWords,
  months: (months) => countOf(months, 'month'),
  ratio: (students) => `${formatNumber(students)} to 1`,
  range: ({ low, high }) => `${low}–${high}`,
  yesNo: (isSo) => (isSo ? 'Yes' : 'No'),
  list: (items) => items.join(', '),
  // Drawn as a chart or a table, with no one value to print.
  breakdown: () => null,
};

function valueOf(figure, college) {
  const value = figure.value
    ? figure.value(college)
    : figureAt(college, figure.id);
  const isEmptyList = Array.isArray(value) && value.length === 0;
  const isBrokenRange =
    figure.format === 'range' && !(value?.low && value?.high);
  return isEmptyList || isBrokenRange ? null : (value ?? null);
}

const NEAR_SHARE = 0.02;
const NEAR_RATIO = 0.05;

function standingOf(value, median, format) {
  const near =
    format === 'percent' ? NEAR_SHARE : Math.abs(median) * NEAR_RATIO;
  if (Math.abs(value - median) <= near) return 'near';
  return value > median ? 'above' : 'below';
}

function medianBeside({ id, format }, value, benchmark) {
  const found = value !== null && benchmark.find(id);
  if (!found) return null;
  const { name, key, about, wider } = benchmark;
  const national = wider?.find(id);
  const text = FORMATS[format](found.median);
  return {
    value: found.median,
    text,
    standing: standingOf(value, found.median, format),
    name,
    key,
    about: about(text, found.count),
    national: national
      ? wider.about(FORMATS[format](national.median), national.count)
      : null,
  };
}

const FEW_PEOPLE =
  'Here it rests on so few people that one or two would change it a great deal.';

/**
 * A figure of a whole College, ready to show: `{id, label, format, value, text,
 * qualifier, isFew, median, meaning, covers, arithmetic, source, year}`. `median`
 * is null or the `benchmark`'s: `{value, text, standing: above | near | below, name,
 * key, about, national}`.
 */
export function readFigure(
  id,
  college,
  meta,
  benchmark = usualBenchmark(college, meta)
) {
  const figure = FIGURES[id];
  const { label, format, meaning, covers } = figure;
  const value = valueOf(figure, college);
  const ifReported = (describe) =>
    (value !== null && describe?.(college)) || null;
  const { source = null, year = null } =
    sourceOf(college, meta, figure.source) ?? {};
  const few = ifReported(() => fewInWords(college, id));
  return {
    id,
    label,
    format,
    value,
    text:
      value === null
        ? figure.absent?.(college) || NOT_REPORTED
        : FORMATS[format](value),
    qualifier: commaList(ifReported(figure.qualifier), few),
    isFew: Boolean(few),
    median: few ? null : medianBeside(figure, value, benchmark),
    meaning: sentences(meaning, ifReported(figure.caveat), few && FEW_PEOPLE),
    covers,
    arithmetic: ifReported(figure.arithmetic),
    source,
    year,
  };
}

/** One part of a breakdown, such as a race's share, as a figure with its own meaning. */
export const partOf = (whole, { key, format, ...part }) => ({
  ...whole,
  id: `${whole.id}.${key}`,
  format,
  text: FORMATS[format](part.value),
  median: null,
  arithmetic: null,
  ...part,
});

const STANDINGS = {
  above: 'Higher than',
  near: 'Close to',
  below: 'Lower than',
};

/** Says which way a figure lies from its median, and leaves good or bad to the reader. */
export const standingInWords = ({ standing, name, text }) =>
  `${STANDINGS[standing]} ${name} (${text})`;
