import { formatNumber } from '../../format.js';
import { restsOnFew } from '../fewPeople.js';
import { satTotal } from '../scores.js';

const APPLICANTS = 'People who applied to start as first-year students.';
const SCORE_SENDERS =
  'First-years who enrolled and sent this score. Where scores are optional, those with lower ones often don’t send them.';
const MIDDLE_HALF =
  'Half of the scores fall in this range, a quarter below it and a quarter above. It is not a cutoff.';

const TEST_POLICIES = {
  required: 'Tests required',
  optional: 'Test-optional',
  blind: 'Test-blind',
};

const count = (key, label, meaning) => ({
  id: `admissions.${key}`,
  label,
  format: 'number',
  meaning,
  covers: APPLICANTS,
  source: 'applicants',
});

const FEW_SENDERS = 0.1;

const range = (key, label) => ({
  id: `admissions.${key}`,
  label,
  format: 'range',
  meaning: MIDDLE_HALF,
  covers: SCORE_SENDERS,
  source: 'admissions',
  qualifier: (college) => {
    const share = college.admissions[key === 'act' ? 'actShare' : 'satShare'];
    const hasCount = restsOnFew(college, `admissions.${key}`);
    return (
      !hasCount && share !== null && share < FEW_SENDERS && 'few sent a score'
    );
  },
});

const senders = (test) => ({
  id: `admissions.${test.toLowerCase()}Share`,
  label: `Sent an ${test} score`,
  format: 'percent',
  meaning:
    'The fewer who sent a score, the less the range says about the whole class.',
  covers: 'First-years who enrolled.',
  source: 'applicants',
});

export const ADMISSIONS_FIGURES = [
  {
    id: 'acceptanceRate',
    label: 'Acceptance rate',
    format: 'percent',
    meaning:
      'The share of applicants who were offered a place. It is not any one student’s chance.',
    covers: APPLICANTS,
    source: 'admissions',
    absent: ({ openAdmission }) => openAdmission && 'Open admission',
    arithmetic: ({ admissions: { admitted, applied } }) =>
      admitted !== null &&
      applied > 0 &&
      `${formatNumber(admitted)} admitted ÷ ${formatNumber(applied)} who applied`,
  },
  count('applied', 'Applied', 'How many completed an application.'),
  count('admitted', 'Admitted', 'How many were offered a place.'),
  count(
    'enrolled',
    'Enrolled',
    'How many took their place, full-time or part-time.'
  ),
  {
    id: 'testPolicy',
    label: 'Test policy',
    format: 'text',
    value: ({ testPolicy }) => TEST_POLICIES[testPolicy],
    meaning:
      'Optional means that SAT or ACT scores count if you send them, and blind that they aren’t looked at. Policies change, so confirm it with the college.',
    covers: APPLICANTS,
    source: 'admissions',
  },
  {
    ...range('satTotal', 'SAT total'),
    value: satTotal,
    meaning: `${MIDDLE_HALF} Colleges report the two sections separately, so their sum is approximate.`,
    arithmetic: ({ admissions: { satReading: reading, satMath: math } }) =>
      `${reading.low} + ${math.low} to ${reading.high} + ${math.high}`,
  },
  range('satReading', 'SAT reading and writing'),
  range('satMath', 'SAT math'),
  range('act', 'ACT composite'),
  {
    id: 'satMid',
    label: 'Middle SAT score',
    format: 'text',
    meaning: 'The middle reading and writing score plus the middle math score.',
    covers: SCORE_SENDERS,
    source: 'admissions',
  },
  {
    id: 'actMid',
    label: 'Middle ACT score',
    format: 'text',
    meaning: 'Half of the composite scores are higher, and half lower.',
    covers: SCORE_SENDERS,
    source: 'admissions',
  },
  senders('SAT'),
  senders('ACT'),
  {
    id: 'admissions.factors',
    label: 'What an application needs',
    format: 'breakdown',
    meaning:
      'Required items must be sent. Considered items count if you send them. An English test usually applies only to students taught in another language.',
    covers: APPLICANTS,
    source: 'applicants',
  },
  {
    id: 'admissions.fee',
    label: 'Application fee',
    format: 'money',
    meaning: 'What it costs to apply. Ask about a waiver if it is a hardship.',
    covers: 'Undergraduate applicants.',
    source: 'housing',
  },
];
