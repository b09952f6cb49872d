import { requireRoomForRecord } from '../capacity.js';
import { now } from '../clock.js';
import { withoutWaiting } from '../db/pipeline.js';
import { prepared } from '../db/prepared.js';
import { findRow } from './read.js';

const upsertRow = prepared((db, row) => {
  const { seq, updatedAt, content, fieldTimes } = row;
  return db
    .insertInto('records')
    .values(row)
    .onConflict((conflict) =>
      conflict
        .columns(['type', 'id', 'ownerId'])
        .doUpdateSet({ seq, updatedAt, content, fieldTimes })
    );
});

/** Writes one account's records, inside the transaction that holds its lock. */
export class AccountWriter {
  #cache;

  constructor(db, owner, cache) {
    this.#cache = cache;
    this.db = db;
    this.owner = owner;
    this.seq = owner.seq;
    this.afterCommit = [];
  }

  find(type, id) {
    return findRow(this.db, { type, id, ownerId: this.owner.id });
  }

  /** The row with this client-made id, whichever account it is in. */
  findAnywhere(type, id) {
    return this.#cache.find({ type, id });
  }

  /** Stores a record whose id the client made. The caller has checked the id. */
  async create(type, record, { authorId, at }) {
    await requireRoomForRecord(this, record);
    const { id, visitId = null } = record;
    const row = { type, id, visitId, authorId, record, updatedAt: at };
    return this.#store(row);
  }

  /** Sets each field unless it has been edited since `at`. Returns the record. */
  async edit(row, fields, at) {
    const times = JSON.parse(row.fieldTimes ?? '{}');
    const newer = Object.entries(fields).filter(
      ([name, value]) => value !== undefined && at >= (times[name] ?? '')
    );
    if (newer.length === 0) return row.record;

    for (const [name] of newer) times[name] = at;
    const edited = { ...row, fieldTimes: JSON.stringify(times) };
    if (newer.every(([name, value]) => row.record[name] === value)) {
      // Only the times moved, so devices have nothing to pull.
      return this.#store(edited, row.seq);
    }
    return this.#store({
      ...edited,
      record: { ...row.record, ...Object.fromEntries(newer) },
      updatedAt: at > row.updatedAt ? at : row.updatedAt,
    });
  }

  /** Sets fields that the server itself decides, whenever they were edited. */
  overrule(row, fields) {
    const record = { ...row.record, ...fields };
    return this.#store({ ...row, record, updatedAt: now() });
  }

  /** Replaces a small record whole (null removes it), unless a later edit did. */
  async replace(type, id, record, { at, visitId = null }) {
    const row = await this.find(type, id);
    if (row && at <= row.updatedAt && !supersedesTie(row, record, at)) {
      return row.record;
    }
    return this.#store({ type, id, visitId, record, updatedAt: at });
  }

  /** Erases a record's content for good, and leaves its tombstone. */
  async erase(row) {
    if (row.record === null) return;
    await this.#store({
      ...row,
      record: null,
      fieldTimes: null,
      updatedAt: now(),
    });
  }

  async #store(row, seq = (this.seq += 1)) {
    const { type, id, visitId, authorId = null, updatedAt } = row;
    const record = row.record && { ...row.record, updatedAt };
    const state = {
      seq,
      updatedAt,
      content: record && JSON.stringify(record),
      fieldTimes: row.fieldTimes ?? null,
    };
    const identity = { type, id, ownerId: this.owner.id, visitId, authorId };
    this.#cache.forget(row);
    withoutWaiting(upsertRow(this.db, { ...identity, ...state }));
    return record;
  }
}

/** Two edits can share a millisecond. The second wins, unless it is a repeat. */
function supersedesTie(row, record, at) {
  const repeated = record && { ...record, updatedAt: at };
  return (
    at === row.updatedAt &&
    JSON.stringify(repeated) !== JSON.stringify(row.record)
  );
}
