import { randomUUID } from 'node:crypto';
import { withoutWaiting } from '../db/pipeline.js';
import { prepared } from '../db/prepared.js';

const upsertRow = prepared((db, row) => {
  const { type, id, ownerId, visitId, ...changing } = row;
  return db
    .insertInto('records')
    .values(row)
    .onConflict((conflict) =>
      conflict.columns(['type', 'id', 'ownerId']).doUpdateSet(changing)
    );
});

const insertPastMark = prepared((db, row) =>
  db
    .insertInto('pastMarks')
    .values(row)
    .onConflict((conflict) => conflict.doNothing())
);

export const shortId = () => randomUUID().slice(0, 8);

/** Writes a row as the change numbered `seq`. With its own number, it is no new change. */
export function storeRow(db, row, seq) {
  const { type, id, ownerId, record, updatedAt } = row;
  const isNewChange = seq !== row.seq;
  if (isNewChange && row.mark) {
    const past = { ownerId, seq: row.seq, mark: row.mark };
    withoutWaiting(insertPastMark(db, past));
  }
  withoutWaiting(
    upsertRow(db, {
      type,
      id,
      ownerId,
      visitId: row.visitId ?? null,
      authorId: row.authorId ?? null,
      seq,
      mark: isNewChange ? shortId() : row.mark,
      updatedAt,
      content: record && JSON.stringify(record),
      fieldTimes: row.fieldTimes ?? null,
      everShownTo: row.everShownTo,
      erasedEdits: row.erasedEdits ? JSON.stringify(row.erasedEdits) : null,
    })
  );
}
