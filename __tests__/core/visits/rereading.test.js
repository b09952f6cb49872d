import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  visitPartId,
  indexRecords,
  ratingChanges,
} from '../../../core/records.js';
import { headlines, strongestNote } from '../../../core/visits/digest.js';
import { newEntry } from '../../../core/visits/entries.js';
import { excerptOf, searchNotes } from '../../../core/visits/noteSearch.js';
import { recapAsText, recapParts } from '../../../core/visits/recap.js';
import { initialsOf } from '../../../core/words.js';

process.env.TZ = 'America/New_York';

const STUDENT = { id: 's', displayName: 'Test Student', role: 'student' };
const PARENT = { id: 'p', displayName: 'Test Parent', role: 'parent' };
const COLLEGES = {
  1: { name: 'Wrenfield College' },
  2: { name: 'Providence Conservatory' },
};

const visitOn = (id, collegeId, day, fields) => ({
  id,
  collegeId,
  studentId: STUDENT.id,
  startedAt: `${day}T15:00:00.000Z`,
  endedAt: `${day}T17:15:00.000Z`,
  ...fields,
});
const EARLY = visitOn('early', 1, '2027-03-01');
const LATE = visitOn('late', 2, '2027-04-01', { notes: 'Park in lot B' });

let made = 0;
function note(text, { visit = EARLY, author = STUDENT, ...fields } = {}) {
  made += 1;
  return newEntry(
    { id: `entry-${made}`, kind: 'note', text, ...fields },
    { visitId: visit.id, author, at: new Date(made).toISOString() }
  );
}

const recordsWith = (entries) =>
  indexRecords([
    ...[EARLY, LATE].map((record) => ({
      type: 'visit',
      id: record.id,
      record,
    })),
    ...entries.map((record) => ({ type: 'entry', id: record.id, record })),
    ...ratingChanges(EARLY.id, { dining: 2, academics: 4 }),
    {
      type: 'reflection',
      id: visitPartId(EARLY.id, 'worry'),
      record: { visitId: EARLY.id, questionId: 'worry', answer: 'The winters' },
    },
  ]);

const RECORDS = recordsWith([
  note('The café’s crêpes', { tag: 'pro', category: 'dining' }),
  note('Small dorm\nNo elevator', { tag: 'con', author: PARENT }),
  note('Old library', { kind: 'photo' }),
  note(null, { kind: 'photo' }),
  note('Dorms feel like a real college', { visit: LATE, tag: 'pro' }),
]);

const textsFor = (query, records = RECORDS) =>
  searchNotes(records, query, (id) => COLLEGES[id]).map(({ text }) => text);

test('search ignores case, accents, apostrophes and word order', () => {
  for (const query of ['CREPES', " crêpes  cafe's ", 'caf', 'dining pro']) {
    assert.deepEqual(textsFor(query), ['The café’s crêpes'], query);
  }
  for (const query of ['', '?!', 'repes', '.*', 'crepes elevator']) {
    assert.deepEqual(textsFor(query), [], query);
  }
});

test('search covers captions, answers and plans, the latest visit first', () => {
  assert.deepEqual(textsFor('libraries'), ['Old library']);
  assert.deepEqual(textsFor('winter'), ['The winters']);
  assert.deepEqual(textsFor('lot b'), ['Park in lot B']);
  assert.deepEqual(textsFor('dorms'), [
    'Dorms feel like a real college',
    'Small dorm\nNo elevator',
  ]);
});

test('a college’s name narrows a search, and never outranks a note that says it', () => {
  assert.deepEqual(textsFor('wrenfield dorm'), ['Small dorm\nNo elevator']);
  assert.equal(textsFor('college')[0], 'Dorms feel like a real college');
});

test('a tag finds notes with that tag, and no name or word that it begins', () => {
  const records = recordsWith([
    note('Good band', { visit: LATE, tag: 'pro' }),
    note('A dull professor', { visit: LATE, tag: 'con' }),
    note('All concrete', { visit: LATE }),
    note('Elsewhere', { tag: 'pro' }),
  ]);
  for (const query of ['providence pro', 'PROS prov']) {
    assert.deepEqual(textsFor(query, records), ['Good band'], query);
  }
  assert.deepEqual(textsFor('cons', records), ['A dull professor']);
  assert.deepEqual(textsFor('prof', records), ['A dull professor']);
});

test('punctuation inside a word or number makes no difference, in the note or the query', () => {
  for (const spellings of [
    ['Wi-Fi', 'wifi', 'Wi‑Fi'],
    ['$5,000', '5000'],
    ['A/C', 'AC'],
    ['co-ed', 'coed'],
    ['Ph.D.', 'PhD'],
  ]) {
    for (const written of spellings) {
      const text = `It has ${written} there`;
      for (const query of spellings) {
        assert.deepEqual(
          textsFor(query, recordsWith([note(text)])),
          [text],
          query
        );
        const marked = excerptOf(text, query).filter(({ isMatch }) => isMatch);
        assert.deepEqual(marked, [{ text: written, isMatch: true }]);
      }
    }
  }
});

const WITH_ANSWERS = {
  ...recordsWith([
    note('Two', { answerTo: 'choir', private: true }),
    note('Only one', { answerTo: 'choir' }),
    note('Professors', { asked: 'Who teaches?' }),
    note('Dad is a lot', { kind: 'impression', private: true }),
    note(null, { kind: 'photo', place: 'Stadium' }),
  ]),
  question: { choir: { id: 'choir', text: 'Is there a choir?' } },
};

test('an answer is found by its question, and a photo by its place', () => {
  assert.deepEqual(textsFor('choir two', WITH_ANSWERS), [
    'Is there a choir? Two',
  ]);
  assert.deepEqual(textsFor('teaches', WITH_ANSWERS), [
    'Who teaches? Professors',
  ]);
  assert.deepEqual(textsFor('stadium', WITH_ANSWERS), ['Stadium']);
});

test('any word of a note finds it, and shows in its excerpt', () => {
  const word = fc.stringMatching(/^[A-Za-zéñ]{2,9}$/);
  const words = fc.array(word, { minLength: 1, maxLength: 60, size: 'max' });
  fc.assert(
    fc.property(words, fc.nat(), (typed, index) => {
      const [text, query] = [typed.join(' '), typed[index % typed.length]];
      assert.ok(textsFor(query, recordsWith([note(text)])).includes(text));
      const opening = excerptOf(text, query).slice(0, 10);
      assert.ok(opening.some(({ isMatch }) => isMatch));
    }),
    { seed: 1 }
  );
});

test('the best pro and worst con follow the student’s words and stars', () => {
  const ratings = [
    { category: 'housing', stars: 5 },
    { category: 'dining', stars: 1 },
  ];
  const strongest = (tag) =>
    strongestNote(
      [
        note('Dorm', { tag, category: 'housing' }),
        note('A long note about nothing in particular', { tag }),
        note('The rooms', { tag, category: 'housing' }),
        note('The food', { tag, category: 'dining' }),
        note('The rooms, I say', { tag, category: 'housing', author: PARENT }),
      ],
      ratings,
      tag
    ).text;
  assert.equal(strongest('pro'), 'The rooms');
  assert.equal(strongest('con'), 'The food');
  assert.equal(strongestNote([note('Neutral')], ratings, 'pro'), null);
});

test('a bare place headlines a visit only when nothing fuller was written', () => {
  const bare = [note('Dorm', { tag: 'con' }), note('quad.', { tag: 'pro' })];
  const beside = (...others) =>
    headlines([...bare, ...others], []).map(({ text }) => text);
  assert.deepEqual(beside(note(null, { kind: 'photo' })), ['quad.', 'Dorm']);
  assert.deepEqual(beside(note('Mold', { tag: 'con', author: PARENT })), [
    'Mold',
  ]);
  assert.deepEqual(beside(note('Dorm: clean', { tag: 'pro' })), [
    'Dorm: clean',
  ]);
  assert.deepEqual(beside(note('Hm'), note('Home', { kind: 'impression' })), [
    'Home',
  ]);
});

const WRENFIELD = { name: 'Wrenfield College' };

test('a recap as text holds one visit, and credits a parent’s words', () => {
  assert.equal(
    recapAsText(RECORDS, EARLY, WRENFIELD),
    [
      'Wrenfield College\nMon, Mar 1, 2027 · 2 hr 15 min\nArrived at 10:00 AM',
      'Pros\n• The café’s crêpes',
      'Cons\n• Small dorm\n  No elevator (Test Parent)',
      'Photo captions\n• Old library',
      'Ratings\n• Academics: 4 of 5\n• Dining: 2 of 5',
    ].join('\n\n')
  );
});

test('a recap holds private answers only once they are chosen, and no part that is left out', () => {
  assert.deepEqual(
    recapParts(RECORDS, EARLY).map(({ id }) => id),
    ['own', 'parents', 'ratings', 'answers']
  );
  assert.equal(
    recapAsText(RECORDS, EARLY, WRENFIELD, ['parents', 'answers']),
    [
      'Wrenfield College\nMon, Mar 1, 2027 · 2 hr 15 min\nArrived at 10:00 AM',
      'Cons\n• Small dorm\n  No elevator (Test Parent)',
      'What worried you, even a little?\nThe winters',
    ].join('\n\n')
  );
  const unanswered = { ...RECORDS, reflection: {} };
  assert.ok(!recapParts(unanswered, EARLY).some((part) => part.isPrivate));
});

test('a recap holds “Only me” notes, and the student’s own questions, only once they are chosen', () => {
  const usual = recapAsText(WITH_ANSWERS, EARLY, WRENFIELD);
  assert.match(usual, /• Only one\n• Who teaches\? Professors/);
  assert.doesNotMatch(usual, /choir|Two|Dad/);
  assert.match(
    recapAsText(WITH_ANSWERS, EARLY, WRENFIELD, ['onlyMe']),
    /Impressions\n• Dad is a lot\n\nOther notes\n• Is there a choir\? Two$/
  );
});

test('initials come from the first and last names, however they are typed', () => {
  assert.deepEqual(
    [' ana  de la cruz ', 'Mom', 'E\u0301lise "Z"', '🎓'].map(initialsOf),
    ['AC', 'M', 'ÉZ', '?']
  );
});
