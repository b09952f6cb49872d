import assert from 'node:assert/strict';
import { test } from 'node:test';
import { compareStatistics } from '../../../core/compare/statistics.js';
import { majorById } from '../../../core/majors/majors.js';
import { packMajorCodes } from '../../../core/majors/offered.js';
import {
  majorAnswer,
  priceAnswer,
  teamAnswer,
} from '../../../core/profile/answers.js';
import {
  listBenchmark,
  othersOnList,
} from '../../../core/profile/benchmarks.js';
import { readFigure } from '../../../core/profile/figures/index.js';
import { ownPhotoAt } from '../../../core/profile/ownPhoto.js';
import { findPrograms, orderPrograms } from '../../../core/profile/programs.js';
import { packTeamCodes, TEAM_NAMES } from '../../../core/sports.js';
import {
  ACADEMY,
  buildProfile,
  colleges,
  COMMUNITY,
  meta,
  PRIVATE,
  STATE,
  told,
} from '../../support/profiles.js';

const NURSING = majorById('nursing');
const said = ({ text, note }) => `${text}: ${note}`;

test('a major with no recent graduates is not called offered, and raises a question', () => {
  assert.match(
    said(majorAnswer(STATE, meta, NURSING)),
    /^Offered: [\d,]+ bachelor’s degrees/
  );
  assert.match(
    said(majorAnswer(PRIVATE, meta, NURSING)),
    /^No graduates: Listed/
  );
  assert.match(
    said(majorAnswer(STATE, meta, majorById('12.0401'))),
    /^Not listed/
  );
  const { questions } = buildProfile(
    PRIVATE,
    meta,
    told({ majors: ['nursing'] })
  );
  assert.match(questions[0].text, /new, or closing/);
});

test('a specialty that is not listed points to the general degree', () => {
  const answerWith = (cip) => {
    const majors = [{ cip, award: 'bachelor', graduates: 70 }];
    const college = {
      ...STATE,
      majorCodes: packMajorCodes(STATE, majors),
      academics: { majors, cipsWithoutGraduates: [] },
    };
    return said(
      majorAnswer(college, meta, majorById('mechanical-engineering'))
    );
  };
  assert.match(
    answerWith('14.0101'),
    /^Not listed: But 70 finished general engineering/
  );
  assert.match(answerWith('14.0801'), /^Not listed: No undergraduates/);
});

test('a team is the one that the student would join', () => {
  const teams = [
    { sport: 'Football', men: 90, women: null, isCoed: false },
    { sport: TEAM_NAMES.allTrack, men: 100, women: 132, isCoed: false },
  ];
  const college = {
    ...STATE,
    teamCodes: packTeamCodes(teams),
    athletics: { ...STATE.athletics, teams },
  };
  const answer = (sport, team, at = college) =>
    said(teamAnswer(at, meta, { sport, team }));
  assert.match(answer('football', null), /^Varsity team: 90 men on the team/);
  assert.match(answer('football', 'women'), /^No varsity team: Only a men’s/);
  assert.match(
    answer('cross-country', 'women'),
    /132 roster places across track/
  );
  assert.match(answer('golf', 'men'), /^No varsity team: None reported/);
  assert.match(answer('golf', 'men', ACADEMY), /^Not reported/);
});

test('a price equal to the budget is within it', () => {
  const note = (budget) => priceAnswer(PRIVATE, told({ budget })).note;
  assert.match(note(PRIVATE.netPrice), /within your budget/);
  assert.match(note(PRIVATE.netPrice - 1), /\$1 over your budget/);
});

test('majors are searched by students’ names as well as their titles', () => {
  const programs = orderPrograms(STATE, [NURSING]);
  const found = (typed) =>
    findPrograms(programs, typed).map(({ title }) => title);
  assert.equal(found(' ')[0], 'Registered Nursing');
  assert.deepEqual(found('Comp-Sci'), ['Computer Science']);
  assert.deepEqual(found(' NURS'), ['Registered Nursing']);
  assert.ok(found('pre-med').includes('Biology'));
  assert.deepEqual(found('(['), found(''));
  assert.deepEqual(found('wizardry'), []);
});

test('a catalogue without a file says so, and blames no college', () => {
  const bare = {
    ...STATE,
    majorCodes: null,
    teamCodes: null,
    academics: { ...STATE.academics, majors: [] },
    athletics: { ...STATE.athletics, teams: [] },
    aidStats: {
      ...STATE.aidStats,
      ownGrantShare: null,
      ownGrantAverage: null,
      ownGrantCount: null,
    },
    demographics: { ...STATE.demographics, homes: null },
  };
  const aboutMe = told({ majors: ['nursing'], sport: 'soccer' });
  const { sections } = buildProfile(bare, { ...meta, files: [] }, aboutMe);
  for (const id of ['academics', 'athletics', 'aid', 'students']) {
    const { blocks, unreported } = sections[id];
    assert.match(
      blocks.find(({ type }) => type === 'note').text,
      /loaded without/,
      id
    );
    assert.doesNotMatch(unreported.join(), /Majors|Teams|grant|come from/, id);
  }
  for (const answer of sections.overview.blocks[0].answers)
    assert.match(said(answer), /^Unknown: This catalog has no list/);
});

test('majors without their titles say why', () => {
  const captionWith = (files) =>
    buildProfile(
      STATE,
      { ...meta, files },
      told()
    ).sections.academics.blocks.find(({ type }) => type === 'majors').caption;
  assert.match(captionWith(['majors', 'majorPay']), /without their titles/);
  assert.doesNotMatch(captionWith(meta.files), /without/);
});

test('the list’s median is of the other wanted colleges of that level, at prices that apply', () => {
  const byId = Object.fromEntries(
    colleges.map((college) => [college.id, college])
  );
  const entries = [
    [PRIVATE, 'love'],
    [STATE, 'like'],
    [COMMUNITY, 'love'],
    [ACADEMY, 'not_interested'],
  ].map(([{ id }, status]) => ({ collegeId: id, status }));
  assert.deepEqual(othersOnList(PRIVATE, entries, byId), [STATE.id]);

  const others = [STATE, { ...PRIVATE, gradRate: 0.5, netPrice: 30000 }];
  const median = (id, homeState) =>
    readFigure(
      id,
      PRIVATE,
      meta,
      listBenchmark(PRIVATE, others, {
        meta,
        aboutMe: told({ homeState }),
        isOwn: true,
      })
    ).median;
  const { value, name, about } = median('gradRate', 'OH');
  assert.equal(value.toFixed(3), ((STATE.gradRate + 0.5) / 2).toFixed(3));
  assert.equal(name, 'your list');
  assert.match(about, /2 other colleges on your list/);
  assert.equal(
    median('netPrice', 'OH').value,
    Math.round((STATE.netPrice + 30000) / 2)
  );
  assert.equal(median('netPrice', 'TX'), null);
});

test('Compare opens with the student’s own rows, and has none for a stranger', () => {
  const groups = (aboutMe) =>
    compareStatistics([STATE, PRIVATE], { meta, aboutMe });
  assert.equal(groups(told())[0].id, 'admissions');
  const [{ rows }] = groups(
    told({ majors: ['nursing'], zip: '44074', sat: 1310 })
  );
  assert.deepEqual(
    rows.map(({ label }) => label),
    ['Nursing', 'From home', 'Test score']
  );
  assert.deepEqual(
    rows[0].cells.map(({ text }) => text),
    ['Offered', 'No graduates']
  );
});

test('the header’s photo is the student’s, from the latest visit with one', () => {
  const visit = (id, day) => [
    id,
    {
      id,
      collegeId: 'c',
      state: 'completed',
      startedAt: `2026-10-0${day}T12:00:00Z`,
    },
  ];
  const photo = (id, visitId, authorRole) => [
    id,
    { id, visitId, authorRole, kind: 'photo', createdAt: id },
  ];
  const records = {
    visit: Object.fromEntries([
      visit('old', 1),
      visit('new', 2),
      visit('bare', 3),
    ]),
    entry: Object.fromEntries([
      photo('1', 'old', 'student'),
      photo('2', 'new', 'parent'),
      photo('3', 'new', 'student'),
    ]),
  };
  assert.equal(ownPhotoAt(records, 'c').id, '3');
  assert.equal(ownPhotoAt(records, 'other'), undefined);
});

test('each of the student’s majors leads the list, however small beside another', () => {
  const majors = ['52.0801', '52.0301', '42.0101', '51.3801'].map((cip) => ({
    cip,
    award: 'bachelor',
  }));
  const college = { ...STATE, academics: { ...STATE.academics, majors } };
  assert.deepEqual(
    orderPrograms(college, [majorById('business'), NURSING]).map(
      ({ cip, isOwn }) => [cip, isOwn]
    ),
    [
      ['52.0801', true],
      ['51.3801', true],
      ['52.0301', true],
      ['42.0101', false],
    ]
  );
});
