import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  readTypedDay,
  readTypedTime,
} from '../../../core/visits/typedTimes.js';

test('a day is read as people type it', () => {
  for (const typed of [
    '2027-03-14',
    '3/14/2027',
    '03-14-27',
    '3.14.27',
    ' March 14th, 2027 ',
    'Sun, Mar 14, 2027',
    '14 mar 2027',
  ])
    assert.equal(readTypedDay(typed), '2027-03-14', typed);
  assert.equal(readTypedDay('Sept 3 2027'), '2027-09-03');
});

test('a time is read as people type it', () => {
  for (const typed of ['14:30', '2:30pm', '2:30 P.M.', '2.30 p', '2:30 PM'])
    assert.equal(readTypedTime(typed), '14:30', typed);
  assert.equal(readTypedTime('9am'), '09:00');
  assert.equal(readTypedTime('12 am'), '00:00');
});

test('what is no day or time comes back as it was typed', () => {
  for (const typed of ['', '2/30/2027', '14/3/2027', '3/14', 'soon'])
    assert.equal(readTypedDay(typed), typed);
  for (const typed of ['', '25:00', '13pm', '2'])
    assert.equal(readTypedTime(typed), typed);
});
