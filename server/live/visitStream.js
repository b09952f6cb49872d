import { findVisibleRow, requireFollower, rowsSeenBy } from '../access.js';
import { asChange, existing, readRowsAfter } from '../records/read.js';

const BATCH_SIZE = 200;

const frameOf = ({ type, record, ...stamp }) =>
  record
    ? { type, [type]: record, ...stamp }
    : { type: 'deleted', recordType: type, ...stamp };

/** Sends each change to one visit, in the order of commit. */
export async function openVisitStream(db, visitId, connection) {
  const { user, send, watch, requireSession } = connection;
  const findVisit = async () =>
    existing(await findVisibleRow(db, user, 'visit', visitId));
  const belongs = ({ type, id, ...row }) =>
    (type === 'visit' ? id : row.visitId) === visitId;

  const { ownerId } = await findVisit();
  watch([ownerId, user.id]);
  // Checked again now that events are heard, so that no revocation is missed.
  await requireSession();
  await findVisit();
  let { seq: after } = await db
    .selectFrom('users')
    .select('seq')
    .where('id', '=', ownerId)
    .executeTakeFirstOrThrow();

  return async function refresh() {
    let rows;
    do {
      rows = await readRowsAfter(db, ownerId, { after, limit: BATCH_SIZE });
      const seen = await rowsSeenBy(db, user, rows.filter(belongs));
      // Checked after the read, so that nothing newer than the check is sent.
      await Promise.all([requireSession(), requireFollower(db, user, ownerId)]);
      for (const row of seen) send(frameOf(asChange(row)));
      after = rows.at(-1)?.seq ?? after;
    } while (rows.length === BATCH_SIZE);
  };
}
