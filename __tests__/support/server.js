import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { buildApp } from '../../server/app.js';
import { loadAtStart } from '../../server/catalogue/load.js';
import { readConfig } from '../../server/config.js';
import { openServices } from '../../server/services.js';
import { createInstallation } from './installation.js';
import { MIDDAY_ZONE } from './midday.js';

export const PASSWORD = 'correct horse battery';

export const photoBytes = ({ width = 64, height = 48 } = {}) =>
  sharp({ create: { width, height, channels: 3, background: '#1456b8' } })
    .jpeg()
    .toBuffer();

/** Calls the API as one user. Each call resolves to `{status, body, headers}`. */
export function clientFor(url, token) {
  async function call(method, path, body, headers = {}) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(url + path, {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        'x-time-zone': MIDDAY_ZONE,
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    const type = response.headers.get('content-type') ?? '';
    return {
      status: response.status,
      headers: response.headers,
      body: type.includes('json')
        ? await response.json()
        : Buffer.from(await response.arrayBuffer()),
    };
  }

  return {
    call,
    get: (path, headers) => call('GET', path, undefined, headers),
    post: (...args) => call('POST', ...args),
    put: (...args) => call('PUT', ...args),
    patch: (...args) => call('PATCH', ...args),
    delete: (...args) => call('DELETE', ...args),
    async upload(bytes) {
      const form = new FormData();
      form.append('file', new Blob([bytes ?? (await photoBytes())]), 'a.jpg');
      return call('POST', '/media', form);
    },
  };
}

/** The real server, on a database of its own and a free loopback port. */
export async function startServer(settings = {}, appOptions) {
  const installation = await createInstallation();
  const config = readConfig({
    PORT: '0',
    ...installation.settings,
    LOG_LEVEL: 'error',
    RATE_LIMIT_FACTOR: '1000',
    CATALOGUE_DIR: 'none',
    ...settings,
  });
  const services = await openServices(config);
  await loadAtStart(services.db, config, { say() {} });
  const routes = [];
  const onRoute = (route) => routes.push(route);
  const app = await buildApp(services, { ...appOptions, onRoute });
  const url = await app.listen({ host: '127.0.0.1', port: config.PORT });
  const anonymous = clientFor(url);

  /** A new account and its client. It has Premium unless told otherwise. */
  async function signUp({ premium = true, ...fields } = {}) {
    const email = `${randomUUID()}@example.com`;
    const { body } = await anonymous.post('/auth/register', {
      email,
      password: PASSWORD,
      role: 'student',
      displayName: fields.role === 'parent' ? 'Test Parent' : 'Test Student',
      ...fields,
    });
    await app.db
      .updateTable('users')
      .set({ premium: Number(premium) })
      .where('id', '=', body.user.id)
      .execute();
    const user = { ...body.user, premium };
    return { ...clientFor(url, body.token), ...body, user, id: user.id, email };
  }

  async function stop() {
    const closed = app.close();
    app.server.closeAllConnections();
    await closed;
    await installation.remove();
  }

  const dataDir = config.DATA_DIR;
  return { app, url, routes, dataDir, anonymous, signUp, stop };
}
