import multipart from '@fastify/multipart';
import { LIMITS } from '@cotiza/domain';
import type { FastifyInstance } from 'fastify';
import { Refusal } from '../refusal';

declare module 'fastify' {
  interface FastifyRequest {
    /** The JSON as it was sent, which signatures are made over. */
    rawBody: string;
  }
}

/** JSON and uploads. No body at all reads as `{}`, whatever type it claims. */
export async function acceptBodies(app: FastifyInstance) {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.decorateRequest('rawBody', '');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) => {
      request.rawBody = text;
      if (text === '') done(null, {});
      else void parseJson(request, text, done);
    },
  );
  app.addContentTypeParser<string>(
    '*',
    { parseAs: 'string' },
    (_request, text, done) => {
      done(
        text === ''
          ? null
          : new Refusal('bad_request', {
              message: 'Send the body as application/json',
            }),
        {},
      );
    },
  );
  app.addHook('preValidation', (request, _reply, done) => {
    request.body ??= {};
    done();
  });
  await app.register(multipart, {
    limits: { fileSize: LIMITS.photoBytes, files: 1, fields: 5 },
  });
}
