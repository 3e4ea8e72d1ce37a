import { resolve } from 'node:path';
import serveFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';

/** Serves the app's web build at /app/. Any path that is not a file is one of its screens. */
export async function serveWebApp(app: FastifyInstance, folder: string) {
  const hidden = { schema: { hide: true } };
  // Every file but the page has a hash in its name, so it can be kept for good.
  await app.register(serveFiles, {
    root: resolve(folder),
    prefix: '/app/',
    wildcard: false,
    index: false,
    globIgnore: ['index.html'],
    immutable: true,
    maxAge: '365d',
  });
  app.get('/app/*', hidden, (_request, reply) =>
    reply
      .header('cache-control', 'no-cache')
      .sendFile('index.html', { cacheControl: false }),
  );
  for (const url of ['/', '/app'])
    app.get(url, hidden, (_request, reply) => reply.redirect('/app/'));
}
