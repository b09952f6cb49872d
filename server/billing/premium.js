import { writeAccount } from '../records/writeAccount.js';

/** Turns Premium on, for good or `until` a time, or off. Resolves to the user. */
export const setPremium = (services, userId, isOn, until = null) =>
  writeAccount(services, userId, ({ db }) =>
    db
      .updateTable('users')
      .set({ premium: Number(isOn), premiumUntil: until })
      .where('id', '=', userId)
      .returningAll()
      .executeTakeFirstOrThrow()
  );
