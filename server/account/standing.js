// A device whose token has died must learn whether signing in again is possible.
import { digest } from '../auth/secrets.js';

/** Called before the deletion, so that no crash leaves one unexplained. */
export function noteDeletion(db, accountId, { appleGrantRemains }) {
  const outcome = { appleGrantRemains: Number(appleGrantRemains) };
  return db
    .insertInto('deletedAccounts')
    .values({ idHash: digest(accountId), ...outcome })
    .onConflict((conflict) => conflict.column('idHash').doUpdateSet(outcome))
    .execute();
}

/** 'open', 'deleted', or 'unknown': as is one made after the backup that was restored. */
export async function readStanding(db, accountId) {
  const user = await db
    .selectFrom('users')
    .select('id')
    .where('id', '=', accountId)
    .executeTakeFirst();
  if (user) return { standing: 'open' };

  const deletion = await db
    .selectFrom('deletedAccounts')
    .select('appleGrantRemains')
    .where('idHash', '=', digest(accountId))
    .executeTakeFirst();
  if (!deletion) return { standing: 'unknown' };
  const appleGrantRemains = Boolean(deletion.appleGrantRemains);
  return { standing: 'deleted', appleGrantRemains };
}
