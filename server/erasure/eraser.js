/*
 * A deleted row stays readable in both databases' files until they are
 * rewritten. Each deletion leaves a row in `erasures`, in its own transaction,
 * and that row goes only after a rewrite, so a crash forgets none.
 */
import { randomUUID } from 'node:crypto';
import { createBatches } from '../batches.js';
import { isSqlite } from '../db/dialects.js';
import { withoutWaiting } from '../db/pipeline.js';
import { postgresFiles } from './postgresFiles.js';
import { sqliteFiles } from './sqliteFiles.js';

export const ERASE_EVERY_MS = 1000;

// A rewrite holds up requests. Past a first second of them, each earns a rest
// this many times its length, so a small database is rewritten at every
// deletion and a large one at intervals.
const BURST_MS = 1000;
const REST_FACTOR = 1000;
const IDS_PER_DELETE = 1000;

/** Returns `eraseDeleted()`, which does as much of the erasing as it can now. */
export function createEraser(db) {
  const files = isSqlite(db) ? sqliteFiles : postgresFiles;
  let restedAt = -Infinity;

  async function rewrite(connection) {
    const start = performance.now();
    try {
      return await files.rewrite(connection);
    } finally {
      const end = performance.now();
      restedAt = Math.max(restedAt, end) + (end - start) * REST_FACTOR;
    }
  }

  async function erase(connection) {
    const ids = await files.erasable(connection);
    const mustRest = restedAt - performance.now() > BURST_MS * REST_FACTOR;
    if (ids.length === 0 || mustRest || !(await rewrite(connection))) return;
    while (ids.length > 0) {
      await connection
        .deleteFrom('erasures')
        .where('id', 'in', ids.splice(0, IDS_PER_DELETE))
        .execute();
    }
  }

  return createBatches(async (callers) => {
    await db.connection().execute(erase);
    return callers;
  });
}

// The deletion itself has succeeded. A failure here is met again, and logged,
// by the server's regular run.
const eraseAfterCommit = ({ eraseDeleted }) => eraseDeleted().catch(() => {});

/** Call with any write that deletes what a user wrote. */
export function requestErasure({ db, afterCommit }) {
  if (afterCommit.includes(eraseAfterCommit)) return;
  afterCommit.push(eraseAfterCommit);
  withoutWaiting(
    db.insertInto('erasures').values({ id: randomUUID() }).execute()
  );
}
