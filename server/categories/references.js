// Weights, ratings and entries name categories, and can arrive from a device that
// has not heard that one was deleted, or refused.
import { isOwnCategory } from '../../core/categories.js';
import { CATEGORY_PART_TYPES } from '../../core/records.js';
import { notPossible } from '../errors.js';
import { findRowsOfTypes } from '../records/read.js';

/** 'held', 'deleted', or 'unknown' for a category that the account never had. */
export async function standingOf(account, category) {
  if (!isOwnCategory(category)) return 'held';
  const row = await account.find('category', category);
  if (!row) return 'unknown';
  return row.record ? 'held' : 'deleted';
}

/** An entry's fields, filed under no category if the account lacks theirs. */
export async function withHeldCategory(account, fields) {
  const { category } = fields;
  const isLoose = category && (await standingOf(account, category)) !== 'held';
  return isLoose ? { ...fields, category: null } : fields;
}

/**
 * Sets keyed `{type, id, record, blank?}` that each name a category. One in a
 * deleted category goes the way of the rest of it. Resolves to whether any was
 * left out for naming an unknown category.
 */
export async function setInCategories(account, changes, at) {
  let hasUnknown = false;
  for (const { type, id, record, blank } of changes) {
    // The category ends the key of every such record.
    const standing = await standingOf(account, id.split(':').at(-1));
    const fields = standing === 'held' ? record : null;
    if (standing === 'unknown') hasUnknown = true;
    else await account.set(type, id, fields, { at, blank });
  }
  return hasUnknown;
}

/** Thrown once the rest is committed, so that the device can retry what is left. */
export const unknownCategory = () =>
  notPossible(
    'This names a category that isn’t in your account. Add that category, then retry. Every other category was saved.',
    'unknown_category'
  );

/** Erases a category's weight and stars. Its entries stay, under no category. */
export async function releaseCategory(account, category) {
  const types = [...CATEGORY_PART_TYPES, 'entry'];
  const rows = await findRowsOfTypes(account.db, account.owner.id, types);
  for (const row of rows.filter((it) => it.record?.category === category)) {
    if (row.type === 'entry') await account.overrule(row, { category: null });
    else await account.erase(row);
  }
}
