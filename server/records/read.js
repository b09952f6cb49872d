import { indexRecords, isSwitchedOn } from '../../core/records.js';
import { SHARE_SWITCH } from '../../core/recordTypes.js';
import { prepared } from '../db/prepared.js';
import { notFound } from '../errors.js';

/** A stored row, with its content parsed into `record` (null once deleted). */
export function parseRow({ content, erasedEdits, ...row }) {
  return {
    ...row,
    record: content === null ? null : JSON.parse(content),
    erasedEdits: erasedEdits && JSON.parse(erasedEdits),
  };
}

/** The row, unless it is a tombstone. */
export function existing(row) {
  if (!row.record) throw notFound(row.type);
  return row;
}

export const asChange = ({ type, id, seq, updatedAt, record }) => ({
  type,
  id,
  seq,
  updatedAt,
  record,
});

/** For the owner, who may have to hand a deletion back, and say what it took. */
export const asOwnChange = (row) => ({
  ...asChange(row),
  ...(!row.record && row.erasedEdits && { erasedEdits: row.erasedEdits }),
});

/** Rows whose columns equal those in `match`, deleted ones included. */
const selectRows = (db, match) =>
  db
    .selectFrom('records')
    .selectAll()
    .where((where) => where.and(match));

const matchingRows = prepared(selectRows);

export async function findRow(db, match) {
  const [row] = await matchingRows(db, match);
  return row && parseRow(row);
}

/** The rows that match and have not been deleted. */
export async function findRows(db, match) {
  const rows = await selectRows(db, match)
    .where('content', 'is not', null)
    .execute();
  return rows.map(parseRow);
}

/** A student's rows of these types, deleted ones included. */
export async function findRowsOfTypes(db, ownerId, types) {
  const rows = await selectRows(db, { ownerId })
    .where('type', 'in', types)
    .execute();
  return rows.map(parseRow);
}

/** The same, indexed as the rules in core/ read them. For the student's eyes only. */
export const readRecords = async (db, ownerId, types) =>
  indexRecords(await findRowsOfTypes(db, ownerId, types));

export async function readShareSwitch(db, ownerId) {
  const { type, id } = SHARE_SWITCH;
  return isSwitchedOn((await findRow(db, { type, id, ownerId }))?.record);
}

const rowsAfter = prepared((db, { ownerId, after, limit }) =>
  selectRows(db, { ownerId })
    .where('seq', '>', after)
    .orderBy('seq')
    .limit(limit)
);

/** An account's rows changed after `seq`, oldest first, deletions included. */
export async function readRowsAfter(db, ownerId, { after, limit }) {
  const rows = await rowsAfter(db, { ownerId, after, limit });
  return rows.map(parseRow);
}
