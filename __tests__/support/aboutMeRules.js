// The rules of profileRules.js for majors, teams, grants, homes and peers.
import assert from 'node:assert/strict';
import { compareStatistics } from '../../core/compare/statistics.js';
import { formatMoney, formatNumber } from '../../core/format.js';
import { covers } from '../../core/majors/majors.js';
import { givesMajor } from '../../core/majors/offered.js';
import { majorsOf } from '../../core/profile/aboutMe.js';
import { moreLikeThis } from '../../core/profile/peers.js';
import { programFigures } from '../../core/profile/programs.js';
import { priceFigure } from '../../core/search/rowFigures.js';
import { hasTeam } from '../../core/sports.js';
import { assertSound } from './profiles.js';

const blockOf = (section, type) =>
  section.blocks.find((block) => block.type === type);
const answersOn = (section) => blockOf(section, 'answers')?.answers ?? [];
const answerTo = (sections, id) =>
  answersOn(sections.overview).find((answer) => answer.id === id);
const numbersIn = (text) =>
  text
    .match(/\d[\d,]*(?= [a-z])/g)
    .map((digits) => Number(digits.replace(/,/g, '')));
const sum = (values) => values.reduce((total, value) => total + value, 0);

export const ABOUT_ME_RULES = {
  '“For you” comes first, and says what its tabs and Compare say'(page) {
    const { college, meta, aboutMe, sections, summary } = page;
    const answers = answersOn(sections.overview);
    assert.equal(answers.length > 0, Object.values(aboutMe).some(Boolean));
    if (answers.length === 0) return;
    assert.ok(sections.overview.blocks[0].isAboveLead);
    const [{ rows }] = compareStatistics([college], { meta, aboutMe });
    for (const answer of answers) {
      const { id, text, note, isMissing, sectionId } = answer;
      assert.ok(sections[sectionId], id);
      if (id === 'price') {
        assert.equal(
          isMissing ? null : text,
          priceFigure(summary, { aboutMe }).text
        );
        continue;
      }
      assert.deepEqual(rows.find((row) => row.id === id).cells, [
        { text, note, isMissing },
      ]);
      if (['academics', 'athletics'].includes(sectionId))
        assert.deepEqual(
          answersOn(sections[sectionId]).find((other) => other.id === id),
          answer
        );
    }
    const miles = page.shown('milesFromHome');
    if (miles) assert.equal(answerTo(sections, 'distance').text, miles.text);
  },

  'a major is offered only with graduates, as Explore has it'(page) {
    const { college, summary, meta, aboutMe, sections } = page;
    for (const major of majorsOf(aboutMe, meta)) {
      const { text, note, isMissing } = answerTo(sections, `major.${major.id}`);
      const isGiven = givesMajor(summary, major);
      assert.equal(text === 'Offered', isGiven === true);
      assert.equal(isMissing, isGiven === null);
      const rows = college.academics.majors.filter(({ cip }) =>
        covers(major, cip)
      );
      if (/nobody|No undergraduates/.test(note)) assert.deepEqual(rows, []);
      if (!isGiven) continue;
      const counted = sum(numbersIn(note));
      assert.ok(
        counted > 0 && counted <= sum(rows.map((row) => row.graduates)),
        note
      );
      assert.ok(blockOf(sections.academics, 'majors').programs[0].isOwn);
    }
  },

  'every major is listed, and its pay says whose it is'(page) {
    const { college, meta, aboutMe, sections } = page;
    const { programs = [] } = blockOf(sections.academics, 'majors') ?? {};
    assert.equal(programs.length, college.academics.majors.length);
    // A row's words are the same for every family.
    if (aboutMe.homeState) return;
    for (const program of programs) {
      const { graduates, pay } = programFigures(program, college, meta);
      assertSound([graduates, pay], program.cip);
      assert.equal(graduates.value, program.graduates);
      const [earnings, debt] = pay;
      assert.equal(earnings?.value ?? null, program.earnings);
      assert.equal(debt?.value ?? null, program.debt);
      for (const {
        value,
        meaning,
        qualifier,
        covers: whom,
        source,
        year,
      } of pay) {
        assert.match(meaning, /broader field/);
        assert.ok(whom && source && (meta.sample || /\d{4}/.test(year)));
        if (value !== null)
          assert.equal(qualifier === 'several campuses', program.isShared);
      }
    }
  },

  'a team is claimed only with a roster, as Explore has it'(page) {
    const { college, summary, aboutMe, sections } = page;
    const { figures = [] } = blockOf(sections.athletics, 'teams') ?? {};
    assert.equal(figures.length, college.athletics.teams.length);
    if (figures.length > 0)
      assert.doesNotMatch(sections.athletics.lead, /reports no/);
    if (!aboutMe.sport) return;
    const { text, note, isMissing } = answerTo(sections, 'team');
    const isFielded = hasTeam(summary, aboutMe);
    assert.equal(text === 'Varsity team', isFielded === true);
    assert.equal(isMissing, isFielded === null);
    if (!isFielded) return;
    const own = figures.filter(({ isOwn }) => isOwn);
    const size = (row) => (aboutMe.team ? row[aboutMe.team] : row.value);
    assert.equal(figures[0], own[0]);
    assert.equal(sum(numbersIn(note)), Math.max(...own.map(size)), note);
  },

  'Aid leads with the college’s own grants, and never calls them merit aid'(
    page
  ) {
    const { ownGrantShare, ownGrantCount, ownGrantAverage, firstYears } =
      page.college.aidStats;
    if (ownGrantShare === null || page.college.serviceAcademy) return;
    const { lead, detail } = page.sections.aid;
    assert.match(lead, /grant from the college itself/);
    assert.doesNotMatch(lead + detail, /merit (aid|scholarship)/);
    assert.equal(/^No |none got/.test(lead), ownGrantCount === 0);
    if (/^All /.test(lead)) assert.equal(ownGrantCount, firstYears);
    if (firstYears < 30) assert.ok(lead.includes(`its ${firstYears} `));
    if (ownGrantAverage) assert.ok(lead.includes(formatMoney(ownGrantAverage)));
  },

  'first-years’ homes are shares of the class that is named'({
    college,
    sections,
    shown,
  }) {
    const { homes } = college.demographics;
    const block = sections.students.blocks.find(
      ({ figure }) => figure?.id === 'demographics.homes'
    );
    if (!block) return assert.ok(!homes || college.size === 0);
    assert.ok(
      block.caption.startsWith(`Of ${formatNumber(homes.firstYears)} `),
      block.caption
    );
    assert.equal(
      shown('demographics.homes.inState')?.value ?? 0,
      homes.inState / homes.firstYears
    );
    if (homes.firstYears < 30)
      assert.doesNotMatch(sections.students.detail ?? '', /first-years/);
  },

  'a score is placed, and no chance is given'({ sections, shown, words }) {
    const { text, note } = answerTo(sections, 'score') ?? {};
    assert.doesNotMatch(
      `${text} ${note} ${words('admissions')}`,
      /chance|likely|\breach\b|safety/i
    );
    if (!/range$/.test(text)) return;
    const range = shown(
      note.startsWith('SAT') ? 'admissions.satTotal' : 'admissions.act'
    );
    assert.ok(note.includes(range.text));
    assert.ok(range.own.text.includes(text.split(' ')[0].toLowerCase()));
  },

  'a median is its peers’, who are listed with a reason'({
    college,
    reported,
  }) {
    const { peerMedians, peerIds } = college;
    assertSound(moreLikeThis(college), 'More like this');
    if (!peerMedians) return;
    assert.equal(peerMedians.count, peerIds.length);
    for (const { id, median } of reported) {
      if (!median || !peerMedians.figures[id]) continue;
      assert.equal(median.value, peerMedians.figures[id].median, id);
      assert.match(median.national, /in the US/);
    }
  },
};
