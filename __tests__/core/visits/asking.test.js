import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  compareAnswers,
  comparePhotos,
} from '../../../core/compare/sideBySide.js';
import { idOf, indexRecords } from '../../../core/records.js';
import { belongsOn, questionsAt } from '../../../core/visits/asking.js';
import {
  placed,
  PLACES,
  reasonsFor,
} from '../../../core/visits/campusPlaces.js';

const recordsOf = (byType) =>
  indexRecords(
    Object.entries(byType).flatMap(([type, list]) =>
      list.map((fields, index) => {
        const record = { id: `${type}${index}`, createdAt: index, ...fields };
        return { type, id: idOf(type, record), record };
      })
    )
  );

const visit = (id, collegeId, startedAt) => ({
  id,
  collegeId,
  startedAt,
  state: 'completed',
});

const SUGGESTED = ['Who teaches?', 'Is parking free?', 'How big?'].map(
  (text) => ({ id: text, text })
);

const RECORDS = recordsOf({
  visit: [
    visit('first', 'A', '1'),
    visit('again', 'A', '2'),
    visit('other', 'B', '3'),
  ],
  question: [
    { id: 'choir', collegeId: null, text: 'Is there a choir?' },
    { id: 'pool', collegeId: 'A', text: 'When is the pool open?' },
    { id: 'bus', collegeId: 'B', text: 'Is there a bus?' },
  ],
  reflection: [
    {
      visitId: 'first',
      questionId: 'still_to_learn',
      answer:
        '- Merit aid\n2) when is the POOL open? Can I bring a car?\n\nmerit aid.',
    },
    { visitId: 'first', questionId: 'worry', answer: 'The cold' },
    { visitId: 'other', questionId: 'still_to_learn', answer: ' N/A ' },
  ],
  entry: [
    { visitId: 'first', text: 'Two', answerTo: 'choir' },
    { visitId: 'first', text: 'Professors', asked: 'Who teaches?' },
    { visitId: 'first', text: 'Is parking free? No' },
    { visitId: 'again', text: 'Till ten', answerTo: 'pool' },
    { visitId: 'other', text: 'Mostly TAs', asked: 'Who teaches?' },
    { visitId: 'other', text: 'An orphan', answerTo: 'deleted' },
    { visitId: 'other', kind: 'photo', place: 'Gym' },
    { visitId: 'other', kind: 'photo', place: 'Dorm' },
    { visitId: 'first', kind: 'photo', place: 'Dorm' },
    { visitId: 'first', kind: 'photo' },
  ],
});

const askedOn = (visitId, collegeId) =>
  questionsAt(RECORDS, collegeId, SUGGESTED)
    .filter((question) => belongsOn(visitId, question))
    .map(({ text, answers }) => text + ' ✓'.repeat(answers.length));

test('a revisit brings back what is unanswered or was left open, and not what was answered', () => {
  const open = ['Merit aid', 'Can I bring a car?', 'How big?'];
  assert.deepEqual(askedOn('again', 'A'), [
    'When is the pool open? ✓',
    ...open,
  ]);
  assert.deepEqual(askedOn(undefined, 'A'), open);
});

test('a line of Reflect stays away once its question is reworded', () => {
  const aid = {
    id: 'aid',
    collegeId: 'A',
    text: 'Any scholarships?',
    origin: 'Merit aid',
  };
  const texts = questionsAt({ ...RECORDS, question: { aid } }, 'A').map(
    ({ text }) => text
  );
  assert.deepEqual(texts, [
    'Any scholarships?',
    'when is the POOL open?',
    'Can I bring a car?',
  ]);
});

test('a question for every visit is asked afresh at each college', () => {
  assert.deepEqual(askedOn(undefined, 'B'), [
    'Is there a choir?',
    'Is there a bus?',
    'Is parking free?',
    'How big?',
  ]);
});

const COLUMNS = ['A', 'B', 'unvisited'].map((id) => ({ id }));
const table = (rows, cell) =>
  rows.map(({ topic, columns }) => [
    topic,
    ...columns.map(({ entries }) => cell(entries)),
  ]);

test('Compare sets answers and places side by side, for the colleges visited', () => {
  const texts = (entries) => entries.map(({ text }) => text).join();
  assert.deepEqual(table(compareAnswers(COLUMNS, RECORDS), texts), [
    ['Who teaches?', 'Professors', 'Mostly TAs'],
    ['When is the pool open?', 'Till ten', ''],
    ['Is there a choir?', 'Two', ''],
  ]);
  assert.deepEqual(
    table(comparePhotos(COLUMNS, RECORDS), ({ length }) => length),
    [
      ['Dorm', 1, 1],
      ['Gym', 0, 1],
    ]
  );
  const parents = { ...RECORDS, question: {} };
  assert.equal(compareAnswers(COLUMNS, parents).length, 1);
});

test('Compare takes a question typed twice as one, whatever its case and punctuation', () => {
  const { question, entry } = recordsOf({
    question: [
      { id: 'a', collegeId: 'A', text: "what's the wifi like" },
      { id: 'b', collegeId: 'B', text: 'What’s the wifi like?' },
    ],
    entry: [
      { visitId: 'first', text: 'Fast', answerTo: 'a' },
      { visitId: 'other', text: 'Slow', answerTo: 'b' },
    ],
  });
  const rows = compareAnswers(COLUMNS, { ...RECORDS, question, entry });
  assert.deepEqual(
    table(rows, ([{ text }]) => text),
    [['What’s the wifi like?', 'Fast', 'Slow']]
  );
});

test('every reason fills out its note and comes off again, and none replaces typed words', () => {
  const tap = (note, wanted) => ({
    ...note,
    text: reasonsFor(note).find(({ reason }) => reason === wanted).text,
  });
  for (const place of PLACES) {
    for (const tag of ['pro', 'con']) {
      const bare = { text: place.name, tag };
      const full = place[tag].reduce(tap, bare);
      assert.equal(full.text, `${place.name}: ${place[tag].join(', ')}`);
      assert.ok(reasonsFor(full).every(({ isGiven }) => isGiven));
      assert.deepEqual(place[tag].reduce(tap, full), bare);
    }
  }
  for (const text of ['Dorm: small, but cozy', 'Dorm: small: very', 'Small']) {
    assert.deepEqual(reasonsFor({ text, tag: 'con' }), []);
  }
  assert.deepEqual(reasonsFor({ text: 'Dorm', tag: 'neutral' }), []);
});

test('a photo’s category follows its place, unless it was chosen apart', () => {
  const dorm = placed({ category: null }, 'Dorm');
  assert.deepEqual(dorm, { place: 'Dorm', category: 'housing' });
  assert.equal(placed(dorm, 'Town').category, 'location');
  assert.deepEqual(placed(dorm, null), { place: null, category: null });
  assert.equal(placed({ category: 'value' }, 'Dorm').category, 'value');
});
