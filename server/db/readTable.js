import { sql } from 'kysely';
import { isSqlite } from './dialects.js';

const FETCH = sql`fetch 500 from whole_table`;

/** Every row of a table, without holding them all in memory. */
export async function* readTable(transaction, table) {
  const query = transaction.selectFrom(table).selectAll();
  if (isSqlite(transaction)) return yield* query.stream();

  // A pipelined connection can't stream, so the cursor is one of SQL's.
  await sql`declare whole_table cursor for ${query}`.execute(transaction);
  for (;;) {
    const { rows } = await FETCH.execute(transaction);
    if (rows.length === 0) break;
    yield* rows;
  }
  await sql`close whole_table`.execute(transaction);
}
