import { countOf } from '../../words.js';
import { studentNoun } from '../identity.js';
import { sentences, shareInWords } from '../phrases.js';
import { breakdown, rings, shareRows, split, tiles } from './blocks.js';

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

export function students({ college, read }) {
  const { international, graduateStudents } = college.demographics;
  const of = (key) => read(`demographics.${key}`);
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
    detail: sentences(studyInWords(college)),
    nothing: 'enrollment figures',
    blocks: [
      tiles(null, [
        read('size'),
        graduateStudents !== null && of('graduateStudents'),
      ]),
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
