// The server does not validate its answers at run time, so every test server does it here.
import { deepStrictEqual } from 'node:assert';
import { subscribe } from 'node:diagnostics_channel';

/** An answer that misses its route's schema, or has a field that the schema lacks, becomes a 500. */
export function holdAnswersToSchemas() {
  subscribe('fastify.initialization', ({ fastify }) =>
    fastify.addHook('preSerialization', async (request, reply, answer) => {
      const schemas = request.routeOptions.schema?.response;
      const schema =
        schemas?.[reply.statusCode] ??
        schemas?.[`${String(reply.statusCode)[0]}xx`];
      if (schema) {
        const sent = JSON.parse(JSON.stringify(answer));
        deepStrictEqual(sent, schema.parse(sent));
      }
      return answer;
    }),
  );
}
