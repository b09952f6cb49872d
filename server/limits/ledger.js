import { describeUsage, EMPTY_LEDGER, ledgerOn } from '../../core/limits.js';

export async function readLedger(db, userId) {
  const row = await db
    .selectFrom('usage')
    .select('ledger')
    .where('userId', '=', userId)
    .executeTakeFirst();
  return row ? JSON.parse(row.ledger) : EMPTY_LEDGER;
}

export async function storeLedger({ db, owner }, changed) {
  const ledger = JSON.stringify(changed);
  await db
    .insertInto('usage')
    .values({ userId: owner.id, ledger })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet({ ledger }))
    .execute();
}

// Canadian English writes dates as 2027-03-14.
const todayIn = (timeZone) =>
  new Date(Date.now()).toLocaleDateString('en-CA', { timeZone });

/** The caller's day. Some devices name a zone that no one knows: that is UTC. */
function localDay({ headers }) {
  try {
    return todayIn(headers['x-time-zone'] ?? 'UTC');
  } catch {
    return todayIn('UTC');
  }
}

export const readTodaysLedger = async (db, request) =>
  ledgerOn(await readLedger(db, request.user.id), localDay(request));

export const readUsage = async (db, request) =>
  describeUsage(await readTodaysLedger(db, request));
