import assert from 'node:assert/strict';
import { withDefaultWeights } from '../../core/categories.js';
import { NOTHING_ABOUT_ME } from '../../core/profile/aboutMe.js';
import {
  buildSection,
  figuresOf,
  SECTIONS,
} from '../../core/profile/sections/index.js';
import { tourQuestions } from '../../core/profile/tourQuestions.js';
import { buildSample } from '../../server/catalogue/sample/index.js';

export const { meta, colleges } = buildSample();
const sample = (number) =>
  colleges.find(({ id }) => id === `sample-0${number}`);
export const [STATE, PRIVATE, COMMUNITY, BEAUTY, BRANCH, ACADEMY] = [
  1, 2, 3, 4, 5, 7,
].map(sample);

export const told = (fields) => ({ ...NOTHING_ABOUT_ME, ...fields });

/** The figures that a section shows, by id. */
export const shownFigures = ({ blocks }) =>
  Object.fromEntries(
    blocks
      .flatMap(figuresOf)
      .reverse()
      .map((figure) => [figure.id, figure])
  );

const BROKEN = /\b(NaN|undefined|null|false|Infinity)\b|\[object| {2}|\.\./;
const ABSURD =
  /Not reported|\b0 in \d|\b(\d+) in \1\b|\b1 (\w+ )?(students|applicants|months)\b|\b\d{3,}%|−/;
const NOT_SHOWN = ['url', 'place', 'college', 'programs'];

export function assertSound(value, where) {
  if (typeof value === 'string' && BROKEN.test(value))
    assert.fail(`${where}: ${value}`);
  if (typeof value === 'number' && !Number.isFinite(value))
    assert.fail(`${where}: ${value}`);
  if (value === null || typeof value !== 'object') return;
  for (const key in value)
    if (!NOT_SHOWN.includes(key)) assertSound(value[key], where);
}

function assertSentence(text, where) {
  assertSound(text, where);
  if (!/^[A-Z].*[.?]$/.test(text) || ABSURD.test(text))
    assert.fail(`${where}: ${text}`);
}

/** Every tab of a college by id, and its tour questions. */
export const buildProfile = (college, meta, aboutMe) => ({
  sections: Object.fromEntries(
    SECTIONS.map(({ id }) => [id, buildSection(id, college, meta, aboutMe)])
  ),
  questions: tourQuestions(college, meta, withDefaultWeights(), aboutMe),
});

/** A family from the college's state, one from another, and one that has told nothing. */
export const familiesAt = ({ state }) => [
  told({
    homeState: state,
    incomeBracket: '0-30000',
    sat: 1200,
    act: 25,
    majors: ['nursing', 'computer-science', '12.0401'],
    sport: 'cross-country',
    team: 'women',
    budget: 15000,
  }),
  told({
    homeState: state === 'OH' ? 'TX' : 'OH',
    incomeBracket: '110001+',
    zip: state === 'OH' ? '78701' : '43210',
    maxMiles: 250,
    majors: ['business'],
    sport: 'diving',
  }),
  told(),
];

/** Every tab and tour question reads as it should, and every chart of dots adds up. */
export function assertSoundPage({ college, sections, questions }) {
  for (const [id, section] of Object.entries(sections)) {
    const where = `${college.name}, ${id}`;
    assertSound(section, where);
    assertSentence(section.lead, where);
    if (section.detail) assertSentence(section.detail, where);
    for (const { type, groups, title, text, caption } of section.blocks) {
      if (type === 'passage' || type === 'note') assertSentence(text, where);
      if (caption) assertSentence(caption, where);
      assert.doesNotMatch(title ?? '', /Not reported/, where);
      if (type === 'dots')
        assert.equal(
          groups.reduce((sum, { count }) => sum + count, 0),
          100,
          where
        );
    }
  }
  assert.ok(questions.length <= 5);
  for (const { text, reason } of questions) {
    assertSentence(text, college.name);
    assertSound(reason, college.name);
  }
}
