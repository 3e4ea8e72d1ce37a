import { randomUUID } from 'node:crypto';
import { LIMITS, MINUTE_MS } from '@cotiza/domain';
import Fastify from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import helmet from 'helmet';
import { authRoutes } from '../auth/routes';
import { eventRoutes } from '../events/routes';
import { extraRoutes } from '../extras/routes';
import { opsRoutes } from '../ops/routes';
import { photoRoutes } from '../photos/routes';
import { priceRoutes } from '../prices/routes';
import { providerRoutes } from '../providers/routes';
import { quoteRoutes } from '../quotes/routes';
import { serveSockets } from '../realtime/sockets';
import { referralRoutes } from '../referrals/routes';
import { Refusal } from '../refusal';
import { reportRoutes } from '../reports/routes';
import { requestRoutes } from '../requests/routes';
import type { Services } from '../services';
import { settingsRoutes } from '../settings/routes';
import { visitRoutes } from '../visits/routes';
import { walletRoutes } from '../wallet/routes';
import { createApi } from './api';
import { acceptBodies } from './bodies';
import { gzipAnswers } from './compression';
import { drainOnClose } from './draining';
import { answerError } from './errors';
import { healthRoutes } from './health';
import { serializers } from './logging';
import { describeApi } from './openapi';
import { limitRates } from './rateLimits';
import { serveWebApp } from './webApp';

const SUBJECTS = [
  healthRoutes,
  settingsRoutes,
  authRoutes,
  requestRoutes,
  quoteRoutes,
  visitRoutes,
  extraRoutes,
  priceRoutes,
  walletRoutes,
  reportRoutes,
  referralRoutes,
  providerRoutes,
  photoRoutes,
  eventRoutes,
  opsRoutes,
];

/** Long enough for a photo over a poor signal. */
const REQUEST_TIMEOUT_MS = 3 * MINUTE_MS;

// Helmet itself, since its Fastify plugin reads these options again for every call.
const setSecurityHeaders = helmet({
  contentSecurityPolicy: {
    directives: {
      imgSrc: ["'self'", 'data:', 'blob:'],
      connectSrc: ["'self'", 'data:', 'blob:'],
      frameSrc: ["'self'", 'https:'],
      upgradeInsecureRequests: null,
    },
  },
});

export async function buildApp(services: Services) {
  const { config } = services;
  const app = Fastify({
    bodyLimit: LIMITS.jsonBodyBytes,
    logger: { level: config.LOG_LEVEL, serializers },
    genReqId: () => randomUUID(),
    trustProxy: config.TRUST_PROXY,
    requestTimeout: REQUEST_TIMEOUT_MS,
    return503OnClosing: false,
    frameworkErrors: answerError,
  });
  app.setValidatorCompiler(validatorCompiler);
  // Answers are built field by field in each subject's views; the tests hold them to the schemas.
  app.setSerializerCompiler(() => answer => JSON.stringify(answer));
  app.setErrorHandler(answerError);
  app.setNotFoundHandler((request, reply) =>
    answerError(new Refusal('not_found'), request, reply),
  );

  app.addHook('onRequest', (request, reply, done) => {
    reply.header('x-request-id', request.id);
    // A phone's HTTP cache would keep customers' contacts on its disk after sign-out.
    reply.header('cache-control', 'no-store');
    setSecurityHeaders(request.raw, reply.raw, () => done());
  });
  await gzipAnswers(app);
  await acceptBodies(app);
  await limitRates(app, services);
  await describeApi(app);

  const api = createApi(app, services);
  for (const addRoutes of SUBJECTS) addRoutes(api);
  if (config.APP_DIR) await serveWebApp(app, config.APP_DIR);

  const io = serveSockets(app.server, services);
  app.addHook('preClose', async () => {
    // Closing the transport, not the socket, leaves phones trying to reconnect.
    io.engine.close();
    await io.of('/').adapter.close();
  });
  drainOnClose(app);
  return { app, api, io };
}
