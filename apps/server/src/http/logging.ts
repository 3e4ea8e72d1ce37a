import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';

/** PostgreSQL quotes the offending value in its messages of this class. */
const DATA_EXCEPTION = /^22...$/;

/** Names only what is safe to keep: a failed query's parameters and a constraint's detail hold tokens and contacts. */
export function describeError(error: unknown): {
  type: string;
  message: string;
  stack: string;
  [more: string]: unknown;
} {
  if (!(error instanceof Error))
    return { type: typeof error, message: '', stack: '' };
  const { code, message, stack = '', cause } = error as NodeJS.ErrnoException;
  const shown = error instanceof DrizzleQueryError ? error.query : message;
  return {
    type: error.constructor.name,
    code,
    message: DATA_EXCEPTION.test(code ?? '') ? 'data exception' : shown,
    stack: stack.slice(stack.indexOf(message) + message.length).trim(),
    cause: cause === undefined ? undefined : describeError(cause),
    errors:
      error instanceof AggregateError
        ? error.errors.map(describeError)
        : undefined,
  };
}

/** The route's pattern stands for the URL, which may hold a position or a phone number. */
const describeRequest = ({ method, routeOptions, ip }: FastifyRequest) => ({
  method,
  route: routeOptions.url,
  remoteAddress: ip,
});

export const serializers = { err: describeError, req: describeRequest };
