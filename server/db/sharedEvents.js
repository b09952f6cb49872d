import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import pg from 'pg';
import { createEvents } from '../events.js';

const CHANNEL = 'account_changed';
const RECONNECT_AFTER_MS = 1000;
// A notification holds 8,000 bytes, and an id takes 37.
const IDS_PER_NOTIFICATION = 200;

/** The events of events.js, passed between processes by LISTEN and NOTIFY. */
export async function createSharedEvents(connectionString) {
  const local = createEvents();
  const processId = randomUUID();
  const unsent = new Set();
  let client = null;
  let sending = null;
  let retry;
  let isClosed = false;

  function receive({ payload }) {
    const [sender, ...accountIds] = payload.split(' ');
    if (sender !== processId) accountIds.forEach(local.publish);
  }

  // One notification is in flight at a time, and carries all that piled up.
  async function sendAll() {
    // This process's own listeners go first.
    await setImmediate();
    while (client && unsent.size > 0) {
      const ids = [...unsent].slice(0, IDS_PER_NOTIFICATION);
      ids.forEach((id) => unsent.delete(id));
      try {
        const payload = [processId, ...ids].join(' ');
        await client.query('SELECT pg_notify($1, $2)', [CHANNEL, payload]);
      } catch {
        ids.forEach((id) => unsent.add(id));
        break;
      }
    }
  }

  function send() {
    sending ??= sendAll().finally(() => (sending = null));
  }

  async function listen() {
    const next = new pg.Client({ connectionString, keepAlive: true });
    next.on('notification', receive);
    // Every failure ends the connection, and 'end' opens another.
    next.on('error', () => {});
    next.once('end', () => {
      client = null;
      if (isClosed) return;
      retry = setTimeout(
        () => listen().catch(() => {}),
        RECONNECT_AFTER_MS
      ).unref();
    });
    await next.connect();
    await next.query(`SET synchronous_commit = off; LISTEN ${CHANNEL}`);
    if (isClosed) return next.end();
    client = next;
    local.publishToAll();
    send();
  }

  await listen();
  return {
    ...local,
    publish(accountId) {
      local.publish(accountId);
      unsent.add(accountId);
      send();
    },
    async close() {
      isClosed = true;
      clearTimeout(retry);
      await sending;
      await Promise.all([client?.end(), local.close()]);
    },
  };
}
