import { CompiledQuery, QueryCreator, SqliteAdapter } from 'kysely';

const [BEGIN, COMMIT, ROLLBACK] = ['begin', 'commit', 'rollback'].map((sql) =>
  CompiledQuery.raw(sql)
);

const ignore = () => {};

/** Sends queries in the order asked. After one fails, none takes effect. */
function openPipeline(connection, adapter) {
  let answered = Promise.resolve();

  function executeQuery(query) {
    const send = () => connection.executeQuery(query);
    // PostgreSQL refuses whatever follows a failure. SQLite may have rolled
    // back, and would run it outside the transaction, so there each one waits.
    const answer =
      adapter instanceof SqliteAdapter ? answered.then(send) : send();
    answer.catch(ignore);
    answered = answered.then(() => answer);
    answered.catch(ignore);
    return answered;
  }

  return { executeQuery, drain: () => answered.catch(ignore) };
}

/**
 * Runs `work(db)` in a transaction whose queries don't wait for earlier answers,
 * so those asked together share a round trip. It commits only if all succeed,
 * awaited or not.
 */
export function pipelinedTransaction(db, work) {
  const pooled = db.getExecutor();
  return pooled.provideConnection(async (connection) => {
    const pipeline = openPipeline(connection, pooled.adapter);
    const executor = pooled.withConnectionProvider({
      provideConnection: (consume) => consume(pipeline),
    });
    const transaction = new QueryCreator({ executor });
    transaction.getExecutor = () => executor;

    try {
      pipeline.executeQuery(BEGIN);
      const result = await work(transaction);
      await pipeline.executeQuery(COMMIT);
      return result;
    } catch (error) {
      await pipeline.drain();
      // This fails only where the database has already ended the transaction.
      await connection.executeQuery(ROLLBACK).catch(ignore);
      throw error;
    }
  });
}

/** Spares the round trip for a query's answer. If it fails, so does the commit. */
export function withoutWaiting(query) {
  query.catch(ignore);
}
