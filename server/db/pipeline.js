import { CamelCasePlugin, CompiledQuery, Kysely } from 'kysely';
import { isSqlite } from './dialects.js';

const [BEGIN, COMMIT, ROLLBACK] = ['begin', 'commit', 'rollback'].map((sql) =>
  CompiledQuery.raw(sql)
);

const plugins = [new CamelCasePlugin()];
const sources = new WeakMap();
const ignore = () => {};

const kyselyOn = (dialect, driver) =>
  new Kysely({
    plugins,
    dialect: {
      createDriver: () => driver,
      createAdapter: () => dialect.createAdapter(),
      createQueryCompiler: () => dialect.createQueryCompiler(),
      createIntrospector: (db) => dialect.createIntrospector(db),
    },
  });

/** A Kysely that `pipelinedTransaction` can borrow connections from. */
export function createDatabase(dialect) {
  const driver = dialect.createDriver();
  const db = kyselyOn(dialect, driver);
  sources.set(db, { dialect, driver, mustWait: isSqlite(db) });
  return db;
}

/**
 * Sends queries in the order asked. After one fails, none takes effect:
 * PostgreSQL refuses whatever follows. SQLite may have rolled back, and would
 * run it outside the transaction, so there each query `mustWait`.
 */
function openPipeline(connection, mustWait) {
  let answered = Promise.resolve();

  function executeQuery(query) {
    const send = () => connection.executeQuery(query);
    const answer = mustWait ? answered.then(send) : send();
    answer.catch(ignore);
    answered = answered.then(() => answer);
    answered.catch(ignore);
    return answered;
  }

  return { executeQuery, drain: () => answered.catch(ignore) };
}

/** Kysely's own transactions give a connection to one query at a time. */
const driverSharing = (connection) => ({
  init: async () => {},
  acquireConnection: async () => connection,
  releaseConnection: async () => {},
});

/**
 * Runs `work(db)` in a transaction whose queries don't wait for earlier answers,
 * so those asked together share a round trip. It commits only if all succeed,
 * awaited or not.
 */
export async function pipelinedTransaction(db, work) {
  const { dialect, driver, mustWait } = sources.get(db);
  const connection = await driver.acquireConnection();
  const pipeline = openPipeline(connection, mustWait);
  const transaction = kyselyOn(dialect, driverSharing(pipeline));
  // Resolves once Kysely has handed over every query asked so far.
  const handedOver = () => transaction.connection().execute(async () => {});
  try {
    // Starts the driver. A query that had to wait for that could be overtaken.
    await handedOver();
    pipeline.executeQuery(BEGIN);
    const result = await work(transaction);
    await transaction.executeQuery(COMMIT);
    return result;
  } catch (error) {
    await handedOver();
    await pipeline.drain();
    // This fails only where the database has already ended the transaction.
    await connection.executeQuery(ROLLBACK).catch(ignore);
    throw error;
  } finally {
    await driver.releaseConnection(connection);
  }
}

/** Spares the round trip for a query's answer. If it fails, so does the commit. */
export function withoutWaiting(query) {
  query.catch(ignore);
}
