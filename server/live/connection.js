import { Refusal, unauthorized } from '../errors.js';

const AUTH_TIMEOUT_MS = 5000;
// A reader this far behind is dropped, and catches up over HTTP.
const MAX_UNSENT_BYTES = 4 * 2 ** 20;
const SERVER_ERROR = 1011;

function parseFrame(data) {
  try {
    return JSON.parse(data) ?? {};
  } catch {
    return {};
  }
}

/**
 * Serves one socket. After its auth frame, `open({user, send, watch})` resolves
 * to `refresh(accountIds)`, which runs, one at a time, after events on the
 * accounts watched. A refusal closes the socket with 4000 plus its status.
 */
export function serveSocket(app, socket, open) {
  const subscriptions = new Map();
  const changed = new Set();
  let token;
  let refresh;
  let isRefreshing = false;

  const isOpen = () => socket.readyState === socket.OPEN;

  function send(frame) {
    if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
    else if (isOpen()) socket.send(JSON.stringify(frame));
  }

  function fail(error) {
    if (error instanceof Refusal) {
      socket.close(4000 + error.statusCode, error.body.error);
      return;
    }
    // Database errors can quote a row, so only these fields are logged.
    const { name, code } = error;
    if (isOpen()) app.log.error({ failure: { name, code } }, 'socket failed');
    socket.close(SERVER_ERROR);
  }

  async function requireSession() {
    const user =
      typeof token === 'string' && (await app.findUserByToken(token));
    if (!user) throw unauthorized('Sign in to continue.');
    return user;
  }

  /** Events that arrive during a refresh share the next one. */
  async function catchUp() {
    if (isRefreshing || !refresh) return;
    isRefreshing = true;
    while (changed.size > 0 && isOpen()) {
      const accountIds = [...changed];
      changed.clear();
      await refresh(accountIds).catch(fail);
    }
    isRefreshing = false;
  }

  /** Listens to these accounts, and no others. */
  function watch(accountIds) {
    const wanted = isOpen() ? accountIds : [];
    for (const [id, unsubscribe] of subscriptions) {
      if (wanted.includes(id)) continue;
      unsubscribe();
      subscriptions.delete(id);
    }
    for (const id of wanted) {
      if (subscriptions.has(id)) continue;
      const unsubscribe = app.events.subscribe(id, () => {
        changed.add(id);
        catchUp();
      });
      subscriptions.set(id, unsubscribe);
    }
  }

  async function authenticate(frame) {
    clearTimeout(deadline);
    if (frame.type === 'auth') token = frame.token;
    const user = await requireSession();
    refresh = await open({ user, send, watch, requireSession });
    send({ type: 'ready' });
    await catchUp();
  }

  const deadline = setTimeout(
    () => fail(new Refusal(408, 'no_auth', 'No token was sent.')),
    AUTH_TIMEOUT_MS
  );
  socket.once('message', (first) => {
    authenticate(parseFrame(first)).catch(fail);
    // Apps cannot see the protocol's own pings, so they ask with a frame.
    socket.on('message', (data) => {
      if (parseFrame(data).type === 'ping') send({ type: 'pong' });
    });
  });
  socket.on('close', () => {
    clearTimeout(deadline);
    watch([]);
  });
}
