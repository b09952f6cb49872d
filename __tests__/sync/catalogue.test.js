import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openColumns } from '../../core/catalogue/summaries.js';
import { createApi } from '../../lib/api/createApi.js';
import { openDeviceCopy } from '../../lib/catalogue/deviceCopy.js';
import { importCatalogue } from '../../server/catalogue/load.js';
import { federalFolder, rowsWith } from '../support/federalFiles.js';
import { startServer } from '../support/server.js';

const SUMMARIES = '/catalogue';
const DETAILS = '/catalogue/details';

async function setUp(t) {
  const server = await startServer();
  t.after(server.stop);
  const student = await server.signUp();
  const realApi = createApi({ baseUrl: server.url, token: student.token });
  const stored = new Map();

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
  return { device, student, publish };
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
