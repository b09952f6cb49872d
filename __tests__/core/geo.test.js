import assert from 'node:assert/strict';
import { test } from 'node:test';
import { metersBetween, nearestCampuses } from '../../core/geo.js';

const kilometers = (from, to) => Math.round(metersBetween(from, to) / 1000);

test('distances follow the globe, across the date line too', () => {
  assert.equal(kilometers({ lat: 40, lon: -83 }, { lat: 41, lon: -83 }), 111);
  assert.equal(
    kilometers({ lat: 60, lon: 179.5 }, { lat: 60, lon: -179.5 }),
    56
  );
});

test('the nearest campuses are open, placed, in range and in order', () => {
  const colleges = [
    { id: 'far', lat: 1.5, lon: 0.1 },
    { id: 'second', lat: 0.3, lon: 0.1 },
    { id: 'closed', lat: 0.1, lon: 0.1, closed: true },
    { id: 'unknown', lat: 0, lon: 0 },
    { id: 'unplaced', lat: null, lon: null },
    { id: 'first', lat: 0.2, lon: 0.1 },
  ];
  const ids = (options) =>
    nearestCampuses(colleges, { lat: 0.1, lon: 0.1 }, options).map(
      ({ college }) => college.id
    );
  assert.deepEqual(ids(), ['first', 'second', 'far']);
  assert.deepEqual(ids({ withinMeters: 50000 }), ['first', 'second']);
  assert.deepEqual(ids({ limit: 1 }), ['first']);
  assert.deepEqual(nearestCampuses(colleges, { lat: null, lon: null }), []);
});
