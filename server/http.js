import compress from '@fastify/compress';
import cors from '@fastify/cors';
import { validatorCompiler } from 'fastify-type-provider-zod';
import helmet from 'helmet';
import { now } from './clock.js';
import { notFound, replyWithError } from './errors.js';

const CONTENT_SECURITY = {
  defaultSrc: ["'self'"],
  // The card reader is WebAssembly.
  scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
  baseUri: ["'none'"],
  objectSrc: ["'none'"],
  frameAncestors: ["'none'"],
  formAction: ["'self'"],
  imgSrc: ["'self'", 'blob:', 'data:'],
  connectSrc: ["'self'", 'blob:', 'data:'],
  // react-native-web writes its styles into the page.
  styleSrc: ["'self'", "'unsafe-inline'"],
};

/** What every route shares: parsing, validation, errors and headers. */
export async function configureHttp(app) {
  app.setValidatorCompiler(validatorCompiler);
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler(() => {
    throw notFound('address');
  });

  // Many clients label every request as JSON, even one with no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) =>
      body === '' ? done(null, undefined) : parseJson(request, body, done)
  );

  // Helmet itself, since its Fastify plugin works out the headers on every request.
  const secure = helmet({
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_SECURITY },
  });
  app.addHook('onRequest', (request, reply, done) =>
    secure(request.raw, reply.raw, done)
  );
  // Tokens travel in a header, never a cookie, so any origin may call.
  await app.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['ETag', 'Retry-After', 'X-Server-Time'],
  });
  await app.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
  });

  app.addHook('onSend', (request, reply, payload, done) => {
    // The app corrects its clock by this, and knows by it that we answered.
    reply.header('x-server-time', now());
    if (!reply.hasHeader('cache-control')) {
      reply.header('cache-control', 'no-store');
    }
    done();
  });
}
