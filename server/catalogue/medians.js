import {
  figureAt,
  INCOME_BRACKETS,
  similarityKey,
} from '../../core/catalogue/college.js';
import { medianOf } from '../../core/median.js';
import { restsOnFew } from '../../core/profile/fewPeople.js';
import { compact } from './memory.js';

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
  'aidStats.ownGrantShare',
  'aidStats.ownGrantAverage',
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

/** What a college brings to medians, in the order of COMPARED_FIGURES. */
export const comparedFigures = (college) =>
  COMPARED_FIGURES.map((path) =>
    restsOnFew(college, path) ? null : figureAt(college, path)
  );

/** `{count, figures}`, from each college's `comparedFigures`. */
export function mediansOf(members) {
  const figures = COMPARED_FIGURES.map((path, at) => [
    path,
    medianOf(members.map((values) => values[at])),
  ]).filter(([, found]) => found);
  return compact({
    count: members.length,
    figures: Object.fromEntries(figures),
  });
}

/** The medians of each group of similar colleges. */
export function similarMedians(colleges) {
  const keys = new Set(colleges.map(similarityKey).filter(Boolean));
  return Object.fromEntries(
    [...keys]
      .sort()
      .map((key) => [
        key,
        mediansOf(
          colleges
            .filter((college) => similarityKey(college) === key)
            .map(comparedFigures)
        ),
      ])
  );
}
