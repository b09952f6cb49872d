/*
 * A whole College's answers to the student's own questions, for the profile and for
 * Compare. Each is `{id, label, text, note, isMissing, sectionId}`.
 */
import { lacksFile, sourceOf } from '../catalogue/college.js';
import { formatMoney, formatNumber, NOT_REPORTED } from '../format.js';
import { covers } from '../majors/majors.js';
import {
  generalMajorOf,
  givesMajor,
  listsWithoutGraduates,
  programsIn,
} from '../majors/offered.js';
import { priceFigure } from '../search/rowFigures.js';
import { hasTeam, sportById, TEAM_NAMES, teamsFor } from '../sports.js';
import { countOf, listInWords } from '../words.js';
import { teamInWords } from './aboutMe.js';
import { typedPriceAt, wholeYearPrice } from './familyPrice.js';
import { fewInWords } from './fewPeople.js';
import { milesFromHome, milesInWords } from './home.js';
import { capitalize, commaList } from './phrases.js';
import { AWARDS, graduatesOf } from './programs.js';
import { scoresAgainst } from './scores.js';

const answer = (
  id,
  label,
  sectionId,
  { text, note = null, isMissing = false }
) => ({
  id,
  label,
  text,
  note: note && capitalize(note),
  isMissing,
  sectionId,
});

const unknown = (note) => ({ text: NOT_REPORTED, note, isMissing: true });

function whyUnknown(college, meta, file) {
  if (lacksFile(meta, file))
    return {
      ...unknown(`this catalog has no list of ${file}`),
      text: 'Unknown',
    };
  if (college.campus.mainCampusId)
    return unknown('counted with its main campus');
  if (file === 'majors')
    return unknown(
      college.level === 'graduate' ? 'it is a graduate school' : null
    );
  const { associations, division } = college.athletics;
  return unknown(
    division || associations.length > 0
      ? 'it has teams, but the federal survey lists none'
      : 'it reports no varsity sports'
  );
}

/** Such as " in 2023–24". */
export function inYearOf(college, meta, group) {
  const { year } = sourceOf(college, meta, group);
  return ` in ${year ?? 'the latest year'}`;
}

const awardsInWords = (programs) =>
  listInWords(
    Object.entries(AWARDS).flatMap(([id, { noun }]) => {
      const count = graduatesOf(programs.filter(({ award }) => award === id));
      return count > 0 ? countOf(count, noun) : [];
    })
  );

function majorInWords(college, meta, major) {
  const isGiven = givesMajor(college, major);
  if (isGiven === null) return whyUnknown(college, meta, 'majors');
  const when = inYearOf(college, meta, 'majors');
  if (isGiven)
    return {
      text: 'Offered',
      note: awardsInWords(programsIn(college, major)) + when,
    };
  const lesser = college.academics.majors.filter(({ cip }) =>
    covers(major, cip)
  );
  if (lesser.length > 0)
    return { text: 'No degrees', note: `only ${awardsInWords(lesser)}${when}` };
  if (listsWithoutGraduates(college, major))
    return {
      text: 'No graduates',
      note: `listed, but nobody finished it${when}`,
    };
  const general = generalMajorOf(major);
  const instead = general ? graduatesOf(programsIn(college, general)) : 0;
  return {
    text: 'Not listed',
    note:
      instead > 0
        ? `but ${formatNumber(instead)} finished ${general.label}${when}, so ask about a track`
        : `no undergraduates finished it${when}`,
  };
}

export const majorAnswer = (college, meta, major) =>
  answer(
    `major.${major.id}`,
    major.label,
    'academics',
    majorInWords(college, meta, major)
  );

export const playersInWords = (row, side) =>
  countOf(row[side], side === 'men' ? 'man' : 'woman', side);

/** Indoor and outdoor track are mostly the same runners, so the larger roster speaks. */
function rosterInWords(rows, { sport, team }) {
  const sides = team ? [team] : ['women', 'men'];
  const size = (row) => sides.reduce((sum, side) => sum + (row[side] ?? 0), 0);
  const row = rows.reduce((one, other) =>
    size(other) > size(one) ? other : one
  );
  // This row adds up the seasons, so a runner is in it up to three times.
  if (row.sport === TEAM_NAMES.allTrack)
    return `${countOf(size(row), 'roster place')} across track and cross country`;
  const people = sides
    .filter((side) => row[side] > 0)
    .map((side) => playersInWords(row, side));
  if (row.sport !== sportById(sport).label)
    return `${listInWords(people)} in ${row.sport.toLowerCase()}`;
  const teams = people.length > 1 ? 'teams' : 'team';
  return `${listInWords(people)} on the ${row.isCoed ? 'coed team' : teams}`;
}

function teamFound(college, meta, aboutMe) {
  const isFielded = hasTeam(college, aboutMe);
  if (isFielded === null && college.athletics.teams.length > 0)
    return unknown('divers may be counted with its swimmers');
  if (isFielded === null) return whyUnknown(college, meta, 'teams');
  const when = inYearOf(college, meta, 'teams');
  if (isFielded)
    return {
      text: 'Varsity team',
      note: rosterInWords(teamsFor(college, aboutMe), aboutMe) + when,
    };
  const other = aboutMe.team === 'men' ? 'women’s' : 'men’s';
  return {
    text: 'No varsity team',
    note: hasTeam(college, { sport: aboutMe.sport })
      ? `only a ${other} team${when}`
      : `none reported${when}, and clubs aren’t counted`,
  };
}

export const teamAnswer = (college, meta, aboutMe) =>
  teamInWords(aboutMe) &&
  answer(
    'team',
    teamInWords(aboutMe),
    'athletics',
    teamFound(college, meta, aboutMe)
  );

function distanceFound(college, aboutMe) {
  if (college.academics.onlineOnly)
    return { text: 'Online', note: 'it teaches only online' };
  const miles = milesFromHome(college, aboutMe);
  if (miles === null) return unknown(null);
  const { maxMiles } = aboutMe;
  return {
    text: milesInWords(miles),
    note: commaList(
      'in a straight line',
      maxMiles &&
        `${miles > maxMiles ? 'beyond' : 'within'} your ${formatNumber(maxMiles)}`
    ),
  };
}

export const distanceAnswer = (college, aboutMe) =>
  aboutMe.zip &&
  answer('distance', 'From home', 'campus', distanceFound(college, aboutMe));

function budgetInWords(amount, budget) {
  if (amount === null || budget === null) return null;
  return amount > budget
    ? `${formatMoney(amount - budget)} over your budget`
    : 'within your budget';
}

export function priceAnswer(college, aboutMe) {
  const { homeState, incomeBracket, budget } = aboutMe;
  const typed = typedPriceAt(college, aboutMe);
  if (!typed && !homeState && !incomeBracket && budget === null) return null;
  const { text, label, isYearly } = priceFigure(college, { aboutMe });
  const note = commaList(
    label,
    budgetInWords(wholeYearPrice(college, aboutMe) ?? null, budget)
  );
  return answer(
    'price',
    isYearly && !college.programPrice
      ? 'A year for your family'
      : 'Your family’s price',
    college.netPrice === null && !typed ? 'costs' : 'netPrice',
    text === null ? unknown(null) : { text, note }
  );
}

function scoreFound(college, aboutMe) {
  if (college.openAdmission)
    return { text: 'Open admission', note: 'scores don’t decide who gets in' };
  if (college.testPolicy === 'blind')
    return { text: 'Not considered', note: 'it doesn’t look at scores' };
  const [best] = scoresAgainst(college, aboutMe);
  if (!best) {
    const tests = [aboutMe.sat && 'SAT', aboutMe.act && 'ACT'].filter(Boolean);
    return unknown(`it gives no ${tests.join(' or ')} range`);
  }
  const { test, figureId, score, low, high, place } = best;
  return {
    text: `${capitalize(place)} range`,
    note: commaList(
      `${test} ${score} against a middle half of ${low}–${high}`,
      fewInWords(college, figureId)
    ),
  };
}

export const scoreAnswer = (college, aboutMe) =>
  (aboutMe.sat || aboutMe.act) &&
  answer('score', 'Test score', 'admissions', scoreFound(college, aboutMe));
