import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { test } from 'node:test';
import { sourceOf } from '../../../core/catalogue/college.js';
import {
  downloadMissing,
  PINNED_FILES,
} from '../../../server/catalogue/downloads.js';
import { sampleFiles } from '../../../server/catalogue/sample/index.js';
import { installation, startSite } from '../../support/catalogueSite.js';
import {
  scratchFolder,
  toCsv,
  toWorkbook,
  toZip,
} from '../../support/federalFiles.js';

const FILES = sampleFiles();
const SCORECARD = PINNED_FILES[0].name;
const BY_FIELD = 'Most-Recent-Cohorts-Field-of-Study_06102026';
const zipOf = (member, name) => toZip({ [member]: toCsv(FILES[name]) });

const published = () => ({
  [SCORECARD]: zipOf('Most-Recent-Cohorts-Institution.csv', 'scorecard.csv'),
  'HD2024.zip': zipOf('hd2024.csv', 'hd2023.csv'),
  'IC2024.zip': zipOf('ic2024.csv', 'ic2023.csv'),
  'COST1_2024.zip': zipOf('cost1_2024.csv', 'ic2023_ay.csv'),
  'ADM2024.zip': zipOf('adm2024.csv', 'adm2023.csv'),
  'C2024_A.zip': zipOf('c2024_a.csv', 'c2024_a.csv'),
  'SFA2324.zip': zipOf('sfa2324.csv', 'sfa2324.csv'),
  'DRVEF2024.zip': zipOf('drvef2024.csv', 'drvef2023.csv'),
  'CIPCode2020.csv': toCsv(FILES['CIPCode2020.csv']),
  [`${BY_FIELD}.zip`]: zipOf('by-field.csv', `${BY_FIELD}.csv`),
  'EADA_2024-2025.zip': toZip({
    'instLevel.xlsx': toWorkbook(FILES['eada2023.csv']),
    'schools.xlsx': toWorkbook(FILES['eada2023-schools.csv']),
  }),
});

const half = (response, then) =>
  response
    .writeHead(200, { 'content-length': 2000 })
    .write(Buffer.alloc(1000), then);
const dropped = (response) => half(response, () => response.destroy());

test('with no files it serves the sample, and downloads what it can at each start', async (t) => {
  const replies = {};
  const { start, current, firstCollege, requests, agents } = await installation(
    t,
    replies
  );
  assert.match(
    await start(),
    /11022026.zip: the server answered 404.*yourself.*sample/s
  );
  assert.equal((await current()).meta.sample, true);
  assert.deepEqual(requests, [SCORECARD, 'data/']);

  Object.assign(replies, published(), { 'ADM2024.zip': undefined });
  assert.match(await start(), /Could not download .*ADM2024.zip.*Imported 39/s);
  assert.equal((await firstCollege()).applicants, null);

  requests.length = 0;
  Object.assign(replies, published());
  await start();
  assert.equal((await firstCollege()).applicants, 48000);
  assert.equal(await start(), '');
  assert.deepEqual(requests, ['ADM2024.zip']);
  assert.match([...agents].join(), /^CollegeVisitTracker\/[\d.]+$/);
});

test('a renamed Scorecard file is found on its page, and an unknown release shows its date', async (t) => {
  const renamed = 'Most-Recent-Cohorts-Institution_03092027.zip';
  const { [SCORECARD]: zip, ...others } = published();
  const { start, current, firstCollege, requests } = await installation(t, {
    ...others,
    [renamed]: zip,
    'data/': `<a href="/Most-Recent-Cohorts-Field-of-Study_03092027.zip">
      <a href="/Most-Recent-Cohorts-Institution.zip">
      <a href="/Most-Recent-Cohorts-Institution_12012026.zip">
      <a href="http://localhost:1/Most-Recent-Cohorts-Institution_04012027.zip">
      <a class=button href=../${renamed}>`,
  });
  assert.match(await start(), /03092027.* years are not in .*Imported 39/s);
  assert.equal(
    sourceOf(await firstCollege(), (await current()).meta, 'earnings').year,
    'March 9, 2027 release'
  );

  requests.length = 0;
  assert.equal(await start(), '');
  assert.deepEqual(requests, []);
});

test('an optional download with a cut or wrong file in it costs only its own figures', async (t) => {
  const csv = toCsv(FILES['adm2023.csv']);
  for (const content of [
    csv.slice(0, -20),
    toCsv(FILES['adm2023.csv'].slice(0, 5)),
    'a,b\n1,2',
  ]) {
    const replies = {
      ...published(),
      'ADM2024.zip': toZip({ 'adm2024.csv': content }),
    };
    const { start, firstCollege } = await installation(t, replies);
    assert.match(
      await start(),
      /ADM2024.zip.adm2024.csv: .*Going on without it.*Imported 39/s
    );
    const { applicants, athletics } = await firstCollege();
    assert.deepEqual([applicants, athletics.men], [null, 420]);

    Object.assign(replies, published());
    await start();
    assert.equal((await firstCollege()).applicants, 48000);
  }
});

test('a Scorecard download that can’t be read is fetched again', async (t) => {
  const cut = toCsv(FILES['scorecard.csv']).slice(0, -90);
  const replies = { ...published(), [SCORECARD]: toZip({ 'a.csv': cut }) };
  const { start } = await installation(t, replies);
  assert.match(await start(), /cut short.*sample/s);
  Object.assign(replies, published());
  assert.match(await start(), /Imported 39/);
});

test('a dropped connection and a busy server are tried again', async (t) => {
  const turns = [
    dropped,
    (response) => response.writeHead(503).end(),
    (response) => response.end(published()[SCORECARD]),
  ];
  const { start } = await installation(t, {
    ...published(),
    [SCORECARD]: (response) => turns.shift()(response),
  });
  assert.match(await start(), /^Importing.*Imported 39/s);
});

test('a download that goes wrong says why and leaves no file', async (t) => {
  const faults = [
    ['<html>Accept the terms of this Wi-Fi', /not a whole zip/],
    [dropped, /closed/],
    [(response) => half(response), /stopped answering/, 100],
    [() => {}, /stopped answering/, 100],
  ];
  for (const [reply, cause, stallMs] of faults) {
    const folder = await scratchFolder(t);
    const { files } = await startSite(t, { [SCORECARD]: reply });
    const failures = await downloadMissing(files, folder, {
      onProgress() {},
      stallMs,
      retryMs: 1,
    });
    assert.match(failures.join(), cause);
    assert.deepEqual(await readdir(folder), []);
  }
});
