import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  matchText,
  NO_FILTER,
  ownColleges,
  passesFilter,
  spokenOwn,
} from '../../../core/map/ownColleges.js';
import { indexRecords } from '../../../core/records.js';
import { byIdOf, collegeAt } from '../../support/mapColleges.js';

const SAVED = {
  again: 'love',
  loved: 'love',
  dropped: 'like',
  closed: 'love',
  gone: 'love',
};
const VISITS = [
  ['again', 'completed'],
  ['again', 'planned'],
  ['live', 'live'],
  ['accepted', 'planned', 'accepted'],
  ['proposed', 'planned', 'pending'],
  ['dropped', 'cancelled'],
  ['closed', 'completed'],
];

const own = ownColleges(
  indexRecords([
    ...Object.entries(SAVED).map(([id, status]) => ({
      type: 'listEntry',
      id,
      record: { status },
    })),
    ...VISITS.map(([collegeId, state, proposalState = 'none'], id) => ({
      type: 'visit',
      id,
      record: { collegeId, state, proposalState },
    })),
  ]),
  byIdOf(
    ['again', 'loved', 'live', 'accepted', 'proposed', 'dropped', 'closed'].map(
      (id) => collegeAt(id, 40, -83, { name: id, closed: id === 'closed' })
    )
  )
);

test('a proposal, a cancelled plan and a closed college make no pin of their own', () => {
  assert.deepEqual(
    own.map((item) => [item.kind, spokenOwn(item)]),
    [
      ['planned', 'accepted, Planned'],
      ['visited', 'again, Visited, Planned, Love'],
      ['tracked', 'dropped, Tracked, Like'],
      ['visited', 'live, Visited'],
      ['tracked', 'loved, Tracked, Love'],
    ]
  );
});

test('chips of one group widen a filter, and the two groups narrow it', () => {
  const passing = (filter) =>
    own
      .filter((item) => passesFilter(item, { ...NO_FILTER, ...filter }))
      .map(({ college }) => college.id);

  assert.deepEqual(passing({ visits: ['planned'] }), ['accepted', 'again']);
  assert.deepEqual(passing({ interests: ['love', 'like'] }), [
    'again',
    'dropped',
    'loved',
  ]);
  assert.deepEqual(passing({ visits: ['unvisited'], interests: ['love'] }), [
    'loved',
  ]);
});

test('a match with no location is accounted for', () => {
  assert.equal(
    matchText(3, 2),
    '2 pins highlighted. No location for 1 college.'
  );
  assert.equal(matchText(0, 0), 'No colleges match');
});
