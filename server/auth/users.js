import { randomUUID } from 'node:crypto';
import { hasPremium } from '../../core/limits.js';
import { now } from '../clock.js';

/** The new user's row, or undefined if the email is taken. */
export const insertUser = (db, fields) =>
  db
    .insertInto('users')
    .values({
      id: randomUUID(),
      syncEpoch: randomUUID(),
      createdAt: now(),
      ...fields,
    })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returningAll()
    .executeTakeFirst();

export const findUserByEmail = (db, email) =>
  db
    .selectFrom('users')
    .selectAll()
    .where('email', '=', email)
    .executeTakeFirst();

/** The account that an operator names, by email or id. */
export async function findAccount(db, name) {
  const key = name.trim().toLowerCase();
  const user = await db
    .selectFrom('users')
    .selectAll()
    .where((where) => where.or({ email: key, id: key }))
    .executeTakeFirst();
  if (!user) throw new Error(`No account has the email or id “${name}”.`);
  return user;
}

/** A user as the API shows them to themselves. */
export const describeUser = (user) => ({
  id: user.id,
  role: user.role,
  displayName: user.displayName,
  email: user.email,
  premium: hasPremium(user, Date.now()),
  premiumUntil: user.premiumUntil,
  createdAt: user.createdAt,
});
