import { backoffDelay } from '@/lib/sync/retryLoop';

const QUIET_MS = 10_000;
const ANSWER_MS = 8000;

// The server closes with 4000 plus the status that it would have replied with.
const isRefusal = (code) => code >= 4000;

/**
 * Keeps a socket signed in, opening another whenever one closes or stops
 * answering. Each opening begins with a `ready` frame.
 */
export function keepSocketOpen({ WebSocket, url, token, onFrame, onRefused }) {
  let socket = null;
  let failures = 0;
  let timer;

  function after(delay, action) {
    clearTimeout(timer);
    timer = setTimeout(action, delay);
  }

  function close() {
    clearTimeout(timer);
    if (!socket) return;
    // A half-open socket may never report its closing, so nothing waits for it.
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = null;
  }

  function retry() {
    close();
    failures += 1;
    after(backoffDelay(failures), open);
  }

  function ask(frame) {
    after(ANSWER_MS, retry);
    socket.send(JSON.stringify(frame));
  }

  function open() {
    close();
    after(ANSWER_MS, retry);
    socket = new WebSocket(url);
    socket.onopen = () => ask({ type: 'auth', token });
    socket.onmessage = ({ data }) => {
      failures = 0;
      after(QUIET_MS, () => ask({ type: 'ping' }));
      const frame = JSON.parse(data);
      if (frame.type !== 'pong') onFrame(frame);
    };
    socket.onclose = ({ code }) => {
      retry();
      if (isRefusal(code)) onRefused();
    };
    // Every error is followed by a closing, which is handled.
    socket.onerror = () => {};
  }

  open();
  return { reopen: open, close };
}
