import assert from 'node:assert/strict';
import { test } from 'node:test';
import { chosenFilters } from '../../../core/search/chosenFilters.js';
import { FILTER_BY_ID } from '../../../core/search/filters.js';
import { boundAsTyped, readBound } from '../../../core/search/ranges.js';
import { rowFigures } from '../../../core/search/rowFigures.js';

const { tuition, gradRate, sat } = FILTER_BY_ID;

test('a bound is read as people type it', () => {
  for (const typed of ['20000', ' $20,000 ', '20k', '20 000']) {
    assert.deepEqual(readBound(tuition, typed), { bound: 20000 });
  }
  assert.deepEqual(readBound(tuition, ' '), { bound: undefined });
  assert.deepEqual(readBound(tuition, 'cheap'), { problem: 'Enter a number.' });
  assert.deepEqual(readBound(sat, '36'), { problem: 'Enter 400 to 1600.' });
  assert.deepEqual(readBound(gradRate, '101'), {
    problem: 'Enter 0% to 100%.',
  });
});

test('every whole percentage reads back as typed', () => {
  for (let percent = 0; percent <= 100; percent += 1) {
    const { bound } = readBound(gradRate, `${percent}%`);
    assert.equal(boundAsTyped(gradRate, bound), String(percent));
  }
});

test('each choice has a chip that removes it alone', () => {
  const filters = {
    state: ['OH', 'MN'],
    tuitionMax: 30000,
    gradRateMin: 0,
    gradRateMax: 0.5,
    hbcu: true,
  };
  const labels = (some) => chosenFilters(some).map(({ label }) => label);
  assert.deepEqual(labels(filters), [
    'Minnesota',
    'Ohio',
    'In-state tuition up to $30,000',
    'Graduation rate 0%–50%',
    'Historically Black (HBCU)',
  ]);
  for (const { label, removal } of chosenFilters(filters)) {
    assert.deepEqual(
      labels({ ...filters, ...removal }),
      labels(filters).filter((other) => other !== label)
    );
  }
});

test('a row tells zero from unreported, and explains a negative price', () => {
  const figures = (college) =>
    rowFigures(
      { acceptanceRate: null, ...college },
      { aboutMe: {}, figureId: 'gradRate' }
    );
  const texts = (college) => figures(college).map(({ text }) => text);
  assert.deepEqual(texts({ netPrice: 0, gradRate: 0, openAdmission: true }), [
    'Open',
    '$0',
    '0%',
  ]);
  assert.deepEqual(texts({ netPrice: null, gradRate: null }), [
    null,
    null,
    null,
  ]);
  assert.deepEqual(figures({ netPrice: -1200 })[1], {
    text: '−$1,200',
    label: 'aid exceeds the cost',
    isYearly: true,
  });
  const inDistrict = (netPrice) =>
    figures({ type: 'public', districtDiscount: 900, netPrice })[1].label;
  assert.equal(inDistrict(5000), 'in-district, after aid');
  assert.equal(inDistrict(-5), 'in-district, aid exceeds the cost');
});
