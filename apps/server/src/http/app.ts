import { LIMITS, okSchema } from '@cotiza/domain';
import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import Fastify from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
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
import { answerError } from './errors';
import { describeApi } from './openapi';
import { serveWebApp } from './webApp';

const SUBJECTS = [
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

export async function buildApp(services: Services) {
  const { config } = services;
  const app = Fastify({
    bodyLimit: LIMITS.jsonBodyBytes,
    logger: { level: config.LOG_LEVEL },
    frameworkErrors: answerError,
  });
  app.setValidatorCompiler(validatorCompiler);
  // Answers are built field by field in each subject's views; the tests hold them to the schemas.
  app.setSerializerCompiler(() => answer => JSON.stringify(answer));
  app.setErrorHandler(answerError);
  app.setNotFoundHandler((request, reply) =>
    answerError(new Refusal('not_found'), request, reply),
  );

  await app.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        imgSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:'],
        frameSrc: ["'self'", 'https:'],
        upgradeInsecureRequests: null,
      },
    },
  });
  await app.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
  });
  await acceptBodies(app);
  await describeApi(app);

  const api = createApi(app, services);
  api.anyone(
    'GET /health',
    { summary: 'Whether the process is up', returns: okSchema },
    () => ({ ok: true }),
  );
  for (const addRoutes of SUBJECTS) addRoutes(api);
  if (config.APP_DIR) await serveWebApp(app, config.APP_DIR);

  const io = serveSockets(app.server, services);
  // Closing the transport, not the socket, leaves phones trying to reconnect.
  app.addHook('preClose', () => void io.engine.close());
  return { app, api };
}
