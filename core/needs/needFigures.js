// The figure behind each need, from a whole College.
import { sourceOf } from '../catalogue/college.js';
import { formatMoney } from '../format.js';
import {
  givesMajor,
  listsWithoutGraduates,
  programsIn,
} from '../majors/offered.js';
import { familyPrice } from '../profile/familyPrice.js';
import { milesFromHome, milesInWords } from '../profile/home.js';
import { isPaidByService } from '../profile/identity.js';
import { hasTeam, teamsFor } from '../sports.js';
import { countOf } from '../words.js';

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

function dated(text, college, meta, group) {
  const year = sourceOf(college, meta, group)?.year;
  return year ? `${text} (${year})` : text;
}

function majorFigure({ major }, college, aboutMe, meta) {
  const isGiven = givesMajor(college, major);
  if (isGiven === null) return 'Its graduates aren’t reported';
  const graduates = sum(programsIn(college, major).map((row) => row.graduates));
  const none = listsWithoutGraduates(college, major)
    ? 'Listed, but nobody finished it'
    : 'Nobody finished it as a major';
  return dated(
    isGiven ? countOf(graduates, 'graduate') : none,
    college,
    meta,
    'majors'
  );
}

function sportFigure(need, college, aboutMe, meta) {
  const isFielded = hasTeam(college, aboutMe);
  if (isFielded === null) return 'The federal survey doesn’t tell';
  const rosters = teamsFor(college, aboutMe).map((row) => {
    const size = aboutMe.team
      ? row[aboutMe.team]
      : (row.men ?? 0) + (row.women ?? 0);
    return `${row.sport}: ${countOf(size, 'athlete')}`;
  });
  return dated(
    isFielded ? rosters.join('; ') : 'No varsity team',
    college,
    meta,
    'teams'
  );
}

function distanceFigure(need, college, aboutMe) {
  const miles = milesFromHome(college, aboutMe);
  return miles === null
    ? 'Its place on the map isn’t reported'
    : `${milesInWords(miles)} from home, in a straight line`;
}

function budgetFigure(need, college, aboutMe) {
  const { kind, amount, label } = familyPrice(college, aboutMe);
  if (amount === null)
    return isPaidByService(college)
      ? 'No tuition, in return for service'
      : 'No price for a year is reported';
  return `${label}: ${formatMoney(amount)}${kind === 'tuition' ? ', without living costs' : ''}`;
}

const sizeFigure = (need, { size }) =>
  size ? countOf(size, 'undergraduate') : 'No undergraduates are reported';

const FIGURES = {
  major: majorFigure,
  sport: sportFigure,
  distance: distanceFigure,
  budget: budgetFigure,
  size: sizeFigure,
};

export const figureBehind = (need, college, aboutMe, meta) =>
  FIGURES[need.kind](need, college, aboutMe, meta);
