import { execFile, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { clientFor, PASSWORD } from './server.js';

const CLI = fileURLToPath(new URL('../../server/cli.js', import.meta.url));

const environment = (settings) => ({
  PATH: process.env.PATH,
  HOST: '127.0.0.1',
  PORT: '0',
  CATALOGUE_DIR: 'none',
  LOG_LEVEL: 'error',
  RATE_LIMIT_FACTOR: '1000',
  ...settings,
});

/** Runs a command as an operator would. It rejects if the command fails. */
export const runCli = (settings, ...args) =>
  promisify(execFile)(process.execPath, [CLI, ...args], {
    env: environment(settings),
  });

/** `serve`, in a process of its own. `stop(signal)` resolves to its exit code. */
export async function spawnServer(settings) {
  const child = spawn(process.execPath, [CLI, 'serve'], {
    env: environment(settings),
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');

  async function stop(signal = 'SIGTERM') {
    child.kill(signal);
    return (await exited)[0];
  }

  for await (const line of createInterface(child.stdout)) {
    const port = line.match(/is at http:\/\/localhost:(\d+)/)?.[1];
    if (!port) continue;
    setImmediate(() => child.stdout.resume());
    return { url: `http://127.0.0.1:${port}`, pid: child.pid, stop };
  }
  throw new Error('The server stopped before it was listening.');
}

/** A new account with Premium, on a server in another process. */
export async function signUpAt(url, role = 'student') {
  const credentials = {
    email: `${randomUUID()}@example.com`,
    password: PASSWORD,
  };
  const { body } = await clientFor(url).post('/auth/register', {
    ...credentials,
    role,
    displayName: `Test ${role}`,
  });
  const client = clientFor(url, body.token);
  if (role === 'student') await client.post('/billing/purchase');
  return { ...client, ...body, id: body.user.id, credentials };
}
