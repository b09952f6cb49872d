import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sourceOf } from '../../core/catalogue/college.js';
import { openEdition, packEdition } from '../../server/catalogue/edition.js';
import { testAgainstFiles } from './againstFiles.js';
import { catalogue, colleges, meta } from './imported.js';
import { testPeers } from './peers.js';

const named = (name) => colleges.find((college) => college.name === name);
const count = (holds) => colleges.filter(holds).length;
const MIT = named('Massachusetts Institute of Technology');

test('6,181 of 6,429 colleges are open', () => {
  assert.deepEqual([meta.count, colleges.length], [6181, 6429]);
  assert.equal(named('Notre Dame College').closed, true);
});

test('the import has nothing to warn of', () => {
  assert.deepEqual(
    catalogue.notes.filter((note) => !/^Took \w+2024/.test(note)),
    []
  );
});

test('branches and territories have coordinates', () => {
  assert.equal(
    count(({ campus }) => campus.mainCampusId),
    505
  );
  assert.equal(
    count(({ lat }) => lat !== null),
    6427
  );
  assert.equal(
    count(({ lon }) => lon > 0),
    7
  );
});

test('in-state tuition differs from in-district at 269 colleges', () => {
  assert.equal(
    count(({ tuitionIn, costs }) => tuitionIn !== costs.tuitionInDistrict),
    269
  );
});

test('campuses with the very same earnings say that they share them', () => {
  const seen = new Map();
  for (const college of colleges) {
    const { earnings6, earnings10 } = college.outcomes;
    if (earnings6 === null || earnings10 === null) continue;
    const twin = seen.get(`${earnings6} ${earnings10}`);
    seen.set(`${earnings6} ${earnings10}`, college);
    for (const { name, campus } of twin ? [twin, college] : [])
      assert.ok(campus.sharesAidRecords, name);
  }
  assert.ok(named('University of Florida-Online').campus.sharesAidRecords);
  assert.equal(MIT.campus.sharesAidRecords, false);
});

test('a price for a whole program is never a year’s tuition', () => {
  const byProgram = colleges.filter(
    ({ costs }) => costs.program?.tuition != null
  );
  assert.equal(byProgram.length, 2154);
  assert.ok(byProgram.every(({ tuitionIn }) => tuitionIn === null));
});

test('negative is not missing, and what misleads is left out', () => {
  assert.ok(MIT.netPriceByIncome['0-30000'] < 0);
  assert.equal(MIT.housing.firstYearsLiveIn, null);
  assert.equal(named('Yale University').outcomes.transferRate, null);
  const westPoint = named('United States Military Academy');
  assert.deepEqual(
    [westPoint.tuitionIn, westPoint.campus.serviceAcademy],
    [null, true]
  );
});

test('the files are joined, and each group has its year', () => {
  assert.equal(
    count(
      ({ athletics }) => athletics.men !== null || athletics.women !== null
    ),
    2035
  );
  assert.equal(
    count(({ level }) => level === 'four_year'),
    2014
  );
  assert.equal(meta.sources.prices.year, '2023–24');
  assert.equal(meta.sources.netPrice.year, '2022–23');
  assert.ok(Object.values(meta.sources).every(({ year }) => year));
});

test('admissions are fall 2024’s, and every rate agrees with its counts', () => {
  const merced = named('University of California-Merced');
  assert.deepEqual(
    [
      merced.acceptanceRate,
      merced.admissions.admitted,
      merced.admissions.applied,
      sourceOf(merced, meta, 'admissions').year,
    ],
    [0.9053, 28906, 31928, 'fall 2024']
  );
  for (const { name, acceptanceRate, openAdmission, admissions } of colleges) {
    assert.ok(acceptanceRate === null || !openAdmission, name);
    if (!admissions.applied || admissions.admitted === null) continue;
    const gap = admissions.admitted / admissions.applied - acceptanceRate;
    assert.ok(Math.abs(gap) <= 1e-4, name);
  }
});

test('UCLA is in the Big Ten, and Weber State is a four-year university', () => {
  const { athletics } = named('University of California-Los Angeles');
  assert.match(athletics.conferences[0].name, /^Big Ten/);
  const { level, outcomes } = named('Weber State University');
  assert.deepEqual(
    [level, outcomes.retention, outcomes.gradRateSpan],
    ['four_year', 0.666, 'by_degree']
  );
});

test('living costs are read wherever a school reports them', () => {
  assert.equal(named('United States Military Academy').roomBoard, 0);
  assert.deepEqual(
    colleges.find(({ id }) => id === '455275').costs.programLiving,
    { months: 13, roomBoard: null, roomBoardOffCampus: 12363 }
  );
});

test('the offline copy holds every figure in under 5 MB', async () => {
  const edition = await openEdition(await packEdition(catalogue));
  assert.ok(edition.summaries.length + edition.details.length < 5e6);
  assert.ok(edition.summaries.length < 1e6);
  for (const college of colleges.filter((_, index) => index % 5 === 0)) {
    assert.deepEqual(edition.college(college.id), college);
  }
});

// These share this file's import, which takes seconds.
testAgainstFiles(catalogue);
testPeers(catalogue);
