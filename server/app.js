import Fastify, { LogController } from 'fastify';
import aboutMeRoutes from './account/aboutMeRoutes.js';
import accountRoutes from './account/routes.js';
import oauthRoutes from './auth/oauthRoutes.js';
import authRoutes from './auth/routes.js';
import { authenticate } from './auth/sessions.js';
import recoveryRoutes from './backup/routes.js';
import billingRoutes from './billing/routes.js';
import catalogueRoutes from './catalogue/routes.js';
import categoryRoutes from './categories/routes.js';
import contactRoutes from './contacts/routes.js';
import linkRoutes from './family/linkRoutes.js';
import parentWeightRoutes from './family/parentWeightRoutes.js';
import recommendationRoutes from './family/recommendationRoutes.js';
import studentRoutes from './family/studentRoutes.js';
import { configureHttp } from './http.js';
import usageRoutes from './limits/routes.js';
import listRoutes from './list/routes.js';
import liveRoutes from './live/routes.js';
import { acceptSockets } from './live/sockets.js';
import mediaRoutes from './media/routes.js';
import { describeApi } from './openapi.js';
import priceRoutes from './prices/routes.js';
import questionRoutes from './questions/routes.js';
import rankingRoutes from './ranking/routes.js';
import { limitRates } from './rateLimits.js';
import syncRoutes from './records/routes.js';
import { startUpkeep } from './upkeep.js';
import entryRoutes from './visits/entryRoutes.js';
import noteSettingsRoutes from './visits/noteSettingsRoutes.js';
import reflectRoutes from './visits/reflectRoutes.js';
import visitRoutes from './visits/routes.js';
import webRoutes from './web/routes.js';
import weightRoutes from './weights/routes.js';

const FEATURES = [
  aboutMeRoutes,
  accountRoutes,
  authRoutes,
  billingRoutes,
  catalogueRoutes,
  categoryRoutes,
  contactRoutes,
  entryRoutes,
  linkRoutes,
  listRoutes,
  liveRoutes,
  mediaRoutes,
  noteSettingsRoutes,
  questionRoutes,
  parentWeightRoutes,
  priceRoutes,
  rankingRoutes,
  oauthRoutes,
  recommendationRoutes,
  recoveryRoutes,
  reflectRoutes,
  studentRoutes,
  syncRoutes,
  usageRoutes,
  visitRoutes,
  webRoutes,
  weightRoutes,
];

const MAX_BODY_BYTES = 256 * 1024;
const REQUEST_TIMEOUT_MS = 120_000;

/** One line a request, with the route's pattern: no token, query or body. */
function logRequest(request, reply, done) {
  request.log.info({
    method: request.method,
    route: request.routeOptions.url,
    status: reply.statusCode,
    ms: Math.round(reply.elapsedTime),
  });
  done();
}

/** The HTTP server, on the services of services.js. Closing it closes them. */
export async function buildApp(
  { close, ...services },
  { logStream, onRoute } = {}
) {
  const app = Fastify({
    logger: { level: services.config.LOG_LEVEL, stream: logStream },
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: services.config.TRUST_PROXY,
  });
  for (const [name, service] of Object.entries(services)) {
    app.decorate(name, service);
  }
  app.decorateRequest('user', null);

  if (onRoute) app.addHook('onRoute', onRoute);
  app.addHook('onClose', close);
  startUpkeep(app);
  await configureHttp(app);
  await acceptSockets(app);
  app.addHook('onRequest', authenticate);
  app.addHook('onResponse', logRequest);
  await limitRates(app);
  const openApiRoute = await describeApi(app);
  for (const feature of [...FEATURES, openApiRoute]) app.register(feature);
  return app;
}
