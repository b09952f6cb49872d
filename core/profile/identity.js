import { STATE_NAMES } from '../usStates.js';
import { capitalize } from './phrases.js';

const TYPES = {
  public: 'public',
  private_nonprofit: 'private nonprofit',
  private_forprofit: 'for-profit',
};

const LEVELS = {
  four_year: 'four-year college',
  two_year: 'two-year college',
  certificate: 'certificate school',
  graduate: 'graduate school',
};

/** Such as "public four-year college". */
export const kindOf = ({ type, level }) =>
  [TYPES[type], LEVELS[level] ?? 'college'].filter(Boolean).join(' ');

/** The same for one college, which may call itself a university. */
export const ownKindOf = (college) =>
  college.level === 'four_year' && /\bUniversity\b/.test(college.name)
    ? kindOf(college).replace('college', 'university')
    : kindOf(college);

/** An undergraduate academy, which the government pays for in return for service. */
export const isPaidByService = ({ serviceAcademy, level }) =>
  Boolean(serviceAcademy) && level === 'four_year';

/** A sentence about debt or earnings, which a college's campuses share. */
export const acrossCampuses = ({ campus }, sentence) =>
  campus.sharesAidRecords
    ? `Across all campuses, ${sentence}`
    : capitalize(sentence);

/** What to call those who aren't graduate students. */
export const studentNoun = ({ level }) =>
  level === 'certificate' ? 'student' : 'undergraduate';

export const stateOf = ({ state }) => STATE_NAMES[state] ?? 'in-state';

/** Such as "Ann Arbor, Michigan". */
export const placeOf = ({ city, state }) =>
  [city, STATE_NAMES[state] ?? state].filter(Boolean).join(', ');

/** The line under its name. Details add to what its summary gives. */
export const bylineOf = (college) =>
  [
    placeOf(college),
    college.type === 'private_forprofit' && 'For-profit',
    ...(college.campus?.designations ?? []),
    college.academics?.onlineOnly && 'Online only',
  ]
    .filter(Boolean)
    .join(' · ');
