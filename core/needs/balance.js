// How the student's test scores sit across the list. It never tells a chance of admission.
import { formatPercent } from '../format.js';
import { restsOnFew } from '../profile/fewPeople.js';
import { scoresAgainst } from '../profile/scores.js';
import { countOf, listInWords } from '../words.js';

// Below this, applicants with scores above the range are mostly refused too.
const VERY_SELECTIVE = 0.25;
const PLACES = ['above', 'within', 'below'];

const turnsAwayMost = (college) =>
  college.acceptanceRate !== null &&
  college.acceptanceRate < VERY_SELECTIVE &&
  !restsOnFew(college, 'acceptanceRate');

function whyNoRange({ testPolicy, openAdmission }) {
  if (openAdmission) return 'It admits anyone, whatever their scores.';
  return testPolicy === 'blind'
    ? 'It doesn’t read test scores.'
    : 'It reports no range for this test.';
}

/** Sentences on where the scores fall at one whole College. */
export function standingAt(college, aboutMe) {
  // An SAT range is the sum of its two sections' ranges.
  const places = scoresAgainst(college, aboutMe).map(
    ({ test, score, low, high, place }) =>
      `${test} ${score} is ${place} its middle range of ${test === 'SAT' ? 'about ' : ''}${low} to ${high}.`
  );
  return [
    ...(places.length > 0 ? places : [whyNoRange(college)]),
    turnsAwayMost(college) &&
      `It admits ${formatPercent(college.acceptanceRate)}, and turns away most applicants whatever their scores.`,
  ]
    .filter(Boolean)
    .join(' ');
}

function subjectOf({ sat, act }) {
  const told = [sat && `SAT ${sat}`, act && `ACT ${act}`].filter(Boolean);
  return told.length > 1 ? `The better of ${told.join(' and ')}` : told[0];
}

/** One sentence for a list of whole Colleges. */
export function balanceText(colleges, aboutMe) {
  const places = colleges.map(
    (college) => scoresAgainst(college, aboutMe)[0]?.place
  );
  const countAt = (place) => places.filter((it) => it === place).length;
  const parts = PLACES.filter(countAt).map((place, at) =>
    at === 0
      ? `${place} the middle range at ${countOf(countAt(place), 'college')}`
      : `${place} it at ${countAt(place)}`
  );
  const unplaced = countAt(undefined);
  const selective = colleges.filter(turnsAwayMost).length;
  const clauses = [
    parts.length > 0
      ? `${subjectOf(aboutMe)} is ${listInWords(parts)}${unplaced ? `, with no range at ${unplaced}` : ''}`
      : `${subjectOf(aboutMe)} has no middle range to go by on this list`,
    selective > 0 &&
      `${countOf(selective, 'college turns', 'colleges turn')} away most applicants whatever their scores`,
  ];
  return `${clauses.filter(Boolean).join('; ')}.`;
}
