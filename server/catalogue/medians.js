import {
  figureAt,
  INCOME_BRACKETS,
  similarityKey,
} from '../../core/catalogue/college.js';
import { restsOnFew } from '../../core/profile/fewPeople.js';

// A median of fewer says nothing about what is usual.
const FEWEST_REPORTING = 5;

const COMPARED_FIGURES = [
  'size',
  'acceptanceRate',
  'satMid',
  'actMid',
  'tuitionIn',
  'tuitionOut',
  'stickerOut',
  'roomBoard',
  'gradRate',
  'netPrice',
  ...INCOME_BRACKETS.map((bracket) => `netPriceByIncome.${bracket}`),
  'admissions.fee',
  'costs.attendance',
  'costs.roomBoardOffCampus',
  'costs.program.price',
  'aidStats.pellShare',
  'aidStats.loanShare',
  'aidStats.medianDebt',
  'outcomes.gradRateOnTime',
  'outcomes.gradRatePell',
  'outcomes.retention',
  'outcomes.transferRate',
  'outcomes.earnings6',
  'outcomes.earnings10',
  'demographics.international',
  'demographics.partTime',
  'demographics.over25',
  'demographics.firstGeneration',
  'academics.studentFacultyRatio',
  'academics.fullTimeFaculty',
];

function median(values) {
  const sorted = values.toSorted((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  const value = (sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2;
  return values.every(Number.isInteger) && value > 1
    ? Math.round(value)
    : Number(value.toFixed(4));
}

function mediansOf(colleges) {
  const figures = {};
  for (const path of COMPARED_FIGURES) {
    const values = colleges
      .filter((college) => !restsOnFew(college, path))
      .map((college) => figureAt(college, path))
      .filter((value) => value !== null);
    if (values.length >= FEWEST_REPORTING)
      figures[path] = { median: median(values), count: values.length };
  }
  return { count: colleges.length, figures };
}

/** The medians of each group of similar colleges. */
export function similarMedians(colleges) {
  const keys = new Set(colleges.map(similarityKey).filter(Boolean));
  return Object.fromEntries(
    [...keys]
      .sort()
      .map((key) => [
        key,
        mediansOf(colleges.filter((college) => similarityKey(college) === key)),
      ])
  );
}
