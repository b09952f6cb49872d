import { z } from 'zod';
import { rowsSeenBy } from '../access.js';
import { asChange, readRowsAfter } from './read.js';

const PAGE_SIZE = 1000;

export const feedQuery = z.object({
  cursor: z
    .string()
    .regex(/^([\w-]{1,40}\.\d{1,9})?$/, 'That cursor did not come from here.')
    .optional(),
});

/** A page of `owner`'s changes since the cursor, less those hidden from `user`. */
export async function readFeed(db, user, owner, cursor) {
  const [epoch, seq] = (cursor || `${owner.syncEpoch}.0`).split('.');
  // A restore starts a new epoch: the device must compare everything.
  const reset = epoch !== owner.syncEpoch;
  const after = reset ? 0 : Number(seq);
  const rows = await readRowsAfter(db, owner.id, { after, limit: PAGE_SIZE });
  return {
    changes: (await rowsSeenBy(db, user, rows)).map(asChange),
    cursor: `${owner.syncEpoch}.${rows.at(-1)?.seq ?? after}`,
    more: rows.length === PAGE_SIZE,
    reset,
  };
}
