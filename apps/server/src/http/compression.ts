import { gzip } from 'node:zlib';
import { negotiate } from '@fastify/accept-negotiator';
import compress from '@fastify/compress';
import type { FastifyInstance } from 'fastify';

const WORTH_GZIPPING_BYTES = 1024;
/** Most answers fit in one. zlib's own 16 KB would pile up between garbage collections. */
const CHUNK_BYTES = 4096;

/** The plugin gzips the app's files. Its stream would triple the main thread's time for a page of the feed. */
export async function gzipAnswers(app: FastifyInstance) {
  app.addHook('onSend', (request, reply, json: string | Buffer, done) => {
    const isWanted =
      String(reply.getHeader('content-type')).startsWith('application/json') &&
      json?.length > WORTH_GZIPPING_BYTES &&
      negotiate(request.headers['accept-encoding'] ?? '', ['gzip']);
    if (!isWanted) return done(null, json);
    reply.headers({ 'content-encoding': 'gzip', vary: 'accept-encoding' });
    gzip(json, { chunkSize: CHUNK_BYTES }, done);
  });
  await app.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
  });
}
