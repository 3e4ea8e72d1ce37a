import { isFieldCode, type FieldCode } from '@cotiza/domain';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import {
  hasZodFastifySchemaValidationErrors,
  type ZodFastifySchemaValidationError,
} from 'fastify-type-provider-zod';
import { isOutage } from '../db/outages';
import { invalidFields, Refusal } from '../refusal';

function describeIssue({
  instancePath,
  keyword,
  message = '',
}: ZodFastifySchemaValidationError) {
  const path = instancePath.slice(1).replaceAll('/', '.') || 'body';
  if (isFieldCode(message)) return { path, code: message };
  if (message.endsWith('received undefined'))
    return { path, code: 'required' as const };
  const code: FieldCode = isFieldCode(keyword) ? keyword : 'invalid';
  return { path, code, message };
}

function toRefusal(error: FastifyError | Refusal) {
  if (error instanceof Refusal) return error;
  if (hasZodFastifySchemaValidationErrors(error))
    return invalidFields(error.validation.map(describeIssue));
  if (isOutage(error)) return new Refusal('unavailable');
  const status = error.statusCode ?? 500;
  if (status === 413) return new Refusal('too_large');
  if (status === 404) return new Refusal('not_found');
  return status < 500
    ? new Refusal('bad_request', { message: error.message })
    : new Refusal('internal');
}

export function answerError(
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply,
) {
  const { status, body } = toRefusal(error);
  if (status >= 500) request.log.error({ err: error }, 'request failed');
  if (body.retryAfterSeconds)
    reply.header('retry-after', body.retryAfterSeconds);
  void reply.code(status).send({ error: body });
}
