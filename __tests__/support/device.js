// A phone for Node: the app's own sync code, on storage and a network that a test controls.
import { randomUUID } from 'node:crypto';
import axios from 'axios';
import { groupOutbox } from '../../lib/sync/outboxRules.js';
import { openWorkspace } from '../../lib/sync/workspace.js';

const realNetwork = axios.getAdapter('http');

/** Storage as one run of the app sees it: once that run is killed, it writes nothing. */
function openStorage(phone, run) {
  const { rows, files } = phone;
  function writable() {
    if (run.isKilled) throw new Error('The app has been closed.');
    if (phone.isFull) throw new Error('The disk is full.');
  }
  const keep = async (name, bytes) => {
    writable();
    files.set(name, bytes);
  };
  return {
    database: {
      read: async (collection, key) =>
        JSON.parse(rows[collection]?.[key] ?? 'null') ?? undefined,
      readAll: async (collection) =>
        Object.fromEntries(
          Object.entries(rows[collection] ?? {}).map(([key, json]) => [
            key,
            JSON.parse(json),
          ])
        ),
      watch() {},
      async commit(writes) {
        writable();
        for (const { collection, key, value } of writes) {
          rows[collection] ??= {};
          if (value === undefined) delete rows[collection][key];
          else rows[collection][key] = JSON.stringify(value);
        }
      },
    },
    files: {
      names: async () => [...files.keys()],
      copyIn: keep,
      moveIn: keep,
      write: keep,
      uri: async (name) => (files.has(name) ? `file:${name}` : null),
      async asUpload(name) {
        if (!files.has(name)) return null;
        const data = new FormData();
        data.append('file', new Blob([files.get(name)]));
        return { data };
      },
      remove: async (name) => void (run.isKilled || files.delete(name)),
    },
  };
}

/** A reply that did not come from our server, or an imitation of one that did. */
export const cannedReply = (status, data, headers = {}) => ({
  status,
  data,
  headers,
});

/**
 * `phone.network(request, send)` stands between the app and the server. It may
 * call `send`, throw, or return a cannedReply.
 */
export async function createPhone(serverUrl, { user, token }) {
  const phone = {
    serverUrl,
    user,
    token,
    rows: {},
    files: new Map(),
    isOnline: true,
    isFull: false,
    isSignedOut: false,
    clockError: 0,
    network: (request, send) => send(),
    write: (operation, args) => phone.app.outbox.write(operation, args),
    records: () => phone.app.replica.records(),
    outbox: () => groupOutbox(phone.app.replica.items()),
    kill,
    restart,
    settle,
  };
  let run;

  function kill() {
    run.isKilled = true;
    phone.app.close();
  }

  async function restart() {
    if (run) kill();
    run = { isKilled: false };
    phone.isSignedOut = false;
    phone.app = await openWorkspace({
      user,
      token: phone.token,
      device: {
        ...openStorage(phone, run),
        serverUrl: phone.serverUrl,
        newId: randomUUID,
        now: () => Date.now() + phone.clockError,
        isOnline: () => phone.isOnline,
        adapter: async (request) =>
          phone.network(request, () => realNetwork(request)),
      },
      listeners: {
        onChange() {},
        onUnauthorized() {
          phone.isSignedOut = true;
          phone.app.close();
        },
      },
    });
    // As the app does at launch.
    phone.launched = phone.app.sync();
  }

  /** Sends what can be sent, and then pulls its outcome. */
  async function settle() {
    await phone.app.sync();
    await phone.app.pull();
  }

  await restart();
  await phone.launched;
  return phone;
}
