// What one account can hold, far above real use, so that none can fill the server.
import { formatNumber } from '../core/format.js';
import { tooLarge } from './errors.js';

export const MAX_ENTRIES_IN_VISIT = 20_000;
const MAX_RECORDS = 100_000;
const MAX_PHOTO_GIGABYTES = 5;

async function holdsAtLeast(account, count, match) {
  // Each record took a number from the counter, so most accounts need no query.
  if (account.seq < count) return false;
  const last = await account.db
    .selectFrom('records')
    .select('seq')
    .where((where) => where.and(match))
    .offset(count - 1)
    .limit(1)
    .executeTakeFirst();
  return Boolean(last);
}

export async function requireRoomForRecord(account, { visitId }) {
  if (
    visitId &&
    (await holdsAtLeast(account, MAX_ENTRIES_IN_VISIT, { visitId }))
  ) {
    throw tooLarge(
      `A visit can hold up to ${formatNumber(MAX_ENTRIES_IN_VISIT)} entries.`
    );
  }
  if (await holdsAtLeast(account, MAX_RECORDS, { ownerId: account.owner.id })) {
    throw tooLarge(
      `An account can hold up to ${formatNumber(MAX_RECORDS)} records.`
    );
  }
}

export async function requireRoomForPhoto(db, user) {
  const { bytes } = await db
    .selectFrom('media')
    .select(({ fn }) => fn.sum('bytes').as('bytes'))
    .where('uploaderId', '=', user.id)
    .executeTakeFirst();
  if (Number(bytes) >= MAX_PHOTO_GIGABYTES * 1e9) {
    throw tooLarge(
      `An account can hold up to ${MAX_PHOTO_GIGABYTES} GB of photos. Delete some to add more.`
    );
  }
}
