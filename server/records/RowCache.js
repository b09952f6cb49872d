import { withoutWaiting } from '../db/pipeline.js';
import { findRow } from './read.js';

const keyOf = ({ type, id }) => `${type} ${id}`;

/** Rows with client-made ids, read under an account's lock and so read once. */
export class RowCache {
  #rows = new Map();

  /** Asks at once for the `{type, id}` that are sure to be wanted. */
  constructor(db, expected) {
    this.db = db;
    for (const match of expected) withoutWaiting(this.find(match));
  }

  find(match) {
    const key = keyOf(match);
    if (!this.#rows.has(key)) this.#rows.set(key, findRow(this.db, match));
    return this.#rows.get(key);
  }

  forget(match) {
    this.#rows.delete(keyOf(match));
  }
}
