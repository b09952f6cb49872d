import { FIELDS_OF_STUDY } from '../../../core/catalogue/fieldsOfStudy.js';
import { parseName } from '../cells.js';
import { offerings, scorecard } from '../sources.js';
import { CALENDARS } from './codes.js';
import { cipsWithoutGraduates, majorsGiven } from './majors.js';
import { isBranch } from './place.js';
import {
  coded,
  except,
  firstOf,
  group,
  labelsWhere,
  sharesOf,
  yesNo,
} from './readers.js';

const FIELDS = FIELDS_OF_STUDY.map(({ id }) => ({
  id,
  share: scorecard.rate(`PCIP${id}`),
  programs: [`CIP${id}ASSOC`, `CIP${id}BACHL`].map(scorecard.number),
}));

/** A field is offered if it has a degree program, or had graduates. */
export const fields = (rows) =>
  FIELDS.filter(
    ({ share, programs }) =>
      share(rows) > 0 || programs.some((read) => read(rows) > 0)
  )
    .map(({ id }) => id)
    .sort();

// A branch reports nothing of how it teaches, but its name can.
const name = scorecard.column('INSTNM', parseName);
const isOnlineBranch = (rows) =>
  (isBranch(rows) && /\b(online|virtual)\b/i.test(name(rows))) || null;

export const academics = group({
  fieldShares: sharesOf(
    'id',
    Object.fromEntries(FIELDS.map(({ id, share }) => [id, share]))
  ),
  degrees: labelsWhere(offerings, {
    "Associate's": 'LEVEL3',
    "Bachelor's": 'LEVEL5',
    "Master's": 'LEVEL7',
    'Research doctorate': 'LEVEL17',
    'Professional doctorate': 'LEVEL18',
  }),
  studentFacultyRatio: scorecard.number('STUFACR'),
  fullTimeFaculty: scorecard.rate('PFTFAC'),
  calendar: coded(offerings.number('CALSYS'), CALENDARS),
  studyAbroad: yesNo(offerings.number('SLO6')),
  rotc: yesNo(offerings.number('SLO5')),
  apCredit: yesNo(offerings.number('CREDITS3')),
  onlineOnly: firstOf(yesNo(scorecard.number('DISTANCEONLY')), isOnlineBranch),
  accreditor: except(scorecard.text('ACCREDAGENCY'), 'EXEMPT'),
  majors: majorsGiven,
  cipsWithoutGraduates,
});
