import { Socket } from 'node:net';
import { PostgresDialect } from 'kysely';
import pg from 'pg';
import { statementNameOf } from './prepared.js';

// Batches run one at a time, so a connection that fell silent would hold up all.
const BATCH_TIMEOUT_MS = 30_000;

/** pg corks around each query. Uncorking late sends a turn's queries in one packet. */
class GatheringSocket extends Socket {
  uncork() {
    process.nextTick(() => super.uncork());
  }
}

/** The client that Kysely asks for, with statements kept under their names. */
const keepingStatements = (client) => ({
  query(text, values) {
    const name = statementNameOf(text);
    const timeout = name && BATCH_TIMEOUT_MS;
    return client.query({ text, values, name, query_timeout: timeout });
  },
  release: (isBroken) => client.release(isBroken),
});

export function postgresDialect(connectionString) {
  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: 10_000,
    pipeline: true,
    stream: () => new GatheringSocket(),
  });
  // A lost connection fails its query and is replaced. Unheard, it would end the process.
  const ignore = () => {};
  pool
    .on('error', ignore)
    .on('connect', (client) => client.on('error', ignore));
  return new PostgresDialect({
    pool: {
      connect: () => pool.connect().then(keepingStatements),
      end: () => pool.end(),
    },
  });
}
