import rateLimit from '@fastify/rate-limit';
import { Refusal } from './errors.js';

// A minute's requests to one process: by account, or before sign-in by address.
const REQUESTS = 6000;
const UPLOADS = 120;
const ANONYMOUS_REQUESTS = 1200;

const isUpload = ({ method, routeOptions }) =>
  method === 'POST' && routeOptions.url === '/media';

function allowance(request) {
  if (!request.user) return ANONYMOUS_REQUESTS;
  return isUpload(request) ? UPLOADS : REQUESTS;
}

export const limitRates = (app) =>
  app.register(rateLimit, {
    timeWindow: 60_000,
    max: (request) =>
      Math.ceil(allowance(request) * app.config.RATE_LIMIT_FACTOR),
    keyGenerator: (request) =>
      `${request.user?.id ?? request.ip} ${isUpload(request)}`,
    errorResponseBuilder: (request, { after, ttl }) =>
      new Refusal(
        429,
        'throttled',
        `Too many requests. Try again in ${after}.`,
        { retryAfter: Math.ceil(ttl / 1000) }
      ),
  });
