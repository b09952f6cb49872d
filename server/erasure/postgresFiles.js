import { sql } from 'kysely';

const REWRITE_LOCK = sql.lit(20270106);
const LOCK_NOT_AVAILABLE = '55P03';

// Not an extension's tables, nor ours that hold nothing of a user's.
const USER_TABLES = sql`
  select tablename from pg_tables
  where schemaname = current_schema() and pg_has_role(tableowner, 'usage')
    and tablename not in ('catalogue', 'erasures')`;
// Queries are planned by these, and no one typed them.
const PLANNED_BY = '(^|_)(id|at|key|seq|type|state)$';

/** ANALYZE keeps samples of each column's values, which outlive their rows. */
async function stopSampling(db) {
  const { rows } = await sql`
    select tablename, attname from pg_stats
    join information_schema.columns on
      (table_schema, table_name, column_name) = (schemaname, tablename, attname)
    where schemaname = current_schema() and tablename in (${USER_TABLES})
      and data_type = 'text' and attname !~ ${PLANNED_BY}`.execute(db);
  for (const { tablename, attname } of rows) {
    const column = sql.id(attname);
    // Setting a column's type, even to the one that it has, drops its samples.
    await sql`
      alter table ${sql.id(tablename)}
      alter ${column} type text, alter ${column} set statistics 0`.execute(db);
  }
  return rows.length > 0;
}

async function rewriteTables(db) {
  const { rows } = await USER_TABLES.execute(db);
  for (const table of [...rows.map((row) => row.tablename), 'pg_statistic']) {
    await sql`vacuum full ${sql.id(table)}`.execute(db);
  }
}

/** A plain VACUUM frees a deleted row's space, and leaves its bytes there. */
export const postgresFiles = {
  /** A rewrite keeps the rows that an older transaction, such as a backup's, can see. */
  async erasable(db) {
    const { rows } = await sql`
      select id from erasures where age(xmin) > all (
        select age(backend_xmin) from pg_stat_activity
        where datname = current_database() and backend_xmin is not null
      )`.execute(db);
    return rows.map(({ id }) => id);
  },

  async rewrite(db) {
    const { rows } =
      await sql`select pg_try_advisory_lock(${REWRITE_LOCK}) as won`.execute(
        db
      );
    if (!rows[0].won) return false;
    try {
      // Every query on a table waits behind the request for its lock.
      await sql`set lock_timeout = '250ms'`.execute(db);
      if (await stopSampling(db)) {
        // The dropped samples are deleted rows too, and must wait their turn.
        await sql`update erasures set id = id`.execute(db);
        return false;
      }
      await rewriteTables(db);
      return true;
    } catch (error) {
      if (error.code === LOCK_NOT_AVAILABLE) return false;
      throw error;
    } finally {
      await sql`reset lock_timeout`.execute(db);
      await sql`select pg_advisory_unlock(${REWRITE_LOCK})`.execute(db);
    }
  },
};
