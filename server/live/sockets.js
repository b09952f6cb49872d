import websocket from '@fastify/websocket';

const MAX_FRAME_BYTES = 1024;
const CLOSE_TIMEOUT_MS = 2000;
export const HEARTBEAT_MS = 25_000;

/** Pings every socket, and drops one that has not answered by the next beat. */
function startHeartbeat(server) {
  const unanswered = new WeakSet();
  server.on('connection', (socket) =>
    socket.on('pong', () => unanswered.delete(socket))
  );
  return setInterval(() => {
    for (const socket of server.clients) {
      if (unanswered.has(socket)) socket.terminate();
      else socket.ping();
      unanswered.add(socket);
    }
  }, HEARTBEAT_MS).unref();
}

export async function acceptSockets(app) {
  await app.register(websocket, {
    options: { maxPayload: MAX_FRAME_BYTES, closeTimeout: CLOSE_TIMEOUT_MS },
    // A bad frame or a lost connection is no fault of ours, and is not logged.
    errorHandler: (error, socket) => socket.close(),
  });
  const heartbeat = startHeartbeat(app.websocketServer);
  app.addHook('onClose', async () => clearInterval(heartbeat));
}
