import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import Supercluster from 'supercluster';
import { clearOfPins, spreadPins } from '../../../core/map/crowding.js';
import { boundsOf, regionOf } from '../../../core/map/frame.js';
import {
  CLUSTERING,
  featureOf,
  markOfSpots,
  ownMarks,
  spotsIn,
} from '../../../core/map/marks.js';
import { groupIntoSpots } from '../../../core/map/spots.js';
import { collegeAt, FIVE_AT_ONE_SPOT } from '../../support/mapColleges.js';
import { holds } from '../../support/rankingProperties.js';

const WORLD = [-180, -85, 180, 85];
const COUNTRY_SCALE = 0.15;
const GUAM = collegeAt('guam', 13.43, 144.8);
const SAMOA = collegeAt('samoa', -14.32, -170.74);

const idsOf = (marks) =>
  marks.flatMap(({ colleges }) => colleges.map(({ id }) => id));

const pinsOf = (colleges) =>
  ownMarks(colleges.map((college) => ({ college, kind: 'tracked' })));

// From one building to a few states apart.
const anyOffset = fc
  .tuple(fc.integer({ min: -30, max: 30 }), fc.constantFrom(0, 1e-4, 1e-2, 0.2))
  .map(([steps, size]) => steps * size);
const anyColleges = fc
  .array(fc.tuple(anyOffset, anyOffset, fc.boolean()), {
    minLength: 1,
    maxLength: 30,
  })
  .map((rows) =>
    rows.map(([north, east, isOwn], at) =>
      collegeAt(String(at), 40 + north, -83 + east, { isOwn })
    )
  );

test('territories are pinned; closed colleges and those with no location are not', () => {
  const spots = groupIntoSpots([
    GUAM,
    SAMOA,
    collegeAt('online', null, null),
    collegeAt('unknown', 0, 0),
    collegeAt('closed', 40, -83, { closed: true }),
  ]);
  assert.deepEqual(idsOf(spots), ['guam', 'samoa']);
});

test('at every zoom each college is drawn once, and no own college is in a cluster', () => {
  holds(anyColleges, fc.integer({ min: 0, max: 18 }), (colleges, zoom) => {
    const spots = groupIntoSpots(colleges);
    const index = new Supercluster(CLUSTERING).load(spots.map(featureOf));
    const own = colleges.filter(({ isOwn }) => isOwn);
    const ownIds = new Set(own.map(({ id }) => id));
    const others = index
      .getClusters(WORLD, zoom)
      .map((feature) => markOfSpots(spotsIn(index, feature), ownIds))
      .filter(Boolean);
    const marks = [...pinsOf(own), ...others];

    assert.deepEqual(idsOf(marks).sort(), colleges.map(({ id }) => id).sort());
    assert.equal(new Set(marks.map(({ id }) => id)).size, marks.length);
  });
});

test('any two spots are far enough apart for a zoom to part them', () => {
  holds(anyColleges, (colleges) => {
    const spots = groupIntoSpots(colleges);
    spots.forEach((a, at) =>
      spots
        .slice(at + 1)
        .forEach((b) =>
          assert.ok(
            Math.max(Math.abs(a.lat - b.lat), Math.abs(a.lon - b.lon)) > 0.001
          )
        )
    );
  });
});

test('pins that would overlap stand side by side, and a lone pin stays put', () => {
  const colleges = [
    ...FIVE_AT_ONE_SPOT.slice(0, 2),
    collegeAt('far', 37, -122),
  ];
  const offsets = spreadPins(pinsOf(colleges), COUNTRY_SCALE).map(
    ({ id, offset }) => [id, offset.x]
  );
  assert.deepEqual(Object.fromEntries(offsets), { far: 0, a: -15, b: 15 });
});

test('each pin of a crowd opens its own college first, then the rest', () => {
  for (const pin of spreadPins(pinsOf(FIVE_AT_ONE_SPOT), COUNTRY_SCALE)) {
    assert.equal(pin.colleges[0].id, pin.id);
    assert.deepEqual(idsOf([pin]).sort(), [...'abcde']);
  }
});

test('a cluster steps out from under a pin, and from nothing else', () => {
  const cluster = markOfSpots(groupIntoSpots(FIVE_AT_ONE_SPOT), new Set());
  const offsetBeside = (lat, lon) =>
    clearOfPins(
      cluster,
      spreadPins(pinsOf([collegeAt('own', lat, lon)]), COUNTRY_SCALE),
      COUNTRY_SCALE
    ).offset;

  assert.ok(offsetBeside(40, -83).y > 0);
  assert.ok(offsetBeside(36, -83).y < 0);
  assert.equal(offsetBeside(40, -100), undefined);
});

test('a cluster is named for the town with most of its colleges', () => {
  const spots = groupIntoSpots([
    collegeAt('edge', 41, -83, { city: 'Edgeton' }),
    ...FIVE_AT_ONE_SPOT,
  ]);
  assert.equal(
    markOfSpots(spots, new Set()).label,
    '6 colleges around Testville, OH'
  );
});

test('Guam and American Samoa are framed across the Pacific', () => {
  const { longitude, longitudeDelta } = regionOf(boundsOf([GUAM, SAMOA]));
  assert.deepEqual([longitude, longitudeDelta].map(Math.round), [167, 44]);
});
