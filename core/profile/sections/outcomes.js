import { formatMoney, formatNumber } from '../../format.js';
import { countOf } from '../../words.js';
import { restsOnFew } from '../fewPeople.js';
import { timeAllowed } from '../figures/outcomes.js';
import { acrossCampuses } from '../identity.js';
import { sentences, shareInWords } from '../phrases.js';
import { hundred, isReported, meters, note } from './blocks.js';

const isFew = (college) => restsOnFew(college, 'gradRate');

function graduationInWords(college) {
  const { gradRate, gradCohort } = college;
  if (gradRate === null) return null;
  if (isFew(college)) {
    const finished = Math.round(gradRate * gradCohort);
    return `Its graduation rate rests on only ${countOf(gradCohort, 'student')}, of whom ${finished || 'none'} finished.`;
  }
  return `${shareInWords(gradRate, 'full-time students', ['graduates', 'graduate'])} ${timeAllowed(college)}.`;
}

/** A low rate at a feeder campus would otherwise read as students dropping out. */
function transfersInWords(college) {
  const { gradRate, outcomes, campus } = college;
  if (gradRate === null || isFew(college)) return null;
  const where = campus.sharesAidRecords
    ? 'another college or campus'
    : 'another college';
  return (
    outcomes.transferRate > gradRate &&
    `More than that transfer to ${where}, and aren’t counted if they graduate there.`
  );
}

function hundredStudents(college, read) {
  const [graduation, transfer] = [
    read('gradRate'),
    read('outcomes.transferRate'),
  ];
  if (!isReported(graduation) || isFew(college)) return null;
  const tracksTransfers = isReported(transfer);
  const groups = [
    {
      mark: 'full',
      from: graduation,
      label: 'graduate here',
      meaning: `How many in 100 finish here ${timeAllowed(college)}.`,
    },
    tracksTransfers && {
      mark: 'half',
      from: transfer,
      label: 'transfer to another college',
      meaning:
        'How many in 100 are known to have moved to another college without finishing here. They may have graduated there.',
    },
    {
      mark: 'empty',
      label: `${tracksTransfers ? '' : 'transfer, '}leave or are still studying`,
      meaning: tracksTransfers
        ? 'Everyone else: they stopped, were still enrolled when time ran out, or moved without the college knowing.'
        : 'Everyone who didn’t finish here in time. This college reports no transfers, so some may have graduated elsewhere.',
    },
  ];
  return hundred('Of 100 who start here full-time', groups.filter(Boolean));
}

// At most colleges, a first-year class is about a fifth of the undergraduates.
const SMALL_PART = 0.04;

/** Why the graduation rates may not mean what they seem to. */
function graduationCaveat(college) {
  const { gradRate, gradCohort, size, outcomes } = college;
  const { gradRateOnTime } = outcomes;
  if (gradRate === null || isFew(college)) return null;
  const text = sentences(
    gradCohort > 0 &&
      gradCohort < size * SMALL_PART &&
      `These rates follow only ${formatNumber(gradCohort)} students who began college here full-time, and it enrolls ${formatNumber(size)}. They leave out transfer and part-time students.`,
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
    detail: sentences(transfersInWords(college), graduated && earned),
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
