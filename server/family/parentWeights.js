// A parent's weights are kept in the student's account, for as long as their link.
import { findRows } from '../records/read.js';

export async function findParentWeights(account, linkId) {
  const match = { ownerId: account.owner.id, type: 'parentWeight' };
  const rows = await findRows(account.db, match);
  return rows.filter(({ record }) => record.linkId === linkId);
}

export async function eraseParentWeights(account, linkId) {
  for (const row of await findParentWeights(account, linkId)) {
    await account.erase(row);
  }
}

/** Whether the link that a record names is this account's, and has not ended. */
export async function isLinkStanding(account, { linkId, parentId }) {
  const link = await account.db
    .selectFrom('links')
    .select('state')
    .where((where) =>
      where.and({ id: linkId, parentId, studentId: account.owner.id })
    )
    .executeTakeFirst();
  return Boolean(link) && link.state !== 'revoked';
}
