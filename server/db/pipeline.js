import { QueryCreator, SqliteAdapter } from 'kysely';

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
    return answered;
  }

  return { executeQuery, drain: () => answered };
}

/**
 * Runs `work(db)` in a transaction whose queries don't wait for earlier answers,
 * so those asked together share a round trip. It commits only if all succeed,
 * awaited or not.
 */
export function pipelinedTransaction(db, work) {
  return db.transaction().execute((transaction) => {
    const serial = transaction.getExecutor();
    return serial.provideConnection(async (connection) => {
      const pipeline = openPipeline(connection, serial.adapter);
      const executor = serial.withConnectionProvider({
        provideConnection: (consume) => consume(pipeline),
      });
      const queries = new QueryCreator({ executor });
      queries.getExecutor = () => executor;
      try {
        return await work(queries);
      } finally {
        await pipeline.drain();
      }
    });
  });
}
