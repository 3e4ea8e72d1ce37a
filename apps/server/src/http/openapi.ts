import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import {
  jsonSchemaTransform,
  jsonSchemaTransformObject,
} from 'fastify-type-provider-zod';

const bearer = (description: string) =>
  ({ type: 'http', scheme: 'bearer', description }) as const;

export async function describeApi(app: FastifyInstance) {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Cotiza', version: '1.0.0' },
      components: {
        securitySchemes: {
          provider: bearer('The session token from POST /auth/sms/verify'),
          customer: bearer('CUSTOMER_API_KEY'),
          operations: bearer('OPS_API_KEY'),
        },
      },
    },
    transform: jsonSchemaTransform,
    transformObject: jsonSchemaTransformObject,
  });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
}
