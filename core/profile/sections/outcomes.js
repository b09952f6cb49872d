import { formatMoney, formatNumber } from '../../format.js';
import { countOf } from '../../words.js';
import { FEW_STUDENTS } from '../figures/admissions.js';
import { acrossCampuses } from '../identity.js';
import { sentences, shareInWords } from '../phrases.js';
import { hundred, isReported, meters, note } from './blocks.js';

export const TIME_ALLOWED = {
  four_year: 'within six years',
  two_year: 'within three years',
};

const isFew = ({ outcomes: { cohortSize } }) =>
  cohortSize > 0 && cohortSize < FEW_STUDENTS;

function graduationInWords(college) {
  const { gradRate, outcomes } = college;
  if (gradRate === null) return null;
  if (isFew(college)) {
    const finished = Math.round(gradRate * outcomes.cohortSize);
    return `Its graduation rate rests on only ${countOf(outcomes.cohortSize, 'student')}, of whom ${finished || 'none'} finished.`;
  }
  return `${shareInWords(gradRate, 'full-time students', ['graduates', 'graduate'])} ${TIME_ALLOWED[college.level] ?? 'from the program'}.`;
}

function hundredStudents(college, read) {
  const [graduation, transfer] = [
    read('gradRate'),
    read('outcomes.transferRate'),
  ];
  if (!isReported(graduation) || isFew(college)) return null;
  return hundred('Of 100 who start here full-time', graduation, [
    { mark: 'full', share: graduation.value, label: 'graduate here' },
    {
      mark: 'half',
      share: transfer.value ?? 0,
      label: 'transfer to another college',
    },
    {
      mark: 'empty',
      label: isReported(transfer)
        ? 'leave or are still studying'
        : 'transfer, leave or are still studying',
    },
  ]);
}

// At most colleges, a first-year class is about a fifth of the undergraduates.
const SMALL_PART = 0.04;

/** Why the graduation rates may not mean what they seem to. */
function graduationCaveat(college) {
  const { gradRate, size, outcomes } = college;
  const { cohortSize, gradRateOnTime } = outcomes;
  if (gradRate === null || isFew(college)) return null;
  const text = sentences(
    cohortSize > 0 &&
      cohortSize < size * SMALL_PART &&
      `These rates follow only ${formatNumber(cohortSize)} students who began college here full-time, and it enrolls ${formatNumber(size)}. They leave out transfer and part-time students.`,
    gradRateOnTime > gradRate &&
      'The on-time rate counts a different group of students, so here it is the higher of the two.',
    gradRateOnTime === 0 &&
      gradRate > 0 &&
      'An on-time rate of 0% can mean that programs run longer by design, as with co-ops, or that it wasn’t counted. Ask which.'
  );
  return text && note(text);
}

export function outcomes({ college, read }) {
  const { earnings6, earnings10 } = college.outcomes;
  const pay = earnings10 ?? earnings6;
  const earned =
    pay !== null &&
    acrossCampuses(
      college,
      `former students who had federal aid typically earn ${formatMoney(pay)} a year, ${earnings10 === null ? 'six' : 'ten'} years after starting.`
    );
  const graduated = graduationInWords(college);
  return {
    lead: graduated || earned,
    detail: sentences(graduated && earned),
    nothing: 'graduation or earnings figures',
    blocks: [
      hundredStudents(college, read),
      meters(
        'Graduating',
        ['gradRate', 'outcomes.gradRateOnTime', 'outcomes.gradRatePell'].map(
          read
        )
      ),
      graduationCaveat(college),
      meters(
        'Staying',
        ['outcomes.retention', 'outcomes.transferRate'].map(read)
      ),
      meters(
        'Earning',
        ['outcomes.earnings6', 'outcomes.earnings10'].map(read),
        {
          caption: 'Counted from the year they started.',
          sharesScale: true,
        }
      ),
    ],
  };
}
