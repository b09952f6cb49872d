import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { isDeepStrictEqual } from 'node:util';
import fc from 'fast-check';
import { EMPTY_CARD, parseCard, readAtBestAngle } from '../../core/cards.js';
import { holds } from '../support/rankingProperties.js';

const casesIn = (file) =>
  JSON.parse(readFileSync(new URL(`../cases/${file}`, import.meta.url)));

const readsRight = ({ lines, college, expect }) =>
  isDeepStrictEqual(parseCard(lines, { collegeName: college }), expect);

// Invented cards, model-labelled.
for (const file of ['cards.json', 'cards-more.json']) {
  test(`all four fields are right on 95% of ${file}`, () => {
    const cards = casesIn(file);
    const missed = cards.filter((card) => !readsRight(card));
    assert.ok(missed.length <= cards.length * 0.05, JSON.stringify(missed));
  });
}

test('a name run into its title is parted, and a motto is no name', () => {
  const kinds = ['one-line', 'long-title', 'motto'];
  for (const card of casesIn('cards-more.json')) {
    if (!kinds.includes(card.kind)) continue;
    assert.ok(readsRight(card), card.lines.join(' / '));
  }
});

test('stray spaces, blank lines and decomposed accents change nothing', () => {
  for (const card of casesIn('cards.json')) {
    const lines = card.lines.flatMap((line) => [
      ` ${line.normalize('NFD').replaceAll(' ', '\u00a0 ')}\t`,
      '',
    ]);
    assert.ok(readsRight({ ...card, lines }), card.lines.join(' / '));
  }
});

test('phones go direct, office, cell, toll-free and never fax, however they are laid out', () => {
  const NUMBERS = [
    ['Direct', '802-555-0101'],
    ['Office', '802-555-0102'],
    ['Cell', '802-555-0103'],
    ['Toll-free', '800-555-0104'],
    ['Fax', '802-555-0105'],
  ];
  const layouts = fc.constantFrom(
    ([label, number]) => `${label}: ${number}`,
    ([label, number]) => `${label.toUpperCase()} ${number}`,
    ([label, number]) => `${number} (${label.toLowerCase()})`,
    ([label, number]) => `${number} ${label.toLowerCase()}`
  );
  const joints = fc.constantFrom('\n', ' | ', ' ', ' • ', ', ', ' / ');
  holds(
    fc.shuffledSubarray(NUMBERS),
    layouts,
    joints,
    (printed, layout, joint) => {
      const best = NUMBERS.slice(0, -1).find((number) =>
        printed.includes(number)
      );
      const { phone } = parseCard(printed.map(layout).join(joint).split('\n'));
      assert.equal(phone, best?.[1].replaceAll('-', '') ?? null);
    }
  );
});

test('an extension stays with its own number, however it is printed', () => {
  const phoneIn = (text) => parseCard(text.split('\n')).phone;
  for (const printed of [
    ' ext. 204',
    ', Ext 204',
    'x204',
    ' X 204',
    ' (ext. 204)',
    ' extension 204',
    ' EXT: 204',
    ' #204',
    '\nExt. 204',
  ]) {
    assert.equal(
      phoneIn(`413.555.0177${printed}`),
      '4135550177 ext. 204',
      printed
    );
  }
  assert.equal(
    phoneIn('Cell 413.555.0100 | Office 413.555.0177 x9'),
    '4135550177 ext. 9'
  );
  assert.equal(
    phoneIn('Main 413.555.0100 x9 | Direct 413.555.0177'),
    '4135550177'
  );
  assert.equal(phoneIn('413.555.0177\n#204'), '4135550177');
});

test('an address survives a stray space or a wrap', () => {
  for (const lines of [
    ['n pell@alderwick.example.edu'],
    ['npell@alder wick.example.edu'],
    ['E: npell@alderwick.', 'example.edu'],
    ['contact npell@alderwick.example.edu'],
    ['npell@alderwick.example.edu.', 'example.edu'],
  ]) {
    assert.equal(
      parseCard(lines).email,
      'npell@alderwick.example.edu',
      lines[0]
    );
  }
});

test('junk is no card, even where it looks like a name', () => {
  assert.deepEqual(parseCard(['Wem Oss', '~ | ee', '44074-1075']), EMPTY_CARD);
  assert.deepEqual(parseCard([]), EMPTY_CARD);
});

test('any input gives four fields of bounded text, and never hangs', () => {
  const pieces = fc.constantFrom(
    ...'a|A|.|,| |@|-|5|(|she/|of |Dean |a.|a,|l|&'.split('|')
  );
  const repeated = fc
    .tuple(
      fc.array(pieces, { maxLength: 3 }),
      pieces,
      fc.array(pieces, { maxLength: 3 })
    )
    .map(
      ([start, unit, end]) => start.join('') + unit.repeat(90) + end.join('')
    );
  const lines = fc.array(fc.oneof(repeated, fc.string({ unit: 'binary' })));

  const expectBounded = (input, collegeName) => {
    const card = parseCard(input, { collegeName });
    assert.deepEqual(Object.keys(card), Object.keys(EMPTY_CARD));
    for (const value of Object.values(card)) {
      assert.ok(value === null || (value.length > 0 && value.length < 1000));
    }
  };
  holds(lines, fc.string(), expectBounded);
  expectBounded(Array(100_000).fill('Dean of a.'.repeat(100_000)));
});

test('turning stops at the first angle that convinces, else takes the best', async () => {
  const tried = [];
  const readerOf = (linesByAngle) => async (degrees) => {
    tried.push(degrees);
    return linesByAngle[degrees] ?? ['~'];
  };
  const whole = ['Nora Pellham', 'Counselor', '802-555-0114'];

  assert.equal((await readAtBestAngle(readerOf({ 270: whole }))).degrees, 270);
  assert.deepEqual(tried, [0, 270]);
  const partial = { 0: whole.slice(2), 180: whole.slice(1) };
  assert.equal((await readAtBestAngle(readerOf(partial))).degrees, 180);
  assert.equal(await readAtBestAngle(readerOf({})), null);
});
