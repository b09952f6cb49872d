// Varsity sports, as students name them and as the federal athletics survey does.
import { indexNames } from './search/named.js';
import { foldText } from './search/normalize.js';

export const TEAMS = ['men', 'women'];

// [label, other names]. About me stores an id made from the label, and a summary's
// `teamCodes` a place in this list: a change takes a new COPY_FORMAT.
const SPORT_NAMES = [
  ['Archery'],
  ['Artistic swimming', 'synchronized swimming, synchro'],
  ['Badminton'],
  ['Baseball'],
  ['Basketball', 'hoops, bball'],
  ['Beach volleyball', 'sand volleyball'],
  ['Bowling'],
  ['Cross country', 'xc, x country, crosscountry'],
  ['Diving', 'dive'],
  ['Equestrian', 'horseback riding, riding'],
  ['Fencing'],
  ['Field hockey'],
  ['Football'],
  ['Golf'],
  ['Gymnastics'],
  ['Ice hockey', 'hockey'],
  ['Lacrosse', 'lax'],
  ['Rifle', 'riflery'],
  ['Rodeo'],
  ['Rowing', 'crew'],
  ['Sailing'],
  ['Skiing', 'ski'],
  ['Soccer'],
  ['Softball'],
  ['Squash'],
  ['Swimming', 'swim, swimming and diving, swim and dive'],
  ['Table tennis', 'ping pong'],
  ['Tennis'],
  ['Track and field', 'track, track field, indoor track, outdoor track'],
  ['Volleyball'],
  ['Water polo'],
  ['Weightlifting', 'weight lifting'],
  ['Wrestling'],
];

export const SPORTS = SPORT_NAMES.map(([label]) => ({
  id: foldText(label).replace(/ /g, '-'),
  label,
}));

const index = indexNames(
  SPORT_NAMES.map(([label, others = ''], at) => [
    SPORTS[at],
    [label, ...others.split(', ')],
  ])
);

export const sportById = (id) =>
  SPORTS.find((sport) => sport.id === id) ?? null;
export const sportNamed = index.named;

export function findSports(text) {
  const found = index.find(text);
  return found.length > 0 ? found : index.near(text);
}

/** The names of teams that are not simply one sport's. */
export const TEAM_NAMES = {
  allTrack: 'Track and field and cross country',
  indoor: 'Indoor track and field',
  outdoor: 'Outdoor track and field',
  swimAndDive: 'Swimming and diving',
  unnamed: 'Other sports',
};

const SPORTS_OF_TEAM = new Map([
  ...SPORTS.map(({ id, label }) => [label, [id]]),
  [TEAM_NAMES.allTrack, ['track-and-field', 'cross-country']],
  [TEAM_NAMES.indoor, ['track-and-field']],
  [TEAM_NAMES.outdoor, ['track-and-field']],
  [TEAM_NAMES.swimAndDive, ['swimming', 'diving']],
]);

const sportsOf = (row) => SPORTS_OF_TEAM.get(row.sport) ?? [];

/** The rows of a whole College's `athletics.teams` that the student could join. */
export const teamsFor = (college, { sport, team }) =>
  college.athletics.teams.filter(
    (row) => sportsOf(row).includes(sport) && (!team || row[team] > 0)
  );

const FIRST_MARK = 0x23;
const MARKS = Object.fromEntries(
  SPORTS.map(({ id }, at) => [
    id,
    {
      men: String.fromCharCode(FIRST_MARK + at * 2),
      women: String.fromCharCode(FIRST_MARK + at * 2 + 1),
    },
  ])
);

/** A College's `teamCodes`: a character for each sport's men's or women's team. */
export function packTeamCodes(teams) {
  const marks = teams.flatMap((row) =>
    TEAMS.filter((team) => row[team] > 0).flatMap((team) =>
      sportsOf(row).map((sport) => MARKS[sport][team])
    )
  );
  return [...new Set(marks)].sort().join('');
}

const fields = (codes, marks, team) =>
  team
    ? codes.includes(marks[team])
    : codes.includes(marks.men) || codes.includes(marks.women);

/** True, false, or null where the survey doesn't tell. With no `team`, either will do. */
export function hasTeam({ teamCodes }, { sport, team }) {
  if (typeof teamCodes !== 'string' || !MARKS[sport]) return null;
  if (fields(teamCodes, MARKS[sport], team)) return true;
  // Many colleges report their divers under "Swimming".
  const mayDive = sport === 'diving' && fields(teamCodes, MARKS.swimming, team);
  return mayDive ? null : false;
}
