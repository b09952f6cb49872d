import { isAtInventedCollege, withoutVisits } from '../../core/limits.js';

/**
 * Once there are real colleges, gives back what visits to invented ones took. Where
 * there have been no others yet, that includes the visits since deleted.
 */
export async function refundInventedVisits(db, { wereAllInvented }) {
  for (const { userId, ledger } of await db
    .selectFrom('usage')
    .selectAll()
    .execute()) {
    const visits = await db
      .selectFrom('records')
      .select(['id', 'content'])
      .where('ownerId', '=', userId)
      .where('type', '=', 'visit')
      .execute();
    const ids = visits
      .filter(({ content }) =>
        content ? isAtInventedCollege(JSON.parse(content)) : wereAllInvented
      )
      .map(({ id }) => id);
    if (ids.length === 0) continue;
    await db
      .updateTable('usage')
      .set({ ledger: JSON.stringify(withoutVisits(JSON.parse(ledger), ids)) })
      .where('userId', '=', userId)
      .where('ledger', '=', ledger)
      .execute();
  }
}
