// Own categories in the simulation: the moves, and what must hold of them at the end.
import assert from 'node:assert/strict';
import { MAX_OWN_CATEGORIES } from '../../../core/categories.js';
import { editEntry } from '../../../lib/sync/operations/entries.js';
import {
  deleteCategory,
  nameCategory,
} from '../../../lib/sync/operations/ranking.js';
import { writeCategory } from '../writes.js';
import { onOne } from './typing.js';

const LABELS = ['Nursing', 'Band', 'Surfing'];

/** One of two standard categories, or of the own ones that the phone shows. */
export const pickCategory = ({ phone, pick }) =>
  pick(['dining', 'housing', ...Object.keys(phone.records().category)]);

/** Several at a time, so that two phones pass the limit between them. */
async function addCategories({ phone, ledger, pick }) {
  const room =
    MAX_OWN_CATEGORIES - Object.keys(phone.records().category).length;
  for (let left = Math.min(room, pick([1, 4])); left > 0; left -= 1) {
    ledger.categories.add(await writeCategory(phone, pick(LABELS)));
  }
}

export const CATEGORY_MOVES = [
  addCategories,
  onOne('category', Boolean, ({ phone, pick }, { id }) =>
    phone.write(nameCategory, { id, label: pick(LABELS) })
  ),
  onOne('category', Boolean, async ({ phone, ledger }, { id }) => {
    await phone.write(deleteCategory, { id });
    ledger.deleted.add(id);
  }),
  onOne(
    'entry',
    (entry, { phone }) => entry.authorId === phone.user.id,
    (turn, { id, visitId }) =>
      turn.phone.write(editEntry, { id, visitId, category: pickCategory(turn) })
  ),
];

/** A refusal for want of room, or of a weight or stars in a category that the server lacks. */
export const isRefusedForCategory = ({ request, reason }, stored, ledger) =>
  /^You can have up to/.test(reason) ||
  (/category/.test(reason) &&
    [...ledger.categories].some(
      (id) => !stored.category[id] && JSON.stringify(request).includes(id)
    ));

export function checkCategories(stored, phones, ledger) {
  const failed = phones.flatMap((phone) => phone.outbox().failed);
  for (const id of ledger.categories) {
    const isRefused = failed.some(({ subject }) => subject === id);
    if (ledger.deleted.has(id)) {
      assert.ok(!stored.category[id], 'no category comes back');
    } else assert.ok(stored.category[id] || isRefused, 'no category is lost');
  }
  // What phones hand back after a rollback is all taken.
  const count = Object.keys(stored.category).length;
  assert.ok(count <= MAX_OWN_CATEGORIES || ledger.wasRolledBack);
  for (const type of ['weight', 'rating', 'unseen', 'entry']) {
    for (const { category } of Object.values(stored[type])) {
      const isLoose =
        ledger.categories.has(category) && !stored.category[category];
      assert.ok(!isLoose, `no ${type} outlives its category`);
    }
  }
}
