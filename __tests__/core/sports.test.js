import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  findSports,
  hasTeam,
  packTeamCodes,
  sportNamed,
  TEAM_NAMES,
  teamsFor,
} from '../../core/sports.js';

const teams = [
  { sport: TEAM_NAMES.allTrack, men: null, women: 40 },
  { sport: TEAM_NAMES.outdoor, men: 30, women: null },
  { sport: 'Swimming', men: null, women: 20 },
  { sport: TEAM_NAMES.unnamed, men: 5, women: 5 },
];
const college = { teamCodes: packTeamCodes(teams), athletics: { teams } };
const answers = (sport) =>
  ['men', 'women', null].map((team) => hasTeam(college, { sport, team }));

test('a combined roster counts for each of its sports, and only for its team', () => {
  assert.deepEqual(answers('cross-country'), [false, true, true]);
  assert.deepEqual(answers('track-and-field'), [true, true, true]);
  assert.deepEqual(answers('golf'), [false, false, false]);
  assert.deepEqual(
    teamsFor(college, { sport: 'track-and-field', team: 'men' }),
    [teams[1]]
  );
});

test('what the survey does not tell is unknown', () => {
  assert.deepEqual(answers('diving'), [false, null, null]);
  assert.equal(hasTeam({ teamCodes: null }, { sport: 'golf' }), null);
});

test('sports are found as students type them', () => {
  assert.deepEqual(
    ['XC', 'Cross-Country', 'track & field', 'crew', 'hockey'].map(
      (name) => sportNamed(name).id
    ),
    [
      'cross-country',
      'cross-country',
      'track-and-field',
      'rowing',
      'ice-hockey',
    ]
  );
  assert.deepEqual(
    findSports('volley').map(({ id }) => id),
    ['volleyball', 'beach-volleyball']
  );
  assert.equal(findSports('vollyball')[0].id, 'volleyball');
});
