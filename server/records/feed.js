import { z } from 'zod';
import { rowsSeenBy } from '../access.js';
import { endOtherSessions } from '../auth/sessions.js';
import {
  CURSOR,
  cursorAt,
  hasHappened,
  noteRollback,
  parseCursor,
  wasDealtWith,
} from './history.js';
import { asChange, asOwnChange, readRowsAfter } from './read.js';
import { isForgotten } from './withdrawals.js';

const PAGE_SIZE = 1000;

export const feedQuery = z.object({
  cursor: z
    .string()
    .regex(CURSOR, 'That cursor did not come from here.')
    .optional(),
});

const START = { seq: 0 };

/** Where a feed goes on from. With `reset`, the device must compare everything. */
async function resume(services, user, owner, cursor) {
  const { syncEpoch } = owner;
  if (!cursor) return { epoch: syncEpoch, from: START, reset: false };
  const from = parseCursor(cursor);
  if (await hasHappened(services.db, owner, from)) {
    return { epoch: syncEpoch, from, reset: false };
  }
  const isThisEpoch = from.epoch === syncEpoch;
  // Only the student's own word is taken for it.
  const isOwn = user.id === owner.id;
  if (isOwn && isForgotten(owner, from, 'signInsEndedAt')) {
    await endOtherSessions(services.db, user, from.signInsEndedAt);
    services.events.publish(user.id);
  }
  const isNews = isOwn && (isThisEpoch || !wasDealtWith(owner, from));
  return {
    epoch: isNews ? await noteRollback(services, owner) : syncEpoch,
    from: START,
    reset: true,
  };
}

/** A page of `owner`'s changes since the cursor, as `user` may see them. */
export async function readFeed(services, user, owner, cursor) {
  const { db } = services;
  const { epoch, from, reset } = await resume(services, user, owner, cursor);
  const page = { after: from.seq, limit: PAGE_SIZE };
  const rows = await readRowsAfter(db, owner.id, page);
  const isOwn = user.id === owner.id;
  const seen = await rowsSeenBy(db, user, rows);
  return {
    changes: seen.map(isOwn ? asOwnChange : asChange),
    cursor: cursorAt(epoch, rows.at(-1) ?? from, isOwn ? owner : {}),
    more: rows.length === PAGE_SIZE,
    reset,
  };
}
