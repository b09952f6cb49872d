import { randomUUID } from 'node:crypto';
import { setImmediate, setTimeout } from 'node:timers/promises';
import pg from 'pg';
import { createEvents } from '../events.js';

const CHANNEL = 'account_changed';
// A notification holds 8,000 bytes, and an id takes 37.
const IDS_PER_NOTIFICATION = 200;

const ignore = () => {};

/**
 * The events of events.js, passed between processes by LISTEN and NOTIFY. A
 * listener can't tell a dropped connection from a quiet one, so it asks every
 * `checkEveryMs`, and replaces one that doesn't answer in `timeoutMs`.
 */
export async function createSharedEvents(
  connectionString,
  { checkEveryMs = 1000, timeoutMs = 10_000 } = {}
) {
  const local = createEvents();
  const processId = randomUUID();
  const unsent = new Set();
  let client = null;
  let sending = null;
  let isClosed = false;

  function receive({ payload }) {
    const [sender, ...accountIds] = payload.split(' ');
    if (sender !== processId) accountIds.forEach(local.publish);
  }

  function hangUp(connection) {
    if (client === connection) client = null;
    connection.end().catch(ignore);
  }

  // One notification is in flight at a time, and carries all that piled up.
  async function sendAll() {
    // This process's own listeners go first.
    await setImmediate();
    do {
      const connection = client;
      if (!connection) return;
      const ids = [...unsent].slice(0, IDS_PER_NOTIFICATION);
      ids.forEach((id) => unsent.delete(id));
      try {
        const payload = [processId, ...ids].join(' ');
        await (ids.length > 0
          ? connection.query('SELECT pg_notify($1, $2)', [CHANNEL, payload])
          : connection.query('SELECT 1'));
      } catch {
        ids.forEach((id) => unsent.add(id));
        hangUp(connection);
      }
    } while (unsent.size > 0);
  }

  /** With nothing to send, it only checks the connection. */
  const send = () => (sending ??= sendAll().finally(() => (sending = null)));

  async function listen() {
    const next = new pg.Client({
      connectionString,
      connectionTimeoutMillis: timeoutMs,
      query_timeout: timeoutMs,
    });
    next.on('notification', receive).on('error', () => hangUp(next));
    try {
      await next.connect();
      await next.query(`SET synchronous_commit = off; LISTEN ${CHANNEL}`);
    } catch (error) {
      hangUp(next);
      throw error;
    }
    if (isClosed) return hangUp(next);
    client = next;
    local.publishToAll();
  }

  async function keepListening() {
    while (!isClosed) {
      if (!client) await listen().catch(ignore);
      await send();
      await setTimeout(checkEveryMs, null, { ref: false });
    }
  }

  await listen();
  keepListening();
  return {
    ...local,
    publish(accountId) {
      local.publish(accountId);
      unsent.add(accountId);
      send();
    },
    async close() {
      isClosed = true;
      await sending;
      await Promise.all([client?.end(), local.close()]);
    },
  };
}
