// Own categories on two phones, A and B. A is offline until `reconnect`.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { categoriesWith, UNSEEN } from '../../core/categories.js';
import { savedReflection } from '../../core/ranking/reflection.js';
import { addEntry } from '../../lib/sync/operations/entries.js';
import {
  deleteCategory,
  nameCategory,
  rateVisit,
  setWeights,
} from '../../lib/sync/operations/ranking.js';
import { createPhone } from '../support/device.js';
import { linkFamily } from '../support/family.js';
import { startServer } from '../support/server.js';
import { addCategory, addNote, succeeded } from '../support/visits.js';
import { writeCategory, writeVisit } from '../support/writes.js';

const server = await startServer();
after(server.stop);

async function twoPhones(context, labels) {
  const student = await server.signUp();
  const ids = [];
  for (const label of labels) ids.push((await addCategory(student, label)).id);
  const a = await createPhone(server.url, student);
  const visitId = await writeVisit(a, { state: 'completed' });
  await a.settle();
  const b = await createPhone(server.url, student);
  await b.settle();
  for (const phone of [a, b]) context.after(phone.kill);
  a.isOnline = false;

  async function reconnect() {
    await b.settle();
    a.isOnline = true;
    await a.settle();
    await b.settle();
  }
  const rate = (phone, ratings) => phone.write(rateVisit, { visitId, ratings });
  const note = (phone, text, category) =>
    phone.write(addEntry, {
      id: randomUUID(),
      visitId,
      kind: 'note',
      text,
      category,
    });
  const stored = () => succeeded(student.get(`/visits/${visitId}`));
  return { student, a, b, ids, visitId, reconnect, rate, note, stored };
}

const ownLabels = (phone) =>
  categoriesWith(phone.records().category)
    .all.filter(({ isOwn }) => isOwn)
    .map(({ label }) => label);

test('an own category enters the score, and a parent and the export learn its name', async (t) => {
  const { student, b, visitId, rate } = await twoPhones(t, []);
  const parent = await server.signUp({ role: 'parent' });
  await linkFamily(parent, student);
  const id = await writeCategory(b, 'Nursing');
  await b.write(nameCategory, { id, label: ' Nursing \n program ' });
  await b.write(setWeights, { weights: [{ category: id, weight: 10 }] });
  await rate(b, { dining: 2, [id]: 4 });
  await b.settle();
  await addNote(parent, { id: visitId }, { category: id });

  const path = `/students/${student.id}`;
  const { items } = await succeeded(parent.get(`${path}/ranking`));
  assert.equal(items[0].score, 67);
  assert.deepEqual((await succeeded(parent.get(path))).weights.at(-1), {
    category: id,
    label: 'Nursing program',
    enabled: true,
    weight: 10,
  });
  const zip = (await succeeded(student.get('/me/export'))).toString();
  assert.equal(zip.split('"categoryName": "Nursing program"').length - 1, 3);
});

test('deleting takes the category’s stars and weight, and nothing else that was queued', async (t) => {
  const { a, b, ids, reconnect, rate, note, stored } = await twoPhones(t, [
    'Band',
  ]);
  const [band] = ids;
  await rate(b, { [band]: 2, housing: 3 });
  await note(b, 'Loud drums', band);
  await b.write(deleteCategory, { id: band });
  await rate(a, { [band]: 5, dining: 4 });
  await note(a, 'Great uniforms', band);
  await a.write(setWeights, {
    weights: [
      { category: band, weight: 9 },
      { category: 'dining', weight: 8 },
    ],
  });
  await reconnect();

  const { ratings, entries } = await stored();
  assert.deepEqual(ratings, { housing: 3, dining: 4 });
  assert.deepEqual(
    entries.map(({ text, category }) => [text, category]).sort(),
    [
      ['Great uniforms', null],
      ['Loud drums', null],
    ]
  );
  assert.deepEqual(Object.keys(a.records().weight), ['dining']);
  assert.deepEqual(a.app.replica.items(), []);
  assert.deepEqual(a.records(), b.records());
});

test('a sixth from offline waits with its stars until there is room', async (t) => {
  const { a, b, ids, reconnect, rate, note, stored } = await twoPhones(t, [
    ...'ABCD',
  ]);
  await writeCategory(b, 'Fifth');
  const sixth = await writeCategory(a, 'Sixth');
  await rate(a, { [sixth]: 5, dining: 4 });
  await note(a, 'Words to keep', sixth);
  await reconnect();

  const { failed } = a.outbox();
  assert.deepEqual(
    failed.map(({ label }) => label),
    ['Category', 'Ratings']
  );
  assert.match(failed[0].reason, /up to 5 categories/);
  assert.deepEqual((await stored()).ratings, { dining: 4 });
  assert.equal((await stored()).entries[0].text, 'Words to keep');

  await a.write(deleteCategory, { id: ids[0] });
  await a.settle();
  await a.app.outbox.retry(failed);
  await reconnect();
  assert.deepEqual((await stored()).ratings, { dining: 4, [sixth]: 5 });
  assert.deepEqual(ownLabels(b).sort(), ['B', 'C', 'D', 'Fifth', 'Sixth']);
});

test('one name added on both phones gives two categories that can be told apart', async (t) => {
  const { a, b, reconnect } = await twoPhones(t, []);
  await writeCategory(a, 'Café');
  await writeCategory(b, 'cafe');
  await reconnect();
  assert.deepEqual(ownLabels(a), ownLabels(b));
  assert.match(ownLabels(a).join(), /^caf[eé],caf[eé] \(2\)$/i);
});

test('“Didn’t see” reaches the other phone, and stars replace it', async (t) => {
  const { a, b, visitId, reconnect, rate, stored } = await twoPhones(t, []);
  await rate(a, { dining: 3, housing: null });
  await reconnect();
  const { ratings } = savedReflection(b.records(), visitId);
  assert.deepEqual([ratings.housing, ratings.location], [UNSEEN, undefined]);
  assert.deepEqual((await stored()).ratings, { dining: 3 });

  await rate(b, { housing: 2 });
  await reconnect();
  assert.deepEqual(a.records().unseen, {});
  assert.equal(savedReflection(a.records(), visitId).ratings.housing, 2);
});

test('a bad name, a deleted id and another student’s category are refused', async (t) => {
  const { student, ids, visitId, stored } = await twoPhones(t, ['Band']);
  const path = `/categories/${ids[0]}`;
  for (const label of ['  ', 'x'.repeat(41), 7]) {
    const { status, body } = await student.put(path, { label });
    assert.equal(status, 400);
    assert.match(JSON.stringify(body), /A category’s name/);
  }
  await succeeded(student.delete(path));
  assert.equal((await student.put(path, { label: 'Band' })).status, 404);

  const { id } = await addCategory(await server.signUp(), 'Theirs');
  const rating = { ratings: { [id]: 5 } };
  const reply = await student.put(`/visits/${visitId}/ratings`, rating);
  assert.equal(reply.status, 422);
  assert.deepEqual((await stored()).ratings, {});
});
