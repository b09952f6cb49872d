import { formatNumber } from '../../format.js';
import { countOf } from '../../words.js';
import { partOf } from '../figures/index.js';
import { stateOf, studentNoun } from '../identity.js';
import { sentences, shareInWords } from '../phrases.js';
import {
  breakdown,
  isReported,
  missingFile,
  rings,
  shareRows,
  split,
  tiles,
} from './blocks.js';

const COUNTED_AS = {
  International: 'who are in the US on a temporary visa',
  Unknown: 'whose race the college doesn’t know',
  'Two or more races': 'who name more than one race',
};
const raceMeans = (label) =>
  `The share of undergraduates ${COUNTED_AS[label] ?? `who are ${label}`}.`;

function enrollmentInWords(college) {
  const {
    size,
    demographics: { graduateStudents },
  } = college;
  const groups = [
    size > 0 &&
      countOf(
        size,
        graduateStudents > 0 ? 'undergraduate' : studentNoun(college)
      ),
    graduateStudents > 0 && countOf(graduateStudents, 'graduate student'),
  ].filter(Boolean);
  return groups.length > 0 ? `It has ${groups.join(' and ')}.` : null;
}

function studyInWords(college) {
  const { partTime } = college.demographics;
  if (!college.size || partTime === null) return null;
  const most = Math.max(partTime, 1 - partTime);
  return `${shareInWords(most, `${studentNoun(college)}s`, ['study'])} ${partTime > 0.5 ? 'part-time' : 'full-time'}.`;
}

// With more unknown, the share from its own state could be far off.
const MOST_UNKNOWN = 0.1;

function homesInWords(college, { value: homes, isFew }) {
  if (!homes || isFew || !(homes.inState > 0)) return null;
  const total = homes.firstYears;
  if (homes.unknown / total > MOST_UNKNOWN) return null;
  return `${shareInWords(homes.inState / total, 'first-years', ['is', 'are'])} from ${homeGround(college)}.`;
}

const homeGround = (college) =>
  stateOf(college).replace(/^(?=District|Federated|.*Islands)/, 'the ');

function firstYearHomes(college, whole) {
  const homes = whole.value;
  const total = homes.firstYears;
  const parts = [
    ['inState', stateOf(college), `from ${homeGround(college)}`],
    [
      'outOfState',
      'Elsewhere in the US',
      'from other US states and territories',
    ],
    ['abroad', 'Abroad', 'from other countries'],
    ['unknown', 'Home unknown', 'whose home the college doesn’t know'],
  ];
  return {
    caption: `Of ${countOf(total, 'first-year')}${whole.year ? ` in ${whole.year}` : ''}.`,
    figures: parts
      .filter(([key]) => homes[key] > 0)
      .map(([key, label, who]) =>
        partOf(whole, {
          key,
          label,
          format: 'percent',
          value: homes[key] / total,
          meaning: `The share of first-years ${who}. ${whole.meaning}`,
          arithmetic: `${formatNumber(homes[key])} ÷ ${countOf(total, 'first-year')}`,
        })
      ),
  };
}

export function students({ college, meta, read }) {
  const { international, graduateStudents } = college.demographics;
  const of = (key) => read(`demographics.${key}`);
  const homes = of('homes');
  const hasUndergraduates = college.size !== 0;
  const races = (race) => ({
    figures: shareRows(
      of('race'),
      [...race, { label: 'International', share: international }]
        .filter(({ share }) => share > 0)
        .sort((a, b) => b.share - a.share),
      raceMeans
    ),
  });

  return {
    lead: enrollmentInWords(college),
    detail: sentences(studyInWords(college), homesInWords(college, homes)),
    nothing: 'enrollment figures',
    blocks: [
      tiles(null, [
        read('size'),
        graduateStudents !== null && of('graduateStudents'),
      ]),
      hasUndergraduates &&
        ((!isReported(homes) &&
          missingFile(meta, 'homes', 'where first-years come from')) ||
          breakdown('shares', homes, () => firstYearHomes(college, homes))),
      hasUndergraduates && split('Women and men', [of('women'), of('men')]),
      hasUndergraduates && breakdown('shares', of('race'), races),
      hasUndergraduates &&
        rings(
          'Backgrounds',
          ['firstGeneration', 'international', 'partTime', 'over25'].map(of)
        ),
    ],
  };
}
