import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  describeLeft,
  EMPTY_LEDGER,
  followRecords,
  judgeUse,
  ledgerOn,
  LIMIT_IDS,
  LIMITS,
  usesLeft,
  withUse,
} from '../../core/limits.js';
import { indexRecords } from '../../core/records.js';

const attempts = fc.array(
  fc.record({
    limit: fc.constantFrom(...LIMIT_IDS),
    id: fc.nat(30).map(String),
    day: fc.constantFrom('2027-03-13', '2027-03-14', '2027-03-15'),
  }),
  { maxLength: 300, size: 'max' }
);

test('a free user gets exactly the free number, whatever days are claimed', () => {
  const property = fc.property(attempts, (uses) => {
    const granted = {};
    let ledger = EMPTY_LEDGER;
    let latest = '';
    for (const { day, ...use } of uses) {
      if (day > latest) latest = day;
      const { free, isDaily } = LIMITS[use.limit];
      const ids = (granted[`${use.limit}${isDaily ? latest : ''}`] ??=
        new Set());
      const isDue = ids.has(use.id) || ids.size < free;

      ledger = ledgerOn(ledger, day);
      assert.equal(judgeUse(ledger, use, false) !== 'refuse', isDue);
      assert.notEqual(judgeUse(ledger, use, true), 'refuse');
      if (!isDue) continue;
      ids.add(use.id);
      ledger = withUse(ledger, use);
    }
  });
  fc.assert(property, { seed: 1 });
});

const visit = (state, fields) => ({
  type: 'visit',
  id: 'v',
  record: { id: 'v', state, proposalState: 'none', ...fields },
});
const part = (type) => ({ type, id: 'p', record: { visitId: 'v' } });

/** Visit logs and plans left after a device's records pass through these states. */
function leftAfter(...states) {
  const steps = [[], ...states].map((changes) => indexRecords(changes));
  const ledger = steps
    .slice(1)
    .reduce(
      (soFar, after, index) => followRecords(soFar, steps[index], after),
      EMPTY_LEDGER
    );
  return [usesLeft(ledger, 'visitLog'), usesLeft(ledger, 'visitPlan')];
}

test('a device gets a visit back only if it was deleted empty', () => {
  assert.deepEqual(leftAfter([visit('live')]), [0, 1]);
  assert.deepEqual(leftAfter([visit('live')], []), [1, 1]);
  assert.deepEqual(leftAfter([visit('planned')], [visit('live')], []), [1, 0]);
  assert.deepEqual(
    leftAfter([visit('completed', { notes: 'Rain' })], []),
    [0, 1]
  );
  for (const type of ['entry', 'rating', 'reflection']) {
    assert.deepEqual(leftAfter([visit('completed'), part(type)], []), [0, 1]);
  }
  assert.deepEqual(
    leftAfter([visit('planned', { proposalState: 'pending' })]),
    [1, 1]
  );
});

test('what is left reads as a sentence', () => {
  assert.equal(
    describeLeft('profileView', 1),
    '1 free college profile left today'
  );
  assert.equal(describeLeft('cardScan', 0), 'No free card scans left');
});

test('a device gives back a visit to an invented college once it has real ones', () => {
  const records = indexRecords([visit('live', { collegeId: 'sample-01' })]);
  const onSample = followRecords(EMPTY_LEDGER, records, records);
  const later = followRecords(onSample, records, records, {
    hasRealColleges: true,
  });
  assert.deepEqual(
    [onSample, later].map((ledger) => usesLeft(ledger, 'visitLog')),
    [0, 1]
  );
});
