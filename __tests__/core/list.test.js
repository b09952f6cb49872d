import assert from 'node:assert/strict';
import { test } from 'node:test';
import { groupList, savedFirst, visitStanding } from '../../core/list.js';

const colleges = [
  { id: 'c', name: 'Cedar', netPrice: 0 },
  { id: 'b', name: 'birch', netPrice: null },
  { id: 'a', name: 'Alder', netPrice: 900 },
  { id: 'd', name: 'Dogwood', netPrice: 5 },
];
const love = { status: 'love' };
const idsOf = (some) => some.map(({ id }) => id).join('');

test('each group takes the chosen order, and empty groups are left out', () => {
  const entries = {
    a: love,
    b: love,
    c: love,
    d: { status: 'not_interested' },
  };
  const grouped = (sort) =>
    groupList({ colleges, entries, rankedIds: ['d', 'b'], sort }).map(
      (group) => `${group.interest.id} ${idsOf(group.colleges)}`
    );
  assert.deepEqual(grouped('fit'), ['love bac', 'not_interested d']);
  assert.equal(grouped('name')[0], 'love abc');
  assert.equal(grouped('netPrice')[0], 'love cab');
});

test('the picker lists loved and liked colleges first, even past its limit', () => {
  const entries = {
    d: love,
    b: { status: 'like' },
    a: { status: 'not_interested' },
  };
  assert.equal(idsOf(savedFirst(colleges, entries, 2)), 'dbc');
});

test('a row tells of a live visit, else a plan, else a past visit', () => {
  const visits = [
    { state: 'live' },
    { state: 'planned', plannedDate: '2027-03-14' },
    { state: 'completed' },
    { state: 'cancelled' },
  ].map((visit) => ({ ...visit, collegeId: 'a', proposalState: 'none' }));
  assert.deepEqual(
    visits.map((_, at) => visitStanding(visits.slice(at), 'a')?.label),
    ['Visiting now', 'Planned for Sun, Mar 14, 2027', 'Visited', undefined]
  );
  assert.equal(visitStanding(visits, 'b'), null);
});
