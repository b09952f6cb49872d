import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readFigure } from '../../core/profile/figures/index.js';
import { applyFilters } from '../../core/search/filters.js';
import { priceFigure, rowFigures } from '../../core/search/rowFigures.js';
import { brokenRules } from '../support/profileRules.js';
import {
  buildProfile,
  familiesAt,
  shownFigures,
  told,
} from '../support/profiles.js';
import { storedFinder } from '../support/searchColleges.js';
import { colleges, meta } from './imported.js';

const open = colleges.filter(({ closed }) => !closed);

const OHIO = told({ homeState: 'OH' });
const byId = (id) => open.find((college) => college.id === id);
const profile = (id, aboutMe = OHIO) => buildProfile(byId(id), meta, aboutMe);
const opening = (id, sectionId) => {
  const { lead, detail } = profile(id).sections[sectionId];
  return `${lead} ${detail}`;
};
const listedPrice = (id) => {
  const { text, label } = priceFigure(byId(id), { aboutMe: OHIO });
  return `${text} ${label}`;
};

test('every rule holds at every open college, for three families', () => {
  assert.ok(open.length > 6000);
  const broken = Object.entries(brokenRules(open, meta, familiesAt));
  assert.deepEqual(
    broken.map(([rule, cases]) => `${rule}: ${cases.length}, as ${cases[0]}`),
    []
  );
});

test('Weber State is a four-year university, priced for four years', () => {
  const { sections } = profile('230782', told());
  assert.match(sections.overview.lead, /public four-year university/);
  assert.match(shownFigures(sections.netPrice).wholeDegree.label, /^Four/);
  assert.equal(
    shownFigures(sections.outcomes)['outcomes.retention'].text,
    '67%'
  );
});

test('a family from Ohio is told the price that fits each college', () => {
  const IDS = {
    merchantMarine: '197027',
    northernIllinois: '147703',
    purdueGlobal: '489779',
    westPoint: '197036',
  };
  assert.deepEqual(Object.values(IDS).map(listedPrice), [
    '$7,506 average after aid',
    '$12,909 average after aid, as a guide',
    '$14,421 out-of-state tuition only, before aid',
    'No tuition in return for service',
  ]);
  for (const sectionId of ['overview', 'costs', 'netPrice']) {
    const said = opening(IDS.merchantMarine, sectionId);
    assert.match(said, /in return for service/);
    assert.doesNotMatch(said, /New York/);
  }
  assert.match(
    opening(IDS.northernIllinois, 'netPrice'),
    /Tuition is the same.*state grants/
  );
});

test('room and board is worded as each college reports it', () => {
  for (const [id, wanted] of Object.entries({
    197036: /^It charges nothing/,
    455275: /\$12,363 over its largest program/,
    193946: /^It has no housing of its own, but budgets \$13,120/,
    190594: /your own food come to about \$11,324/,
  }))
    assert.match(opening(id, 'housing'), wanted);
});

test('athletic aid in Division III is explained', () => {
  const aid = readFigure('athletics.aid', byId('126678'), meta);
  assert.match(aid.meaning, /may play in a higher division/);
});

test('no sort opens with a rate from few people, or with no students', () => {
  const finder = storedFinder(colleges);
  const first = (sort) => finder.find({ sort, limit: 200 }).items;
  assert.ok(
    first('mostSelective').every(
      ({ applicants }) => !(applicants > 0 && applicants < 30)
    )
  );
  assert.ok(first('gradRate').every(({ gradCohort }) => gradCohort >= 30));
  const byScore = first('sat');
  assert.ok(byScore.every(({ satSenders }) => (satSenders ?? 30) >= 30));
  assert.ok(first('smallest').every(({ size }) => size > 0));
});

test('a score that few sent says so in a list, and passes no filter unasked', () => {
  const webb = byId('197221');
  assert.deepEqual(rowFigures(webb, { aboutMe: OHIO, figureId: 'sat' })[2], {
    label: 'median SAT, only 20 sent a score',
    text: '1490',
  });
  const passes = (filters) =>
    applyFilters({ items: [webb] }, filters, {}).items.length;
  assert.equal(passes({ satMin: 1400 }), 0);
  assert.equal(passes({ satMin: 1400, includeUnreported: true }), 1);
});

test('Charter Oak’s 100% retention is marked as resting on few', () => {
  const { text, qualifier, median } = readFigure(
    'outcomes.retention',
    byId('128780'),
    meta
  );
  assert.deepEqual(
    [text, qualifier, median],
    ['100%', 'fewer than 30 students', null]
  );
});

test('every open college is on the map, or listed under its main campus', () => {
  const unmapped = open.filter(({ lat }) => lat === null);
  assert.ok(unmapped.length > 0);
  for (const { id, name, campus } of unmapped) {
    const { blocks } = profile(campus.mainCampusId).sections.campus;
    const links = blocks.flatMap(({ items }) => items ?? []);
    assert.ok(
      links.some(({ collegeId }) => collegeId === id),
      name
    );
  }
});

test('an online branch is no campus', () => {
  assert.match(opening('10236808', 'campus'), /^It teaches only online/);
  assert.doesNotMatch(profile('10236808').sections.overview.lead, /campus/);
});

test('where more transfer than graduate, the opening says so', () => {
  const [altoona, universityPark] = ['214689', '214777'];
  assert.match(
    opening(altoona, 'outcomes'),
    /six years\. More than that transfer to another college or campus/
  );
  assert.doesNotMatch(opening(universityPark, 'outcomes'), /transfer/);
});
