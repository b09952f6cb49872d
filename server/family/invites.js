import { INVITE_CODE_LENGTH, INVITE_HOURS } from '../../core/family.js';
import { readableCode } from '../auth/secrets.js';
import { fromNow, HOUR_MS, now } from '../clock.js';
import { notPossible, Refusal } from '../errors.js';

// Until then a late parent hears that the code expired, not that it is mistyped.
const REMEMBERED_MS = 30 * 24 * HOUR_MS;

const ASK_AGAIN = 'Ask your student for a new one.';

export async function createInvite(db, studentId) {
  await db
    .deleteFrom('invites')
    .where('studentId', '=', studentId)
    .where('expiresAt', '<', fromNow(-REMEMBERED_MS))
    .execute();

  const expiresAt = fromNow(INVITE_HOURS * HOUR_MS);
  let invite;
  while (!invite) {
    invite = await db
      .insertInto('invites')
      .values({ code: readableCode(INVITE_CODE_LENGTH), studentId, expiresAt })
      .onConflict((conflict) => conflict.column('code').doNothing())
      .returning(['code', 'expiresAt'])
      .executeTakeFirst();
  }
  return invite;
}

/** The student's codes that still work, newest first. */
export const listInvites = (db, studentId) =>
  db
    .selectFrom('invites')
    .select(['code', 'expiresAt'])
    .where((where) => where.and({ studentId, used: 0 }))
    .where('expiresAt', '>', now())
    .orderBy('expiresAt', 'desc')
    .execute();

export async function requireUsableInvite(db, code) {
  const invite = await db
    .selectFrom('invites')
    .selectAll()
    .where('code', '=', code)
    .executeTakeFirst();
  if (!invite) {
    const message = 'That code isn’t one of ours. Check it and try again.';
    throw new Refusal(404, 'code_unknown', message);
  }
  if (invite.used) {
    throw notPossible(`That code was already used. ${ASK_AGAIN}`, 'code_used');
  }
  if (invite.expiresAt <= now()) {
    throw notPossible(`That code has expired. ${ASK_AGAIN}`, 'code_expired');
  }
  return invite;
}

export const spendInvite = (db, code) =>
  db.updateTable('invites').set({ used: 1 }).where('code', '=', code).execute();
