import { formatMoney } from '../../format.js';
import { countOf } from '../../words.js';
import { FEW_STUDENTS } from '../figures/admissions.js';
import { sentences, shareInWords } from '../phrases.js';
import { isReported, meters, note } from './blocks.js';

const TIME_ALLOWED = {
  four_year: 'within six years',
  two_year: 'within three years',
};
const timeAllowed = ({ level }) =>
  TIME_ALLOWED[level] ?? 'within 1½ times the program’s length';

const isFew = ({ outcomes: { cohortSize } }) =>
  cohortSize > 0 && cohortSize < FEW_STUDENTS;

function graduationInWords(college) {
  const { gradRate, outcomes } = college;
  if (gradRate === null) return null;
  if (isFew(college)) {
    const finished = Math.round(gradRate * outcomes.cohortSize);
    return `Its graduation rate rests on only ${countOf(outcomes.cohortSize, 'student')}, of whom ${finished || 'none'} finished.`;
  }
  return `${shareInWords(gradRate, 'full-time students', ['graduates', 'graduate'])} ${timeAllowed(college)}.`;
}

function hundredStudents(college, read) {
  const [graduation, transfer] = [
    read('gradRate'),
    read('outcomes.transferRate'),
  ];
  if (!isReported(graduation) || isFew(college)) return null;
  const outOf100 = (share) => Math.round(Number((share * 100).toFixed(2)));
  const graduated = outOf100(graduation.value);
  const transferred = Math.min(outOf100(transfer.value ?? 0), 100 - graduated);
  return {
    type: 'dots',
    title: 'Of 100 who start here full-time',
    figure: graduation,
    groups: [
      { mark: 'full', count: graduated, label: 'graduate here' },
      {
        mark: 'half',
        count: transferred,
        label: 'transfer to another college',
      },
      {
        mark: 'empty',
        count: 100 - graduated - transferred,
        label: isReported(transfer)
          ? 'leave or are still studying'
          : 'transfer, leave or are still studying',
      },
    ].filter(({ count }) => count > 0),
  };
}

export function outcomes({ college, read }) {
  const { earnings6, earnings10, gradRateOnTime } = college.outcomes;
  const pay = earnings10 ?? earnings6;
  const earned =
    pay !== null &&
    `${earnings10 === null ? 'Six' : 'Ten'} years after starting, former students typically earn ${formatMoney(pay)} a year.`;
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
      college.gradRate !== null &&
        gradRateOnTime > college.gradRate &&
        note(
          'The on-time rate counts a different group of students, so here it is the higher of the two.'
        ),
      meters(
        'Staying',
        ['outcomes.retention', 'outcomes.transferRate'].map(read)
      ),
      meters(
        'Earning',
        ['outcomes.earnings6', 'outcomes.earnings10'].map(read),
        {
          caption: 'Years since starting, for students who got federal aid.',
          sharesScale: true,
        }
      ),
    ],
  };
}
