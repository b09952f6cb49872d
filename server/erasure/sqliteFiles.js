import { sql } from 'kysely';

/** False while another process, such as a backup, is reading the log. */
async function emptyLog(db) {
  const pragma = async (text) =>
    (await sql`pragma ${sql.raw(text)}`.execute(db)).rows[0];
  // Waiting for that process would stop the whole server.
  const { timeout } = await pragma('busy_timeout');
  await pragma('busy_timeout = 0');
  try {
    return !(await pragma('wal_checkpoint(truncate)')).busy;
  } finally {
    await pragma(`busy_timeout = ${timeout}`);
  }
}

/**
 * `secure_delete` zeroes a deleted row where it last lay. Its earlier versions
 * are in the log, and in the gaps of pages that it was moved out of.
 */
export const sqliteFiles = {
  /** The erasures that a rewrite would complete. Empties the log on the way. */
  async erasable(db) {
    const rows = await db.selectFrom('erasures').select('id').execute();
    if (rows.length === 0 || !(await emptyLog(db))) return [];
    return rows.map(({ id }) => id);
  },

  async rewrite(db) {
    await sql`vacuum`.execute(db);
    return emptyLog(db);
  },
};
