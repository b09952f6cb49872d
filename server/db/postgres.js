import { PostgresDialect } from 'kysely';
import pg from 'pg';
import Cursor from 'pg-cursor';
import { statementNameOf } from './prepared.js';

// Batches run one at a time, so a connection that fell silent would hold up all.
const BATCH_TIMEOUT_MS = 30_000;

/** Keeps prepared statements, and sends a turn's queries in one packet. */
class PipeliningClient extends pg.Client {
  query(text, values) {
    // A cursor needs the connection to itself.
    this.pipeline = !(text instanceof Cursor);
    if (!this.pipeline) return super.query(text);

    const { stream } = this.connection;
    if (!stream.writableCorked) {
      stream.cork();
      process.nextTick(() => stream.uncork());
    }
    const name = statementNameOf(text);
    return super.query({
      text,
      values,
      name,
      query_timeout: name && BATCH_TIMEOUT_MS,
    });
  }
}

export function postgresDialect(connectionString) {
  const pool = new pg.Pool({
    Client: PipeliningClient,
    connectionString,
    connectionTimeoutMillis: 10_000,
  });
  // A lost connection fails its query and is replaced. Unheard, it would end the process.
  const ignore = () => {};
  pool
    .on('error', ignore)
    .on('connect', (client) => client.on('error', ignore));
  return new PostgresDialect({ pool, cursor: Cursor });
}
