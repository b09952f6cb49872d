// Typed prices and a parent's weights, between real devices and the server.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import {
  parentsWithWeights,
  weightsOfParent,
} from '../../core/ranking/parentWeights.js';
import {
  removeParentWeights,
  setParentWeights,
} from '../../lib/sync/operations/parentWeights.js';
import { setPrice } from '../../lib/sync/operations/prices.js';
import {
  deleteCategory,
  nameCategory,
  setWeights,
} from '../../lib/sync/operations/ranking.js';
import { createPhone } from '../support/device.js';
import { linkFamily, setLink, startFamily } from '../support/family.js';
import { startServer } from '../support/server.js';
import { COLLEGE_ID as collegeId, succeeded } from '../support/visits.js';

const server = await startServer();
after(server.stop);

const OFFER = { source: 'offer', cost: 58000, grants: 31000, loans: 5500 };
const VALUE = { category: 'value', enabled: true, weight: 10 };

async function startDevices(context) {
  const family = await startFamily(server, { parent: 'Dana' });
  async function open(user) {
    const phone = await createPhone(server.url, user);
    context.after(phone.kill);
    if (user !== family.student) phone.app.following.follow(family.student.id);
    await phone.settle();
    return phone;
  }
  const [students, parents] = [
    await open(family.student),
    await open(family.parent),
  ];
  async function settle() {
    for (const phone of [students, parents, students]) await phone.settle();
  }
  return { ...family, open, students, parents, settle };
}

test('a price typed offline stays whole, and reaches a parent only while shared', async (t) => {
  const { student, open, students, parents, settle } = await startDevices(t);
  const tablet = await open(student);
  students.isOnline = false;
  students.clockError = 500;
  await tablet.write(setPrice, {
    collegeId,
    price: { ...OFFER, source: 'calculator', grants: 50000 },
  });
  await students.write(setPrice, { collegeId, price: OFFER });
  assert.equal(students.records().price[collegeId].cost, 58000);
  students.isOnline = true;
  await settle();
  await tablet.settle();
  const { updatedAt, ...stored } = tablet.records().price[collegeId];
  assert.deepEqual(stored, { collegeId, ...OFFER });
  assert.deepEqual(parents.records().price, {});

  await succeeded(student.patch('/about-me', { isShared: true }));
  await settle();
  assert.equal(parents.records().price[collegeId].grants, 31000);
  const { body: zip } = await student.get('/me/export');
  assert.ok(zip.includes('$27,000 a year by your offer'));

  await students.write(setPrice, { collegeId, price: null });
  await settle();
  assert.deepEqual(
    [students.records().price, parents.records().price],
    [{}, {}]
  );
});

test('the server refuses a price that cannot be', async () => {
  const student = await server.signUp();
  const put = (fields, id = collegeId) =>
    student.put(`/prices/${id}`, { ...OFFER, ...fields });
  for (const fields of [
    { grants: 58001 },
    { loans: 27001 },
    { cost: -1 },
    { source: 'guess' },
    { loans: undefined },
  ]) {
    assert.equal((await put(fields)).status, 400, JSON.stringify(fields));
  }
  assert.equal((await put({}, 'nowhere')).status, 404);
});

test('a parent’s weights begin as the student’s, work offline, and then stand alone', async (t) => {
  const { link, students, parents, settle } = await startDevices(t);
  const id = randomUUID();
  await students.write(nameCategory, { id, label: 'Marching band' });
  const weigh = (weight) =>
    students.write(setWeights, {
      weights: [{ category: 'dining', enabled: true, weight }],
    });
  await weigh(9);
  await settle();

  parents.isOnline = false;
  await parents.write(setParentWeights, {
    link,
    weights: [VALUE, { ...VALUE, category: id, weight: 1 }],
  });
  const shownOn = (phone) =>
    weightsOfParent(phone.records(), link.id)
      .filter(({ category }) => ['dining', 'value', id].includes(category))
      .map(({ weight }) => weight);
  assert.deepEqual(shownOn(parents), [9, 10, 1]);
  parents.isOnline = true;
  await weigh(2);
  await settle();
  assert.deepEqual(
    [shownOn(students), shownOn(parents)],
    [
      [9, 10, 1],
      [9, 10, 1],
    ]
  );
  assert.deepEqual(Object.keys(students.records().weight), ['dining']);
  assert.deepEqual(parentsWithWeights(students.records().parentWeight), [
    { linkId: link.id, parentName: 'Dana' },
  ]);

  await students.write(deleteCategory, { id });
  await settle();
  assert.ok(!JSON.stringify(parents.records().parentWeight).includes(id));
  await parents.write(removeParentWeights, { link });
  await settle();
  assert.deepEqual(students.records().parentWeight, {});
});

test('they go with the link, or with the parent’s account, and cannot be forged', async (t) => {
  const { student, parent, link, students } = await startDevices(t);
  const put = ({ id }) =>
    parent.put(`/links/${id}/weights`, { weights: [VALUE] });
  async function held() {
    await students.settle();
    return Object.entries(students.records().parentWeight);
  }
  await succeeded(put(link));
  const [[id, record]] = await held();
  assert.ok(
    (await parent.get('/me/export')).body.includes('"categoryName": "Value"')
  );
  await student.post('/sync/recovered', {
    type: 'parentWeight',
    id,
    record: { ...record, weight: 0 },
    updatedAt: new Date().toISOString(),
    fromAnotherAccount: true,
  });
  assert.deepEqual(await held(), [[id, record]]);

  await succeeded(setLink(student, link, 'revoked'));
  assert.deepEqual(await held(), []);
  const second = await linkFamily(parent, student);
  assert.equal((await put(link)).status, 403);
  await succeeded(put(second));
  assert.equal((await held()).length, 1);
  await succeeded(parent.delete('/me'));
  assert.deepEqual(await held(), []);
});
