import assert from 'node:assert/strict';
import { test } from 'node:test';
import { COPY_FORMAT } from '../../core/catalogue/offlineCopy.js';
import { openColumns } from '../../core/catalogue/summaries.js';
import { createFinder } from '../../core/search/finder.js';
import { createApi } from '../../lib/api/createApi.js';
import { openDeviceCopy } from '../../lib/catalogue/deviceCopy.js';
import { importCatalogue } from '../../server/catalogue/load.js';
import { federalFolder, rowsWith } from '../support/federalFiles.js';
import { copyOfFirstRelease, storeAsEdition } from '../support/oldCatalogue.js';
import { startServer } from '../support/server.js';

const SUMMARIES = '/catalogue';
const DETAILS = '/catalogue/details';

async function setUp(t, stored = new Map()) {
  const server = await startServer();
  t.after(server.stop);
  const student = await server.signUp();
  const realApi = createApi({ baseUrl: server.url, token: student.token });

  // `before` runs ahead of a request or a commit, and may throw to fail it.
  const device = { requests: [], reads: [], before: {} };
  async function send(options) {
    await device.before[options.url]?.();
    const response = await realApi.send(options);
    device.requests.push(`${response.status} ${options.url}`);
    return response;
  }
  const api = {
    send,
    get: async (url, options) => (await send({ url, ...options })).data,
  };
  const database = {
    async read(collection, key) {
      device.reads.push(key);
      return stored.get(key);
    },
    async commit(writes) {
      device.before.commit?.(writes);
      for (const { key, value } of writes) stored.set(key, value);
    },
  };

  device.restart = async () => {
    const copy = await openDeviceCopy(database, (state) =>
      Object.assign(device, state)
    );
    device.refresh = () => copy.refresh(api);
    device.colleges = () => openColumns(device.summaries.columns);
    device.college = (id) =>
      copy.readCollege(device.colleges().find((college) => college.id === id));
  };
  await device.restart();

  async function publish(cells) {
    const folder = await federalFolder(t, {
      'scorecard.csv': rowsWith('scorecard.csv', cells),
    });
    await importCatalogue(server.app.db, server.app.config, {
      folder,
      say() {},
    });
  }
  return { device, student, publish, server };
}

function fail() {
  throw new Error('Failed on purpose');
}

test('after one download, a restart reads no details and every profile is there', async (t) => {
  const { device, student } = await setUp(t);
  assert.equal(device.summaries, null);
  await device.refresh();

  device.reads = [];
  await device.restart();
  assert.deepEqual(device.reads, ['summaries', 'detailsVersion']);
  for (const { id } of device.colleges()) {
    assert.deepEqual(
      await device.college(id),
      (await student.get(`/colleges/${id}`)).body
    );
  }

  await device.refresh();
  assert.deepEqual(device.requests, [
    `200 ${SUMMARIES}`,
    `200 ${DETAILS}`,
    `304 ${SUMMARIES}`,
  ]);
});

test('search works before the details, which resume after a restart', async (t) => {
  const { device } = await setUp(t);
  device.before[DETAILS] = fail;
  await assert.rejects(device.refresh());
  await device.restart();
  assert.deepEqual([device.colleges().length, device.hasDetails], [40, false]);

  device.before = {};
  await device.refresh();
  assert.equal(device.hasDetails, true);
  assert.deepEqual(device.requests.slice(1), [
    `304 ${SUMMARIES}`,
    `200 ${DETAILS}`,
  ]);
});

test('an update that breaks off never mixes two catalogues', async (t) => {
  const { device, publish } = await setUp(t);
  const figures = async () => {
    const { size, outcomes } = await device.college('900001');
    return [size, outcomes.earnings10];
  };
  await publish({ UGDS: 1, MD_EARN_WNE_P10: 1 });
  await device.refresh();

  await publish({ UGDS: 2, MD_EARN_WNE_P10: 2 });
  for (const interruption of [
    fail,
    () => publish({ UGDS: 3, MD_EARN_WNE_P10: 3 }),
  ]) {
    device.before[DETAILS] = interruption;
    await assert.rejects(device.refresh());
    await device.restart();
    assert.deepEqual(await figures(), [1, 1]);
  }

  device.before = {};
  await device.refresh();
  assert.deepEqual(await figures(), [3, 3]);
});

test('a full disk doesn’t make it download again', async (t) => {
  const { device } = await setUp(t);
  device.before.commit = (writes) => writes.length > 1 && fail();
  await assert.rejects(device.refresh());
  device.before = {};
  await device.refresh();
  assert.equal(device.hasDetails, true);
  assert.equal(
    device.requests.filter((line) => line.endsWith(DETAILS)).length,
    1
  );
});

const firstFound = ({ summaries, colleges }, q) =>
  createFinder(colleges(), summaries.wordIndex).find({ q }).items[0].id;

test('the copy that 0.1.0 stored works offline, and then updates', async (t) => {
  const stored = copyOfFirstRelease();
  const { device, student } = await setUp(t, stored);
  assert.equal(firstFound(device, 'wrenfield'), 'sample-02');
  const { outcomes, gradCohort } = await device.college('sample-02');
  assert.deepEqual(
    [outcomes.earnings10, outcomes.gradRateSpan, gradCohort],
    [83740, null, 370]
  );

  device.reads = [];
  await device.restart();
  assert.deepEqual(device.reads, ['summaries', 'detailsVersion']);

  await device.refresh();
  assert.deepEqual(
    await device.college('sample-02'),
    (await student.get('/colleges/sample-02')).body
  );
});

test('an older copy can be searched with no details, or no room to store it anew', async (t) => {
  const stored = copyOfFirstRelease();
  stored.delete('detailsVersion');
  const { device } = await setUp(t, stored);
  assert.deepEqual(
    [firstFound(device, 'wrenfield'), device.hasDetails],
    ['sample-02', false]
  );

  for (const [key, value] of copyOfFirstRelease()) stored.set(key, value);
  device.before.commit = fail;
  await device.restart();
  assert.deepEqual(
    [firstFound(device, 'wrenfield'), device.hasDetails],
    ['sample-02', false]
  );
});

test('a server serves the catalogue that 0.1.0 imported in this format, and can replace it', async (t) => {
  const { device, server, publish } = await setUp(t);
  await storeAsEdition(server.app.db, copyOfFirstRelease());
  await device.refresh();
  assert.deepEqual(
    [device.summaries.format, device.summaries.isRepacked],
    [COPY_FORMAT, undefined]
  );
  assert.equal((await device.college('sample-02')).outcomes.gradRateSpan, null);

  await publish({});
  await device.refresh();
  assert.equal(
    (await device.college('900002')).outcomes.gradRateSpan,
    'six_years'
  );
});
