import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  familyPrice,
  wholeYearPrice,
} from '../../../core/profile/familyPrice.js';
import { brokenRules } from '../../support/profileRules.js';
import {
  buildProfile,
  colleges,
  familiesAt,
  meta,
  STATE,
  told,
} from '../../support/profiles.js';

const open = colleges.filter(({ closed }) => !closed);

test('every rule holds for the sample', () => {
  assert.deepEqual(brokenRules(open, meta, familiesAt), {});
});

test('a rate that disagrees with its counts breaks a rule', () => {
  const wrong = { ...STATE, acceptanceRate: STATE.acceptanceRate / 2 };
  assert.deepEqual(Object.keys(brokenRules([wrong], meta, familiesAt)), [
    'a rate agrees with its counts, from the same year',
  ]);
});

test('tuition alone is shown, and leads no sort by price', () => {
  const college = { ...STATE, stickerOut: null };
  const away = told({ homeState: 'TX' });
  assert.equal(familyPrice(college, away).amount, STATE.tuitionOut);
  assert.equal(wholeYearPrice(college, away), null);
});

test('living with family is priced in the latest year that counts food', () => {
  const earlierWithFamily = {
    tuitionIn: 10000,
    tuitionOut: 20000,
    costs: {
      year: '2024–25',
      tuitionInDistrict: 10000,
      books: 800,
      roomBoardWithFamily: 7000,
      otherWithFamily: 5000,
    },
  };
  const college = { ...STATE, costs: { ...STATE.costs, earlierWithFamily } };
  const { total } = buildProfile(college, meta, told())
    .sections.costs.blocks.find(({ type }) => type === 'sticker')
    .prices.find(({ living }) => living.id === 'withFamily');
  assert.deepEqual(
    [total.text, total.qualifier],
    ['$22,800', 'In-state, living with family, 2024–25']
  );
  assert.match(total.meaning, /newest prices leave out food/);
});
