import { idParams, refusalSchema } from '@cotiza/domain/schemas';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import * as z from 'zod';
import { recordAudit } from '../ops/audit';
import { Refusal } from '../refusal';
import { transact, type Services, type Tx } from '../services';
import { identifyCaller, type Caller, type Role } from './callers';
import { createOnce } from './idempotency';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | null;
  }
}

type Method = 'GET' | 'POST' | 'PATCH' | 'PUT' | 'DELETE';

interface Contract<Body, Query, Params, Answer> {
  summary: string;
  body?: z.ZodType<Body>;
  query?: z.ZodType<Query>;
  /** Defaults to a UUID for `:id`. */
  params?: z.ZodType<Params>;
  returns: z.ZodType<Answer>;
  /** Answers 201 and honours an Idempotency-Key. */
  creates?: true;
  upload?: true;
}

type Call<Who extends Role, Body, Query, Params> = Extract<
  Caller,
  { role: Who }
> & {
  body: Body;
  query: Query;
  params: Params;
  request: FastifyRequest;
  reply: FastifyReply;
  /** The route's transaction, with its idempotency key or audit entry. `input` stands in for a body that is not JSON. */
  change<Result>(
    this: void,
    work: (tx: Tx) => Promise<Result>,
    input?: unknown,
  ): Promise<Result>;
};

/** A Buffer is an answer that is already serialised. */
type Sendable<Answer> = Answer | Buffer;

const keyHeader = z.looseObject({
  'idempotency-key': z.string().min(1).max(200).optional(),
});

function documentRoute(
  role: Role,
  url: string,
  contract: Contract<unknown, unknown, unknown, unknown>,
) {
  const params =
    contract.params ?? (url.includes(':id') ? idParams : undefined);
  return {
    summary: contract.summary,
    tags: [role],
    security: role === 'anyone' ? [] : [{ [role]: [] }],
    response: {
      [contract.creates ? 201 : 200]: contract.returns,
      '4xx': refusalSchema,
    },
    ...(contract.body && { body: contract.body }),
    ...(contract.query && { querystring: contract.query }),
    ...(params && { params }),
    ...(contract.creates && { headers: keyHeader }),
    ...(contract.upload && {
      consumes: ['multipart/form-data'],
      description: 'The photo goes in the multipart field `file`.',
    }),
  };
}

/** Declares routes by who may call them, so that none can be added without saying so. */
export function createApi(app: FastifyInstance, services: Services) {
  app.decorateRequest('caller', null);

  function change<Result>(
    request: FastifyRequest,
    creates: boolean,
    work: (tx: Tx) => Promise<Result>,
    input: unknown,
  ) {
    const { caller, method, params, routeOptions } = request;
    const key = request.headers['idempotency-key'];
    const action = `${method} ${routeOptions.url}`;
    return transact(services, async tx => {
      if (caller?.role === 'operations')
        await recordAudit(tx, action, {
          ...(routeOptions.schema?.body ? (input as object) : {}),
          ...(params as object),
        });
      if (!creates || typeof key !== 'string') return work(tx);
      const owner =
        caller?.role === 'provider' ? caller.providerId : 'customer';
      return createOnce(
        tx,
        { owner, key, request: [action, params, input] },
        () => work(tx),
      );
    });
  }

  const routesFor =
    <Who extends Role>(role: Who) =>
    <Answer, Body = undefined, Query = undefined, Params = { id: string }>(
      route: `${Method} /${string}`,
      contract: Contract<Body, Query, Params, Answer>,
      handle: (
        call: Call<Who, Body, Query, Params>,
      ) => Sendable<NoInfer<Answer>> | Promise<Sendable<NoInfer<Answer>>>,
    ) => {
      const [method, url] = route.split(' ') as [Method, string];
      app.route({
        method,
        url,
        schema: documentRoute(role, url, contract),
        // Before the body is read, so that a stranger's upload is never parsed.
        async onRequest(request) {
          request.caller =
            role === 'anyone'
              ? { role }
              : await identifyCaller(services, request);
          if (request.caller.role !== role) throw new Refusal('unauthorized');
        },
        async handler(request, reply) {
          const { caller, body, query, params } = request;
          const call = {
            ...caller,
            body,
            query,
            params,
            request,
            reply,
            change: <Result>(work: (tx: Tx) => Promise<Result>, input = body) =>
              change(request, contract.creates ?? false, work, input),
          };
          const answer = await handle(call as Call<Who, Body, Query, Params>);
          if (contract.creates) reply.code(201);
          return answer;
        },
      });
    };

  return {
    services,
    anyone: routesFor('anyone'),
    provider: routesFor('provider'),
    customer: routesFor('customer'),
    operations: routesFor('operations'),
  };
}
export type Api = ReturnType<typeof createApi>;
