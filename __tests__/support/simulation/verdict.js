import assert from 'node:assert/strict';
import { hasParts } from '../../../core/visits/moves.js';
import { hasBegun } from '../../../core/visits/states.js';
import { readRecords } from '../../../server/records/read.js';
import { checkCategories, isRefusedForCategory } from './categories.js';
import { checkSecrets } from './privacy.js';
import { wordsIn } from './typing.js';

/**
 * A student's item may fail only if its subject is gone, it makes a plan of a
 * visit that is in use, its category found no room, or it is about a photo to
 * hand back that only the other phone had.
 */
function checkFailures(stored, phones, ledger) {
  const { deleted } = ledger;
  for (const phone of phones) {
    const { pending, held, failed } = phone.outbox();
    assert.deepEqual([...pending, ...held], [], 'every queue drains');
    if (phone.user.role === 'parent') continue;
    const lacksPhoto = (id) =>
      failed.some(
        ({ subject, request, reason }) =>
          subject === id &&
          request.path === '/sync/recovered' &&
          /photo/.test(reason)
      );
    for (const { subject, parent, request, reason } of failed) {
      const isExpected =
        // Sharing is refused if the words have changed.
        request.body?.private === false ||
        deleted.has(subject) ||
        deleted.has(parent) ||
        (request.method === 'PATCH' &&
          ['cancelled', 'planned'].includes(request.body.state)) ||
        isRefusedForCategory({ request, reason }, stored, ledger) ||
        lacksPhoto(subject);
      assert.ok(
        isExpected,
        `${request.method} ${request.path} failed: ${reason}`
      );
    }
  }
}

/** A parent's phone keeps nothing, so only a student's can give back what a rollback took. */
const isBeyondRecovery = (ledger, phone, wordOrId) =>
  phone.user.role === 'parent' && ledger.unpulled.has(wordOrId);

/** Every word typed, and not knowingly replaced or deleted, can still be read. */
function checkWords(stored, phones, ledger) {
  const failed = phones.flatMap((phone) => phone.outbox().failed);
  const readable = new Set([
    ...wordsIn(stored),
    ...wordsIn(failed.map(({ text }) => text)),
  ]);
  for (const [word, { place, phone }] of ledger.words) {
    const mayBeGone =
      ledger.dropped.has(word) || isBeyondRecovery(ledger, phone, word);
    assert.ok(
      mayBeGone || readable.has(word),
      `${word} in ${place.id} is lost`
    );
  }
}

const hasFailedOn = (phone, id) =>
  phone.outbox().failed.some(({ subject }) => subject === id);

function checkNothingLost(stored, phones, ledger) {
  const { visits, ended, undone, entries, deleted } = ledger;
  // A deletion is refused, and says so, if it would take words that it had not seen.
  const isRefused = (id) => phones.some((phone) => hasFailedOn(phone, id));
  for (const id of Object.keys(stored.visit)) {
    assert.ok(visits.has(id), 'no visit is doubled');
    assert.ok(!deleted.has(id) || isRefused(id), 'no visit comes back');
    const visit = stored.visit[id];
    if (ended.has(id) && !undone.has(id))
      assert.equal(visit.state, 'completed');
    assert.equal(
      Boolean(visit.startedAt),
      hasBegun(visit),
      'a start has a time'
    );
    assert.equal(Boolean(visit.endedAt), visit.state === 'completed');
    assert.ok(
      hasBegun(visit) || !hasParts(stored, visit),
      'no plan hides a note'
    );
  }
  for (const id of visits) {
    assert.ok(stored.visit[id] || deleted.has(id), 'no visit is lost');
  }
  assert.ok(
    Object.values(stored.visit).filter(({ state }) => state === 'live')
      .length <= 1
  );

  for (const id of Object.keys(stored.entry))
    assert.ok(entries.has(id), 'no entry is doubled');
  for (const [id, { visitId, phone }] of entries) {
    if (deleted.has(id) || deleted.has(visitId)) {
      const isKept = isRefused(id) || isRefused(visitId);
      assert.ok(!stored.entry[id] || isKept, 'no entry comes back');
    } else {
      assert.ok(
        stored.entry[id] ||
          // A parent's photo that the student's phone had not yet downloaded fails there.
          isRefused(id) ||
          isBeyondRecovery(ledger, phone, id),
        `${id} is stored, or visibly failed`
      );
    }
  }
}

/** Between phones either may win, but never an edit that its own phone replaced. */
function checkEdits(stored, { lastValues, deleted, categories }) {
  for (const [key, byPhone] of lastValues) {
    const [type, id, field] = key.split('/');
    if (deleted.has(id.split(':')[0])) continue;
    const category = id.split(':').at(-1);
    if (categories.has(category) && !stored.category[category]) continue;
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
  hasWrongClock,
}) {
  const types = Object.keys(phones[0].records());
  const stored = await readRecords(server.app.db, student.id, types);
  checkFailures(stored, phones, ledger);
  checkCategories(stored, phones, ledger);
  checkNothingLost(stored, phones, ledger);
  checkWords(stored, phones, ledger);
  checkSecrets(ledger);
  // With both faults, no time says which of two copies is the later.
  if (!(hasWrongClock && ledger.wasRolledBack)) checkEdits(stored, ledger);
  await checkPhotos(server, student, stored);

  for (const phone of phones) {
    for (const item of phone.outbox().failed)
      await phone.app.outbox.discard(item);
    const isParent = phone.user.role === 'parent';
    for (const type of types) {
      const isHidden = (record) =>
        isParent &&
        (isRevoked ||
          record.private ||
          ['price', 'reflection', 'contact', 'question'].includes(type));
      assert.deepEqual(
        phone.records()[type],
        Object.fromEntries(
          Object.entries(stored[type]).filter(([, it]) => !isHidden(it))
        ),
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
