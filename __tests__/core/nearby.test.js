import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { metersBetween } from '../../core/geo.js';
import {
  campusAt,
  campusesToWatch,
  chooseFences,
  shouldPrompt,
} from '../../core/nearby.js';
import { holds } from '../support/rankingProperties.js';

const SPOT = { lat: 40, lon: -80 };

function watched({ statuses = {}, visits = [], colleges = {} }) {
  const ids = [
    ...Object.keys(statuses),
    ...visits.map(({ collegeId }) => collegeId),
  ];
  const records = {
    listEntry: Object.fromEntries(
      Object.entries(statuses).map(([id, status]) => [id, { status }])
    ),
    visit: { ...visits },
  };
  const byId = Object.fromEntries(
    ids.map((id) => [id, { id, ...SPOT, ...colleges[id] }])
  );
  return campusesToWatch(records, byId);
}

test('saved and planned colleges are watched; unwanted, closed and unplaced ones are not', () => {
  const plan = (collegeId, fields) => ({
    collegeId,
    state: 'planned',
    proposalState: 'none',
    ...fields,
  });
  const campuses = watched({
    statuses: {
      loved: 'love',
      liked: 'like',
      unwanted: 'not_interested',
      closed: 'love',
      unplaced: 'love',
      zero: 'like',
    },
    visits: [
      plan('planned'),
      plan('unwanted'),
      plan('proposed', { proposalState: 'pending' }),
      plan('cancelled', { state: 'cancelled' }),
    ],
    colleges: {
      closed: { closed: true },
      unplaced: { lat: null },
      zero: { lat: 0, lon: 0 },
    },
  });
  assert.deepEqual(
    campuses.map(({ id }) => id),
    ['liked', 'loved', 'planned']
  );
});

test('no prompt comes during a visit there, or on the day of one', () => {
  const startedAt = new Date('2027-03-14T10:00').toISOString();
  const promptsOn = (day, state) => {
    const visits = [{ collegeId: 'a', state, startedAt }];
    return shouldPrompt(
      watched({ statuses: { a: 'love' }, visits })[0],
      {},
      day
    );
  };
  assert.equal(promptsOn('2027-03-14', 'completed'), false);
  assert.equal(promptsOn('2027-03-15', 'live'), false);
  assert.equal(promptsOn('2027-03-15', 'completed'), true);
});

test('a campus is reached within 500 m, by a fix that is good enough to say', () => {
  const at = (meters, accuracy) =>
    campusAt([SPOT], { ...SPOT, lat: 40 + meters / 111_195, accuracy });
  assert.deepEqual(
    [at(490, 20), at(510, 20), at(0, 3000)],
    [SPOT, undefined, undefined]
  );
});

test('no college left without a fence is nearer than one that has one', () => {
  const place = fc.record({
    lat: fc.integer({ min: 13, max: 65 }),
    lon: fc.integer({ min: -180, max: 180 }),
  });
  holds(
    fc.array(place, { maxLength: 60, size: 'max' }),
    place,
    (places, from) => {
      const campuses = places.map((spot, index) => ({
        ...spot,
        id: `${index}`,
      }));
      const fences = chooseFences(campuses, from);
      const reach = Math.max(
        ...fences.map((fence) => metersBetween(from, fence))
      );
      assert.equal(fences.length, Math.min(20, campuses.length));
      for (const campus of campuses) {
        assert.ok(
          fences.includes(campus) || metersBetween(from, campus) >= reach
        );
      }
    }
  );
});
