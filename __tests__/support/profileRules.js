/*
 * What must be true of everything that the app says about any college. Each rule
 * gets a `page` (see `pageOf`) and asserts. To cover a new sentence, add a rule.
 */
import assert from 'node:assert/strict';
import { figureAt } from '../../core/catalogue/college.js';
import { plainSummary } from '../../core/catalogue/summaries.js';
import { compareStatistics } from '../../core/compare/statistics.js';
import { formatMoney, NOT_REPORTED } from '../../core/format.js';
import { familyPrice } from '../../core/profile/familyPrice.js';
import { FIGURES } from '../../core/profile/figures/index.js';
import { figuresOf } from '../../core/profile/sections/index.js';
import { priceFigure, rowFigures } from '../../core/search/rowFigures.js';
import { ABOUT_ME_RULES } from './aboutMeRules.js';
import { assertSoundPage, buildProfile } from './profiles.js';

const wordsOf = ({ lead, detail, blocks }) =>
  [
    lead,
    detail,
    ...blocks.flatMap((block) => [
      block.title,
      block.caption,
      block.text,
      ...figuresOf(block).flatMap(({ label, qualifier }) => [label, qualifier]),
    ]),
  ]
    .filter(Boolean)
    .join('\n');

/** A college as one family sees it: its sections, questions and list row. */
function pageOf(college, meta, aboutMe) {
  const { sections, questions } = buildProfile(college, meta, aboutMe);
  const blocks = Object.values(sections).flatMap((section) => section.blocks);
  const figures = blocks.flatMap(figuresOf);
  const summary = plainSummary(college);
  return {
    college,
    summary,
    meta,
    aboutMe,
    sections,
    questions,
    blocks,
    figures,
    reported: figures.filter(({ value }) => value !== null),
    shown: (id) => figures.find((figure) => figure.id === id),
    words: (id) => wordsOf(sections[id]),
    asked: questions.map(({ text }) => text).join('\n'),
    row: rowFigures(summary, { aboutMe, figureId: 'gradRate' }),
  };
}

const sum = (values) => values.reduce((total, value) => total + value, 0);
const ofType = (blocks, type) => blocks.filter((block) => block.type === type);
const assertNear = (value, wanted, within) =>
  assert.ok(Math.abs(value - wanted) <= within, `${value} is not ${wanted}`);

const PRICE_SECTIONS = ['overview', 'costs', 'netPrice'];
const YEARS_PRICED = { four_year: 4, two_year: 2 };

const RULES = {
  'every sentence is well formed': assertSoundPage,
  ...ABOUT_ME_RULES,

  'a rate agrees with its counts, from the same year'({ shown }) {
    const [rate, applied, admitted, enrolled] = [
      'acceptanceRate',
      'admissions.applied',
      'admissions.admitted',
      'admissions.enrolled',
    ].map(shown);
    if (!applied?.value || admitted.value === null) return;
    assertNear(rate.value, admitted.value / applied.value, 0.0005);
    assert.ok(enrolled.value <= admitted.value);
    assert.equal(rate.year, applied.year);
  },

  'parts add up to their total, from the same year'({ blocks, shown }) {
    for (const { prices } of ofType(blocks, 'sticker')) {
      for (const { parts, total } of prices) {
        assert.equal(sum(parts.map(({ value }) => value)), total.value);
        assert.ok(parts.every(({ year }) => year === total.year));
        assert.ok(total.qualifier.includes(total.year ?? ''));
      }
    }
    for (const { figures } of ofType(blocks, 'shares'))
      assertNear(sum(figures.map(({ value }) => value)), 1, 0.005);
    const women = shown('demographics.women');
    if (women?.value)
      assertNear(women.value + shown('demographics.men').value, 1, 0.005);
  },

  'the level agrees with the degrees and the years priced'({ college, shown }) {
    const { level, academics } = college;
    const total = shown('wholeDegree');
    if (total)
      assert.match(total.arithmetic, RegExp(`× ${YEARS_PRICED[level]}$`));
    if (academics.degrees.length === 0) return;
    if (level === 'four_year')
      assert.ok(academics.degrees.includes("Bachelor's"), 'no bachelor’s');
  },

  'a graduation rate is given the time that it allows'({ college, words }) {
    const said = words('overview') + words('outcomes');
    if (college.outcomes.gradRateSpan !== 'three_years')
      assert.doesNotMatch(said, /within three years(?! for an associate)/);
    if (college.outcomes.gradRateSpan !== 'six_years')
      assert.doesNotMatch(said, /within six years/);
  },

  'nothing reported reads “Not reported”'({ college, figures, sections }) {
    const hasValue = (id) => [figureAt(college, id) ?? []].flat().length > 0;
    for (const { id, text, format } of figures) {
      if (text === NOT_REPORTED && format !== 'range')
        assert.ok(!hasValue(id), id);
    }
    for (const section of Object.values(sections)) {
      const present = section.blocks
        .flatMap(figuresOf)
        .filter(({ value }) => value !== null);
      for (const { label } of present)
        assert.ok(!section.unreported.includes(label), label);
    }
  },

  'housing doesn’t contradict itself'({ college, sections, words, asked }) {
    const { lead } = sections.housing;
    const { offered, mealPlan } = college.housing;
    if (offered === false) {
      assert.doesNotMatch(lead, /on campus|has campus housing/);
      assert.doesNotMatch(asked, /first-year room/);
    }
    if (mealPlan === false)
      assert.doesNotMatch(lead + asked, /and meals|dining hall/);
    if (/no full price|reports no housing/.test(lead))
      assert.doesNotMatch(words('housing'), /Room and meal plan/);
    if (college.housing.roomAndBoard === 0 && !college.roomBoard)
      assert.match(lead, /charges nothing/);
  },

  'graduates don’t “borrow” where nobody does'({ words }) {
    if (/may not offer them/.test(words('aid')))
      assert.doesNotMatch(words('aid'), /who borrow typically/);
  },

  'Overview names a tuition rate that Costs has'({ sections, words }) {
    const [rate] = words('overview').match(/Out-of-\w+/) ?? [];
    if (rate && sections.costs.blocks.length > 1)
      assert.ok(words('costs').includes(rate), rate);
  },

  'one tuition for all is never called in-state or out-of-state'(page) {
    const { tuitionIn, tuitionOut, districtDiscount } = page.college;
    if (tuitionIn === null || tuitionIn !== tuitionOut || districtDiscount)
      return;
    // An earlier year may have had two rates, and is labeled with that year.
    const said = [
      ...PRICE_SECTIONS.map(page.words),
      page.asked,
      page.row[1].label,
    ];
    assert.doesNotMatch(
      said.join(),
      /(in-state|out.of.state)(?! tuition, \d{4})|aren’t yours/i
    );
  },

  'the family’s price is the same on every screen'(page) {
    const { college, summary, meta, aboutMe, sections } = page;
    const { amount } = familyPrice(summary, aboutMe);
    const listed = priceFigure(summary, { aboutMe }).text;
    const [first] =
      ofType(sections.overview.blocks, 'meters')[0]?.figures ?? [];
    const atAGlance =
      first?.format === 'money' &&
      first.value !== null &&
      !first.id.startsWith('outcomes')
        ? first.text
        : null;
    assert.equal(page.row[1].text, listed);
    assert.equal(atAGlance, listed?.match(/.*\$.*/)?.[0] ?? null);
    if (amount === null) return;

    const costs = compareStatistics([college], { meta, aboutMe }).find(
      ({ id }) => id === 'costs'
    );
    assert.equal(costs.rows[0].cells[0].text, listed);
    const { lead, detail } = sections.netPrice;
    if (college.netPrice !== null)
      assert.ok((lead + detail).includes(formatMoney(Math.abs(amount))), lead);
    for (const { text } of page.questions) {
      if (/price after grants/.test(text)) assert.ok(text.includes(listed));
    }
  },

  'two sticker prices each say their year'({ shown, sections }) {
    const average = shown('costs.attendance');
    if (!average || !ofType(sections.costs.blocks, 'sticker').length) return;
    assert.ok(average.label.includes(average.year ?? ''));
    assert.match(wordsOf(sections.netPrice), /Costs has the listed prices/);
  },

  'a rate from few people shows its count, and leads nothing'(page) {
    const { college, reported, questions, row } = page;
    for (const [id, count, cell] of [
      ['acceptanceRate', college.applicants, row[0]],
      ['gradRate', college.gradCohort, row[2]],
    ]) {
      if (!(count > 0 && count < 30) || college[id] === null) continue;
      assert.ok(cell.label.includes(`only ${count} `));
      assert.ok(page.shown(id).qualifier.includes(`only ${count} `));
    }
    for (const { id, median } of reported.filter(({ isFew }) => isFew)) {
      assert.equal(median, null);
      assert.ok(questions.every((question) => question.id !== id));
    }
  },

  'every figure has its own meaning, source and year'({ reported, meta }) {
    const meanings = new Map();
    for (const { id, format, meaning, covers, source, year } of reported) {
      assert.ok(meaning && covers && source, id);
      // A release's date does for a standing fact, such as an accreditor.
      const when = format === 'text' ? /\d{4}/ : /\d{4}(?!.*release)/;
      if (!meta.sample) assert.match(year ?? '', when, id);
      if (!(id in FIGURES)) meanings.set(id, meaning);
    }
    const general = Object.values(FIGURES).map(({ meaning }) => meaning);
    for (const [id, meaning] of meanings)
      assert.ok(!general.includes(meaning), id);
  },

  'an explanation fits its figure'({ shown }) {
    const aid = shown('athletics.aid');
    if (aid?.value > 0) assert.doesNotMatch(aid.meaning, /can’t give/);
    assert.doesNotMatch(shown('wholeDegree')?.meaning ?? '', /^A school year/);
  },

  'tour questions fit the college and the family'(page) {
    const { college, aboutMe, questions, asked } = page;
    assert.ok(questions.length > 0);
    if (college.serviceAcademy && college.level === 'four_year') {
      assert.match(questions[0].text, /service/);
      assert.doesNotMatch(asked, /dining hall|scholarship/i);
    }
    if (college.academics.onlineOnly)
      assert.doesNotMatch(asked, /\bcampus\b|room|weekend|commute/);
    if (familyPrice(college, aboutMe).kind === 'bracket') {
      for (const { text } of questions)
        if (/average/.test(text)) assert.match(text, /at our income/);
    }
  },
};

/** `{[rule]: [what went wrong, and where]}`, for each family that `familiesAt(college)` gives. */
export function brokenRules(colleges, meta, familiesAt) {
  const broken = {};
  for (const college of colleges) {
    for (const aboutMe of familiesAt(college)) {
      const page = pageOf(college, meta, aboutMe);
      for (const [name, check] of Object.entries(RULES)) {
        try {
          check(page);
        } catch ({ message }) {
          (broken[name] ??= []).push(
            `${college.name} (${college.id}), from ${aboutMe.homeState}: ${message}`
          );
        }
      }
    }
  }
  return broken;
}
