// A device whose token has died must learn whether signing in again is possible.
import { digest } from '../auth/secrets.js';
import { hasHappened, parseCursor } from '../records/history.js';

/** Called before the deletion, so that no crash leaves one unexplained. */
export function noteDeletion(db, accountId, { appleGrantRemains }) {
  const outcome = { appleGrantRemains: Number(appleGrantRemains) };
  return db
    .insertInto('deletedAccounts')
    .values({ idHash: digest(accountId), ...outcome })
    .onConflict((conflict) => conflict.column('idHash').doUpdateSet(outcome))
    .execute();
}

/**
 * 'open', 'deleted', or 'unknown', as is one made after the backup that was
 * restored. `hasAll` says that nothing up to the device's cursor has been lost.
 */
export async function readStanding(db, { accountId, cursor }) {
  const user = await db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', accountId)
    .executeTakeFirst();
  if (user) {
    const hasAll =
      Boolean(cursor) && (await hasHappened(db, user, parseCursor(cursor)));
    return { standing: 'open', hasAll };
  }

  const deletion = await db
    .selectFrom('deletedAccounts')
    .select('appleGrantRemains')
    .where('idHash', '=', digest(accountId))
    .executeTakeFirst();
  if (!deletion) return { standing: 'unknown' };
  const appleGrantRemains = Boolean(deletion.appleGrantRemains);
  return { standing: 'deleted', appleGrantRemains };
}
