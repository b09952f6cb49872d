import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  callLink,
  emailLink,
  formatPhone,
  groupContacts,
} from '../../core/contacts.js';

test('a call link holds only digits, with any extension after a pause', () => {
  assert.equal(callLink('(802) 555-0114'), 'tel:8025550114');
  assert.equal(callLink('802.555.0114 ext. 24'), 'tel:8025550114,24');
  assert.equal(callLink('Text 802-555-0114 x7'), 'tel:8025550114,7');
  assert.equal(callLink('+44 20 7946 0958'), 'tel:+442079460958');
});

test('an address cannot add fields to its email link', () => {
  assert.equal(
    emailLink('a+b?cc=c@example.edu'),
    'mailto:a%2Bb%3Fcc%3Dc@example.edu'
  );
});

test('only a bare US number is reformatted', () => {
  assert.equal(formatPhone('8025550114'), '(802) 555-0114');
  assert.equal(formatPhone('802 555 0114 x7'), '802 555 0114 x7');
});

test('contacts are grouped by college, all in order of name', () => {
  const contacts = [
    { id: '1', collegeId: '1', name: 'Zoe' },
    { id: '2', collegeId: '2', name: 'Max' },
    { id: '3', collegeId: '1', name: 'al' },
  ];
  const groups = groupContacts(
    contacts,
    (id) => ({ 1: 'Wren', 2: 'Alder' })[id]
  );
  assert.deepEqual(
    groups.map((group) => [
      group.name,
      ...group.contacts.map(({ name }) => name),
    ]),
    [
      ['Alder', 'Max'],
      ['Wren', 'al', 'Zoe'],
    ]
  );
});
