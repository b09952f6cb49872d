import { countOf } from '../core/words.js';
import { digest } from './auth/secrets.js';
import { fromNow, HOUR_MS, now } from './clock.js';
import { Refusal } from './errors.js';

function tooManyAttempts(resetAt) {
  const retryAfter = Math.max(
    1,
    Math.ceil((Date.parse(resetAt) - Date.now()) / 1000)
  );
  const wait = countOf(Math.ceil(retryAfter / 60), 'minute');
  const message = `Too many attempts. Try again in ${wait}.`;
  return new Refusal(429, 'throttled', message, { retryAfter });
}

/**
 * Counts an attempt under `key`, and refuses with 429 those past `limit` in a
 * window. The count is in the database, so it holds across processes. Call it
 * before the attempt and outside a transaction, so that parallel and failed
 * attempts count. Resolves to a function that takes this attempt back.
 */
export async function throttle({ db, config }, { key, limit, windowMs }) {
  // A window that ends a day from now was opened by a clock since put right.
  await db
    .deleteFrom('throttles')
    .where((where) =>
      where('resetAt', '<=', now()).or('resetAt', '>', fromNow(24 * HOUR_MS))
    )
    .execute();

  // Hashed, since a key may hold an email or a network address.
  const keyHash = digest(key);
  const add = (amount) => (column) => ({
    attempts: column('throttles.attempts', '+', amount),
  });
  const { attempts, resetAt } = await db
    .insertInto('throttles')
    .values({ keyHash, attempts: 1, resetAt: fromNow(windowMs) })
    .onConflict((conflict) => conflict.column('keyHash').doUpdateSet(add(1)))
    .returning(['attempts', 'resetAt'])
    .executeTakeFirstOrThrow();
  const takeBack = () =>
    db
      .updateTable('throttles')
      .set(add(-1))
      .where((where) => where.and({ keyHash, resetAt }))
      .execute();

  if (attempts <= Math.ceil(limit * config.RATE_LIMIT_FACTOR)) return takeBack;
  await takeBack();
  throw tooManyAttempts(resetAt);
}

export const clearThrottles = (db, keys) =>
  db.deleteFrom('throttles').where('keyHash', 'in', keys.map(digest)).execute();
