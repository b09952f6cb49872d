import assert from 'node:assert/strict';
import { readRecords } from '../../../server/records/read.js';

/** A student's item may fail only if its subject is gone, or it cancels a visit that began. */
function checkFailures(phones, { deleted }) {
  for (const phone of phones) {
    const { pending, held, failed } = phone.outbox();
    assert.deepEqual([...pending, ...held], [], 'every queue drains');
    if (phone.user.role === 'parent') continue;
    for (const { subject, parent, request, reason } of failed) {
      const isMoot =
        deleted.has(subject) ||
        deleted.has(parent) ||
        request.body?.state === 'cancelled';
      assert.ok(isMoot, `${request.method} ${request.path} failed: ${reason}`);
    }
  }
}

const hasFailedOn = (phone, id) =>
  phone.outbox().failed.some(({ subject }) => subject === id);

function checkNothingLost(stored, { visits, ended, entries, deleted }) {
  const keptVisits = [...visits].filter((id) => !deleted.has(id));
  assert.deepEqual(
    Object.keys(stored.visit).sort(),
    keptVisits.sort(),
    'visits'
  );
  for (const id of keptVisits.filter((visit) => ended.has(visit))) {
    assert.equal(stored.visit[id].state, 'completed');
  }
  assert.ok(
    Object.values(stored.visit).filter(({ state }) => state === 'live')
      .length <= 1
  );

  for (const id of Object.keys(stored.entry))
    assert.ok(entries.has(id), 'no entry is doubled');
  for (const [id, { visitId, phone }] of entries) {
    if (deleted.has(id) || deleted.has(visitId)) {
      assert.ok(!stored.entry[id], 'nothing deleted comes back');
    } else {
      assert.ok(
        stored.entry[id] || hasFailedOn(phone, id),
        'an entry is stored, or visibly failed'
      );
    }
  }
}

/** Between phones either may win, but never an edit that its own phone replaced. */
function checkEdits(stored, { lastValues, deleted }) {
  for (const [key, byPhone] of lastValues) {
    const [type, id, field] = key.split('/');
    if (type === 'entry' && !stored.entry[id]) continue;
    if (deleted.has(id.split(':')[0])) continue;
    if ([...byPhone.keys()].some((phone) => hasFailedOn(phone, id))) continue;
    const value = stored[type][id]?.[field] ?? null;
    assert.ok([...byPhone.values()].includes(value), `${key} is ${value}`);
  }
}

async function checkPhotos({ app }, student, stored) {
  const attached = await app.db
    .selectFrom('media')
    .select('key')
    .where('ownerId', '=', student.id)
    .where('state', '=', 'attached')
    .execute();
  const shown = Object.values(stored.entry).flatMap(
    ({ mediaKey }) => mediaKey ?? []
  );
  assert.deepEqual(
    attached.map(({ key }) => key).sort(),
    shown.sort(),
    'photos'
  );
  for (const key of shown) assert.ok(await app.media.get(`${key}.full.jpg`));
}

export async function checkOutcome({
  server,
  student,
  phones,
  ledger,
  isRevoked,
}) {
  const types = Object.keys(phones[0].records());
  const stored = await readRecords(server.app.db, student.id, types);
  checkFailures(phones, ledger);
  checkNothingLost(stored, ledger);
  checkEdits(stored, ledger);
  await checkPhotos(server, student, stored);

  for (const phone of phones) {
    for (const item of phone.outbox().failed)
      await phone.app.outbox.discard(item);
    const isParent = phone.user.role === 'parent';
    for (const type of types) {
      const isHidden = isParent && (isRevoked || type === 'reflection');
      assert.deepEqual(
        phone.records()[type],
        isHidden ? {} : stored[type],
        `devices agree on ${type}`
      );
    }
    if (isParent)
      assert.deepEqual(
        [Object.keys(phone.rows.records ?? {}), phone.files.size],
        [[], 0],
        'a parent’s phone keeps nothing'
      );
  }
}
