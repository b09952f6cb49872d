import { formatMoney } from '../../format.js';
import { countOf } from '../../words.js';
import { FEW_STUDENTS } from '../figures/admissions.js';
import { acrossCampuses } from '../identity.js';
import { sentences, shareInWords } from '../phrases.js';
import { hundred, isReported, meters, note } from './blocks.js';

const TIME_ALLOWED = {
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

export function outcomes({ college, read }) {
  const { earnings6, earnings10, gradRateOnTime } = college.outcomes;
  const pay = earnings10 ?? earnings6;
  const earned =
    pay !== null &&
    acrossCampuses(
      college,
      `former students typically earn ${formatMoney(pay)} a year, ${earnings10 === null ? 'six' : 'ten'} years after starting.`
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
          caption: 'Counted from the year they started.',
          sharesScale: true,
        }
      ),
    ],
  };
}
