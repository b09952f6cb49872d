import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';
import { privacyPolicy } from './privacyPolicy.js';

const BUILD = fileURLToPath(new URL('../../dist/web', import.meta.url));
const HASHED_FILE = /^(_expo|assets)\//;
const FILE_NAME = /\.\w+$/;

/** Serves the privacy policy, and the web build at /app, where any path that is not a file is a screen. */
export default async function webRoutes(app) {
  await app.register(fastifyStatic, {
    root: BUILD,
    serve: false,
    preCompressed: true,
    suppressWarning: true,
  });
  const options = { config: { public: true }, schema: { hide: true } };

  // Lets the service worker answer for /app as well as for what lies under it.
  app.addHook('onRequest', async (request, reply) => {
    if (request.params['*'] === 'service-worker.js')
      reply.header('service-worker-allowed', '/app');
  });

  const sendFile = ({ params: { '*': path = '' } }, reply) =>
    HASHED_FILE.test(path)
      ? reply.sendFile(path, { maxAge: '1y', immutable: true })
      : reply.sendFile(FILE_NAME.test(path) ? path : 'index.html');

  app.get('/', options, (request, reply) => reply.redirect('/app/'));
  app.get('/privacy', options, (request, reply) =>
    reply
      .type('text/html; charset=utf-8')
      .send(privacyPolicy(app.config.CONTACT_EMAIL))
  );
  app.get('/app', options, sendFile);
  app.get('/app/*', options, sendFile);
}
