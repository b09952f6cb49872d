// A real server in a process of its own, for the tests of one file.
import { loadInNode } from './node';

const { createInstallation } = loadInNode('../installation.js');
const { signUpAt, spawnServer } = loadInNode('../serverProcess.js');

const NodeWebSocket = loadInNode('ws');
export const openSockets = new Set();

function openSocket(url) {
  const socket = new NodeWebSocket(url);
  openSockets.add(socket);
  return socket.on('close', () => openSockets.delete(socket));
}

/** The app's modules must be required after the tests have begun, to get its address. */
export function serveForTests() {
  let installation, running;
  const server = { signUp: (role) => signUpAt(server.url, role) };

  beforeAll(async () => {
    installation = await createInstallation({ embedded: true });
    running = await spawnServer(installation.settings);
    server.url = running.url;
    jest.doMock('@/lib/api/serverUrl', () => ({ SERVER_URL: server.url }));
    globalThis.WebSocket = openSocket;
  });

  afterAll(async () => {
    await running.stop();
    await installation.remove();
  });

  return server;
}
