import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { formatMoney, formatPercent } from '../../../core/format.js';
import { shareInWords, simpleFraction } from '../../../core/profile/phrases.js';

test('money is grouped as Intl groups it', () => {
  fc.assert(
    fc.property(
      fc.nat(),
      (amount) => formatMoney(amount) === `$${amount.toLocaleString('en-US')}`
    ),
    { seed: 1 }
  );
  assert.deepEqual([-1200, -0.2, null].map(formatMoney), [
    '−$1,200',
    '$0',
    'Not reported',
  ]);
});

test('only none is 0%, and only all is 100%', () => {
  assert.deepEqual([0, 0.004, 0.285, 0.996, 1].map(formatPercent), [
    '0%',
    '<1%',
    '29%',
    '>99%',
    '100%',
  ]);
});

test('a fraction in words is within 2.5 points of the share', () => {
  for (let basisPoints = 100; basisPoints < 9700; basisPoints += 1) {
    const share = basisPoints / 10000;
    const [part, whole] = simpleFraction(share);
    assert.ok(Math.abs(part / whole - share) <= 0.025, `${share}`);
  }
});

test('a share agrees with its verb', () => {
  assert.deepEqual(
    [0.017, 0.04, 0.26, 0.46, 0.5, 0.66, 0.98].map((share) =>
      shareInWords(share, 'applicants', ['gets in', 'get in'])
    ),
    [
      'About 2 in 100 applicants get in',
      'About 1 in 25 applicants gets in',
      'About 1 in 4 applicants gets in',
      'Just under half of applicants get in',
      'About half of applicants get in',
      'About 2 in 3 applicants get in',
      'Nearly all applicants get in',
    ]
  );
});
